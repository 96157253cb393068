import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tint, tones, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const NEUTRALS: string[] = [colors.text, colors.soft, colors.muted];

interface Props {
  label: string;
  icon?: LucideIcon;
  /** A small drawing in place of the icon. */
  leading?: ReactNode;
  tone?: Tone;
  color?: string;
}

export function Tag({ label, icon, leading, tone = 'default', color = tones[tone] }: Props) {
  const backgroundColor = NEUTRALS.includes(color) ? colors.fill : tint(color);

  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon ? <Icon icon={icon} color={color} size={14} /> : leading}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
});
