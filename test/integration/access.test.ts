import { randomUUID } from 'node:crypto';
import { clientEvents, ROUTE_NAMES, routes } from '@liftkin/domain';
import { identity, omit, zipObject } from 'es-toolkit';
import { checkInAt, openSocket, outcomeOf, testServer } from '../server';
import { inputsFor, SECRETS, stageScene } from '../server/scene';

const world = testServer();

const CALLERS = ['signed out', 'half-onboarded', 'stranger', 'blocked', 'suspended', 'under 18'];

const anyone = outcome => CALLERS.map(() => outcome);
const signedIn = outcome => ['signed_out', outcome, outcome, outcome, 'suspended', outcome];
const members = (stranger, blocked = stranger, minor = blocked) => [
  'signed_out',
  'onboarding_unfinished',
  stranger,
  blocked,
  'suspended',
  minor,
];

/** What each kind of caller gets when aiming at Vera and her things. */
const EXPECTATIONS = [
  ['requestCode getSupport', anyone('ok')],
  ['verifyCode', anyone('expired_code')],
  ['signInWithPassword', anyone('wrong_credentials')],
  ['refreshTokens', anyone('signed_out')],
  [
    'signOut signOutEverywhere setPassword getMe updateMe deleteMe removePhoto exportMyData unregisterDevice',
    signedIn('ok'),
  ],
  ['setPhoto', signedIn('invalid')],
  ['setArea acknowledgeWarnings getHome getBadges discover listSkips unskip', members('ok')],
  [
    'listRequests listPack getPackSummary removePackmate getPackCode createPackCode revokePackCode',
    members('ok'),
  ],
  [
    'searchGyms getGym listGymMembers listFavorites addFavorite removeFavorite reportGym',
    members('ok'),
  ],
  ['checkIn getCheckIn setCheckInStatus checkOut listConversations listSessions', members('ok')],
  [
    'listNotifications markNotificationsSeen registerDevice listBlocks unblock watch',
    members('ok'),
  ],
  ['addGym', members('duplicate_gym')],
  ['createSession', members('invalid')],
  ['getMember skip sendRequest lookUpPackCode block reportMember', members('ok', 'not_found')],
  ['acceptRequest declineRequest cancelRequest getConversation listMessages', members('not_found')],
  [
    'getSession updateSession inviteToSession replyToSession leaveSession cancelSession',
    members('not_found'),
  ],
  ['message:send message:delivered message:read', members('not_found')],
  ['listReports resolveReport moderateMember moderateGym listDecisions', members('not_allowed')],
].flatMap(([names, outcomes]) =>
  names.split(' ').map(name => [name, zipObject(CALLERS, outcomes)]),
);

let scene;
let inputs;

beforeAll(async () => {
  scene = await stageScene(world);
  inputs = inputsFor(scene);
});

const PRIVATE = /vera\.voss|1987-11-23|47\.123456|8\.654321|"(cell|passwordHash|tokenHash)"/;

async function makeCaller(kind) {
  const { town, gym, vera } = scene;
  if (kind === 'signed out') return { api: world.api, connect: () => openSocket(world.url) };
  if (kind === 'half-onboarded') return town.member({ at: null, privacy: undefined });

  const caller = await town.member({
    at: null,
    birthDate: town.bornAged(kind === 'under 18' ? 17 : 30),
    privacy: { shareCheckins: true },
  });
  await checkInAt(caller, gym);
  if (kind === 'blocked') await vera.api.block({ memberId: caller.id });
  await caller.set(kind === 'suspended' ? { status: 'suspended' } : { visibility: 'hidden' });

  return caller;
}

async function emit(caller, name, input) {
  const { emit: send, socket } = await caller.connect();
  const ack = await send(name, input).finally(() => socket.close());

  return ack.ok ? ack : Promise.reject(ack.error);
}

test('every route and event has an expectation', () => {
  expect(EXPECTATIONS.map(([name]) => name).sort()).toEqual(
    [...ROUTE_NAMES, ...Object.keys(clientEvents)].sort(),
  );
});

test.each(EXPECTATIONS)('%s answers each kind of caller as it should', async (name, expected) => {
  const outcomes = await Promise.all(
    CALLERS.map(async kind => {
      const caller = await makeCaller(kind);
      const input = inputs[name]?.email
        ? { ...inputs[name], email: `${randomUUID()}@example.com` }
        : inputs[name];
      const call = name in routes ? caller.api[name](input) : emit(caller, name, input);
      const answer = JSON.stringify((await call.catch(identity)) ?? null);

      expect(answer).not.toMatch(PRIVATE);
      expect(answer).not.toContain(SECRETS.message);
      expect(kind === 'stranger' ? '' : answer).not.toMatch(new RegExp(`Vera|${scene.vera.id}`));

      return outcomeOf(call);
    }),
  );

  expect(zipObject(CALLERS, outcomes)).toEqual(expected);
});

test('even a packmate who moderates is sent no e-mail, birth date or position of Vera’s', async () => {
  const { packmate, vera, conversationId } = scene;
  await packmate.set({ role: 'moderator' });
  const socket = await packmate.connect();
  await (await vera.connect()).send(conversationId, 'Hello');
  await socket.hears('message:new');

  const reads = ROUTE_NAMES.filter(name => routes[name].method === 'GET');
  const received = JSON.stringify([
    socket.events,
    await Promise.all(reads.map(name => packmate.api[name](inputs[name]))),
  ]);

  expect(received).toContain('Vera Voss');
  expect(received).not.toMatch(PRIVATE);
});

test('no log line holds a token, code, address, coordinate or message, even about a failure', async () => {
  const { vera, town, conversationId } = scene;
  const socket = await vera.connect();
  await world.api.requestCode(vera);
  await world.rows('alter table messages add constraint broken check (false) not valid');
  await world.rows('alter table gyms rename to broken');

  expect(await socket.send(conversationId, SECRETS.message)).toMatchObject({
    error: { code: 'internal' },
  });
  expect(await outcomeOf(vera.api.searchGyms(town.centre))).toBe('internal');

  const log = world.logLines
    .map(line => JSON.stringify(omit(JSON.parse(line), ['time', 'pid', 'hostname'])))
    .join('\n');
  expect(log).toContain('Unexpected failure');
  expect(log).not.toMatch(PRIVATE);
  for (const secret of [
    'eyJ',
    vera.tokens.refreshToken,
    world.mailsTo(vera)[0].code,
    SECRETS.message,
  ]) {
    expect(log).not.toContain(secret);
  }
});
