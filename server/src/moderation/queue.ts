import type { Parsed, Report } from '@liftkin/domain';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { sight, VIEWER } from '../access/sight';
import type { Account, Call } from '../context';
import { before, byOffset, latestFirst, PAGE_LIMIT, toPage } from '../db/paging';
import { param, prepared, present } from '../db/queries';
import { decisions, gyms, members, reports } from '../db/schema';
import { gymLabelColumns } from '../gyms/view';
import { withPhotoUrl } from '../photoUrl';

const target = alias(members, 'target');

const subjectColumns = {
  target: {
    id: target.id,
    displayName: target.displayName,
    photoId: target.photoId,
    status: target.status,
  },
  gym: { ...gymLabelColumns, hidden: gyms.hidden },
};

function toTarget(
  call: Call,
  row: Pick<Account, 'id' | 'displayName' | 'photoId' | 'status'> | null,
) {
  return row && { ...withPhotoUrl(call, row), displayName: row.displayName ?? '' };
}

const earlierDecisions = sql<Report['earlierDecisions']>`array(
  select json_build_object(
    'id', ${decisions.id},
    'action', ${decisions.action},
    'reason', ${decisions.reason},
    'moderatorName', ${members.displayName},
    'createdAt', ${decisions.createdAt})
  from ${decisions} join ${members} on ${members.id} = ${decisions.moderatorId}
  where ${decisions.targetId} = ${reports.targetId} or ${decisions.gymId} = ${reports.gymId}
  order by ${decisions.createdAt} desc limit 10)`;

const openReports = prepared('openReports', db => {
  const subject = sql`coalesce(${reports.targetId}, ${reports.gymId})`;
  const urgency = sql`max((${reports.reason} = 'harassment')::int + ${reports.involvesMinor}::int) over (partition by ${subject})`;
  const waitingSince = sql`min(${reports.createdAt}) over (partition by ${subject})`;
  const isInQueue = and(
    sql`${reports.status} = 'open'`,
    sql`${reports.targetId} is distinct from ${VIEWER}`,
  );

  const pageIds = db
    .select({ id: reports.id })
    .from(reports)
    .where(isInQueue)
    .orderBy(desc(urgency), waitingSince, subject, reports.createdAt, reports.id)
    .limit(PAGE_LIMIT)
    .offset(param('offset'));

  return db
    .select({
      ...getTableColumns(reports),
      ...subjectColumns,
      reporterName: present(members.displayName),
      earlierDecisions,
      count: db.$count(reports, isInQueue),
    })
    .from(reports)
    .innerJoin(
      sql`unnest(array${pageIds}) with ordinality page (id, place)`,
      sql`page.id = ${reports.id}`,
    )
    .innerJoin(members, eq(members.id, reports.reporterId))
    .leftJoin(target, eq(target.id, reports.targetId))
    .leftJoin(gyms, eq(gyms.id, reports.gymId))
    .orderBy(sql`page.place`);
});

export async function listReports(call: Call, { cursor }: Parsed<'listReports'>) {
  const paging = byOffset(cursor);
  const rows = await openReports(call.db).execute({ ...sight(call), offset: paging.offset });

  const items = rows.map(row => ({
    ...row,
    targetUserId: row.targetId,
    target: toTarget(call, row.target),
    evidence: withPhotoUrl(call, { ...row.evidence, photoId: row.photoId }),
  }));

  return { ...paging.toPage(items), count: rows[0]?.count ?? 0 };
}

const newest = latestFirst(decisions.createdAt, decisions.id);

const history = prepared('decisionHistory', db =>
  db
    .select({
      ...getTableColumns(decisions),
      ...subjectColumns,
      moderatorName: present(members.displayName),
    })
    .from(decisions)
    .innerJoin(members, eq(members.id, decisions.moderatorId))
    .leftJoin(target, eq(target.id, decisions.targetId))
    .leftJoin(gyms, eq(gyms.id, decisions.gymId))
    .where(newest.isPastCursor)
    .orderBy(...newest.order)
    .limit(PAGE_LIMIT),
);

export async function listDecisions(call: Call, { cursor }: Parsed<'listDecisions'>) {
  const rows = await history(call.db).execute(before(cursor));

  return toPage(
    rows.map(row => ({ ...row, target: toTarget(call, row.target) })),
    last => [last.createdAt, last.id],
  );
}
