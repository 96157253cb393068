import { LIMITS } from '@liftkin/domain';
import { subMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../server/src/context';
import { checkIns, members, sessions } from '../../server/src/db/schema';
import { handlers } from '../../server/src/handlers';
import { Refusal } from '../../server/src/refusal';
import { finishSessions } from '../../server/src/sessions/timekeeping';
import { actAs, findGym } from './actors';
import { birthDateOf, homeOf } from './moveIn';
import { REGULAR_PLANS, REGULARS, type Plan, type Regular } from './plans';
import { RESIDENTS, type Resident } from './residents';
import { planSession } from './scenes';

/** The developer may have suspended someone, ended a link or hidden a gym, and that stands. */
function allowRefusal(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
}

/** Keeps a resident in Discover, and keeps the teenagers from coming of age. */
async function openTheApp(context: Context, resident: Resident) {
  const call = await actAs(context, resident.name);

  if (call.viewer.cell === null) await handlers.setArea(call, homeOf(resident));
  await handlers.getMe(call, {});

  if (resident.age < LIMITS.age.adult) {
    await context.db
      .update(members)
      .set({ birthDate: birthDateOf(resident, context.now) })
      .where(eq(members.id, call.viewer.id));
  }
}

async function turnUp(context: Context, { name, gym, status }: Regular, minutesAgo: number) {
  const call = await actAs({ ...context, now: subMinutes(context.now, minutesAgo) }, name);
  const recent = and(eq(checkIns.memberId, call.viewer.id), gt(checkIns.endsAt, context.now));
  if (await context.db.$count(checkIns, recent)) return;

  const { id, lat, lng } = await findGym(context, gym);
  await handlers.checkIn(call, { gymId: id, lat, lng, status });
}

async function planAgain(context: Context, plan: Plan) {
  const { viewer } = await actAs(context, plan.host);
  const toCome = and(eq(sessions.hostId, viewer.id), gt(sessions.startsAt, context.now));

  if (!(await context.db.$count(sessions, toCome))) await planSession(context, plan);
}

/** Brings the town up to the present, adding only what time has used up. */
export async function freshen(context: Context) {
  await finishSessions(context);

  for (const resident of RESIDENTS) await openTheApp(context, resident).catch(allowRefusal);
  for (const plan of REGULAR_PLANS) await planAgain(context, plan).catch(allowRefusal);

  for (const [index, regular] of REGULARS.entries()) {
    await turnUp(context, regular, 3 * index).catch(allowRefusal);
  }
}
