import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@liftkin/domain';
import { range } from 'es-toolkit';
import {
  befriend,
  idsOf,
  kindsInInbox,
  outcomeOf,
  refusalOf,
  testServer,
} from '../../../../test/server';
import { JOBS } from '../../jobs';

const world = testServer();

async function aPackOf(size) {
  const town = world.town();
  const [host, ...guests] = await town.crowd(size + 1);
  for (const guest of guests) await befriend(guest, host);
  const gymId = (await town.gym()).id;
  const plan = fields =>
    host.api.createSession({
      gymId,
      startsAt: world.fromNow(DAY),
      durationMin: 60,
      focus: 'Squats',
      inviteeIds: idsOf(guests).slice(0, 10),
      ...fields,
    });

  return { town, host, guests, plan };
}

const news = async member =>
  (await kindsInInbox(member)).filter(kind => kind.startsWith('session'));
const reply = ({ api }, { id }, answer) => api.replyToSession({ id, reply: answer });

test('each limit holds at its edge', async () => {
  const { town, guests, plan } = await aPackOf(11);
  const edges = [
    ['startsAt', world.fromNow(1), world.fromNow(0)],
    ['startsAt', world.fromNow(60 * DAY), world.fromNow(60 * DAY + 1)],
    ['durationMin', 15, 14],
    ['durationMin', 240, 241],
    ['focus', '💪'.repeat(40), '💪'.repeat(41)],
    ['inviteeIds', idsOf(guests).slice(1), idsOf(guests)],
    ['inviteeIds', [], [(await town.member()).id]],
  ];

  for (const [field, within, beyond] of edges) {
    expect(await outcomeOf(plan({ [field]: within }))).toBe('ok');
    expect(Object.keys((await refusalOf(plan({ [field]: beyond }))).fields)).toEqual([field]);
  }
});

test('a retried create makes one session, and an eleventh can’t be added later', async () => {
  const { host, guests, plan } = await aPackOf(11);
  const id = randomUUID();

  await Promise.all([plan({ id }), plan({ id })]);

  expect(idsOf(await host.api.listSessions())).toEqual([id]);
  expect(await news(guests[0])).toEqual(['session_invite']);
  expect(await outcomeOf(host.api.inviteToSession({ id, inviteeIds: [guests[10].id] }))).toBe(
    'invalid',
  );
});

test('a link survives an 18th birthday, but one session can’t mix the age groups', async () => {
  const { town, guests, plan } = await aPackOf(2);
  await guests[0].set({ birthDate: town.bornAged(17) });

  expect(await outcomeOf(plan({ inviteeIds: [guests[0].id] }))).toBe('ok');
  expect((await refusalOf(plan({}))).message).toMatch(/Adults and under-18s/);
});

test('a new time resets replies and notifies, a new focus does not, and only the host may do either', async () => {
  const {
    host,
    guests: [guest],
    plan,
  } = await aPackOf(1);
  const { id } = await plan({});
  await reply(guest, { id }, 'going');

  expect((await host.api.updateSession({ id, focus: 'Bench' })).invites).toMatchObject([
    { reply: 'going' },
  ]);
  expect(
    (await host.api.updateSession({ id, startsAt: world.fromNow(2 * DAY) })).invites,
  ).toMatchObject([{ reply: 'pending' }]);
  expect((await news(guest)).sort()).toEqual(['session_changed', 'session_invite']);
  expect(await outcomeOf(guest.api.cancelSession({ id }))).toBe('not_allowed');
});

test('the host hears when someone drops out, and a reply can change only until the start', async () => {
  const {
    host,
    guests: [guest],
    plan,
  } = await aPackOf(1);
  const session = await plan({});

  await reply(guest, session, 'going');
  await reply(guest, session, 'declined');
  expect((await host.api.listNotifications()).items).toContainEqual(
    expect.objectContaining({ droppedOut: true }),
  );

  world.advance(DAY);
  expect(await outcomeOf(reply(guest, session, 'going'))).toBe('conflict');
});

test('reminders go once to the host and those going, from however many servers, and never for a cancelled session', async () => {
  const {
    host,
    guests: [going, silent],
    plan,
  } = await aPackOf(2);
  const [session, cancelled] = [await plan({}), await plan({})];
  await reply(going, session, 'going');
  await host.api.cancelSession({ id: cancelled.id });
  const remind = () => Promise.all(range(3).map(() => JOBS.sendReminders(world.context())));
  const reminders = () =>
    Promise.all(
      [host, going, silent].map(
        async member => (await news(member)).filter(kind => kind === 'session_reminder').length,
      ),
    );

  world.advance(23 * HOUR - 1);
  await remind();
  expect(await reminders()).toEqual([0, 0, 0]);

  world.advance(1);
  await remind();
  await remind();
  expect(await reminders()).toEqual([1, 1, 0]);

  await host.api.cancelSession({ id: session.id });
  expect(await reminders()).toEqual([0, 0, 0]);
});

test('an invitation that is never answered leaves Home and the badge when the session ends', async () => {
  const {
    guests: [{ api }],
    plan,
  } = await aPackOf(1);
  const { id } = await plan({});
  expect([await api.getBadges(), idsOf((await api.getHome()).sessions)]).toMatchObject([
    { invitations: 1, activity: 2 },
    [id],
  ]);

  world.advance(DAY + HOUR);
  await JOBS.finishSessions(world.context());

  expect([await api.getBadges(), (await api.getHome()).sessions]).toMatchObject([
    { invitations: 0, activity: 1 },
    [],
  ]);
  expect((await api.listSessions({ when: 'past' })).items).toMatchObject([{ id, status: 'done' }]);
});
