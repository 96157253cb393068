import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme';

export interface Refreshable {
  refetch: () => Promise<unknown>;
  isPaused: boolean;
}

/** Spins only for a pull: not for a refetch in the background, nor while waiting offline. */
export function useRefreshControl(queries: readonly Refreshable[]) {
  const [pulled, setPulled] = useState(false);

  async function refresh() {
    setPulled(true);
    await Promise.allSettled(queries.map(query => query.refetch()));
    setPulled(false);
  }

  if (queries.length === 0) return undefined;

  return (
    <RefreshControl
      refreshing={pulled && !queries.some(query => query.isPaused)}
      colors={[colors.accent]}
      progressBackgroundColor={colors.floating}
      tintColor={colors.accent}
      onRefresh={refresh}
    />
  );
}
