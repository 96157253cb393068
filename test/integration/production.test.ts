import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { countBy, identity, range } from 'es-toolkit';
import { createDatabase, dropDatabase, urlOfDatabase } from '../../dev/server/database';
import { COMMANDS } from '../../server/src/commands';
import { apiClient, befriend, outcomeOf } from '../server';
import { buildServer, settingsFor, startServerProcess } from '../server/serverProcess';
import { signUpAt } from '../server/signUp';
import { startSmtp } from '../server/smtp';

const database = `${process.env.TEMPLATE_DATABASE}_production`;
let smtp;
let settings;
let servers = [];

beforeAll(async () => {
  buildServer();
  await createDatabase(database);
  smtp = await startSmtp();
  settings = settingsFor(urlOfDatabase(database), smtp.port);
  servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
});

afterAll(async () => {
  await Promise.all([smtp.stop(), ...servers.map(server => server.stop('SIGKILL'))]);
  await dropDatabase(database);
});

async function admin(command, argument, env = {}) {
  const said = [];
  await COMMANDS.get(command).run(argument, { ...settings, ...env }, line => said.push(line));

  return said.join('\n');
}

test('two built servers that start together on an empty database serve one pack and one chat', async () => {
  const [ada, ben] = [
    await signUpAt(servers[0].url, smtp, 'ada@example.com'),
    await signUpAt(servers[1].url, smtp, 'ben@example.com'),
  ];
  const [here, there] = [await ada.connect(), await ben.connect()];

  const conversationId = await befriend(ada, ben);
  await here.send(conversationId, '💪'.repeat(1000));

  expect((await there.hears('message:new')).body).toBe('💪'.repeat(1000));
  expect(await there.hearsChange('pack')).toBeDefined();
});

test('they share their rate limits', async () => {
  const asks = range(8).map(turn =>
    outcomeOf(apiClient(servers[turn % 2].url).requestCode({ email: 'keen@example.com' })),
  );

  expect(countBy(await Promise.all(asks), identity)).toEqual({ ok: 6, too_often: 2 });
});

test('the operator promotes, demotes and deletes by address', async () => {
  const { api, connect } = await signUpAt(servers[0].url, smtp, 'morgan@example.com');
  const socket = await connect();

  await admin('promote', ' Morgan@Example.com');
  expect(await outcomeOf(api.listReports())).toBe('ok');
  await admin('demote', 'morgan@example.com');
  expect(await outcomeOf(api.listReports())).toBe('not_allowed');

  await admin('delete-account', 'morgan@example.com');
  await socket.closed;
  await expect(admin('promote', 'morgan@example.com')).rejects.toThrow('Nobody has signed up as');
});

test('importing gyms reports what it skipped, and changes nothing the second time', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'liftkin-'));
  writeFileSync(
    path.join(folder, 'gyms.csv'),
    'name,lat,lng\nIron Yard,52,13\niron yard,52.0005,13\n,52,13\nIron Yard,53,13',
  );

  const [first, second] = [
    await admin('import-gyms', 'gyms.csv', { INIT_CWD: folder }),
    await admin('import-gyms', 'gyms.csv', { INIT_CWD: folder }),
  ];
  rmSync(folder, { recursive: true });

  expect(first).toBe(
    '4 of 4 rows\nAdded 2, skipped 2.\n  1 × It is already listed. (row 3)\n  1 × It has no name. (row 4)',
  );
  expect(second).toContain('Added 0, skipped 4.');
});

test('test-mail sends through SMTP, and a missing setting is named', async () => {
  await admin('test-mail', 'ops@example.com');

  expect(smtp.mails.at(-1)).toMatchObject({
    to: 'ops@example.com',
    text: expect.stringContaining('It works'),
  });
  await expect(admin('test-mail', 'ops@example.com', { TOKEN_SECRET: ' ' })).rejects.toThrow(
    'TOKEN_SECRET is not set.',
  );
});

test('SIGTERM stops them cleanly, with sockets still open', async () => {
  expect(await Promise.all(servers.map(server => server.stop()))).toEqual([0, 0]);
});
