import { TEST_LOGINS } from '../../../dev/testLogins';
import { expect, test } from '../harness';

test('the dev panel beside the seeded town', async ({ town, openPhone }) => {
  await town.seed();
  await town.api.requestCode({ email: 'new@example.com' });
  const desk = await openPhone(null, { width: 1440, height: 920 });
  const phone = desk.getByTitle('Phone 1').contentFrame();

  await desk.button(`Sign in as ${TEST_LOGINS[0].name}`).click();
  await expect(phone.getByRole('tab', { name: /^Pack.*2/ })).toBeVisible();
  await desk.shot('preview/dev-panel');
});
