import X from 'lucide-react-native/icons/x';
import { memo, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { sizes } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetPanel } from './SheetPanel';
import { Stack } from './Stack';
import { Text } from './Text';
import { ToastOutlet } from './ToastProvider';
import { useSheetPresence } from './useSheetPresence';

interface Props {
  open: boolean;
  title: string;
  subtitle?: string;
  /** Without it the sheet cannot be dismissed, and only its own buttons lead on. */
  onClose?: () => void;
  /** Called once the sheet has left the screen: the moment to open a picker or a share sheet. */
  onClosed?: () => void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Keeps the sheet's last words while it slides away, though its owner has already cleared them. */
const Held = memo<Pick<Props, 'open' | 'children'>>(
  ({ children }) => children,
  (_, next) => !next.open,
);

/** In a native modal, which holds screen readers' focus, takes Android's back and keeps contexts. */
export function Sheet({ open, title, subtitle, onClose, onClosed, footer, children }: Props) {
  const { t } = useTranslation();
  const present = useSheetPresence(open);
  const wasPresent = useRef(false);
  const reportClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (wasPresent.current && !present) reportClosed();
    wasPresent.current = present;
  }, [present]);

  if (!present) return null;

  const head = (
    <Stack gap="xs">
      <Row style={styles.head}>
        <Text role="heading" aria-level={1} variant="heading" flex>
          {title}
        </Text>
        {onClose && <IconButton icon={X} label={t('common.close')} tone="soft" onPress={onClose} />}
      </Row>
      {Boolean(subtitle) && <Text tone="soft">{subtitle}</Text>}
    </Stack>
  );

  return (
    <Modal
      transparent
      navigationBarTranslucent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SheetPanel
            open={open}
            footer={footer && <Held open={open}>{footer}</Held>}
            onDismiss={onClose}
          >
            <Held open={open}>
              {head}
              {children}
            </Held>
          </SheetPanel>
        </KeyboardAvoidingView>
        {open && <ToastOutlet edge="top" />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { minHeight: sizes.touch },
});
