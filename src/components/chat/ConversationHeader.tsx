import type { Conversation } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../queries/core';
import { usePack } from '../../queries/packs';
import { formatDayAndTime } from '../../utils';
import { ListRow } from '../ui';
import { ConversationFace } from './ConversationFace';
import { conversationTitle } from './wording';

interface Props {
  conversation: Conversation;
}

/** Leads to the other person's profile, or to the session. */
export function ConversationHeader({ conversation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, sessionId, people } = conversation;
  const [other] = people;
  const packmate = itemsOf(usePack().data).find(({ id }) => id === other?.id);

  function subtitle() {
    if (!session) return packmate && t(`training.levels.${packmate.level}.label`);

    return session.status === 'cancelled'
      ? t('sessions.standing.cancelled')
      : formatDayAndTime(session.startsAt);
  }

  function open() {
    if (sessionId) navigation.navigate('SessionDetail', { sessionId }, { pop: true });
    else if (other) navigation.navigate('MemberProfile', { memberId: other.id }, { pop: true });
  }

  return (
    <ListRow
      leading={<ConversationFace conversation={conversation} />}
      title={conversationTitle(conversation)}
      titleVariant="name"
      titleLines={1}
      subtitle={subtitle()}
      subtitleLines={1}
      trailing={null}
      onPress={open}
    />
  );
}
