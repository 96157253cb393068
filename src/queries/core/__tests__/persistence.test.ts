import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { aMe } from '../../../../test/app/builders';
import { createFakeDevice } from '../../../../test/app/fakeDevice';
import { pagedKey, routeKey } from '../keys';
import { persistenceIn } from '../persistence';

const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

async function relaunch(fill, savedWith = {}) {
  const options = persistenceIn(createFakeDevice().storage);
  const [before, after] = [newClient(), newClient()];

  before.setQueryData(routeKey('getMe', {}), aMe(), { updatedAt: 1 });
  fill(before);
  await persistQueryClientSave({ ...options, ...savedWith, queryClient: before });
  await persistQueryClientRestore({ ...options, queryClient: after });

  return after;
}

test('a full cache keeps the profile, then the first pages of the latest answers', async () => {
  const chat = id => pagedKey('listMessages', { id });
  const page = { items: ['x'.repeat(20_000)] };

  const client = await relaunch(before => {
    for (let id = 1; id <= 50; id += 1) {
      const data = { pages: [page, page, page], pageParams: ['', 'b', 'c'] };
      before.setQueryData(chat(id), data, { updatedAt: 1 + id });
    }
  });

  expect(client.getQueryData(routeKey('getMe', {}))).toBeDefined();
  expect(client.getQueryData(chat(50)).pageParams).toEqual(['', 'b']);
  expect(client.getQueryData(chat(1))).toBeUndefined();
});

test('a cache of another shape is discarded', async () => {
  const client = await relaunch(() => {}, { buster: 'an earlier version' });

  expect(client.getQueryCache().getAll()).toEqual([]);
});
