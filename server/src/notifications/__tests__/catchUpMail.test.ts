import { HOUR, MINUTE } from '@liftkin/domain';
import { range } from 'es-toolkit';
import { idsOf, testServer } from '../../../../test/server';
import { JOBS } from '../../jobs';

const world = testServer();

async function after(ms, context = {}) {
  world.advance(ms);
  await Promise.all(range(2).map(() => JOBS.mailUnseen({ ...world.context(), ...context })));
}

test('what stays unseen for 15 minutes goes out as one e-mail, at most one an hour', async () => {
  const town = world.town();
  const member = await town.member();
  const askedBy = async displayName =>
    (await town.member({ displayName })).api.sendRequest({ toId: member.id });
  await askedBy('<b>Ada</b>');
  await askedBy('Ben');

  await after(14 * MINUTE);
  expect(world.mailsTo(member)).toEqual([]);

  await after(MINUTE, { mailer: { send: () => Promise.reject(new Error('SMTP is down')) } });
  await after(MINUTE);
  const [mail] = world.mailsTo(member);
  expect(mail.text).toContain('Ben wants to join your pack.');
  expect(mail.html).toContain('&lt;b&gt;Ada');

  await askedBy('Cleo');
  await after(59 * MINUTE);
  expect(world.mailsTo(member)).toHaveLength(1);

  await after(MINUTE);
  expect(world.mailsTo(member)).toHaveLength(2);
  expect(world.mailsTo(member)[0].text).not.toContain('Ben');
});

test('nothing that was seen is mailed', async () => {
  const [member, asker] = await world.town().crowd(2);
  await asker.api.sendRequest({ toId: member.id });
  await member.api.markNotificationsSeen({ ids: idsOf(await member.api.listNotifications()) });

  await after(HOUR);

  expect(world.mailsTo(member)).toEqual([]);
});

test('the unsubscribe link asks first, works, and can’t be forged', async () => {
  const [member, first, second] = await world.town().crowd(3);
  await first.api.sendRequest({ toId: member.id });
  await after(HOUR);
  const [link] = /http\S+/.exec(world.mailsTo(member)[0].text);

  expect(await (await fetch(link)).text()).toContain('<form');
  expect((await fetch(`${link}x`, { method: 'POST' })).status).toBe(404);
  expect((await member.api.getMe()).mailNotifications).toBe(true);

  await fetch(link, { method: 'POST' });
  await second.api.sendRequest({ toId: member.id });
  await after(2 * HOUR);
  expect(world.mailsTo(member)).toHaveLength(1);
});
