import { LEVELS, scoreMatch } from '@liftkin/domain';
import { aCard, aMatch, aMe } from '../../../../test/app';
import { matchHeadline, matchReasons } from '../../discover/wording';
import { openersFor, trainTogetherAdvice } from '../wording';

const PAIRINGS = LEVELS.flatMap(mine => LEVELS.map(theirs => [mine, theirs]));

function aPair(mine, theirs, fields) {
  const me = aMe({ level: mine });
  const other = aCard({ displayName: 'Maya K', level: theirs, ...fields });

  return [me, { ...other, match: aMatch(scoreMatch(me, other)) }];
}

test.each(PAIRINGS)(
  'the wording for %s and %s is whole, fits their levels and makes nobody a coach',
  (mine, theirs) => {
    const [me, other] = aPair(mine, theirs, {});
    const advice = trainTogetherAdvice(mine, other);
    const openers = openersFor(me, other);
    const everything = [
      advice ?? 'Equals',
      ...openers,
      matchHeadline(other.match),
      ...Object.values(matchReasons(me, other)),
    ];

    expect(advice === undefined).toBe(mine === theirs);
    expect(/I’m (fairly )?new/.test(openers.join())).toBe(mine === 'beginner');
    expect(/new to this too/.test(openers.join())).toBe(
      mine === 'beginner' && theirs === 'beginner',
    );

    for (const sentence of everything) {
      expect(sentence).toMatch(/^[A-Z][^{}_]+$/);
      expect(sentence).not.toMatch(/coach|teach|trainer|mentor|undefined/i);
    }
  },
);

test('a pair with no shared time is told so, and their opener offers a time', () => {
  const [me, other] = aPair('advanced', 'advanced', {
    goal: 'fat_loss',
    preferredSlots: ['early_morning'],
  });

  expect(matchHeadline(other.match)).toBe('Same level');
  expect(matchReasons(me, other)).toMatchObject({
    goal: 'Maya trains for fat loss, and you for strength',
    time: expect.stringMatching(/^No times in common: Maya trains early mornings/),
  });
  expect(openersFor(me, other)[2]).toBe('I usually train evenings. Does that ever work for you?');
});
