import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/chat/Composer';
import { ConversationHeader } from '../../components/chat/ConversationHeader';
import { Transcript } from '../../components/chat/Transcript';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { SessionRow } from '../../components/sessions/SessionRow';
import {
  Callout,
  IconButton,
  ListCard,
  OfflineBanner,
  Screen,
  SubjectScreen,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useConversation } from '../../queries/conversations';
import { useNextSessionWith } from '../../queries/sessions';

export function ConversationScreen({ navigation, route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const query = useConversation(route.params.conversationId);
  const other =
    query.data?.kind === 'direct' ? query.data.people.find(({ deleted }) => !deleted) : undefined;
  const nextSession = useNextSessionWith(other?.id);

  return (
    <SubjectScreen
      query={query}
      gone={{ icon: MessageCircleOff, title: t('chat.gone.title'), body: t('chat.gone.body') }}
    >
      {conversation => (
        <Screen
          back
          scroll={false}
          header={<ConversationHeader conversation={conversation} />}
          actions={
            other && (
              <>
                {!conversation.readOnly && (
                  <IconButton
                    icon={CalendarPlus}
                    label={t('chat.plan')}
                    onPress={() => navigation.navigate('PlanSession', { inviteeIds: [other.id] })}
                  />
                )}
                <SafetyMenu person={other} />
              </>
            )
          }
          banner={<OfflineBanner detail={t('chat.offline')} />}
          toolbar={
            nextSession && (
              <ListCard>
                <SessionRow brief session={nextSession} />
              </ListCard>
            )
          }
          footer={
            conversation.readOnly ? (
              <Callout
                icon={Lock}
                title={t('chat.readOnly.title')}
                body={t(other ? 'chat.readOnly.unlinked' : 'chat.readOnly.deleted')}
              />
            ) : (
              <Composer conversationId={conversation.id} />
            )
          }
        >
          <Transcript conversation={conversation} fresh={query.isFetchedAfterMount} />
        </Screen>
      )}
    </SubjectScreen>
  );
}
