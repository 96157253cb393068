import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui';

export function ChatsScreen() {
  const { t } = useTranslation();

  return <Screen title={t('shell.tabs.Chats')} />;
}
