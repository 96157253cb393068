import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, spacing } from '../../theme';

interface Props {
  open: boolean;
  /** Absent while the sheet may not be dismissed. */
  onDismiss?: () => void;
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

/** The moving parts of a sheet: the panel that springs up and the scrim that fades with it. */
export function SheetPanel({ open, onDismiss, children }: Props) {
  const insets = useSafeAreaInsets();
  const panel = useRef<BottomSheet>(null);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));

  useEffect(() => {
    if (open) return;

    const leaving = panel.current;
    leaving?.close({ duration: motion.quick });

    // Opened again before it had gone.
    return () => leaving?.expand();
  }, [open]);

  return (
    <View style={[styles.stage, !open && styles.leaving]}>
      <Animated.View
        style={[styles.scrim, fade]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onDismiss?.()}
      />
      <BottomSheet
        ref={panel}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animatedIndex={index}
        animationConfigs={motion.spring}
        backgroundComponent={Background}
        handleComponent={Handle}
        enablePanDownToClose={Boolean(onDismiss)}
        topInset={insets.top + spacing.xxl}
        onClose={open ? onDismiss : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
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
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
});
