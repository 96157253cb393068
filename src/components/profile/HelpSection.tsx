import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../context';
import { useSupportEmail } from '../../queries/support';
import { ListCard, ListRow, Section, useToast } from '../ui';
import { PolicyRow } from './PolicyRow';

export function HelpSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const toast = useToast();
  const supportEmail = useSupportEmail();

  async function writeTo(address: string) {
    try {
      await Linking.openURL(`mailto:${address}`);
    } catch {
      // The phone has no mail app.
      await sharing.copy(address);
      toast.show(t('profile.menu.supportCopied'));
    }
  }

  return (
    <Section title={t('profile.menu.help')}>
      <ListCard>
        <ListRow
          icon={BookOpen}
          title={t('profile.menu.guide')}
          subtitle={t('profile.menu.guideDetail')}
          onPress={() => navigation.navigate('Guide')}
        />
        <PolicyRow page="rules" />
        <PolicyRow page="privacy" />
        {supportEmail !== undefined && (
          <ListRow
            icon={LifeBuoy}
            title={t('profile.menu.support')}
            subtitle={supportEmail}
            onPress={() => writeTo(supportEmail)}
          />
        )}
      </ListCard>
    </Section>
  );
}
