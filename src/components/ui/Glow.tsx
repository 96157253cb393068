import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../theme';

interface Props {
  x: number;
  y: number;
  radius: number;
  opacity: number;
  color?: string;
}

/** A soft pool of light behind its parent's content. */
export function Glow({ x, y, radius, opacity, color = colors.accent }: Props) {
  const id = useId();

  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset="0" stopColor={color} stopOpacity={opacity} />
            <Stop offset="0.35" stopColor={color} stopOpacity={opacity * 0.45} />
            <Stop offset="0.7" stopColor={color} stopOpacity={opacity * 0.12} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
