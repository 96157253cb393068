import { SECOND, type Message } from '@liftkin/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForeground, useServices, useSignal } from '../../context';
import { useConversations } from '../../queries/conversations';
import { useCache } from '../../queries/core';
import { addToThread, useKeepThreads } from '../../queries/threads';
import { startCourier } from '../../services/chat/courier';
import { useAppStore } from '../../store';
import { coalesced, stopAll } from '../../utils';

/** A lost last message leaves no gap to notice, so the list is also read at this pace. */
const CATCH_UP_MS = 30 * SECOND;

/** A burst of messages and receipts is answered by one reading of the list. */
const BURST_MS = 200;

const KEPT_THREADS = 8;

function useMessageTraffic() {
  const { live } = useServices();
  const cache = useCache();
  const client = useQueryClient();
  const store = useAppStore();

  useEffect(() => {
    const refresh = coalesced(() => cache.refetch('chats'), BURST_MS);

    function onStored(message: Message) {
      addToThread(client, message);
      void refresh();
    }

    return stopAll(
      startCourier({ store, live, onStored }),
      live.on('message:new', onStored),
      live.on('message:delivered', refresh),
      live.on('message:read', refresh),
    );
  }, [cache, client, live, store]);
}

function useFreshConversations() {
  const cache = useCache();
  const foreground = useForeground();

  useEffect(() => {
    if (!foreground) return;

    const timer = setInterval(() => cache.refetch('chats', 'listMessages'), CATCH_UP_MS);
    return () => clearInterval(timer);
  }, [cache, foreground]);

  return useConversations().data?.pages[0]?.items;
}

/** Sends what is queued, and fetches and acknowledges what has arrived, whichever screen is open. */
export function ChatSync() {
  const { live } = useServices();
  const connected = useSignal(live.connected);
  const conversations = useFreshConversations();

  useMessageTraffic();
  useKeepThreads(conversations, KEPT_THREADS);

  useEffect(() => {
    for (const { id, lastMessage, myDeliveredSeq, unreadCount } of conversations ?? []) {
      if (connected && unreadCount > 0 && lastMessage && lastMessage.seq > myDeliveredSeq) {
        // A receipt that is lost goes again with the next reading of the list.
        live
          .emit('message:delivered', { conversationId: id, seq: lastMessage.seq })
          .catch(() => {});
      }
    }
  }, [connected, conversations, live]);

  return null;
}
