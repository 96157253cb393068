import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

export function HelpsBeginnersTag() {
  const { t } = useTranslation();

  return <Tag label={t('training.helpsBeginners')} icon={Sprout} tone="amber" />;
}
