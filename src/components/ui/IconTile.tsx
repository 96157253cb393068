import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, tint, tones, type Tone } from '../../theme';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  color?: string;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', color = tones[tone], size = 38 }: Props) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint(color, 0.11) }]}>
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
