import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tint, tones, type Tone } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  /** Given at all, it makes the chip a checkbox. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  /** A category's own colour, such as a goal's. */
  color?: string;
  /** A mint outline, for the one that is current or suggested. */
  highlighted?: boolean;
  iconTone?: Tone;
  iconFilled?: boolean;
}

function paletteOf({ selected, color, highlighted }: Partial<Props>) {
  if (selected) return { ink: colors.page, ground: color ?? colors.accent, edge: colors.clear };
  if (highlighted) return { ink: colors.text, ground: colors.accentWash, edge: colors.accent };
  if (color) return { ink: color, ground: tint(color), edge: colors.clear };

  return { ink: colors.text, ground: colors.wash, edge: colors.hairline };
}

export function Chip({
  label,
  icon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  color,
  highlighted,
  iconTone,
  iconFilled,
  ...rest
}: Props) {
  const { ink, ground, edge } = paletteOf({ selected, color, highlighted });
  const iconColor = iconTone && !selected ? tones[iconTone] : ink;

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, { backgroundColor: ground, borderColor: edge }]}>
        {rest.busy && <ActivityIndicator aria-hidden color={ink} size={sizes.iconSmall} />}
        {icon && !rest.busy && (
          <Icon icon={icon} color={iconColor} filled={iconFilled} size={sizes.iconSmall} />
        )}
        <Text variant="label" color={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touch, maxWidth: 280 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touch,
    minHeight: 38,
    paddingHorizontal: spacing.md + 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
  },
});
