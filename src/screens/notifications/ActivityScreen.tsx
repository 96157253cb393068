import type { InboxItem } from '@liftkin/domain';
import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useAllowNotifications } from '../../components/notifications/useAllowNotifications';
import { Callout, EmptyState, OfflineBanner, PagedList, Screen } from '../../components/ui';
import { useOpenLink } from '../../navigation/hooks';
import { itemsOf } from '../../queries/core';
import { useActivity, useMarkSeen } from '../../queries/notifications';
import { linkFor } from '../../services/notices';
import { leadingWith } from '../../utils';

export function ActivityScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { permission, allow } = useAllowNotifications();
  const activity = useActivity();
  const items = itemsOf(activity.data);

  // What was new on arrival stays under "New", though it now counts as seen.
  const [newIds, setNewIds] = useState<string[]>([]);
  const arrivals = items.filter(({ id, seen }) => !seen && !newIds.includes(id));
  if (arrivals.length > 0) setNewIds([...newIds, ...arrivals.map(({ id }) => id)]);

  const isNew = ({ id }: InboxItem) => newIds.includes(id);

  useMarkSeen(useIsFocused() ? items : []);

  return (
    <Screen back scroll={false} title={t('notifications.title')} banner={<OfflineBanner />}>
      <PagedList
        grouped
        query={activity}
        arrange={all => leadingWith(all, isNew)}
        headingOf={item => t(isNew(item) ? 'notifications.new' : 'notifications.earlier')}
        header={
          permission &&
          permission !== 'granted' && (
            <Callout
              icon={BellRing}
              body={t('notifications.offer.short')}
              action={{ label: t('notifications.offer.allow'), onPress: allow }}
            />
          )
        }
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty.title')}
            body={t('notifications.empty.body')}
          />
        }
        renderItem={item => (
          <NotificationRow
            item={item}
            onPress={item.kind === 'warning' ? undefined : () => openLink(linkFor(item))}
          />
        )}
      />
    </Screen>
  );
}
