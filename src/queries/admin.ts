import type { Decision, Report } from '@liftkin/domain';
import { useServices } from '../context';
import { dropping, useAction, usePagedQuery } from './core';

export const useReports = () => usePagedQuery('listReports', {}, { staleTime: 0 });

export const useDecisions = () => usePagedQuery('listDecisions', {}, { staleTime: 0 });

/** Whom or what a moderator is deciding about, with the reports that the decision closes. */
export interface Case extends Pick<Report, 'target' | 'gym'> {
  reportIds: string[];
}

export function useDecide({ target, gym, reportIds }: Case, onDecided: () => void) {
  const { api } = useServices();

  async function decide({ action, reason }: Pick<Decision, 'action' | 'reason'>) {
    const [id, ...alsoIds] = reportIds;

    if (action === 'unsuspend') {
      return target && api.call('moderateMember', { id: target.id, action, reason });
    }
    if (action === 'unhide_gym') {
      return gym && api.call('moderateGym', { id: gym.id, action, reason });
    }

    return id && api.call('resolveReport', { id, alsoIds, action, reason });
  }

  return useAction(decide, {
    changes: ['listReports', 'listDecisions'],
    quiet: true,
    onSuccess(_result, _decision, cache) {
      cache.update(
        'listReports',
        dropping<Report>(({ id }) => reportIds.includes(id)),
      );
      onDecided();
    },
  });
}
