import { addressCall, clientEvents, REFUSAL_STATUS, ROUTE_NAMES, routes } from '@liftkin/domain';
import { mapValues, pickBy } from 'es-toolkit';
import fc from 'fast-check';
import { testServer } from '../server';
import { inputsFor, stageScene } from '../server/scene';

const world = testServer();

const nested = depth => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`);
const asCursor = value => Buffer.from(JSON.stringify(value)).toString('base64url');

const AWKWARD = [
  null,
  true,
  -1,
  0,
  1.5,
  2 ** 31,
  1e308,
  '',
  ' ',
  'a\0b',
  'a\uD800b',
  "'; drop table members; --",
  '%',
  '0000-01-01',
  '9999-12-31T23:59:59+23:59',
  'x'.repeat(3000),
  [],
  [null],
  ['a\0b'],
  { toString: 1 },
  nested(200),
  '00000000-0000-0000-0000-000000000000',
];

const CURSORS = [
  -1,
  1e9,
  [],
  [100, 2 ** 40, 'x'],
  ['0000-01-01T00:00:00Z', '00000000-0000-0000-0000-000000000000'],
  { before: 0 },
  { after: 2 ** 31 - 1 },
].map(asCursor);

const valuesFor = (field, seed) => [
  ...AWKWARD,
  ...(field === 'cursor' ? CURSORS : []),
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed, numRuns: 4 }),
];

let inputs;
let caller;

beforeAll(async () => {
  const scene = await stageScene(world);
  inputs = inputsFor(scene);
  caller = scene.packmate;
  await caller.set({ role: 'moderator' });
});

const asText = value => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

async function send(token, method, address, body?, type = 'application/json') {
  const response = await fetch(world.url + address, {
    method,
    body,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': type },
  });

  return { status: response.status, text: await response.text() };
}

function call(token, route, input) {
  const inPath = mapValues(
    pickBy(input, (_value, field) => route.path.includes(`:${field}`)),
    asText,
  );
  const { method, url, params, data } = addressCall(route, { ...input, ...inPath });

  return params
    ? send(token, method, `${url}?${new URLSearchParams(mapValues(params, asText))}`)
    : send(token, method, url, JSON.stringify(data));
}

const isFault = ({ status, text }) =>
  status >= 500 || (status >= 400 && !JSON.parse(text).error.message);

test.each(ROUTE_NAMES.map((name, seed) => [name, seed]))(
  '%s refuses malformed input with a message, and never fails',
  async (name, seed) => {
    const route = routes[name];
    const endsSignIn = ['signOut', 'signOutEverywhere', 'deleteMe'].includes(name);
    const token = await (endsSignIn ? await world.town().account() : caller).token();
    const answers = [];

    for (const field of Object.keys(route.input.shape)) {
      const tries = valuesFor(field, seed).map(async value => ({
        field,
        value,
        ...(await call(token, route, { ...inputs[name], [field]: value })),
      }));
      answers.push(...(await Promise.all(tries)));
    }

    const { method, url } = addressCall(route, inputs[name] ?? {});
    answers.push(
      await send(token, method, `${url}/%E0%A4%A`),
      await send(token, method, `${url}?cursor=a&cursor=b&q=%FF&__proto__=1`),
    );

    for (const body of method === 'GET'
      ? []
      : ['{', '[]', '"text"', '['.repeat(30_000), `{"a":"${'x'.repeat(200_000)}"}`]) {
      answers.push(
        await send(token, method, url, body),
        await send(token, method, url, body, 'multipart/form-data; boundary=x'),
      );
    }

    expect(answers.filter(isFault)).toEqual([]);
  },
);

test.each(Object.keys(clientEvents))('the event %s does the same', async name => {
  const socket = await caller.connect();
  const payloads = [
    ...AWKWARD,
    ...Object.keys(inputs[name]).flatMap(field =>
      valuesFor(field, 1).map(value => ({ ...inputs[name], [field]: value })),
    ),
  ];

  const acks = await Promise.all(payloads.map(payload => socket.emit(name, payload)));

  expect(acks.filter(({ ok, error }) => !ok && REFUSAL_STATUS[error.code] >= 500)).toEqual([]);
});

test('a huge event closes its socket, and the server carries on', async () => {
  const { socket, closed } = await caller.connect();

  socket.emit('message:send', { body: 'x'.repeat(1_000_000) });
  await closed;

  expect((await fetch(`${world.url}/health`)).status).toBe(204);
});
