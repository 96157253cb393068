import { isYetToStart, MINUTE, sessionStage, type Session } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpcomingSessions } from '../../queries/sessions';
import { spacing } from '../../theme';
import { dotted, formatDay, leadingWith, useNow } from '../../utils';
import { EmptyState, PagedList } from '../ui';
import { ReplyButtons } from './ReplyButtons';
import { SessionRow } from './SessionRow';

export function UpcomingList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useUpcomingSessions();
  const now = useNow(MINUTE);

  const awaitsReply = (session: Session) =>
    session.myReply === 'pending' && isYetToStart(sessionStage(session, now));

  return (
    <PagedList
      grouped
      query={sessions}
      arrange={all => leadingWith(all, awaitsReply)}
      headingOf={session =>
        dotted(awaitsReply(session) && t('sessions.invitations'), formatDay(session.startsAt, now))
      }
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('sessions.empty.upcoming.title')}
          body={t('sessions.empty.upcoming.body')}
          action={{
            label: t('sessions.plan.title'),
            icon: Plus,
            onPress: () => navigation.navigate('PlanSession'),
          }}
        />
      }
      renderItem={session => (
        <>
          <SessionRow session={session} />
          {awaitsReply(session) && (
            <View style={styles.reply}>
              <ReplyButtons session={session} />
            </View>
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  reply: { paddingVertical: spacing.sm },
});
