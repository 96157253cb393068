import { test as base, expect } from '@playwright/test';
import { startSignIn } from '../../../server/src/auth/signIns';
import { createPhone, type Phone, type PhoneOptions } from './phone';
import { startTown, type Town } from './town';

export { offset } from '../../../dev/town';
export { befriend, checkInAt } from '../../server/people';
export { say } from './town';
export { expect };

interface Fixtures {
  town: Town;
  /** Launches the app on a new phone: signed in as that member, or else signed out. */
  openPhone(member?: { id: string } | null, options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // Playwright learns what a fixture needs from the pattern of its first parameter.
  async town({ browserName: _ }, provide) {
    const town = await startTown();

    await provide(town);
    await town.stop();
  },

  async openPhone({ browser, town }, provide, testInfo) {
    const phones: Phone[] = [];

    await provide(async (member, options = {}) => {
      const tokens = member ? await startSignIn(town.context(), member.id) : null;
      const phone = await createPhone(browser, town.url, tokens, options);

      phones.push(phone);
      await phone.relaunch();
      return phone;
    });

    for (const phone of phones) {
      if (testInfo.status === 'passed' && !phone.isClosed()) await phone.checkScreen('last screen');

      expect.soft(phone.consoleProblems, 'console').toEqual([]);
      await phone.context().close();
    }
  },
});
