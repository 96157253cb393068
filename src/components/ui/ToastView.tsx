import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { colors, motion, radii, spacing } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

export interface Toast {
  id: number;
  message: string;
  failed?: boolean;
  action?: Action;
}

interface Props {
  toast: Toast;
  onDone: () => void;
}

export function ToastView({ toast: { message, failed, action }, onDone }: Props) {
  const drop = useSharedValue<number>(spacing.lg);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => {
    drop.set(withSpring(0, motion.spring));
  }, [drop]);

  return (
    <Animated.View role={failed ? 'alert' : 'status'} style={[styles.toast, rise]}>
      <Icon icon={failed ? CircleAlert : CircleCheck} tone={failed ? 'danger' : 'accent'} />
      <Text flex style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextLink
          {...action}
          onPress={() => {
            onDone();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.floating,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { paddingVertical: 14 },
});
