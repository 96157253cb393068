import { GOALS } from '../../training';
import { presetsFor } from '../presets';

test('a mixed group is offered the sessions of its least experienced member', () => {
  const host = { goal: 'strength', level: 'advanced' };
  const newcomer = { goal: 'endurance', level: 'beginner' };

  expect(presetsFor(host, [])[0].name).toBe('heavySquats');
  expect(presetsFor(host, [{ goal: 'muscle', level: 'intermediate' }, newcomer])).toEqual(
    presetsFor(newcomer, []),
  );
});

test.each(GOALS)('a beginner training for %s starts with a 45-minute first session', goal => {
  expect(presetsFor({ goal, level: 'beginner' }, [])[0]).toEqual({
    name: 'firstSession',
    durationMin: 45,
  });
});
