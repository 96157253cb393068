import type { Conversation } from '@liftkin/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLoadOlder } from '../../queries/threads';
import { colors, radii, spacing } from '../../theme';
import { Button, ErrorText, IconButton, Stack } from '../ui';
import { Bubble } from './Bubble';
import type { Line } from './lines';
import { MessageMenu } from './MessageMenu';

/** Scrolled further back than this, the list offers a way down and stays put as messages arrive. */
const NEAR_LATEST = 240;

interface Props {
  conversation: Conversation;
  lines: Line[];
  /** The number of the oldest message shown, if there are older ones. */
  olderThan?: number;
}

export function MessageList({ conversation: { id, kind }, lines, olderThan }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlatList<Line>>(null);
  const older = useLoadOlder(id);
  const [scrolledBack, setScrolledBack] = useState(false);
  const [pressed, setPressed] = useState<Line | null>(null);

  const jumpToLatest = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );
  const sendingId = lines[0]?.progress === 'sending' ? lines[0].id : undefined;

  useEffect(() => {
    if (sendingId) jumpToLatest();
  }, [jumpToLatest, sendingId]);

  function loadOlder() {
    if (olderThan && !older.isPending) older.mutate(olderThan);
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={lines}
        renderItem={({ item }) => (
          <Bubble {...item} conversationId={id} named={kind === 'session'} onMenu={setPressed} />
        )}
        ListFooterComponent={
          olderThan ? (
            <Stack gap="xs" align="center">
              <Button
                label={t('chat.older')}
                variant="quiet"
                busy={older.isPending}
                onPress={loadOlder}
              />
              <ErrorText message={older.error?.message} />
            </Stack>
          ) : undefined
        }
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: NEAR_LATEST,
        }}
        scrollEventThrottle={100}
        onEndReached={loadOlder}
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > NEAR_LATEST)}
      />
      {scrolledBack && (
        <View style={styles.jump}>
          <IconButton icon={ChevronDown} label={t('chat.jump')} onPress={jumpToLatest} />
        </View>
      )}
      <MessageMenu line={pressed} onClose={() => setPressed(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
  jump: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.floating,
  },
});
