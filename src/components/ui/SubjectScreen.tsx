import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../services';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { CardsSkeleton } from './Skeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** What to say once the server no longer shows the subject. */
  gone: { icon: LucideIcon; title: string; body: string };
  children: (data: Data) => ReactNode;
}

/** Stands in for a screen about one thing until that has loaded, and again if it disappears. */
export function SubjectScreen<Data>({ query, gone, children }: Props<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGone = hasCode(query.error, 'not_found');

  if (query.data !== undefined && !isGone) return children(query.data);

  return (
    <Screen back>
      {isGone ? (
        <EmptyState
          {...gone}
          tone="muted"
          secondaryAction={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryView query={query} skeleton={<CardsSkeleton count={1} />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
