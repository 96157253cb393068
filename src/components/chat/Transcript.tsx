import type { Conversation } from '@liftkin/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useForeground, useMember, useServices, useSignal } from '../../context';
import { useThread } from '../../queries/threads';
import { useAppSelector } from '../../store';
import { selectQueue } from '../../store/outbox';
import { spacing } from '../../theme';
import { Bone, QueryView, Skeleton, Stack } from '../ui';
import { EmptyChat } from './EmptyChat';
import { linesOf } from './lines';
import { MessageList } from './MessageList';

/** "Read" needs the conversation open in the foreground. */
function useMarkRead({ id, myReadSeq }: Conversation, seq = 0) {
  const { live } = useServices();
  const connected = useSignal(live.connected);
  const focused = useIsFocused();
  const foreground = useForeground();
  const isDue = connected && focused && foreground && seq > myReadSeq;

  useEffect(() => {
    // A receipt that is lost goes again on reconnecting.
    if (isDue) live.emit('message:read', { conversationId: id, seq }).catch(() => {});
  }, [id, isDue, live, seq]);
}

/** What was unread on arrival. A cached conversation may not know the half of it. */
function useUnreadOnArrival({ myReadSeq, lastMessage }: Conversation, fresh: boolean) {
  const through = lastMessage?.seq ?? 0;
  const [unread, setUnread] = useState({ after: myReadSeq, through, fresh });
  if (fresh && !unread.fresh) setUnread({ ...unread, through, fresh });

  return unread;
}

interface Props {
  conversation: Conversation;
  /** The server has answered for the conversation since it was opened. */
  fresh: boolean;
}

export function Transcript({ conversation, fresh }: Props) {
  const me = useMember();
  const thread = useThread(conversation);
  const queue = useAppSelector(selectQueue);
  const unread = useUnreadOnArrival(conversation, fresh);

  const messages = thread.data?.messages ?? [];
  const queued = queue.filter(({ conversationId }) => conversationId === conversation.id);
  const lines = linesOf({ me, people: conversation.people, messages, queued, unread });

  useMarkRead(conversation, messages.find(({ senderId }) => senderId !== me.id)?.seq);

  return (
    <>
      {!thread.data && (
        <Stack flex style={styles.waiting}>
          <QueryView query={thread} compact={lines.length > 0} skeleton={<BubblesSkeleton />}>
            {() => null}
          </QueryView>
        </Stack>
      )}
      {lines.length > 0 ? (
        <MessageList
          conversation={conversation}
          lines={lines}
          olderThan={thread.data?.hasOlder ? messages.at(-1)?.seq : undefined}
        />
      ) : (
        thread.data && <EmptyChat conversation={conversation} />
      )}
    </>
  );
}

function BubblesSkeleton() {
  return (
    <Skeleton>
      {(['62%', '44%', '70%', '36%'] as const).map((width, index) => (
        <Stack key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Bone width={width} height={42} radius="card" />
        </Stack>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  waiting: { justifyContent: 'flex-end', paddingHorizontal: spacing.page },
});
