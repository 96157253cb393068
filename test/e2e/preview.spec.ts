import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins';
import { expect, test } from './harness';
import { findProblems } from './harness/checks';

const socketCount = town => () => town.context().sockets.of('/').sockets.size;

test('offline cuts a phone’s requests and socket, even across a relaunch', async ({
  town,
  openPhone,
}) => {
  const phone = await openPhone(await town.member());
  const reachesServer = () =>
    phone.evaluate(() =>
      fetch(`${window.phone.network.apiUrl}/health`).then(
        () => true,
        () => false,
      ),
    );
  await expect.poll(socketCount(town)).toBe(1);

  await phone.set({ serverReachable: false });
  await expect.poll(socketCount(town)).toBe(0);

  await phone.set({ serverReachable: true, online: false });
  await phone.relaunch();
  expect(await reachesServer()).toBe(false);

  await phone.goOnline();
  expect(await reachesServer()).toBe(true);
  await expect.poll(socketCount(town)).toBe(1);
});

test('the dev panel signs in one of two phones, and shows the mail', async ({
  town,
  openPhone,
}) => {
  const [{ name, email }] = TEST_LOGINS;
  const member = await town.member({ email });
  await member.api.setPassword({ password: TEST_PASSWORD });
  const desk = await openPhone(null, { width: 1440 });
  const homeTab = title => desk.getByTitle(title).contentFrame().getByRole('tab', { name: 'Home' });

  await desk.getByRole('checkbox', { name: 'Second phone' }).click();
  await desk.button(`Sign in as ${name}`).click();
  await expect(homeTab('Phone 2')).toBeVisible();
  await expect(homeTab('Phone 1')).toBeHidden();

  await town.api.requestCode({ email: 'new@example.com' });
  await expect(desk.button(`Copy ${await town.lastCode('new@example.com')}`)).toBeVisible();
});

test('a screen’s checks notice a nameless button, overflow and a warning', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.evaluate(() => {
    document.body.innerHTML = '<button></button><p style="width: 500px; color: white">Too wide</p>';
    console.warn('Something is off');
  });

  expect(await findProblems(phone)).toEqual([
    expect.stringMatching(/^button-name/),
    'overflow: Too wide',
  ]);
  expect(phone.consoleProblems.splice(0)).toEqual(['Something is off']);
  await phone.close();
});
