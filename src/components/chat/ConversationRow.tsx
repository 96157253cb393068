import type { Conversation } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { useAppSelector } from '../../store';
import { selectQueue } from '../../store/outbox';
import { dotted } from '../../utils';
import { Badge, ListRow, Stack, Text } from '../ui';
import { ConversationFace } from './ConversationFace';
import { conversationTitle, formatActivity } from './wording';

/** The latest thing in a conversation: a draft, a queued message or the last one sent. */
function usePreview({ id, kind, lastMessage, readOnly }: Conversation) {
  const { t } = useTranslation();
  const me = useMember();
  const draft = useAppSelector(state => state.drafts[id]?.trim());
  const queued = useAppSelector(state =>
    selectQueue(state)
      .filter(({ conversationId }) => conversationId === id)
      .pop(),
  );
  const from = (name: string, text: string) => t('chat.preview.from', { name, text });

  if (draft && !readOnly) return from(t('chat.preview.draft'), draft);
  if (queued) {
    return from(t(`chat.progress.${queued.refusal ? 'refused' : 'sending'}`), queued.body);
  }
  if (!lastMessage) return t(`chat.preview.${kind}`);

  const text = lastMessage.body || t('chat.erased');
  if (lastMessage.senderId === me.id) return from(t('common.you'), text);

  return kind === 'session' ? from(lastMessage.senderName, text) : text;
}

interface Props {
  conversation: Conversation;
}

export function ConversationRow({ conversation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preview = usePreview(conversation);
  const title = conversationTitle(conversation);
  const { id, activeAt, unreadCount } = conversation;

  return (
    <ListRow
      aria-label={dotted(
        title,
        preview,
        formatActivity(activeAt),
        unreadCount > 0 && t('chat.unread', { count: unreadCount }),
      )}
      leading={<ConversationFace conversation={conversation} />}
      title={title}
      titleVariant="name"
      titleLines={1}
      subtitle={preview}
      subtitleLines={1}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="small" tone={unreadCount > 0 ? 'accent' : 'muted'}>
            {formatActivity(activeAt)}
          </Text>
          <Badge count={unreadCount} tone="accent" />
        </Stack>
      }
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    />
  );
}
