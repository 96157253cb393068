import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '../components/ui';
import { useBadges } from '../queries/badges';
import { useUnreadCount } from '../queries/conversations';
import { colors, sizes, spacing } from '../theme';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { requests, invitations } = useBadges();
  const unread = useUnreadCount();

  const tabs = [
    { name: 'Home', icon: House, count: 0 },
    { name: 'Discover', icon: Compass, count: 0 },
    { name: 'Pack', icon: Users, count: requests },
    { name: 'Chats', icon: MessageCircle, count: unread },
    { name: 'Sessions', icon: CalendarDays, count: invitations },
  ] as const;

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.map(({ name, icon, count }) => {
        const label = t(`shell.tabs.${name}`);
        const selected = state.routes[state.index]?.name === name;
        const tone = selected ? 'accent' : 'muted';

        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={count > 0 ? t('common.withCount', { label, count }) : label}
            aria-selected={selected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon icon={icon} tone={tone} size={24} />
            <Text variant="micro" tone={tone} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <Badge count={count} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
  },
  badge: { position: 'absolute', top: -spacing.xxs, left: '50%', marginLeft: spacing.xs },
});
