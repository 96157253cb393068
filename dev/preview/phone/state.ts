import type { Position, Tokens } from '@liftkin/domain';
import type { Notice, Permission, Precision } from '../../../src/services/device';
import { TOWN_CENTRE } from '../../town';

/**
 * Everything about a pretend phone that is outside the app. The stand-ins act on it, and the dev
 * panel and the browser tests read and change it. It is stored as JSON, so it outlives a relaunch.
 */
export interface PhoneState {
  online: boolean;
  /** False is a phone with signal whose server is down. */
  serverReachable: boolean;
  position: Position | 'browser' | 'no_fix';
  accuracyM: number;
  locationPermission: Permission;
  notificationPermission: Permission;
  /** What the phone's owner answers when the app asks for a permission. */
  promptAnswer: 'granted' | 'denied';
  showsBanners: boolean;

  /** The tray, latest first. */
  notices: Notice[];
  reminders: (Notice & { at: string })[];
  calendar: { title: string; location: string; startsAt: string; endsAt: string }[];
  shared: { how: 'copied' | 'text' | 'file'; text: string; fileName?: string }[];
  locationRequests: Precision[];
  settingsOpened: number;

  /** A link that was tapped and that the app has yet to take. */
  tappedLink: string | null;
  /** Tokens that the app has yet to be signed in with. */
  signInWith: Tokens | null;
}

export const NEW_PHONE: PhoneState = {
  online: true,
  serverReachable: true,
  position: TOWN_CENTRE,
  accuracyM: 10,
  locationPermission: 'unasked',
  notificationPermission: 'unasked',
  promptAnswer: 'granted',
  showsBanners: true,
  notices: [],
  reminders: [],
  calendar: [],
  shared: [],
  locationRequests: [],
  settingsOpened: 0,
  tappedLink: null,
  signInWith: null,
};

export const FIRST_PHONE = 'Phone 1';

export const stateKey = (phoneName: string) => `${phoneName}/state`;

export function tapOn(notice: Notice, { notices }: PhoneState): Partial<PhoneState> {
  return { tappedLink: notice.link, notices: notices.filter(({ id }) => id !== notice.id) };
}
