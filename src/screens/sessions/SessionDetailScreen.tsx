import { isOver, isYetToStart, MINUTE, sessionStage, type Session } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { GuideTip } from '../../components/guide/GuideTip';
import { Attendees } from '../../components/sessions/Attendees';
import { ReplyButtons } from '../../components/sessions/ReplyButtons';
import { SessionMenu } from '../../components/sessions/SessionMenu';
import { SessionShortcuts } from '../../components/sessions/SessionShortcuts';
import { SessionSummary } from '../../components/sessions/SessionSummary';
import { sameAgain } from '../../components/sessions/useFirstDraft';
import { WithdrawSheet } from '../../components/sessions/WithdrawSheet';
import {
  Button,
  Callout,
  OfflineBanner,
  Screen,
  SubjectScreen,
  useSheet,
} from '../../components/ui';
import { useMember } from '../../context';
import type { ScreenProps } from '../../navigation/types';
import { useSession } from '../../queries/sessions';
import { useNow } from '../../utils';

function SessionDetail({ session }: { session: Session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHost = session.hostId === useMember().id;
  const stage = sessionStage(session, useNow(MINUTE));
  const [withdrawal, withdraw] = useSheet();

  return (
    <Screen
      back
      actions={<SessionMenu session={session} stage={stage} onWithdraw={withdraw} />}
      banner={<OfflineBanner detail={t('sessions.offline')} />}
      footer={
        isOver(stage) ? (
          <Button
            label={t('sessions.detail.again')}
            icon={Repeat}
            onPress={() => navigation.navigate('PlanSession', sameAgain(session))}
          />
        ) : (
          !isHost && isYetToStart(stage) && <ReplyButtons session={session} />
        )
      }
    >
      <SessionSummary session={session} stage={stage} />
      {session.includesBlocked && !isHost && !isOver(stage) && (
        <Callout
          tone="danger"
          icon={ShieldAlert}
          title={t('sessions.detail.blocked.title')}
          body={t('sessions.detail.blocked.body')}
          action={{ label: t('sessions.leave.action'), onPress: withdraw }}
        />
      )}
      <SessionShortcuts session={session} stage={stage} />
      <Attendees session={session} stage={stage} />
      {!isOver(stage) && <GuideTip page={stage === 'ahead' ? 'whatToBring' : 'spotting'} />}
      <WithdrawSheet {...withdrawal} session={session} />
    </Screen>
  );
}

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>) {
  const { t } = useTranslation();
  const query = useSession(route.params.sessionId);

  return (
    <SubjectScreen
      query={query}
      gone={{ icon: CalendarX, title: t('sessions.gone.title'), body: t('sessions.gone.body') }}
    >
      {session => <SessionDetail session={session} />}
    </SubjectScreen>
  );
}
