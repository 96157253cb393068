import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, spacing } from '../../theme';

/** Left above the tallest sheet, for a toast and for a tap that dismisses. */
const HEADROOM = 68;

const FooterContext = createContext<ReactNode>(null);

interface Props {
  open: boolean;
  /** Absent while the sheet may not be dismissed. */
  onDismiss?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

/** The moving parts of a sheet: the panel that springs up and the scrim that fades with it. */
export function SheetPanel({ open, onDismiss, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const panel = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));

  useEffect(() => {
    if (open) panel.current?.expand();
    else panel.current?.close({ duration: motion.quick });
  }, [open]);

  const paddingBottom = insets.bottom + spacing.lg;
  const pinned = (
    <View
      style={[styles.footer, { paddingBottom }]}
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  // The stage takes the first focus: a control that took it would be scrolled to while off screen.
  return (
    <View tabIndex={-1} style={[styles.stage, !open && styles.leaving]}>
      <Animated.View
        style={[styles.scrim, fade]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onDismiss?.()}
      />
      <FooterContext value={pinned}>
        <BottomSheet
          ref={panel}
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          animatedIndex={index}
          animationConfigs={motion.spring}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={footer ? Footer : undefined}
          enablePanDownToClose={Boolean(onDismiss)}
          topInset={insets.top + HEADROOM}
          onClose={open ? onDismiss : undefined}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                { paddingBottom: footer ? footerHeight + spacing.sm : paddingBottom },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  leaving: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    marginHorizontal: -1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  grip: { alignItems: 'center', paddingVertical: 10 },
  handle: { width: 40, height: 4, borderRadius: radii.round, backgroundColor: colors.faint },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
});
