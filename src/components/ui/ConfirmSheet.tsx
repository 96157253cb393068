import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { errorMessage } from '../../utils';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Names the consequence. */
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until its owner closes it, so that it can show `busy` and `error`. */
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  error?: Error | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  error,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();

  return (
    <Sheet subtitle={body} {...sheet}>
      {children}
      {error && <ErrorText message={errorMessage(error)} />}
      <Stack gap="sm" style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={busy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={sheet.onClose}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.sm },
});
