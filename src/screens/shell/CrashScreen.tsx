import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/ui';

interface Props {
  onRestart: () => void;
}

export function CrashScreen({ onRestart }: Props) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon={Dumbbell}
        title={t('shell.crash.title')}
        body={t('shell.crash.body')}
        action={{ label: t('shell.crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
