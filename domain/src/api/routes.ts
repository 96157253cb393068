import type { z } from 'zod';
import { adminRoutes } from './admin';
import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { gymRoutes } from './gyms';
import { homeRoutes } from './home';
import { matchingRoutes } from './matching';
import { notificationRoutes } from './notifications';
import { packRoutes } from './packs';
import { profileRoutes } from './profile';
import { safetyRoutes } from './safety';
import { sessionRoutes } from './sessions';

/** The one declaration behind the server's validation, the app's client and the OpenAPI file. */
export const routes = {
  ...authRoutes,
  ...profileRoutes,
  ...homeRoutes,
  ...matchingRoutes,
  ...packRoutes,
  ...gymRoutes,
  ...chatRoutes,
  ...sessionRoutes,
  ...notificationRoutes,
  ...safetyRoutes,
  ...adminRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export const ROUTE_NAMES = Object.keys(routes) as RouteName[];

/** What a client sends. */
export type Input<Name extends RouteName> = z.input<Routes[Name]['input']>;
/** The same, once the server has checked and cleaned it. */
export type Parsed<Name extends RouteName> = z.output<Routes[Name]['input']>;
/** What a handler returns. */
export type Result<Name extends RouteName> = z.input<Routes[Name]['output']>;
/** What the client receives. */
export type Output<Name extends RouteName> = z.output<Routes[Name]['output']>;
