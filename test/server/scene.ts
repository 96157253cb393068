import { randomUUID } from 'node:crypto';
import { DAY } from '@liftkin/domain';
import { pick } from 'es-toolkit';
import { offset } from '../../dev/town';
import { befriend } from './people';

export const SECRETS = {
  email: 'vera.voss@example.com',
  birthDate: '1987-11-23',
  message: 'Meet me by the rowers',
};

/** Vera, who has one of everything, and the people and things around her. */
export async function stageScene(world) {
  const town = world.town({ lat: 47.123456, lng: 8.654321 });
  const gym = await town.gym(offset(town.centre, 77, 77));
  const [vera, packmate, asker, asked, skipped, blocked] = [
    await town.member({
      ...pick(SECRETS, ['email', 'birthDate']),
      displayName: 'Vera Voss',
      bio: 'Vera’s bio',
      privacy: { shareCheckins: true },
    }),
    ...(await town.crowd(5)),
  ];
  const { api } = vera;

  const conversationId = await befriend(packmate, vera);
  const socket = await vera.connect();
  const { message } = await socket.send(conversationId, SECRETS.message);
  socket.socket.close();

  const request = await asker.api.sendRequest({ toId: vera.id });
  await api.sendRequest({ toId: asked.id });
  await skipped.api.skip({ memberId: vera.id });
  await api.skip({ memberId: skipped.id });
  await blocked.api.block({ memberId: vera.id });
  await api.addFavorite({ gymId: gym.id });
  await api.checkIn({ gymId: gym.id, ...town.centre });
  await api.registerDevice({ token: 'veras-phone', platform: 'ios' });

  const plan = { gymId: gym.id, startsAt: world.fromNow(DAY), durationMin: 60, focus: 'Rows' };
  const session = await api.createSession({ ...plan, inviteeIds: [packmate.id] });
  const report = await packmate.api.reportMember({
    targetUserId: vera.id,
    messageId: message.id,
    reason: 'other',
  });
  const { code } = await api.createPackCode();

  return {
    town,
    gym,
    vera,
    packmate,
    asker,
    asked,
    skipped,
    blocked,
    conversationId,
    request,
    plan,
    session,
    report,
    code,
  };
}

/** A well-formed input for every route that takes one, aimed at Vera and her things. */
export function inputsFor({
  town,
  gym,
  vera,
  conversationId,
  request,
  plan,
  session,
  report,
  code,
}) {
  const each = (names, input) => names.split(' ').map(name => [name, input]);

  return Object.fromEntries([
    ...each('requestCode verifyCode signInWithPassword', {
      email: 'nobody@example.com',
      code: '000000',
      password: 'chalk kettle sunrise',
    }),
    ...each('refreshTokens', { refreshToken: 'stale' }),
    ...each('setPassword', { password: 'chalk kettle sunrise' }),
    ...each('updateMe', {
      displayName: 'Sam',
      bio: 'Hello',
      preferredSlots: ['evening'],
      styles: [],
    }),
    ...each('setPhoto', { photo: new Blob(['Not a picture']) }),
    ...each('setArea searchGyms', town.centre),
    ...each('getMember', { id: vera.id }),
    ...each('skip unskip block unblock removePackmate', { memberId: vera.id }),
    ...each('sendRequest', { toId: vera.id }),
    ...each('listRequests', { box: 'incoming' }),
    ...each('acceptRequest declineRequest cancelRequest', { id: request.id }),
    ...each('lookUpPackCode', { code }),
    ...each('addGym', pick(gym, ['name', 'addressText', 'lat', 'lng'])),
    ...each('getGym listGymMembers', { id: gym.id }),
    ...each('addFavorite removeFavorite checkIn reportGym', {
      gymId: gym.id,
      reason: 'fake',
      ...town.centre,
    }),
    ...each('setCheckInStatus', { status: 'solo' }),
    ...each('getConversation listMessages', { id: conversationId }),
    ...each('createSession', { ...plan, inviteeIds: [vera.id] }),
    ...each('getSession updateSession inviteToSession replyToSession leaveSession cancelSession', {
      id: session.id,
      inviteeIds: [],
      reply: 'going',
    }),
    ...each('markNotificationsSeen watch', { ids: [vera.id, gym.id] }),
    ...each('registerDevice', { token: 'a-phone', platform: 'ios' }),
    ...each('reportMember', { targetUserId: vera.id, reason: 'spam' }),
    ...each('resolveReport', { id: report.id, action: 'dismiss', reason: 'Fine' }),
    ...each('moderateMember', { id: vera.id, action: 'warn', reason: 'Careful' }),
    ...each('moderateGym', { id: gym.id, action: 'unhide_gym', reason: 'Fine' }),
    ...each('message:send message:delivered message:read', {
      id: randomUUID(),
      conversationId,
      body: 'Hello',
      seq: 1,
    }),
  ]);
}
