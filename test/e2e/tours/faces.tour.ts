import { expect, test } from '../harness';

const TABS = {
  Home: 'getHome',
  Discover: 'discover',
  Pack: 'listPack',
  Chats: 'listConversations',
  Sessions: 'listSessions',
};

test('each tab while loading, failed, empty and offline', async ({ town, openPhone }) => {
  const phone = await openPhone();
  const { tokens } = await town.member();

  async function eachTab(face, sign) {
    for (const tab of Object.keys(TABS)) {
      await phone.openTab(tab);
      await expect(sign.filter({ visible: true }).first()).toBeVisible();
      await phone.shot(`faces/${tab.toLowerCase()}-${face}`);
    }
  }

  const troubles = async kind => {
    const ends = await Promise.all(Object.values(TABS).map(phone[kind]));

    return () => ends.forEach(end => end());
  };
  const stopFailing = await troubles('fail');
  const stopHolding = await troubles('hold');

  await phone.set({ signInWith: tokens });
  await eachTab('loading', phone.getByLabel('Loading'));
  stopHolding();
  await eachTab('failed', phone.button('Retry'));
  stopFailing();
  await phone.relaunch();
  await eachTab('empty', phone.text(/At the gym|Nobody new|starts with one|No chats|in the diary/));
  await phone.goOffline();
  await eachTab('offline', phone.text('Offline'));
});
