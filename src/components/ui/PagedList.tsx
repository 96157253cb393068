import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { colors, motion, radii, spacing } from '../../theme';
import { FailedState } from './FailedState';
import { OfflineBanner } from './OfflineBanner';
import { QueryView } from './QueryView';
import { Stack } from './Stack';
import { useRefreshControl } from './useRefreshControl';

/** The next page is asked for this many screens before the end. */
const SCREENS_AHEAD = 3;

/** A list too short to scroll may never report its end. */
const SCREENFUL = 15;

const closeTheGap = LinearTransition.duration(motion.settle);

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }, unknown>>;

interface Props<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  /** Also gets the item before, to tell where a heading belongs. */
  renderItem: (item: Item, index: number, previous: Item | undefined) => ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Shown after the last item of the last page. */
  footer?: ReactNode;
  /** Leaves out items that are already loaded. */
  filter?: (item: Item) => boolean;
  /** Draws the items as the rows of one card. */
  grouped?: boolean;
  /** Slides the others into the place of an item that leaves. */
  animated?: boolean;
}

function NextPage<Item>({ query }: { query: PagedQuery<Item> }) {
  const { t } = useTranslation();

  if (query.isPaused) return <OfflineBanner detail={t('common.offline.nextPage')} />;

  if (query.isError && !query.isFetching) {
    return (
      <FailedState
        compact
        title={t('common.failed.nextPage')}
        error={query.error}
        onRetry={query.fetchNextPage}
      />
    );
  }

  return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;
}

export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  empty,
  skeleton,
  header,
  footer,
  filter,
  grouped,
  animated,
}: Props<Item>) {
  const { data, hasNextPage, fetchNextPage } = query;
  const refreshControl = useRefreshControl([query]);
  const [nearEnd, setNearEnd] = useState(false);

  const items = useMemo(() => {
    const loaded = data?.pages.flatMap(page => page.items) ?? [];
    // An item that moves while the pages load can come twice.
    const unique = [...new Map(loaded.map(item => [keyOf(item), item])).values()];

    return filter ? unique.filter(filter) : unique;
  }, [data, filter, keyOf]);

  // The list reports its end only once, so the wish is kept until a refetch under way is over.
  const wantsMore = hasNextPage && (nearEnd || items.length < SCREENFUL);
  const canFetch = query.fetchStatus === 'idle' && !query.isError;

  useEffect(() => {
    if (!wantsMore || !canFetch) return;

    setNearEnd(false);
    void fetchNextPage({ cancelRefetch: false });
  }, [wantsMore, canFetch, data, fetchNextPage]);

  const nextPage = <NextPage query={query} />;

  function cellStyle(index: number) {
    if (!grouped) return index > 0 && styles.spaced;

    return [
      styles.row,
      index === 0 && styles.firstRow,
      index === items.length - 1 && styles.lastRow,
    ];
  }

  return (
    <Animated.FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={cellStyle(index)}>{renderItem(item, index, items[index - 1])}</View>
      )}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : undefined}
      ListEmptyComponent={
        <View style={styles.empty}>
          <QueryView query={query} skeleton={skeleton}>
            {() => (hasNextPage ? nextPage : empty)}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        items.length > 0 ? (
          <Stack style={styles.spaced}>{hasNextPage ? nextPage : footer}</Stack>
        ) : undefined
      }
      contentContainerStyle={styles.content}
      itemLayoutAnimation={animated ? closeTheGap : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      tabIndex={0}
      onEndReached={() => setNearEnd(hasNextPage)}
      onEndReachedThreshold={SCREENS_AHEAD}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
  header: { marginBottom: spacing.md },
  empty: { flexGrow: 1 },
  spaced: { paddingTop: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  firstRow: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
