import { isOver, type Session, type SessionStage } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { useSendMessage } from '../chat/useSendMessage';
import { gymAndAddress } from '../gyms/wording';
import { Button, ButtonRow, Stack, useToast } from '../ui';
import { sessionTitle } from './wording';

interface Props {
  session: Session;
  stage: SessionStage;
}

export function SessionShortcuts({ session, stage }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calendar, openSettings } = useServices();
  const toast = useToast();
  const { conversationId } = session;
  const send = useSendMessage(conversationId);

  const openChat = () => navigation.navigate('Conversation', { conversationId }, { pop: true });

  async function addToCalendar() {
    const outcome = await calendar.add({
      title: sessionTitle(session),
      location: gymAndAddress(session.gym),
      startsAt: new Date(session.startsAt),
      endsAt: new Date(session.endsAt),
    });

    if (outcome === 'saved') toast.show(t('sessions.detail.calendarSaved'));
    if (outcome === 'denied') {
      toast.error(t('sessions.detail.calendarDenied'), {
        label: t('common.openSettings'),
        onPress: () => openSettings(),
      });
    }
  }

  async function sayLate() {
    await send(t('sessions.detail.lateMessage'));
    openChat();
  }

  return (
    <Stack gap="sm">
      <ButtonRow>
        <Button
          label={t('sessions.detail.chat')}
          icon={MessageCircle}
          variant={session.myReply === 'going' && !isOver(stage) ? 'primary' : 'secondary'}
          grow={1}
          onPress={openChat}
        />
        {!isOver(stage) && (
          <Button
            label={t('sessions.detail.calendar')}
            icon={CalendarPlus}
            variant="secondary"
            grow={1}
            onPress={() => addToCalendar().catch(toast.error)}
          />
        )}
      </ButtonRow>
      {session.myReply === 'going' && (stage === 'soon' || stage === 'underWay') && (
        <Button
          label={t('sessions.detail.late')}
          icon={Timer}
          variant="secondary"
          onPress={sayLate}
        />
      )}
    </Stack>
  );
}
