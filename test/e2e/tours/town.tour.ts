import { GYMS } from '../../../dev/town';
import { expect, offset, test } from '../harness';

async function arrive(town, openPhone, name, options?) {
  await town.seed();
  await town.db.execute('update notifications set seen = true');
  // The town's sessions are planned in this machine's hours.
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const phone = await openPhone(await town.resident(name), { timeZone, ...options });

  /** Taps each button in turn, and takes a picture once nothing is loading. */
  async function visit(shot, ...buttons) {
    for (const button of buttons) await phone.button(button).first().click();
    await expect(phone.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
    await phone.shot(shot);
  }

  return { phone, visit };
}

test('a beginner’s day', async ({ town, openPhone }) => {
  const { phone, visit } = await arrive(town, openPhone, 'Sam', {
    position: offset(GYMS.northside, 120),
  });

  await visit('home/beginner');
  await phone.button('Check in at Northside Barbell').click();
  await phone.button('Show me here').click();
  await phone.button('Hide first steps').click();
  await expect(phone.button('Undo')).toBeHidden();
  await visit('home/checked-in');
  await visit('gyms/detail', 'See who');
  await visit('gyms/search', 'Back', 'Find a gym');
  await visit('sessions/activity', 'Back', 'Activity');
  await visit('profile/mine', 'Back', 'My profile');
  await visit('profile/edit', 'Edit profile');
  await visit('profile/privacy', 'Back', /^Privacy Who/);
  await visit('safety/blocked-empty', 'Blocked');
  await visit('profile/password', 'Back', 'Back', 'Change password');
  await visit('profile/rules', 'Back', 'Community rules');
  await visit('profile/privacy-notice', 'Back', 'Privacy notice');
  await visit('guide/index', 'Back', /^Gym guide/);
  await visit('guide/glossary', /^Glossary/);
});

test('matching, chat and sessions', async ({ town, openPhone }) => {
  const { phone, visit } = await arrive(town, openPhone, 'Sam');

  await phone.openTab('Discover');
  await expect(phone.group('Priya Shah')).toBeVisible();
  await phone.shot('discover/list');
  await phone.option('Helps beginners').click();
  await visit('discover/profile', /^Tomas Adeyemi/);
  await visit('discover/how-it-works', 'How matching works');
  await phone.button('Close').click();
  await phone.button('Back').click();

  await phone.openTab('Pack');
  await visit('packs/members');
  await visit('packs/packmate-profile', /^Maya Chen/);
  await phone.button('Back').click();
  await phone.openTab('Outgoing');
  await visit('packs/outgoing');
  await phone.openTab('Incoming');
  await visit('packs/incoming');
  await phone.button('Accept').first().click();
  await expect(phone.text(/Northside Barbell$/)).toBeVisible();
  await visit('packs/new-link');
  await phone.button('Keep looking').click();

  await phone.openTab('Chats');
  await visit('chat/list');
  await visit('chat/group', /^Squat and bench/);
  await visit('chat/conversation', 'Back', /^Maya Chen/);
  await visit('sessions/plan', 'Plan a session');
  await visit('sessions/gym-picker', /^Gym:/);
  await phone.button('Close').click();
  await phone.button('Back').click();
  await phone.button('Back').click();

  await phone.openTab('Sessions');
  await visit('sessions/upcoming');
  await visit('sessions/detail', /Squat and bench/);
  await phone.button('Back').click();
  await phone.openTab('Past');
  await visit('sessions/past');
});

test('an advanced lifter’s Home', async ({ town, openPhone }) => {
  const { visit } = await arrive(town, openPhone, 'Tomas', { width: 430 });

  await visit('home/advanced');
});

test('a moderator’s queue', async ({ town, openPhone }) => {
  const { visit } = await arrive(town, openPhone, 'Morgan');

  await visit('admin/queue', 'My profile', /^Admin/);
});
