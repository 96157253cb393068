import {
  ROUTE_NAMES,
  routes,
  type Parsed,
  type Result,
  type Route,
  type RouteName,
  type Routes,
} from '@liftkin/domain';
import { Router, type Request, type RequestHandler } from 'express';
import { requireAccess } from '../access/standing';
import { authenticate } from '../auth/signIns';
import type { Account, Call, Context, Visit } from '../context';
import { parseOrRefuse } from '../refusal';
import { readInput } from './input';

interface Callers {
  public: Visit;
  signedIn: Call<Account>;
  member: Call;
  moderator: Call;
}

export type Handlers = {
  [Name in RouteName]: (
    caller: Callers[Routes[Name]['access']],
    input: Parsed<Name>,
  ) => Result<Name> | Promise<Result<Name>>;
};

/** `Handlers` has checked each handler against its own route, so all can be served alike. */
type AnyHandler = (caller: Context, input: unknown) => unknown;

async function identify(context: Context, request: Request, { access }: Route) {
  if (access === 'public') return { ...context, ip: request.ip ?? '' };

  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const { viewer, signInId } = await authenticate(context, token);
  requireAccess(viewer, access);

  return { ...context, viewer, signInId };
}

function serve(route: Route, handler: AnyHandler, context: () => Context): RequestHandler {
  return async (request, response) => {
    const caller = await identify(context(), request, route);
    const input = parseOrRefuse(route.input, await readInput(route, request, response));
    const output = route.output.parse(await handler(caller, input));

    response.set('Cache-Control', 'no-store');
    if (output === undefined) response.status(204).end();
    else response.json(output);
  };
}

const VERBS = { GET: 'get', POST: 'post', PUT: 'put', DELETE: 'delete' } as const;

export function bindRoutes(handlers: Handlers, context: () => Context) {
  const router = Router();

  for (const name of ROUTE_NAMES) {
    const route: Route = routes[name];
    router[VERBS[route.method]](route.path, serve(route, handlers[name] as AnyHandler, context));
  }

  return router;
}
