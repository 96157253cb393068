import {
  isOver,
  isYetToStart,
  MINUTE,
  sessionStage,
  type Reply,
  type Session,
  type SessionStage,
} from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import { useMember } from '../../context';
import { dotted, formatDuration, formatTime, useNow } from '../../utils';
import { DateTile, ListRow } from '../ui';
import { StandingTag, type Standing } from './StandingTag';
import { company, sessionTitle } from './wording';

interface Props {
  session: Session;
  /** Shows the gym and a chevron in place of the company and the reply, for use in a chat. */
  brief?: boolean;
}

function standingOf(reply: Reply, stage: SessionStage): Standing {
  if (isYetToStart(stage)) return reply === 'pending' ? 'invited' : reply;
  if (stage === 'cancelled' || reply === 'going') return stage;

  return reply === 'pending' ? 'unanswered' : reply;
}

export function SessionRow({ session, brief }: Props) {
  const navigation = useNavigation();
  const me = useMember();
  const stage = sessionStage(session, useNow(MINUTE));

  const details = brief
    ? session.gym.name
    : dotted(formatDuration(session.durationMin), company(session, me.id));

  return (
    <ListRow
      leading={<DateTile date={session.startsAt} muted={isOver(stage)} />}
      title={sessionTitle(session)}
      titleVariant={brief ? 'strong' : 'name'}
      titleLines={brief ? 1 : 2}
      subtitle={dotted(formatTime(session.startsAt), details)}
      subtitleLines={brief ? 1 : undefined}
      trailing={brief ? undefined : <StandingTag standing={standingOf(session.myReply, stage)} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id }, { pop: true })}
    />
  );
}
