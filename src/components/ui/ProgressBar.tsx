import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii, tones, type Tone } from '../../theme';
import { useFill } from './useFill';

interface Props {
  value: number;
  max: number;
  /** Read out by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, max, label, tone = 'accent' }: Props) {
  const fraction = max > 0 ? value / max : 0;
  const fill = useFill(fraction);
  const width = useAnimatedStyle(() => ({ width: `${fill.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.bar, { backgroundColor: tones[tone] }, width]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colors.track },
  bar: { height: 6, borderRadius: radii.round },
});
