import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui';

const ICONS = { rules: Handshake, privacy: FileText };

interface Props {
  page: keyof typeof ICONS;
}

export function PolicyRow({ page }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={ICONS[page]}
      title={t(`profile.policies.${page}`)}
      onPress={() => navigation.navigate('Policy', { page })}
    />
  );
}
