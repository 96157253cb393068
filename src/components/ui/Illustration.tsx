import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, goalColors, tint, tones, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Rings } from './Rings';

const SIZE = 176;

const MARKS = [
  { angle: 302, reach: 0.98, size: 34, color: goalColors.strength, icon: Dumbbell },
  { angle: 118, reach: 0.98, size: 30, color: goalColors.endurance, icon: HeartPulse },
  { angle: 42, reach: 0.7, size: 12, color: goalColors.muscle },
  { angle: 222, reach: 0.7, size: 9, color: goalColors.general },
  { angle: 14, reach: 1, size: 6, color: goalColors.fat_loss },
];

interface DiscProps {
  size: number;
  color: string;
  icon?: LucideIcon;
}

function Disc({ size, color, icon }: DiscProps) {
  const circle = { cx: size / 2, cy: size / 2, r: size / 2 - 0.5 };

  return (
    <View style={styles.disc}>
      <Svg width={size} height={size}>
        <Circle {...circle} fill={colors.page} />
        <Circle {...circle} fill={tint(color, icon ? 0.16 : 0.85)} stroke={tint(color, 0.35)} />
      </Svg>
      <View style={styles.icon}>
        {icon && <Icon icon={icon} color={color} size={size * 0.46} />}
      </View>
    </View>
  );
}

interface Props {
  icon: LucideIcon;
  tone?: Tone;
}

/** An icon at the heart of the rings. Bad news gets plain marks in its own colour. */
export function Illustration({ icon, tone = 'accent' }: Props) {
  const color = tones[tone];
  const cheerful = tone === 'accent' || tone === 'amber';

  const satellites = MARKS.map(({ angle, reach, ...mark }) => ({
    angle,
    reach,
    node: cheerful ? <Disc {...mark} /> : <Disc size={Math.min(mark.size, 8)} color={color} />,
  }));

  return (
    <View aria-hidden>
      <Rings size={SIZE} color={color} satellites={satellites}>
        <Disc size={SIZE * 0.4} color={color} icon={icon} />
      </Rings>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
