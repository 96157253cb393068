import { useServices } from '../context';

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
