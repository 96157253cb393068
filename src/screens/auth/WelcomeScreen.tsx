import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui';

export function WelcomeScreen() {
  const { t } = useTranslation();

  return <Screen title={t('common.appName')} />;
}
