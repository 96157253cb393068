import { mapValues } from 'es-toolkit';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { purgeCodes } from './auth/codes';
import { purgeSignIns } from './auth/signIns';
import type { LiftkinServer } from './createServer';
import { endExpiredCheckIns, purgeCheckIns } from './gyms/checkIns';
import { purgeSkips } from './matching/skips';
import { eraseIdleCells } from './members/presence';
import { purgeReports } from './moderation/reports';
import { mailUnseen } from './notifications/catchUpMail';
import { purgeNotifications } from './notifications/inbox';
import { purgeWaitsAndCodes } from './packs/lifecycle';
import { finishSessions, sendReminders } from './sessions/timekeeping';

const EVERY_MINUTE = { sendReminders, finishSessions, endExpiredCheckIns, mailUnseen };

const EVERY_HOUR = {
  purgeCodes,
  purgeSignIns,
  purgeSkips,
  purgeWaitsAndCodes,
  purgeCheckIns,
  purgeNotifications,
  purgeReports,
  eraseIdleCells,
};

export const JOBS = { ...EVERY_MINUTE, ...EVERY_HOUR };

/** A job does whatever is due, so one that fails or is missed is made good by its next run. */
function schedule(match: string, jobs: object) {
  return Object.keys(jobs).map(task => ({
    task,
    match,
    options: { maxAttempts: 1, jobKey: task },
  }));
}

/** However many servers call this, the queue gives each run to one of them. */
export function startJobs({ db, context }: LiftkinServer) {
  const { log } = context();

  return run({
    pgPool: db.$client,
    concurrency: 2,
    noHandleSignals: true,
    // The queue's own messages quote errors, which can hold a member's data.
    logger: new Logger(() => () => undefined),
    parsedCronItems: parseCronItems([
      ...schedule('* * * * *', EVERY_MINUTE),
      ...schedule('17 * * * *', EVERY_HOUR),
    ]),
    taskList: mapValues(
      JOBS,
      (job, name) => () =>
        job(context()).catch((err: unknown) => log.error({ err, job: name }, 'A job failed')),
    ),
  });
}
