import { screen, waitFor } from '@testing-library/react-native';
import {
  aConversation,
  aMe,
  aMessage,
  aPackmate,
  aPage,
  refusal,
  renderApp,
} from '../../../../test/app';
import * as foot from '../../../components/chat/BubbleFoot';

async function openChat({ history = [], device } = {}) {
  const me = aMe();
  const conversation = aConversation();
  const stored = [];
  const store = fields => {
    stored.unshift(
      aMessage({
        conversationId: conversation.id,
        senderId: conversation.people[0].id,
        seq: stored.length + 1,
        ...fields,
      }),
    );
    return stored[0];
  };
  history.forEach(body => store({ body }));

  const app = await renderApp({
    me,
    device,
    screen: 'Conversation',
    params: { conversationId: conversation.id },
    routes: {
      getMember: aPackmate(),
      getConversation: () => ({ ...conversation, lastMessage: stored[0] ?? null }),
      listMessages: ({ after = 0 }) =>
        aPage(
          stored.filter(({ seq }) => seq > after),
          { throughSeq: stored.length },
        ),
    },
    acks: { 'message:send': sent => ({ message: store({ ...sent, senderId: me.id }) }) },
  });

  async function write(text) {
    await app.fill('Message', text);
    await app.tap('Send');
  }

  return { ...app, store, write };
}

test('a message is neither shown nor sent until it is on the disk', async () => {
  const { device, socket, write } = await openChat();
  let finishWriting;
  device.storage.setItem.mockReturnValue(new Promise(resolve => (finishWriting = resolve)));

  await write('see you at 6');
  expect([screen.queryByText('see you at 6'), socket.sent('message:send')]).toEqual([null, []]);

  finishWriting();
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('a refused message holds nothing up, and Retry sends it again under the same id', async () => {
  const { socket, store, me, tap, write } = await openChat();
  const accept = sent => ({ message: store({ ...sent, senderId: me.id }) });
  socket.serve({
    'message:send': jest.fn(accept).mockImplementationOnce(refusal('conflict', 'No luck.')),
  });

  await write('One');
  await write('Two');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getByText('Not sent · No luck.')).toBeOnTheScreen();

  await tap('Retry');
  await waitFor(() => expect(socket.sent('message:send')).toHaveLength(3));
  expect(socket.sent('message:send')[2]).toEqual(socket.sent('message:send')[0]);
});

test('a gap in the numbers fetches what was missed', async () => {
  const { server, socket, store } = await openChat({ history: ['First'] });
  await screen.findByText('First');

  store({ body: 'Missed' });
  socket.push('message:new', store({ body: 'Third' }));

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(server.calls('listMessages').at(-1).after).toBe(1);
});

test('typing draws no bubble again', async () => {
  const drawn = jest.spyOn(foot, 'BubbleFoot');
  const { fill } = await openChat({ history: ['First'] });
  await screen.findByText('First');
  expect(drawn).toHaveBeenCalled();
  drawn.mockClear();

  for (const text of ['s', 'se', 'see']) await fill('Message', text);

  expect(drawn).not.toHaveBeenCalled();
});

test('a long press copies a message', async () => {
  const { device, tap, user } = await openChat({ history: ['Locker 12'] });

  await user.longPress(await screen.findByText('Locker 12'));
  await tap('Copy');

  await waitFor(() => expect(device.sharing.copy).toHaveBeenCalledWith('Locker 12'));
});
