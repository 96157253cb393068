import {
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import type { RootParams } from './types';

const SCHEME = 'liftkin://';

const paths: LinkingOptions<RootParams>['config'] = {
  screens: {
    Tabs: { screens: { Pack: 'pack/:tab(members|incoming|outgoing)' } },
    Activity: 'activity',
    Conversation: 'conversation/:conversationId',
    MemberProfile: 'member/:memberId',
    NewLink: 'packmate/:memberId',
    PackCode: 'code/:code',
    SessionDetail: 'session/:sessionId',
  },
};

export const linkTo = {
  activity: () => `${SCHEME}activity`,
  conversation: (id: string) => `${SCHEME}conversation/${id}`,
  incomingRequests: () => `${SCHEME}pack/incoming`,
  member: (id: string) => `${SCHEME}member/${id}`,
  packCode: (code: string) => `${SCHEME}code/${code}`,
  packmate: (id: string) => `${SCHEME}packmate/${id}`,
  session: (id: string) => `${SCHEME}session/${id}`,
};

export const isAppLink = (url: string) => url.startsWith(SCHEME);

/** The navigation that a link asks for, if it is one that the app knows. */
export function actionForLink(url: string) {
  // Anyone can write a link, so only its plain path is read: no query, and nothing to decode.
  const [path = ''] = url.slice(SCHEME.length).split(/[^\w/-]/);
  const state = getStateFromPath(path, paths);

  return state && getActionFromState(state);
}

/** The link that leads to the screen on top. */
export const linkOf = (state: NavigationState) => SCHEME + getPathFromState(state, paths).slice(1);
