import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { PrivacyControls } from '../../components/privacy/PrivacyControls';
import { ListCard, ListRow, OfflineBanner, Screen, Section } from '../../components/ui';
import { useMember } from '../../context';
import type { ScreenProps } from '../../navigation/types';
import { useChangeSettings } from '../../queries/me';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const { privacy } = useMember();
  const settings = useChangeSettings();

  return (
    <Screen
      back
      title={t('privacy.title')}
      subtitle={t('privacy.body')}
      banner={<OfflineBanner detail={t('privacy.offline')} />}
    >
      <PrivacyControls
        privacy={privacy}
        onChange={change => settings.mutate({ privacy: change })}
      />

      <Section title={t('privacy.more')}>
        <ListCard>
          <ListRow
            icon={Ban}
            title={t('safety.blocked.title')}
            onPress={() => navigation.navigate('Blocked')}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('account.delete.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
