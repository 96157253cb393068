import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { EmptyState, OfflineBanner, PagedList, Screen } from '../../components/ui';
import type { TabProps } from '../../navigation/types';
import { useConversations, useUnreadCount } from '../../queries/conversations';

export function ChatsScreen({ navigation }: TabProps<'Chats'>) {
  const { t } = useTranslation();
  const conversations = useConversations();
  const unread = useUnreadCount();

  return (
    <Screen
      scroll={false}
      eyebrow={conversations.data ? t('chat.unread', { count: unread }) : t('common.appName')}
      title={t('chat.title')}
      banner={<OfflineBanner detail={t('chat.offline')} />}
    >
      <PagedList
        grouped
        query={conversations}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.empty.title')}
            body={t('chat.empty.body')}
            action={{
              label: t('packs.empty.discover'),
              icon: Compass,
              onPress: () => navigation.navigate('Discover'),
            }}
          />
        }
        renderItem={conversation => <ConversationRow conversation={conversation} />}
      />
    </Screen>
  );
}
