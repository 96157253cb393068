import type { Input, RouteName } from '@liftkin/domain';
import type { InfiniteData } from '@tanstack/react-query';
import type { Thread } from '../../services/chat/thread';

export function routeKey<Name extends RouteName>(name: Name, input: Input<Name>) {
  return [name, input] as const;
}

export function pagedKey<Name extends RouteName>(name: Name, input: Input<Name>) {
  return [name, input, 'pages'] as const;
}

export function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export const threadKey = (id: string) => ['listMessages', { id }, 'thread'] as const;

export function isThread(data: unknown): data is Thread {
  return typeof data === 'object' && data !== null && 'hasOlder' in data;
}
