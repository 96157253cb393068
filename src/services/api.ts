import { routes, type Input, type Output, type RouteName } from '@liftkin/domain';
import { isOutage, unanswered } from './ApiError';
import type { Credentials } from './credentials';
import type { Transport } from './http';
import type { Reachability } from './reachability';

export interface Api {
  /** Calls a route as the signed-in member. It fails with an `ApiError`. */
  call<Name extends RouteName>(name: Name, input: Input<Name>): Promise<Output<Name>>;
}

export function createApi(
  transport: Transport,
  credentials: Credentials,
  online: Reachability,
): Api {
  async function send<Name extends RouteName>(name: Name, input: Input<Name>) {
    if (routes[name].access === 'public') return transport.send(name, input);

    const signIn = await credentials.current();
    if (!signIn) throw unanswered('signed_out');

    const sendWith = (accessToken: string) =>
      transport.send(name, input, { accessToken, signal: signIn.ended });

    const firstToken = signIn.accessToken();

    try {
      return await sendWith(firstToken);
    } catch (error) {
      await signIn.recover(error, firstToken);

      return sendWith(signIn.accessToken()).catch(signIn.giveUp);
    }
  }

  return {
    async call(name, input) {
      try {
        const output = await send(name, input);
        if (!online.get()) online.check();

        return output;
      } catch (error) {
        if (isOutage(error)) online.check();

        throw error;
      }
    },
  };
}
