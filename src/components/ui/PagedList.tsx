import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { colors, motion, spacing } from '../../theme';
import { FailedState } from './FailedState';
import { ListCell } from './ListCell';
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
  renderItem: (item: Item, index: number) => ReactNode;
  /** Neighbours with the same heading stand together under it. */
  headingOf?: (item: Item) => string;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Shown after the last item of the last page. */
  footer?: ReactNode;
  /** Filters or reorders the items that have loaded. */
  arrange?: (items: Item[]) => Item[];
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

const keyOf = ({ id }: { id: string }) => id;

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  headingOf,
  empty,
  skeleton,
  header,
  footer,
  arrange,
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

    return arrange?.(unique) ?? unique;
  }, [data, arrange]);

  // The list reports its end only once, so the wish is kept until a refetch under way is over.
  const wantsMore = hasNextPage && (nearEnd || items.length < SCREENFUL);
  const canFetch = query.fetchStatus === 'idle' && !query.isError;

  useEffect(() => {
    if (!wantsMore || !canFetch) return;

    setNearEnd(false);
    void fetchNextPage({ cancelRefetch: false });
  }, [wantsMore, canFetch, data, fetchNextPage]);

  const nextPage = <NextPage query={query} />;

  function renderCell(item: Item, index: number) {
    const heading = headingOf?.(item);
    const isApartFrom = (other?: Item) => !other || headingOf?.(other) !== heading;

    return (
      <ListCell
        heading={heading}
        grouped={grouped}
        top={index === 0}
        first={isApartFrom(items[index - 1])}
        last={isApartFrom(items[index + 1])}
      >
        {renderItem(item, index)}
      </ListCell>
    );
  }

  return (
    <Animated.FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderCell(item, index)}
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
});
