import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { HelpSection } from '../../components/profile/HelpSection';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { SettingsSection } from '../../components/profile/SettingsSection';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { ListCard, ListRow, OfflineBanner, Screen, Section } from '../../components/ui';
import { useMember } from '../../context';
import type { ScreenProps } from '../../navigation/types';

export function MyProfileScreen({ navigation }: ScreenProps<'MyProfile'>) {
  const { t } = useTranslation();
  const member = useMember();

  return (
    <Screen back title={t('profile.title')} banner={<OfflineBanner />}>
      <ProfileCard member={member} onEdit={() => navigation.navigate('EditProfile')} />

      {member.role === 'moderator' && (
        <Section title={t('profile.menu.staff')}>
          <ListCard>
            <ListRow
              icon={ShieldCheck}
              title={t('profile.menu.admin')}
              subtitle={t('profile.menu.adminDetail')}
              onPress={() => navigation.navigate('AdminReports')}
            />
          </ListCard>
        </Section>
      )}

      <SettingsSection />
      <HelpSection />
      <SignOutButton />
    </Screen>
  );
}
