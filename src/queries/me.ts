import type { Input } from '@liftkin/domain';
import { useServices } from '../context';
import { useAction, useRouteMutation, useRouteQuery } from './core';

/** Whoever is signed in, onboarded or not. Past onboarding, `useMember` is simpler. */
export function useMe() {
  return useRouteQuery('getMe', {});
}

/** Saves a form's fields, and so re-scores every card. The form shows any refusal. */
export function useSaveProfile() {
  return useRouteMutation('updateMe', {
    changes: ['me', 'people'],
    quiet: true,
    onSuccess: (me, _input, cache) => cache.set('getMe', {}, me),
  });
}

type Settings = Pick<Input<'updateMe'>, 'privacy' | 'mailNotifications' | 'firstStepsDismissed'>;

/** Flips a switch at once, and back again if the server refuses. */
export function useChangeSettings() {
  const { api } = useServices();

  return useAction((settings: Settings) => api.call('updateMe', settings), {
    changes: ['me', 'gyms'],
    optimistic: (cache, { privacy, ...rest }) =>
      cache.update('getMe', me => ({ ...me, ...rest, privacy: { ...me.privacy, ...privacy } })),
  });
}
