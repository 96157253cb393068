import { screen, waitFor } from '@testing-library/react-native';
import { aCard, anId, aPackmate, aPage, renderApp } from '../../../../test/app';

test('packmates are searched without case or accents, and a nearly full pack says so', async () => {
  const { fill } = await renderApp({
    screen: 'Pack',
    routes: {
      listPack: aPage([aPackmate({ displayName: 'Zoë Müller' }), aPackmate()]),
      getPackSummary: { size: 48, incoming: 0, outgoing: 0, requestsLeft: 20, nextRequestAt: null },
    },
  });

  await fill('Search your pack', ' muller ZOE');

  expect(screen.getByText('Zoë Müller')).toBeOnTheScreen();
  expect(screen.queryByText('Maya K')).toBeNull();
  expect(screen.getByText('Your pack has 48 of 50 members')).toBeOnTheScreen();
});

test('a code from a link is tried only when the member says so, and goes with the request', async () => {
  const owner = aCard();
  const { server, tap } = await renderApp({
    screen: 'PackCode',
    params: { code: 'k42r-8mst' },
    routes: { lookUpPackCode: owner, sendRequest: { id: anId(), status: 'pending' } },
  });
  expect(server.calls('lookUpPackCode')).toEqual([]);

  await tap('Find them');
  await tap('Send pack request');

  await waitFor(() =>
    expect(server.calls('sendRequest')).toEqual([{ toId: owner.id, code: 'K42R8MST' }]),
  );
});
