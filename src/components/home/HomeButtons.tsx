import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { useBadges } from '../../queries/badges';
import { Avatar, IconButton, Touchable } from '../ui';

export function HomeButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMember();
  const { activity } = useBadges();

  return (
    <>
      <IconButton
        icon={Bell}
        label={t('notifications.title')}
        badge={activity}
        onPress={() => navigation.navigate('Activity')}
      />
      <Touchable aria-label={t('profile.title')} onPress={() => navigation.navigate('MyProfile')}>
        <Avatar person={me} />
      </Touchable>
    </>
  );
}
