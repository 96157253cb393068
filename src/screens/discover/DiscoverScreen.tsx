import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui';

export function DiscoverScreen() {
  const { t } = useTranslation();

  return <Screen title={t('shell.tabs.Discover')} />;
}
