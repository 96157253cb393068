import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui';

export function PackScreen() {
  const { t } = useTranslation();

  return <Screen title={t('shell.tabs.Pack')} />;
}
