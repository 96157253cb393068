import { LIMITS } from '@liftkin/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, typography } from '../../theme';
import { ErrorText, Row, Stack, Text } from '../ui';

const { digits } = LIMITS.signInCode;
const WHOLE_CODE = new RegExp(`(\\d[\\s-]?){${digits}}`);

/** A whole code that is pasted, even inside its sentence, replaces whatever was there. */
function codeFrom(text: string, previous: string) {
  const added = text.startsWith(previous) ? text.slice(previous.length) : text;
  const [pasted] = added.match(WHOLE_CODE) ?? [];

  return (pasted ?? text).replace(/\D/g, '').slice(0, digits);
}

interface Props {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One real input lies unseen over the boxes, so that pasting and autofill work as usual. */
export function CodeField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(value.length, digits - 1);

  return (
    <Stack gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: digits }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                Boolean(error) && styles.invalid,
                focused && index === cursor && styles.current,
              ]}
            >
              <Text variant="title" tabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.code.label')}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          selectionColor={colors.clear}
          style={[StyleSheet.absoluteFill, styles.input]}
          value={value}
          onBlur={() => setFocused(false)}
          onChangeText={text => onChange(codeFrom(text, value))}
          onFocus={() => setFocused(true)}
        />
      </View>
      <ErrorText message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  invalid: { borderColor: colors.danger },
  // iOS gives no touches, and so no Paste menu, to a view that is wholly transparent.
  input: { opacity: 0.02, color: colors.clear, fontSize: typography.name.fontSize },
});
