import { SECOND } from '@liftkin/domain';
import { delay, difference, range, without } from 'es-toolkit';
import { urlOfDatabase } from '../../dev/server/database';
import { connect } from '../../server/src/db/connect';
import { createLog } from '../../server/src/log';
import { apiClient, eventually, everyItem, outcomeOf, refusalOf } from '../server';
import { buildServer, settingsFor, startServerProcess } from '../server/serverProcess';
import { signUpAt } from '../server/signUp';
import { startSmtp } from '../server/smtp';
import { openDatabaseLine } from './databaseLine';
import { startTraffic } from './traffic';

const databaseUrl = urlOfDatabase(process.env.TEMPLATE_DATABASE);
const NO_SERVER = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE'];

let smtp;
let line;
let servers;
let traffic;

const start = (port = 0) =>
  startServerProcess({ ...settingsFor(line.url, smtp.port), PORT: String(port) });
const health = () =>
  Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/health`)).status));

beforeAll(async () => {
  buildServer();
  smtp = await startSmtp();
  line = await openDatabaseLine(databaseUrl);
  servers = await Promise.all([start(), start()]);

  const people = await Promise.all(
    range(68).map(async number => {
      const { url } = servers[number % 2];
      return { ...(await signUpAt(url, smtp, `member${number}@example.com`)), url };
    }),
  );
  traffic = await startTraffic(people.slice(0, 8), people.slice(8));
});

beforeEach(async () => {
  await eventually(async () => expect(await health()).toEqual([204, 204]));
  await delay(SECOND);
  await traffic.outcomes();
});

afterAll(async () => {
  traffic.pause();
  for (const chatter of traffic.chatters) {
    chatter.stop();
    chatter.hangUp();
  }
  await Promise.all([smtp.stop(), ...servers.map(server => server.stop('SIGKILL'))]);
  line.close();
});

test.each([
  ['killed outright', 0, 'SIGKILL', null],
  ['sent SIGTERM', 1, 'SIGTERM', 0],
])('one server is %s, and the other carries on', async (_fault, which, signal, exitCode) => {
  expect(await servers[which].stop(signal)).toBe(exitCode);
  await delay(2 * SECOND);
  servers[which] = await start(servers[which].port);

  expect(difference(await traffic.outcomes(), NO_SERVER)).toEqual(['ok']);
});

test('the database connections are cut, and callers get a 503 until they are restored', async () => {
  line.cut();
  await delay(4 * SECOND);
  const meanwhile = await health();
  line.restore();

  expect(meanwhile).toEqual([503, 503]);
  expect(without(await traffic.outcomes(), 'ok')).toEqual(['unavailable']);
});

test('SMTP stops, and only sign-in codes are held up', async () => {
  const askForCode = () => apiClient(servers[0].url).requestCode({ email: 'new@example.com' });

  await smtp.stop();
  const refused = await refusalOf(askForCode());
  await delay(SECOND);
  smtp = await startSmtp(smtp.port);

  expect(refused).toMatchObject({ status: 503, message: expect.stringContaining('e-mail') });
  expect([await outcomeOf(askForCode()), ...(await traffic.outcomes())]).toEqual(['ok', 'ok']);
});

test('afterwards, every message is stored once and in order, and every open chat catches up', async () => {
  traffic.pause();
  await eventually(
    () => expect(traffic.chatters.flatMap(({ queued }) => queued())).toEqual([]),
    60,
  );

  for (const { member, conversationId, said, refresh, shown } of traffic.chatters) {
    const stored = (await everyItem(member.api.listMessages, { id: conversationId }))
      .map(({ body }) => body)
      .reverse();
    await refresh();

    expect(stored.filter(body => body.startsWith(member.email))).toEqual(said);
    expect(await shown()).toEqual(stored);
  }
});

test('messages cross between the servers live again', async () => {
  const [here, there] = traffic.chatters;

  here.say('Still there?');
  there.say('Yes');

  for (const { shown } of [here, there]) {
    await eventually(async () =>
      expect((await shown()).slice(-2).sort()).toEqual(['Still there?', 'Yes']),
    );
  }
});

test('no link is half made', async () => {
  const { $client: pool } = connect(databaseUrl, createLog('silent'));
  const {
    rows: [{ links, ...others }],
  } = await pool
    .query(
      `select
         (select count(*)::int from pack_links) as links,
         (select count(*)::int from pack_requests where status = 'accepted') as accepted,
         (select count(*)::int from conversations) as conversations,
         (select count(*)::float / 2 from participants) as pairs`,
    )
    .finally(() => pool.end());

  expect(links).toBeGreaterThan(20);
  expect(others).toEqual({ accepted: links, conversations: links, pairs: links });
});

test('neither server has crashed', async () => {
  expect(await Promise.all(servers.map(server => server.stop()))).toEqual([0, 0]);
});
