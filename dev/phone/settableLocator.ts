import { DevSettings } from 'react-native';
import type { FixResult, Locator } from '../../src/services/device';
import { GYMS, offset } from '../town';

const gym = GYMS.northside;

function answering(result: FixResult): Locator {
  return {
    permission: async () => (result.status === 'denied' ? 'denied' : 'granted'),
    locate: async () => result,
  };
}

function metresFromGym(metres: number) {
  return answering({ status: 'found', fix: { ...offset(gym, metres), accuracyM: 10 } });
}

/** Starts at a gym of the seeded town, and moves by the items that it adds to the dev menu. */
export function createSettableLocator(own: Locator): Locator {
  let current = metresFromGym(0);

  const choices = {
    [`at ${gym.name}`]: current,
    '100 m from it': metresFromGym(100),
    '500 m from it': metresFromGym(500),
    'no fix': answering({ status: 'no_fix' }),
    denied: answering({ status: 'denied' }),
    'this phone’s own': own,
  };

  for (const [label, locator] of Object.entries(choices)) {
    DevSettings.addMenuItem(`Position: ${label}`, () => {
      current = locator;
    });
  }

  return {
    permission: () => current.permission(),
    locate: precision => current.locate(precision),
  };
}
