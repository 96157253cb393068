import type { InboxItem, NotificationKind } from '@liftkin/domain';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { wordingOf } from '../../services/notices';
import { formatAgo } from '../../utils';
import { Avatar, ListRow, type ListRowProps } from '../ui';

const ICONS: Partial<Record<NotificationKind, LucideIcon>> = {
  session_cancelled: CalendarX,
  session_reminder: AlarmClock,
  warning: ShieldAlert,
};

interface Props extends Pick<ListRowProps, 'actions' | 'onPress'> {
  item: InboxItem;
}

export function NotificationRow({ item, ...row }: Props) {
  return (
    <ListRow
      icon={ICONS[item.kind]}
      leading={<Avatar person={item.actor} size={38} />}
      title={wordingOf(item)}
      titleVariant="body"
      trailing={null}
      subtitle={formatAgo(item.createdAt)}
      {...row}
    />
  );
}
