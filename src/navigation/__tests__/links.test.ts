import { actionForLink, linkTo } from '../links';

test.each([
  [linkTo.activity(), 'Activity', {}],
  [linkTo.conversation('c-1'), 'Conversation', { conversationId: 'c-1' }],
  [linkTo.member('m-1'), 'MemberProfile', { memberId: 'm-1' }],
  [linkTo.session('s-1'), 'SessionDetail', { sessionId: 's-1' }],
  [`${linkTo.packCode('K7QM-2XPD')}.?utm=%`, 'PackCode', { code: 'K7QM-2XPD' }],
])('%s opens %s', (url, name, params) => {
  const { payload } = actionForLink(url);

  expect([payload.name, payload.params]).toEqual([name, params]);
});

test.each([
  'liftkin://',
  'liftkin://DeleteAccount',
  'liftkin://pack/nonsense',
  'liftkin://member/%',
])('%s opens nothing', url => expect(actionForLink(url)).toBeUndefined());
