import type { Input } from '@liftkin/domain';
import { useServices } from '../context';
import { useAction, usePagedQuery, useRouteMutation } from './core';

export const useBlocked = () => usePagedQuery('listBlocks', {});

export const useBlock = (onBlocked: () => void) =>
  useRouteMutation('block', { changes: ['people'], quiet: true, onSuccess: onBlocked });

export const useUnblock = () => useRouteMutation('unblock', { changes: ['people'], quiet: true });

export type ReportSubject =
  | { kind: 'member'; memberId: string; name: string; messageId?: string; body?: string }
  | { kind: 'gym'; gymId: string; name: string };

export function useReport(subject: ReportSubject) {
  const { api } = useServices();

  return useAction(
    (complaint: Pick<Input<'reportGym'>, 'reason' | 'note'>) =>
      subject.kind === 'gym'
        ? api.call('reportGym', { ...complaint, gymId: subject.gymId })
        : api.call('reportMember', {
            ...complaint,
            targetUserId: subject.memberId,
            messageId: subject.messageId,
          }),
    { quiet: true },
  );
}

export const useAcknowledgeWarnings = () =>
  useRouteMutation('acknowledgeWarnings', {
    changes: ['me'],
    optimistic: cache => cache.update('getMe', me => ({ ...me, warnings: [] })),
  });
