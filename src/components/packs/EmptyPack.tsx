import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/hooks';
import { EmptyState } from '../ui';

const ICONS = { members: Users, incoming: Inbox, outgoing: Send };

interface Props {
  tab: keyof typeof ICONS;
}

export function EmptyPack({ tab }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();

  return (
    <EmptyState
      icon={ICONS[tab]}
      title={t(`packs.empty.${tab}.title`)}
      body={t(`packs.empty.${tab}.body`)}
      action={{
        label: t('packs.empty.discover'),
        icon: Compass,
        onPress: () => openTab({ screen: 'Discover' }),
      }}
      secondaryAction={{
        label: t('packs.empty.code'),
        onPress: () => navigation.navigate('PackCode'),
      }}
    />
  );
}
