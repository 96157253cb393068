import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../utils';
import { Callout } from './Callout';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
  title?: string;
  /** A callout, for when only a part of the screen failed. */
  compact?: boolean;
}

export function FailedState({ error, onRetry, title, compact }: Props) {
  const { t } = useTranslation();
  const Face = compact ? Callout : EmptyState;

  return (
    <Face
      icon={CloudAlert}
      tone="danger"
      title={title ?? t('common.failed.title')}
      body={errorMessage(error)}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: () => onRetry() }}
    />
  );
}
