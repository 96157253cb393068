import { DAY, SLOTS } from '@liftkin/domain';
import { befriend, checkInAt, expect, say, test } from './harness';
import { clearInbox, openSettings, SHARING } from './steps';

const LONG_NAME = 'Wilhelmina-Maximiliana Ødegård';
const LONG_GYM = 'The Extraordinarily Long-Named Weightlifting, Wellness & Conditioning Collective';

test('the busiest screens hold at 320 points with the longest names', async ({
  town,
  openPhone,
}) => {
  const wordy = {
    displayName: LONG_NAME,
    level: 'advanced',
    helpsBeginners: true,
    styles: ['olympic_lifting', 'bodybuilding', 'calisthenics'],
    preferredSlots: SLOTS,
    bio: 'W'.repeat(60),
    ...SHARING,
  };
  const gym = await town.gym({ name: LONG_GYM });
  const [me, packmate, asker, blocked] = await town.crowd(5, () => wordy);
  const conversationId = await befriend(packmate, me);
  await asker.api.sendRequest({ toId: me.id });
  await me.api.block({ memberId: blocked.id });
  for (const member of [me, packmate, asker]) {
    await member.api.addFavorite({ gymId: gym.id });
    await checkInAt(member, gym, { status: 'open_to_partner' });
  }
  const session = await packmate.api.createSession({
    gymId: gym.id,
    startsAt: town.fromNow(9 * DAY),
    durationMin: 225,
    focus: 'Snatch, clean and jerk, then accessories',
    inviteeIds: [me.id],
  });
  await say(packmate, conversationId, 'W'.repeat(90));
  await clearInbox(me);
  const phone = await openPhone(me, { width: 320 });

  async function look(name, sign) {
    await expect(sign.first()).toBeVisible();
    await phone.shot(`narrow/${name}`);
  }

  await look('home', phone.button('See who'));
  await phone.button('See who').click();
  await look('gym', phone.heading('Training now'));
  await phone.button('Back').click();
  await openSettings(phone, 'Privacy Who');
  await look('privacy', phone.heading('Privacy'));
  await phone.button('Blocked').click();
  await look('blocked', phone.button(/^Options for/));

  await phone.openLink(`liftkin://member/${packmate.id}`);
  await look('profile', phone.button('Message'));
  await phone.button('Message').click();
  await look('chat', phone.button(/^WWW/));
  await phone.button('Plan a session').click();
  await look('plan', phone.button('Send invitation'));
  await phone.openLink(`liftkin://session/${session.id}`);
  await look('session', phone.button('Going'));

  await phone.openLink('liftkin://pack/members');
  await look('pack', phone.button(/^Message: /));
  await phone.openTab('Discover');
  await look('discover', phone.button('Skip'));
  await phone.openTab('Chats');
  await look('chats', phone.button(/^Snatch/));
  await phone.openTab('Sessions');
  await look('sessions', phone.button('Going'));
});
