import { screen, waitFor } from '@testing-library/react-native';
import { anId, aPage, aPerson, refusal, renderApp } from '../../../../test/app';

test('the preview follows a change at once, and a refusal takes it back', async () => {
  const { server, tap } = await renderApp({
    screen: 'Privacy',
    routes: { updateMe: refusal('internal', 'Not saved.') },
  });
  const answer = server.hold('updateMe');

  await tap(/^Same gym only/, 'radio');
  expect(await screen.findByText('They don’t come across you')).toBeOnTheScreen();
  answer();

  expect(await screen.findByText('Not saved.')).toBeOnTheScreen();
  expect(await screen.findByText(/^Can find you in Discover/)).toBeOnTheScreen();
});

test('someone on the Blocked list can be reported, with no offer to block, and unblocked', async () => {
  const person = aPerson();
  const { server, tap } = await renderApp({
    screen: 'Blocked',
    routes: { listBlocks: aPage([person]), reportMember: { id: anId() } },
  });

  await tap('Options for Maya K');
  await tap('Report');
  await tap(/^Harassment/, 'radio');
  await tap('Send report');
  await screen.findByText('Thanks for telling us');
  expect(screen.queryByText('Block Maya')).toBeNull();
  await tap('Done');

  await tap('Options for Maya K');
  await tap('Unblock');
  await screen.findByText('Unblock Maya?');
  await tap('Unblock');
  await waitFor(() => expect(server.calls('unblock')).toEqual([{ memberId: person.id }]));
});
