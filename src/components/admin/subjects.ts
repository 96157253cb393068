import type { Report } from '@liftkin/domain';
import { t } from '../../i18n';
import { dotted, formatAgo } from '../../utils';

type Subject = Pick<Report, 'target' | 'gym'>;

export const subjectId = ({ target, gym }: Subject) => (target ?? gym)?.id;

export const subjectName = ({ target, gym }: Subject) => target?.displayName ?? gym?.name ?? '';

/** "Suspended", "Hidden" and the like, or nothing for a subject in good standing. */
export function subjectState({ target, gym }: Subject) {
  if (target) return target.status !== 'active' && t(`admin.states.${target.status}`);

  return gym?.hidden && t('admin.states.hidden');
}

export function rulingLine({
  action,
  moderatorName,
  createdAt,
}: Report['earlierDecisions'][number]) {
  return dotted(
    t(`admin.actions.${action}.done`),
    t('admin.by', { name: moderatorName }),
    formatAgo(createdAt),
  );
}
