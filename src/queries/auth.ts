import type { Input } from '@liftkin/domain';
import { useServices } from '../context';

/** The ways in. Each throws the refusal, for its form to show. */
export function useSignIn() {
  const { api, credentials } = useServices();

  return {
    requestCode: (email: string) => api.call('requestCode', { email }),
    withCode: (input: Input<'verifyCode'>) => api.call('verifyCode', input).then(credentials.begin),
    withPassword: (input: Input<'signInWithPassword'>) =>
      api.call('signInWithPassword', input).then(credentials.begin),
  };
}

export function useSignOut() {
  const { api, credentials, online, push } = useServices();

  async function tellServer() {
    await push.unregister();
    await api.call('signOut', {});
  }

  return async function signOut() {
    // The phone forgets the member whether or not the server can be told.
    if (online.get()) await tellServer().catch(() => {});

    await credentials.end();
  };
}
