import type { Attendee, Person, Session } from '@liftkin/domain';
import { t } from '../../i18n';
import { firstName, formatList } from '../../utils';

const MOST_NAMED = 2;

export const sessionTitle = ({ focus }: Pick<Session, 'focus'>) => focus || t('sessions.untitled');

/** The host first, then the invitees. */
export const attendeesOf = ({ host, invites }: Session) => (host ? [host, ...invites] : invites);

export const asPerson = (attendee: Attendee): Person => ({ ...attendee, id: attendee.userId });

/** "Maya", "Maya and Ade" or "Maya +2" */
function fewNames(people: readonly { displayName: string }[]) {
  const names = people.map(person => firstName(person.displayName));
  if (names.length <= MOST_NAMED) return formatList(names);

  return t('sessions.andOthers', { name: names[0] ?? '', count: names.length - 1 });
}

/** "with Maya", or nothing for someone who trains alone. */
export function company(session: Session, viewerId: string) {
  const others = attendeesOf(session).filter(
    ({ userId, reply }) => userId !== viewerId && reply !== 'declined',
  );

  return others.length > 0 && t('sessions.with', { names: fewNames(others) });
}
