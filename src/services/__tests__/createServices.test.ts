/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { Server } from 'socket.io';
import { anId } from '../../../test/app/builders';
import { createFakeDevice } from '../../../test/app/fakeDevice';
import { createServices } from '../createServices';

const no = (status, code) => ({ status, body: { error: { code, message: `Refused: ${code}` } } });
const renewed = { status: 200, body: { accessToken: 'fresh', refreshToken: 'second' } };

const stops = [];

afterEach(() =>
  Promise.all(
    stops
      .splice(0)
      .reverse()
      .map(stop => stop()),
  ),
);

/** The real clients, against a server on loopback that accepts only the token `fresh`. */
async function start({ accessToken = 'stale', refresh = renewed, answer = { status: 204 } } = {}) {
  const requests = [];
  const watched = [];

  const http = createServer(({ method, url, headers }, response) => {
    const guarded = headers.authorization === 'Bearer fresh' ? answer : no(401, 'signed_out');
    const { status, body, raw } = { '/auth/refresh': refresh, '/health': answer }[url] ?? guarded;

    requests.push(`${method} ${url}`);
    response.writeHead(status).end(raw ?? JSON.stringify(body));
  });

  const sockets = new Server(http);
  sockets.use(({ handshake }, next) => {
    const expired = Object.assign(new Error(), { data: no(401, 'signed_out').body.error });

    next(handshake.auth.token === 'fresh' ? undefined : expired);
  });
  sockets.on('connection', socket => {
    socket.on('watch', ({ ids }, ack) => ack({ ok: watched.push(ids) > 0 }));
    socket.on('message:read', (_input, ack) => ack({ ok: false, ...no(404, 'not_found').body }));
  });

  await once(http.listen(0, '127.0.0.1'), 'listening');

  const device = createFakeDevice();
  const services = createServices({ apiUrl: `http://127.0.0.1:${http.address().port}`, device });
  await services.credentials.begin({ accessToken, refreshToken: 'first' });
  stops.push(
    () => sockets.close(),
    () => device.connectivity.set(false),
  );

  const count = request => requests.filter(each => each === request).length;

  return { ...services, count, device, requests, sockets, watched };
}

test('five calls that get 401 at once make one refresh and five retries', async () => {
  const { api, count, credentials, device } = await start();

  await Promise.all(Array.from({ length: 5 }, () => api.call('checkOut', {})));

  expect(count('POST /auth/refresh')).toBe(1);
  expect(count('DELETE /checkins/current')).toBe(10);
  expect(credentials.get().signIn).toBeDefined();
  expect([...device.secureStore.items.values()]).toEqual([JSON.stringify(renewed.body)]);
});

test.each([
  ['a refused refresh', { refresh: no(401, 'signed_out') }, 'signed_out'],
  ['a suspension', { answer: no(403, 'suspended') }, 'suspended'],
])('%s signs out, keeping the server’s message', async (_case, server, code) => {
  const { api, credentials } = await start(server);

  await expect(api.call('getMe', {})).rejects.toMatchObject({ code });

  expect(credentials.get().signIn).toBeUndefined();
  expect(credentials.get().farewell.message).toBe(`Refused: ${code}`);
});

test.each([
  ['a 503 from the refresh', { refresh: no(503, 'unavailable') }, 'unavailable'],
  [
    'a proxy’s error page',
    { refresh: { status: 502, raw: '<h1>Bad gateway</h1>' } },
    'unreachable',
  ],
  ['a Wi-Fi sign-in page', { refresh: { status: 200, raw: '<h1>Welcome</h1>' } }, 'unreachable'],
  ['any other 403', { answer: no(403, 'not_allowed') }, 'not_allowed'],
])('%s signs nobody out', async (_case, server, code) => {
  const { api, credentials } = await start(server);

  await expect(api.call('getMe', {})).rejects.toMatchObject({ code });

  expect(credentials.get().signIn).toBeDefined();
});

test('a 401 from a public route starts no refresh', async () => {
  const { api, requests } = await start();

  await expect(api.call('requestCode', { email: 'sam@example.com' })).rejects.toThrow('Refused');

  expect(requests).toEqual(['POST /auth/code/request']);
});

test('input travels in the path and the query as plain text', async () => {
  const { api, requests } = await start({ accessToken: 'fresh' });

  await api.call('getGym', { id: 'a/b?c', lat: 1.5, lng: undefined });
  await api.call('discover', { goal: ['strength', 'muscle'], level: [] });

  expect(requests).toEqual([
    'GET /gyms/a%2Fb%3Fc?lat=1.5',
    'GET /discover?goal=strength&goal=muscle',
  ]);
});

test('the app is offline while the server is down, and notices its return', async () => {
  const answer = no(503, 'unavailable');
  const { api, online } = await start({ accessToken: 'fresh', answer });

  await expect(api.call('getMe', {})).rejects.toThrow();
  await waitFor(() => expect(online.get()).toBe(false));

  answer.status = 204;
  await waitFor(() => expect(online.get()).toBe(true));
});

test('the socket refreshes an expired token, and says what it watches after each reconnect', async () => {
  const { count, credentials, live, sockets, watched, watchList } = await start();
  const [gym, member] = [anId(), anId()];
  const read = () => live.emit('message:read', { conversationId: anId(), seq: 1 });

  watchList.add([gym]);
  watchList.add([gym, member]);
  stops.push(live.open(credentials.get().signIn));
  await expect(read()).rejects.toMatchObject({ code: 'unreachable' });
  await waitFor(() => expect(watched).toHaveLength(1));

  sockets.disconnectSockets();
  await waitFor(() => expect(watched[1]).toEqual([gym, member]));

  await expect(read()).rejects.toMatchObject({ code: 'not_found' });
  expect(count('POST /auth/refresh')).toBe(1);
});
