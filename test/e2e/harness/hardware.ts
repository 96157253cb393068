import type { Position } from '@liftkin/domain';
import { expect, type Page } from '@playwright/test';
import { tapOn, type PhoneState } from '../../../dev/preview/phone/state';
import { offset } from '../../../dev/town';

export function hardwareOf(page: Page) {
  const state = (): Promise<PhoneState> => page.evaluate(() => window.phone.read());

  async function set(change: Partial<PhoneState>) {
    await page.evaluate(async values => {
      window.phone.update(values);
      await window.phone.network.settled();
    }, change);
  }

  const setVisibility = (visibility: string) =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, visibility);

  return {
    state,
    set,
    goOffline: () => set({ online: false }),
    goOnline: () => set({ online: true }),
    denyLocation: () => set({ locationPermission: 'denied' }),
    moveTo: (place: Position, metresAway = 0) => set({ position: offset(place, metresAway) }),
    toBackground: () => setVisibility('hidden'),
    toForeground: () => setVisibility('visible'),
    openLink: (link: string) => set({ tappedLink: link }),
    notices: async () => (await state()).notices,
    reminders: async () => (await state()).reminders,
    calendar: async () => (await state()).calendar,
    shared: async () => (await state()).shared,

    /** Waits until the app has written this text to the phone's storage. */
    hasStored: (text: string) =>
      page.waitForFunction(
        wanted => Object.values(window.localStorage).join().includes(wanted),
        text,
      ),

    /** Kills the app and starts it again, with whatever it had stored. */
    async relaunch() {
      await page.goto('/');
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
    },

    /** Waits for a notice with these words to reach the tray, and taps it. */
    async tapNotice(words: string) {
      const find = async () =>
        (await state()).notices.find(({ title, body }) => `${title} ${body}`.includes(words));

      await expect.poll(find, { message: `a notice with "${words}"` }).toBeDefined();
      await set(tapOn(await find(), await state()));
    },
  };
}
