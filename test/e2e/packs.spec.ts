import { expect, test } from './harness';

test('a request, a cancellation, an accept and a removal show live on every phone', async ({
  town,
  openPhone,
}) => {
  const sam = await town.member({ displayName: 'Sam R' });
  const maya = await town.member({ displayName: 'Maya K' });
  const [asker, spare, asked] = [await openPhone(sam), await openPhone(sam), await openPhone(maya)];
  await expect(spare.button('Send pack request: Maya K')).toBeVisible();
  await asked.openLink('liftkin://pack/incoming');
  await asker.openLink(`liftkin://member/${maya.id}`);

  await asker.button('Send pack request').click();
  await expect(asked.group('Sam R')).toContainText('You both train evenings');
  await expect(spare.button('Send pack request: Maya K')).toBeHidden();
  await spare.openTab('Pack');
  await expect(spare.tab('Outgoing · 1')).toBeVisible();

  await asker.button('Cancel request').click();
  await expect(asked.heading('No requests waiting')).toBeVisible();

  await asker.button('Send pack request').click();
  await asked.button('Accept').click();
  await expect(asked.heading('Sam is in your pack')).toBeVisible();
  await expect(asker.button('Message')).toBeVisible();
  await expect(spare.tab('Members · 1')).toBeVisible();

  await asked.button('Say hello').click();
  await asker.button('Remove').click();
  await expect(asker.text(/Your chat becomes read-only/)).toBeVisible();
  await asker.shot('packs/remove');
  await asker.button('Remove from pack').click();

  await expect(asked.text('This chat is read-only')).toBeVisible();
  await asked.shot('chat/read-only');
  await expect(spare.heading('Your pack starts with one')).toBeVisible();
});

test('a pack code finds someone who is not discoverable, until it is revoked', async ({
  town,
  openPhone,
}) => {
  const owner = await openPhone(
    await town.member({ displayName: 'Maya K', privacy: { visibility: 'hidden' } }),
  );
  const friend = await openPhone(await town.member());

  for (const phone of [owner, friend]) {
    await phone.openTab('Pack');
    await phone.button('Pack codes').click();
  }
  await owner.button('Get my code').click();
  await owner.button('Share').click();
  await owner.shot('packs/code');
  const [code] = /[A-Z\d]{4} [A-Z\d]{4}/.exec((await owner.shared())[0].text);

  await friend.field('Their code').fill(code.toLowerCase());
  await friend.button('Find them').click();
  await expect(friend.group('Maya K')).toBeVisible();
  await friend.shot('packs/code-found');
  await friend.button('Send pack request').click();
  await expect(friend.text('Requested')).toBeVisible();

  await owner.button('Revoke').click();
  await expect(owner.button('Get my code')).toBeVisible();
  await friend.field('Their code').fill(code);
  await friend.button('Find them').click();
  await expect(friend.text(/^That code doesn’t work/)).toBeVisible();
});

test('the daily limit is seen coming, and says when it lifts', async ({ town, openPhone }) => {
  const [sam, ...others] = await town.crowd(22);
  for (const { id } of others.slice(0, 19)) await sam.api.sendRequest({ toId: id });
  const phone = await openPhone(sam);
  await phone.openTab('Discover');
  await expect(phone.text('1 request left today')).toBeVisible();

  await phone.button('Send pack request').first().click();
  await expect(phone.text(/^Your next one frees up/)).toBeVisible();
  await phone.button('Send pack request').click();

  await expect(phone.text(/You can send 20 requests a day. Try again in/)).toBeVisible();
  await expect(phone.getByRole('group')).toHaveCount(1);
  await phone.shot('packs/daily-limit');
});
