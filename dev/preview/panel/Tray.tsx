import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import { ListCard, ListRow, Section, type ListRowProps } from '../../../src/components/ui';
import { dotted, formatDay, formatTime } from '../../../src/utils';
import { usePhoneState, type Phone } from '../phone/phones';
import { tapOn } from '../phone/state';

const NOTHING_YET: ListRowProps = {
  icon: Bell,
  title: 'Nothing yet',
  subtitle: 'Notifications, calendar events and shares appear here.',
};

const when = (instant: string) => dotted(formatDay(instant), formatTime(instant));

interface Props {
  phone: Phone;
}

/** What the app has handed to the rest of the phone. */
export function Tray({ phone }: Props) {
  const state = usePhoneState(phone);

  const rows: ListRowProps[] = [
    ...state.notices.map(notice => ({
      icon: Bell,
      tone: 'accent' as const,
      title: notice.title,
      subtitle: notice.body,
      onPress: () => phone.update(tapOn(notice, state)),
    })),
    ...state.reminders.map(({ title, at }) => ({ icon: AlarmClock, title, subtitle: when(at) })),
    ...state.calendar.map(({ title, startsAt, location }) => ({
      icon: CalendarCheck,
      title,
      subtitle: dotted(when(startsAt), location),
    })),
    ...state.shared.slice(-1).map(({ how, text, fileName }) => ({
      icon: Share,
      title: how === 'copied' ? 'Copied' : 'Shared',
      subtitle: fileName ?? text,
    })),
  ];

  if (state.settingsOpened > 0) rows.push({ icon: Settings, title: 'Opened the system settings' });
  if (rows.length === 0) rows.push(NOTHING_YET);

  return (
    <Section title="On the phone">
      <ListCard>
        {rows.map((row, index) => (
          <ListRow key={index} tone="muted" {...row} />
        ))}
      </ListCard>
    </Section>
  );
}
