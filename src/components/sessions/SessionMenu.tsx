import { isOver, isYetToStart, type Session, type SessionStage } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { MoreMenu } from '../ui';
import { sameAgain } from './useFirstDraft';
import { sessionTitle } from './wording';

interface Props {
  session: Session;
  stage: SessionStage;
  onWithdraw: () => void;
}

export function SessionMenu({ session, stage, onWithdraw }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHost = session.hostId === useMember().id;

  const actions = [
    isHost &&
      isYetToStart(stage) && {
        label: t('sessions.edit.title'),
        icon: Pencil,
        onPress: () => navigation.navigate('EditSession', { session }),
      },
    {
      label: t('sessions.detail.again'),
      icon: Repeat,
      onPress: () => navigation.navigate('PlanSession', sameAgain(session)),
    },
    isHost &&
      !isOver(stage) && {
        label: t('sessions.cancel.action'),
        icon: CalendarX,
        danger: true,
        onPress: onWithdraw,
      },
    !isHost && {
      label: t('sessions.leave.action'),
      icon: LogOut,
      danger: true,
      onPress: onWithdraw,
    },
  ];

  return (
    <MoreMenu title={sessionTitle(session)} actions={actions.filter(action => action !== false)} />
  );
}
