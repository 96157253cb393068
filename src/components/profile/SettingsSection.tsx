import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../context';
import { useChangeSettings } from '../../queries/me';
import { ListCard, ListRow, Section, SwitchRow } from '../ui';

export function SettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, hasPassword, mailNotifications } = useMember();
  const changeSettings = useChangeSettings();

  return (
    <Section title={t('profile.menu.settings')}>
      <ListCard>
        <ListRow
          icon={Eye}
          title={t('profile.menu.privacy')}
          subtitle={t('profile.menu.privacyDetail')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SwitchRow
          icon={Mail}
          title={t('profile.menu.mail')}
          description={t('profile.menu.mailDetail')}
          value={mailNotifications}
          onChange={wanted => changeSettings.mutate({ mailNotifications: wanted })}
        />
        <ListRow
          icon={KeyRound}
          title={t(hasPassword ? 'profile.password.change' : 'profile.password.set')}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon={UserRound}
          title={t('profile.menu.account')}
          subtitle={email}
          subtitleLines={1}
          onPress={() => navigation.navigate('Account')}
        />
      </ListCard>
    </Section>
  );
}
