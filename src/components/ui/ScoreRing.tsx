import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../theme';
import { Text } from './Text';
import { useFill } from './useFill';

const STRONG_MATCH = 70;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  score: number;
  size?: number;
}

export function ScoreRing({ score, size = 44 }: Props) {
  const { t } = useTranslation();
  const fill = useFill(score / 100);

  const strokeWidth = size * 0.09;
  const radius = (size - strokeWidth) / 2;
  const length = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const figureSize = { fontSize: size * 0.32, lineHeight: size * 0.42 };

  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - fill.get()) }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.score', { score })}
      style={[styles.frame, { width: size, height: size }]}
    >
      <View style={styles.fromTheTop}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.track} />
          <AnimatedCircle
            {...ring}
            animatedProps={arc}
            stroke={score >= STRONG_MATCH ? colors.accent : colors.soft}
            strokeDasharray={[length, length]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text allowFontScaling={false} style={[styles.figure, figureSize]}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  figure: { fontWeight: '800', letterSpacing: -0.3 },
});
