import * as account from './account/routes';
import * as auth from './auth/routes';
import * as chat from './chat/routes';
import * as gyms from './gyms/routes';
import * as home from './home/routes';
import type { Handlers } from './http/bind';
import * as matching from './matching/routes';
import * as members from './members/routes';
import * as moderation from './moderation/routes';
import * as notifications from './notifications/routes';
import * as packs from './packs/routes';
import * as sessions from './sessions/routes';

/** Each route of the domain's table is served by the function of the same name. */
export const handlers: Handlers = {
  ...account,
  ...auth,
  ...chat,
  ...gyms,
  ...home,
  ...matching,
  ...members,
  ...moderation,
  ...notifications,
  ...packs,
  ...sessions,
};
