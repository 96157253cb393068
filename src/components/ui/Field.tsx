import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Counter } from './Counter';
import { ErrorText } from './ErrorText';
import { FieldLabel } from './FieldLabel';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps extends Omit<InputProps, 'invalid'> {
  label: string;
  value: string;
  /** Shows the label as the placeholder, for a form of one field. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter. Typing past the limit is allowed, so that nothing pasted is cut off. */
  limit?: number;
  password?: boolean;
}

export function Field({ label, hideLabel, error, hint, limit, password, ...input }: FieldProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);

  const secret: InputProps = {
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !revealed,
    trailing: (
      <IconButton
        icon={revealed ? EyeOff : Eye}
        label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
        variant="quiet"
        tone="muted"
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };

  return (
    <Stack gap="sm">
      {!hideLabel && (
        <FieldLabel label={label}>
          {limit !== undefined && <Counter text={input.value} limit={limit} />}
        </FieldLabel>
      )}
      <Input
        aria-label={label}
        invalid={Boolean(error)}
        placeholder={hideLabel ? label : undefined}
        {...(password && secret)}
        {...input}
      />
      <ErrorText message={error} />
      {Boolean(hint) && !error && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
