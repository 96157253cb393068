import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, tones, type Tone } from '../../theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'quiet';
  tone?: Tone;
  filled?: boolean;
  badge?: number;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  tone = variant === 'primary' ? 'onAccent' : 'default',
  filled,
  badge = 0,
  busy,
  ...rest
}: Props) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={badge > 0 ? t('common.withCount', { label, count: badge }) : label}
      busy={busy}
      style={[styles.button, styles[variant]]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={tones[tone]} />
      ) : (
        <Icon icon={icon} tone={tone} filled={filled} />
      )}
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.fill },
  quiet: { backgroundColor: colors.clear },
  badge: { position: 'absolute', top: -2, right: -2 },
});
