import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { usePastSessions } from '../../queries/sessions';
import { formatMonth } from '../../utils';
import { EmptyState, PagedList } from '../ui';
import { SessionRow } from './SessionRow';

export function PastList() {
  const { t } = useTranslation();

  return (
    <PagedList
      grouped
      query={usePastSessions()}
      headingOf={session => formatMonth(session.startsAt)}
      empty={
        <EmptyState
          icon={CalendarCheck}
          title={t('sessions.empty.past.title')}
          body={t('sessions.empty.past.body')}
        />
      }
      renderItem={session => <SessionRow session={session} />}
    />
  );
}
