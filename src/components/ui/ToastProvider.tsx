import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { errorMessage } from '../../utils';
import type { Action } from './Button';
import { ToastView, type Toast } from './ToastView';

const BRIEF_MS = 3500;
const LONG_MS = 7000;

/** Clears the tab bar, or a pinned button. */
const BOTTOM_CLEARANCE = 80;

interface Toaster {
  show: (message: string, action?: Action) => void;
  /** Takes a sentence, or whatever was thrown. */
  error: (error: unknown, action?: Action) => void;
}

interface Stage {
  toast: Toast | null;
  dismiss: () => void;
  outlets: string[];
  setOutlets: Dispatch<SetStateAction<string[]>>;
}

const ToasterContext = createContext<Toaster | null>(null);
const StageContext = createContext<Stage | null>(null);

function provided<T>(value: T | null): T {
  if (!value) throw new Error('Toasts need a ToastProvider above them.');

  return value;
}

export function useToast(): Toaster {
  return provided(useContext(ToasterContext));
}

interface OutletProps {
  edge: 'top' | 'bottom';
}

/** Only the newest outlet draws the toast. A sheet has its own, as it covers everything else. */
export function ToastOutlet({ edge }: OutletProps) {
  const { toast, dismiss, outlets, setOutlets } = provided(useContext(StageContext));
  const id = useId();
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);

  useEffect(() => {
    setOutlets(others => [id, ...others]);

    return () => setOutlets(all => all.filter(other => other !== id));
  }, [id, setOutlets]);

  if (!toast || outlets[0] !== id) return null;

  const place =
    edge === 'top' || keyboardOpen
      ? { top: insets.top + spacing.md }
      : { bottom: insets.bottom + BOTTOM_CLEARANCE };

  return (
    <View style={[styles.outlet, !toast.action && styles.passive, place]}>
      <ToastView key={toast.id} toast={toast} onDone={dismiss} />
    </View>
  );
}

interface Props {
  children: ReactNode;
}

export function ToastProvider({ children }: Props) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outlets, setOutlets] = useState<string[]>([]);

  const toaster = useMemo<Toaster>(() => {
    function raise(next: Omit<Toast, 'id'>) {
      setToast(last => ({ ...next, id: (last?.id ?? 0) + 1 }));
      AccessibilityInfo.announceForAccessibility(next.message);
    }

    return {
      show: (message, action) => raise({ message, action }),
      error: (error, action) =>
        raise({
          message: typeof error === 'string' ? error : errorMessage(error),
          failed: true,
          action,
        }),
    };
  }, []);

  useEffect(() => {
    if (!toast) return;

    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.failed ? LONG_MS : BRIEF_MS,
    );

    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToasterContext value={toaster}>
      <StageContext value={{ toast, dismiss: () => setToast(null), outlets, setOutlets }}>
        {children}
        <ToastOutlet edge="bottom" />
      </StageContext>
    </ToasterContext>
  );
}

const styles = StyleSheet.create({
  outlet: { position: 'absolute', left: spacing.page, right: spacing.page },
  passive: { pointerEvents: 'none' },
});
