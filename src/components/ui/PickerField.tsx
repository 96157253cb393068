import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { ErrorText } from './ErrorText';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** The choice in words, or nothing while there is none. */
  value?: string | null;
  placeholder: string;
  icon: LucideIcon;
  error?: string;
  onPress: () => void;
}

/** Looks like a field, and opens a picker or a sheet. */
export function PickerField({ label, value, placeholder, icon, error, onPress }: Props) {
  const shown = value || placeholder;

  return (
    <Stack gap="sm">
      <FieldLabel label={label} />
      <Touchable
        aria-label={`${label}: ${shown}`}
        style={[styles.box, Boolean(error) && styles.invalid]}
        onPress={onPress}
      >
        <Icon icon={icon} tone={value ? 'accent' : 'muted'} />
        <Text tone={value ? 'default' : 'muted'} flex>
          {shown}
        </Text>
        <Icon icon={ChevronDown} tone="muted" />
      </Touchable>
      <ErrorText message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control + 2,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    backgroundColor: colors.wash,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  invalid: { borderColor: colors.danger },
});
