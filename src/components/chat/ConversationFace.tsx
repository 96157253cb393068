import type { Conversation } from '@liftkin/domain';
import { Avatar, DateTile } from '../ui';

interface Props {
  conversation: Conversation;
}

export function ConversationFace({ conversation: { session, people } }: Props) {
  if (session) return <DateTile date={session.startsAt} muted={session.status !== 'planned'} />;

  return <Avatar person={people.find(({ deleted }) => !deleted) ?? null} size={46} />;
}
