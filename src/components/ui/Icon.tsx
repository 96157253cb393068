import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { sizes, tones, type Tone } from '../../theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  color?: string;
  filled?: boolean;
}

/** Decoration, hidden from screen readers: the meaning is in the text or label beside it. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  tone = 'default',
  color = tones[tone],
  filled,
}: Props) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}
