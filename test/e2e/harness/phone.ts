import type { Tokens } from '@liftkin/domain';
import { expect, type Browser, type Page } from '@playwright/test';
import { FIRST_PHONE, stateKey, type PhoneState } from '../../../dev/preview/phone/state';
import { findProblems, watchConsole } from './checks';
import { hardwareOf } from './hardware';
import { pickersOf } from './pickers';
import { saveShot, SHOTS_FOLDER } from './shots';
import { troublesOf } from './troubles';

const LARGE = { height: 844, insets: { top: 47, bottom: 24 } };
const SMALL = { height: 568, insets: { top: 20, bottom: 0 } };

export interface PhoneOptions extends Partial<PhoneState> {
  width?: number;
  height?: number;
  timeZone?: string;
  locale?: string;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A page with storage of its own, and a phone's controls on top of Playwright's. */
export async function createPhone(
  browser: Browser,
  url: string,
  tokens: Tokens | null,
  options: PhoneOptions,
) {
  const { width = 390, height, timeZone = 'Europe/London', locale = 'en-GB', ...state } = options;
  const model = width > 320 ? LARGE : SMALL;
  const stored = JSON.stringify({
    showsBanners: false,
    notificationPermission: 'granted',
    locationPermission: 'granted',
    signInWith: tokens,
    ...state,
  });

  const context = await browser.newContext({
    baseURL: url,
    viewport: { width, height: height ?? model.height },
    deviceScaleFactor: SHOTS_FOLDER ? 2 : 1,
    timezoneId: timeZone,
    locale,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [{ origin: url, localStorage: [{ name: stateKey(FIRST_PHONE), value: stored }] }],
    },
  });
  const page = await context.newPage();

  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: model.insets });

  return Object.assign(page, screenOf(page), hardwareOf(page), pickersOf(page), troublesOf(page), {
    consoleProblems: watchConsole(page),
  });
}

function screenOf(page: Page) {
  const checkScreen = async (name: string) =>
    expect.soft(await findProblems(page), name).toEqual([]);

  return {
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    field: (name: string | RegExp) =>
      page.getByLabel(name, { exact: true }).and(page.locator('input:visible, textarea:visible')),

    /** Leaves out the screens that wait underneath the one on top. */
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),

    group: (name: string) => page.getByRole('group', { name, exact: true }),
    heading: (name: string | RegExp) => page.getByRole('heading', { name }),
    /** A chip, tile or card that can be ticked. */
    option: (name: string) =>
      ['checkbox', 'radio', 'switch']
        .map(role => page.getByRole(role, { name: new RegExp(`^${name}`) }))
        .reduce((some, more) => some.or(more))
        .last(),
    /** A button in the sheet that is open. */
    inSheet: (name: string | RegExp) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }),
    tab: (name: string) => page.getByRole('tab', { name, exact: true }),
    openTab: (name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click(),

    checkScreen,

    /** Marks a face worth seeing: checks it, and saves it if screenshots are being taken. */
    async shot(name: string) {
      if (SHOTS_FOLDER) await saveShot(page, name);
      await checkScreen(name);
    },
  };
}
