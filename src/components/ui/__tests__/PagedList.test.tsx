import { useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PagedList, Text } from '..';
import { renderPart } from '../../../../test/app';

function Names({ load }) {
  const query = useInfiniteQuery({
    queryKey: ['names'],
    async queryFn({ pageParam }) {
      const page = await load(pageParam);
      return { ...page, items: page.items.map(id => ({ id })) };
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    retry: false,
  });

  return (
    <PagedList
      query={query}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={<Text>Nobody yet</Text>}
    />
  );
}

test('goes from loading to failed, and on a retry to empty', async () => {
  let fail;
  const load = jest
    .fn()
    .mockReturnValueOnce(new Promise((_, reject) => (fail = reject)))
    .mockResolvedValue({ items: [], nextCursor: null });
  await renderPart(<Names load={load} />);
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();

  fail(new Error('Liftkin is busy.'));
  expect(await screen.findByText('Liftkin is busy.')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
});

test('waits while offline, and loads by itself afterwards', async () => {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('No signal.'))
    .mockResolvedValue({ items: ['Noor'], nextCursor: null });
  const { setOnline } = await renderPart(<Names load={load} />);
  const retry = await screen.findByRole('button', { name: 'Retry' });

  setOnline(false);
  fireEvent.press(retry);
  expect(await screen.findByText('No connection')).toBeOnTheScreen();

  setOnline(true);
  expect(await screen.findByText('Noor')).toBeOnTheScreen();
});

test('keeps its items when the next page fails, and repeats nobody after the retry', async () => {
  const load = jest
    .fn()
    .mockResolvedValueOnce({ items: ['Maya'], nextCursor: 'second' })
    .mockRejectedValueOnce(new Error('Liftkin is busy.'))
    .mockResolvedValue({ items: ['Maya', 'Jonas'], nextCursor: null });
  await renderPart(<Names load={load} />);

  expect(await screen.findByText('We couldn’t load any more')).toBeOnTheScreen();
  expect(screen.getByText('Maya')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Jonas')).toBeOnTheScreen();
  expect(screen.getAllByText('Maya')).toHaveLength(1);
});

test('asks for the next page only as the end comes near', async () => {
  const load = jest.fn(async page => ({
    items: Array.from({ length: 20 }, (_, index) => `Member ${page ?? 0}.${index}`),
    nextCursor: page + 1,
  }));
  await renderPart(<Names load={load} />);
  const first = await screen.findByText('Member 0.0');
  expect(load).toHaveBeenCalledTimes(1);

  fireEvent(first, 'endReached');

  await waitFor(() => expect(load.mock.calls).toEqual([[null], [1]]));
});
