import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it('plays the system’s own patterns, overriding none of its settings', () => {
  haptics.tick();
  haptics.success();

  expect(trigger.mock.calls).toEqual([['impactLight'], ['notificationSuccess']]);
});
