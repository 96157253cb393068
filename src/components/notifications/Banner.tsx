import { SECOND, type InboxItem } from '@liftkin/domain';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenLink } from '../../navigation/hooks';
import { linkFor, wordingOf } from '../../services/notices';
import { colors, motion, radii, spacing } from '../../theme';
import { IconButton } from '../ui';
import { NotificationRow } from './NotificationRow';

const SHOWN_MS = 6 * SECOND;

const dropIn = FadeInUp.duration(motion.settle);

interface Props {
  item: InboxItem;
  onDone: () => void;
}

/** A notification that arrives while the app is open. */
export function Banner({ item, onDone }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openLink = useOpenLink();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(wordingOf(item));

    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [item, onDone]);

  return (
    <Animated.View
      role="status"
      entering={dropIn}
      style={[styles.banner, { top: insets.top + spacing.xs }]}
    >
      <NotificationRow
        item={item}
        actions={
          <IconButton
            icon={X}
            label={t('notifications.dismiss')}
            variant="quiet"
            tone="soft"
            onPress={onDone}
          />
        }
        onPress={() => openLink(linkFor(item))}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.floating,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
