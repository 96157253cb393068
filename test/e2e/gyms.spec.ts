import { HOUR, MINUTE } from '@liftkin/domain';
import { checkInAt, expect, offset, test } from './harness';
import { openGym, SHARING } from './steps';

test('the first member in a town adds its first gym, and the next is offered that one', async ({
  town,
  openPhone,
}) => {
  const phone = await openPhone(await town.member(), { locationPermission: 'unasked' });
  await phone.button('Check in').click();
  await phone.shot('gyms/location');
  await phone.button('Use my location').click();
  await expect(phone.heading('Be the first here')).toBeVisible();
  await phone.shot('gyms/empty-town');
  expect((await phone.state()).locationRequests).toEqual(['approximate']);

  await phone.button('Add a gym').last().click();
  await phone.field('Gym name').fill('iron yard');
  await phone.field('Address').fill('3 Mill Lane');
  await phone.shot('gyms/add');
  await phone.button('Add this gym and check in').click();
  await expect(phone.button('Check out')).toBeVisible();

  const second = await openPhone(await town.member(), { position: offset(town.centre, 62) });
  await second.button('Check in').click();
  await second.button('Not listed? Add your gym').click();
  await second.field('Gym name').fill('Iron Yard');
  await second.button('Add this gym and check in').click();
  await expect(second.text('iron yard is already listed here.')).toBeVisible();
  await second.shot('gyms/duplicate');
  await second.button('Open that gym').click();
  await expect(second.text('3 Mill Lane')).toBeVisible();
});

test('strangers are counted from afar, named once there, and come and go live', async ({
  town,
  openPhone,
}) => {
  const gym = await town.gym();
  const noor = await town.member({ displayName: 'Noor H', ...SHARING });
  const phone = await openPhone(await town.member(SHARING));
  await openGym(phone, gym.name);
  await expect(phone.heading('Nobody to see here yet')).toBeVisible();

  await checkInAt(noor, gym, { status: 'need_spot' });
  await expect(phone.heading('Check in to see who')).toBeVisible();
  await phone.shot('gyms/from-afar');

  await phone.set({ position: 'no_fix' });
  await phone.button('Check in').click();
  await expect(phone.text(/^We couldn’t get a fix/)).toBeVisible();
  await phone.set({ position: gym, accuracyM: 900 });
  await phone.button('Check in').click();
  await expect(phone.text(/place you. Try near the entrance/)).toBeVisible();

  await phone.set({ accuracyM: 10 });
  await phone.button('Check in').click();
  await expect(phone.button(/^Noor H.*Need a spot/)).toBeVisible();
  await phone.option('New here').click();
  await expect
    .poll(async () => (await noor.api.listGymMembers({ id: gym.id })).items)
    .toMatchObject([{ checkInStatus: 'new_here' }]);

  await noor.api.checkOut();
  await expect(phone.heading('Nobody to see here yet')).toBeVisible();
});

test('a check-in reads 2:00 on a phone whose clock is wrong', async ({ town, openPhone }) => {
  town.advance(5 * HOUR);
  const member = await town.member();
  await checkInAt(member, await town.gym());

  const phone = await openPhone(member);
  await expect(phone.text(/^2:00$/)).toBeVisible();

  town.advance(36 * MINUTE);
  await phone.relaunch();
  await expect(phone.text(/^1:24$/)).toBeVisible();
});
