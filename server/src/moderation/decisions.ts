import type { ModerationAction, Parsed } from '@liftkin/domain';
import { eq, inArray } from 'drizzle-orm';
import { lockMembers } from '../access/standing';
import { profileUnavailable } from '../access/visibility';
import { transact, type Account, type Call } from '../context';
import { checkIns, decisions, reports } from '../db/schema';
import { endCheckIns } from '../gyms/checkIns';
import { setGymHidden } from '../gyms/lifecycle';
import { disconnect, memberRoom } from '../live/rooms';
import { saveSettings } from '../members/lifecycle';
import { replacePhoto } from '../members/photos';
import { saveMember } from '../members/save';
import { notify } from '../notifications/notify';
import { invalidField, Refusal } from '../refusal';
import { cancelHostedSessions } from '../sessions/hosting';

type Decision = Pick<typeof decisions.$inferInsert, 'action' | 'reason' | 'targetId' | 'gymId'>;

type Sanction = (tx: Call, target: Account, reason: string) => Promise<unknown>;

const ON_MEMBERS: Partial<Record<ModerationAction, Sanction>> = {
  async warn(tx, { id, warnings }, reason) {
    await saveSettings(tx, id, { warnings: [...warnings, reason] });
    await notify(tx, [id], { kind: 'warning' });
  },

  async suspend(tx, target, reason) {
    await saveMember(tx, target, { status: 'suspended', suspensionReason: reason });
    await endCheckIns(tx, eq(checkIns.memberId, target.id));
    await cancelHostedSessions(tx, target.id);
    disconnect(tx, memberRoom(target.id));
  },

  unsuspend: (tx, target) => saveMember(tx, target, { status: 'active', suspensionReason: null }),

  remove_photo: (tx, target) => replacePhoto(tx, target, null),
};

async function actOnMember(tx: Call, targetId: string, { action, reason }: Decision) {
  const sanction = ON_MEMBERS[action];
  if (!sanction) throw invalidField('action', 'That action is for gyms, not members.');

  const [target] = await lockMembers(tx, [targetId]);
  if (!target) throw profileUnavailable();
  if (target.status === 'deleted') {
    throw new Refusal('conflict', 'This member has deleted their account.');
  }

  await sanction(tx, target, reason);
}

function actOnGym(tx: Call, gymId: string, { action }: Decision) {
  if (action !== 'hide_gym' && action !== 'unhide_gym') {
    throw invalidField('action', 'That action is for members, not gyms.');
  }

  return setGymHidden(tx, gymId, action === 'hide_gym');
}

async function decide(tx: Call, decision: Decision) {
  const { action, targetId, gymId } = decision;
  if (targetId === tx.viewer.id) {
    throw new Refusal('not_allowed', 'Another moderator has to decide anything about you.');
  }

  if (action !== 'dismiss') {
    if (targetId) await actOnMember(tx, targetId, decision);
    if (gymId) await actOnGym(tx, gymId, decision);
  }
  await tx.db
    .insert(decisions)
    .values({ ...decision, moderatorId: tx.viewer.id, createdAt: tx.now });
}

export function resolveReport(
  call: Call,
  { id, alsoIds, action, reason }: Parsed<'resolveReport'>,
) {
  const status = action === 'dismiss' ? ('dismissed' as const) : ('actioned' as const);

  return transact(call, async tx => {
    const locked = await tx.db
      .select()
      .from(reports)
      .where(inArray(reports.id, [id, ...alsoIds]))
      .orderBy(reports.id)
      .for('update');

    const report = locked.find(row => row.id === id);
    if (!report) throw new Refusal('not_found', 'There is no such report.');
    if (report.status !== 'open') {
      throw new Refusal('conflict', 'This report has already been decided.');
    }

    const { targetId, gymId } = report;
    await decide(tx, { action, reason, targetId, gymId });

    const covered = locked.filter(
      row => row.status === 'open' && row.targetId === targetId && row.gymId === gymId,
    );
    await tx.db
      .update(reports)
      .set({ status })
      .where(
        inArray(
          reports.id,
          covered.map(row => row.id),
        ),
      );

    return { id, status };
  });
}

export function moderateMember(call: Call, { id, ...decision }: Parsed<'moderateMember'>) {
  return transact(call, tx => decide(tx, { ...decision, targetId: id }));
}

export function moderateGym(call: Call, { id, ...decision }: Parsed<'moderateGym'>) {
  return transact(call, tx => decide(tx, { ...decision, gymId: id }));
}
