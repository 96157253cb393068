import type { Input } from '@liftkin/domain';
import { useServices } from '../context';
import { hasCode } from '../services';
import type { UploadFile } from '../services/device';
import { useAction, useRouteMutation, useRouteQuery } from './core';

/** The query behind `useAccount` and `useMember`, which screens use instead. */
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

/** The server deletes the account of anyone under 16, and then the phone forgets them too. */
export function useSaveBirthDate() {
  const { api, credentials } = useServices();

  return useAction((birthDate: string) => api.call('updateMe', { birthDate }), {
    quiet: true,
    onSuccess: (me, _birthDate, cache) => cache.set('getMe', {}, me),
    onError: error => hasCode(error, 'under_age') && credentials.end(error),
  });
}

/** Uploads a photo, or removes it when given null. */
export function useSetPhoto() {
  const { api } = useServices();

  async function setPhoto(photo: UploadFile | null) {
    if (photo) return api.call('setPhoto', { photo });

    await api.call('removePhoto', {});

    return { photoUrl: null };
  }

  return useAction(setPhoto, {
    changes: ['me', 'sessions'],
    quiet: true,
    onSuccess: (saved, _photo, cache) => cache.update('getMe', me => ({ ...me, ...saved })),
  });
}

export function useSetPassword() {
  return useRouteMutation('setPassword', { changes: ['me'], quiet: true });
}
