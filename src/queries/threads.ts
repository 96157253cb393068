import type { Conversation, Message } from '@liftkin/domain';
import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context';
import type { Api } from '../services/api';
import { catchUp, isBehind, withMessages, type Thread } from '../services/chat/thread';
import { threadKey, useAction } from './core';

function threadOptions(api: Api, conversation: Conversation) {
  return queryOptions({
    queryKey: threadKey(conversation.id),
    queryFn: ({ client, queryKey }) =>
      catchUp(api, conversation, () => client.getQueryData(queryKey)),
    staleTime: 0,
  });
}

function editThread(client: QueryClient, id: string, edit: (thread: Thread) => Thread) {
  client.setQueryData<Thread>(threadKey(id), thread => thread && edit(thread));
}

export function addToThread(client: QueryClient, message: Message) {
  editThread(client, message.conversationId, thread => withMessages(thread, [message]));
}

/** Catches up whenever the conversation shows that something is missing. */
export function useThread(conversation: Conversation) {
  const query = useQuery(threadOptions(useServices().api, conversation));
  const { refetch } = query;
  const mustCatchUp =
    query.isSuccess && query.fetchStatus === 'idle' && isBehind(query.data, conversation);

  useEffect(() => {
    if (mustCatchUp) void refetch();
  }, [mustCatchUp, refetch]);

  return query;
}

/** Keeps these conversations on the phone, so that they can be read with no signal. */
export function useKeepThreads(conversations: Conversation[] | undefined, count: number) {
  const { api } = useServices();
  const client = useQueryClient();

  useEffect(() => {
    for (const conversation of conversations?.slice(0, count) ?? []) {
      const options = threadOptions(api, conversation);
      if (isBehind(client.getQueryData(options.queryKey), conversation)) {
        void client.prefetchQuery(options);
      }
    }
  }, [api, client, conversations, count]);
}

/** Takes the number of the oldest message held. */
export function useLoadOlder(id: string) {
  const { api } = useServices();
  const client = useQueryClient();

  return useAction((before: number) => api.call('listMessages', { id, before }), {
    quiet: true,
    onSuccess: ({ items, nextCursor }, before) =>
      editThread(client, id, thread =>
        // The thread may have started again meanwhile, and this page would leave a hole in it.
        thread.messages.at(-1)?.seq === before
          ? withMessages({ ...thread, hasOlder: nextCursor !== null }, items)
          : thread,
      ),
  });
}
