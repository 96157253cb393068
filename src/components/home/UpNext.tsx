import { isOver, MINUTE, sessionStage, type Session } from '@liftkin/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/hooks';
import { useNow } from '../../utils';
import { SessionRow } from '../sessions/SessionRow';
import { ListCard, ListRow, Section } from '../ui';

interface Props {
  sessions: Session[];
}

export function UpNext({ sessions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const now = useNow(MINUTE);
  const ahead = sessions.filter(session => !isOver(sessionStage(session, now)));

  return (
    <Section
      title={t('home.sessions.title')}
      action={{ label: t('home.sessions.all'), onPress: () => openTab({ screen: 'Sessions' }) }}
    >
      <ListCard>
        {ahead.map(session => (
          <SessionRow key={session.id} session={session} />
        ))}
        {ahead.length === 0 && (
          <ListRow
            icon={CalendarPlus}
            title={t('home.sessions.none.title')}
            subtitle={t('home.sessions.none.body')}
            onPress={() => navigation.navigate('PlanSession')}
          />
        )}
      </ListCard>
    </Section>
  );
}
