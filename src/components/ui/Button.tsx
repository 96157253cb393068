import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tint } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
  primary: colors.onAccent,
  secondary: colors.text,
  danger: colors.danger,
  quiet: colors.soft,
} as const;

/** Something a member can do, for the pieces that draw their own buttons. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

interface Props extends Action {
  variant?: keyof typeof INK;
  small?: boolean;
  /** In a row, its share of the spare width. */
  grow?: number;
}

export function Button({ label, variant = 'primary', small, grow, icon, busy, ...rest }: Props) {
  const ink = INK[variant];

  return (
    <Touchable
      busy={busy}
      style={[
        styles.button,
        styles[variant],
        small && styles.small,
        grow !== undefined && [styles.growing, { flexGrow: grow }],
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon icon={icon} color={ink} size={18} />}
      <Text variant="button" color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: spacing.lg, borderRadius: sizes.touch / 2 },
  growing: { paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.wash, borderColor: colors.outline },
  danger: { backgroundColor: tint(colors.danger, 0.1), borderColor: tint(colors.danger, 0.3) },
  quiet: { backgroundColor: colors.clear },
});
