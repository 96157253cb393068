import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { isOnboarded, lockMembers } from '../access/standing';
import { transact, type Context } from '../context';
import { catchUpMails, credentials, notifications } from '../db/schema';
import { composeMail } from '../mail/letter';
import { keyedHash } from '../secrets';
import { listNotifications } from './inbox';
import { mailLine } from './mailLines';

const UNSEEN_MINUTES = 15;
const MINUTES_BETWEEN_MAILS = 60;

export const unsubscribeKey = (context: Context, memberId: string) =>
  keyedHash(context, 'unsubscribe', memberId);

function findDue({ db, now }: Context, memberId?: string) {
  return db
    .selectDistinct({ id: notifications.memberId, email: credentials.email })
    .from(notifications)
    .innerJoin(credentials, eq(credentials.memberId, notifications.memberId))
    .leftJoin(catchUpMails, eq(catchUpMails.memberId, notifications.memberId))
    .where(
      and(
        memberId ? eq(notifications.memberId, memberId) : undefined,
        notifications.mailPending,
        lte(notifications.createdAt, subMinutes(now, UNSEEN_MINUTES)),
        or(
          isNull(catchUpMails.sentAt),
          lte(catchUpMails.sentAt, subMinutes(now, MINUTES_BETWEEN_MAILS)),
        ),
      ),
    );
}

/** The mail is the transaction's last step: if it fails, the next run tries again. */
async function mailMember(tx: Context, memberId: string) {
  const [viewer] = await lockMembers(tx, [memberId]);
  const [stillDue] = await findDue(tx, memberId);
  if (!stillDue || !viewer || !isOnboarded(viewer)) return;

  const { items } = await listNotifications({ ...tx, viewer }, { unseen: true });
  const lines = uniq(compact(items.filter(item => item.mailPending).map(mailLine)));
  await tx.db
    .update(notifications)
    .set({ mailPending: false })
    .where(and(eq(notifications.memberId, memberId), notifications.mailPending));
  if (lines.length === 0 || !viewer.mailNotifications || viewer.status !== 'active') return;

  await tx.db
    .insert(catchUpMails)
    .values({ memberId, sentAt: tx.now })
    .onConflictDoUpdate({ target: catchUpMails.memberId, set: { sentAt: tx.now } });

  await tx.mailer.send(
    composeMail({
      to: stillDue.email,
      subject: 'There’s something waiting for you in Liftkin',
      heading: 'While you were away',
      paragraphs: [...lines, 'Open Liftkin to see more.'],
      footnote: 'We write only about things that you haven’t seen, and at most once an hour.',
      unsubscribeUrl: `${tx.settings.publicUrl}/unsubscribe/${memberId}/${unsubscribeKey(tx, memberId)}`,
    }),
  );
}

/** A closed app hears late, so what stays unseen goes out by e-mail. */
export async function mailUnseen(context: Context) {
  for (const { id } of await findDue(context)) {
    await transact(context, tx => mailMember(tx, id)).catch((err: unknown) =>
      context.log.warn({ err }, 'Could not send a catch-up e-mail'),
    );
  }
}
