import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from './Callout';
import { EmptyState } from './EmptyState';
import { FailedState } from './FailedState';
import { RowsSkeleton } from './Skeleton';

interface Props<Data> {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** Small failed and offline faces, for a query that fills only a part of the screen. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, however stale, or else why there is none yet. */
export function QueryView<Data>({
  query,
  skeleton = <RowsSkeleton />,
  compact,
  children,
}: Props<Data>) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);

  if (query.fetchStatus === 'paused') {
    const Face = compact ? Callout : EmptyState;

    return (
      <Face icon={WifiOff} title={t('common.offline.title')} body={t('common.offline.body')} />
    );
  }

  if (query.error && query.fetchStatus === 'idle') {
    return <FailedState error={query.error} compact={compact} onRetry={query.refetch} />;
  }

  return skeleton;
}
