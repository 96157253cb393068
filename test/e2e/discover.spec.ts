import { expect, offset, test } from './harness';
import { chooseFromMenu } from './steps';

const names = phone => () =>
  phone.getByRole('group').evaluateAll(cards => cards.map(card => card.ariaLabel));

async function openDiscover(town, openPhone, options?) {
  const phone = await openPhone(await town.member({ at: null }), options);
  await phone.openTab('Discover');

  return phone;
}

test('filters narrow the list, are counted and remembered, and say when they are in the way', async ({
  town,
  openPhone,
}) => {
  await town.member({ displayName: 'Near' });
  await town.member({ displayName: 'Far', level: 'advanced', at: offset(town.centre, 7000) });
  await town.member({ displayName: 'Runner', goal: 'endurance' });
  const phone = await openDiscover(town, openPhone);
  await expect.poll(names(phone)).toEqual(['Near', 'Far', 'Runner']);

  await phone.option('My level').click();
  await expect.poll(names(phone)).toEqual(['Near', 'Runner']);

  await phone.button('Filters, 1').click();
  await phone.option('5–10 km').click();
  await phone.option('2–5 km').click();
  await phone.shot('discover/filters');
  await phone.button('Show matches').click();

  await phone.relaunch();
  await phone.openTab('Discover');
  await expect(phone.button('Filters, 2')).toBeVisible();
  await expect(phone.text('Your level filter is hiding people')).toBeVisible();
  await phone.shot('discover/empty-filter');
  await phone.button('Show every level').click();
  await expect.poll(names(phone)).toEqual(['Far']);

  await phone.option('My level').click();
  await phone.button('Filters, 2').click();
  await phone.option('Fat loss').click();
  await phone.button('Show matches').click();
  await phone.button('Clear the filters').click();
  await expect.poll(names(phone)).toHaveLength(3);
});

test('a skip can be undone at once, or later from the Skipped list', async ({
  town,
  openPhone,
}) => {
  await town.member({ displayName: 'Priya S' });
  const phone = await openDiscover(town, openPhone);

  await phone.button('Skip').click();
  await phone.button('Undo').click();
  await phone.button('Skip').click();
  await expect(phone.heading('Nobody new just now')).toBeVisible();

  await chooseFromMenu(phone, 'People you skipped');
  await expect(phone.button('Bring back Priya S')).toBeVisible();
  await phone.shot('discover/skipped');
  await phone.button('Bring back Priya S').click();
  await expect(phone.heading('Nobody is skipped')).toBeVisible();
  await phone.shot('discover/skipped-empty');
  await phone.button('Back').click();
  await expect(phone.group('Priya S')).toBeVisible();
});

test('pages neither repeat nor drop anyone as cards are skipped and requested', async ({
  town,
  openPhone,
}) => {
  await town.crowd(45, index => ({ displayName: `Lifter ${index}` }));
  const phone = await openDiscover(town, openPhone);
  const handled = [];

  for (const action of ['Skip', 'Send pack request', 'Skip']) {
    const name = await phone.getByRole('group').first().getAttribute('aria-label');
    await phone.group(name).getByRole('button', { name: action }).click();
    await expect(phone.group(name)).toBeHidden();
    handled.push(name);
  }

  const seen = new Set();
  await phone.mouse.move(200, 400);
  await expect(async () => {
    for (const name of await names(phone)()) seen.add(name);
    await phone.mouse.wheel(0, 1500);
    expect(seen.size).toBe(42);
  }).toPass({ intervals: [50] });

  expect(handled.filter(name => seen.has(name))).toEqual([]);
  await expect(phone.text('That’s everyone for now.')).toBeVisible();
});

test('changing one’s own times re-ranks the list', async ({ town, openPhone }) => {
  await town.member({ displayName: 'Owl' });
  await town.member({ displayName: 'Lark', preferredSlots: ['morning'] });
  const phone = await openDiscover(town, openPhone);
  await expect.poll(names(phone)).toEqual(['Owl', 'Lark']);
  await expect(phone.text('No times in common: Lark trains mornings')).toBeVisible();

  await phone.button('My goal and times').click();
  await phone.option('Morning').click();
  await phone.option('Evening').click();
  await phone.shot('discover/my-training');
  await phone.button('Save and re-rank').click();

  await expect.poll(names(phone)).toEqual(['Lark', 'Owl']);
});

test('location is explained before it is asked for, and without it a shared gym still matches', async ({
  town,
  openPhone,
}) => {
  const gym = await town.gym();
  const regular = await town.member({ displayName: 'Regular' });
  await regular.api.addFavorite({ gymId: gym.id });
  const phone = await openDiscover(town, openPhone, {
    locationPermission: 'unasked',
    promptAnswer: 'denied',
  });

  await expect(phone.heading('Find people near you')).toBeVisible();
  await phone.shot('discover/location');
  expect((await phone.state()).locationRequests).toEqual([]);

  await phone.button('Use my location').click();
  await phone.button(/^Save a gym/).click();
  await expect(phone.text(/Checking in is off/)).toBeVisible();
  await phone.shot('gyms/location-denied');
  await phone.field('Search by name').fill('barbell NORTH');
  await phone.button('Save Northside Barbell').click();
  await phone.button('Back').click();

  await expect(phone.group('Regular')).toContainText('Shares a gym');
  await phone.shot('discover/location-denied');
  await phone.button('Open Settings').click();
  expect((await phone.state()).settingsOpened).toBe(1);
});

test('an open profile becomes unavailable when its owner hides', async ({ town, openPhone }) => {
  const other = await town.member({ displayName: 'Priya S' });
  const phone = await openDiscover(town, openPhone);
  await phone.button(/^Priya S/).click();
  await expect(phone.text('Why you match')).toBeVisible();

  await other.api.updateMe({ privacy: { visibility: 'hidden' } });

  await expect(phone.heading('This profile isn’t available')).toBeVisible();
  await phone.shot('discover/profile-unavailable');
});
