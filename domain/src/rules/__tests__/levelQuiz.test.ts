import { LEVELS } from '../../training';
import { QUIZ_QUESTIONS, suggestLevel } from '../levelQuiz';

const everyAnswer = LEVELS.flatMap(history =>
  LEVELS.flatMap(technique => LEVELS.map(planning => ({ history, technique, planning }))),
);

const rank = level => LEVELS.indexOf(level);

test.each([
  ['beginner', 'advanced', 'advanced', 'beginner', 'new'],
  ['advanced', 'beginner', 'beginner', 'beginner', 'learning'],
  ['intermediate', 'intermediate', 'beginner', 'intermediate', 'steady'],
  ['advanced', 'beginner', 'advanced', 'intermediate', 'steady'],
  ['intermediate', 'advanced', 'advanced', 'intermediate', 'nearly'],
  ['advanced', 'advanced', 'intermediate', 'advanced', 'seasoned'],
])(
  '%s history, %s technique and %s planning suggest %s',
  (history, technique, planning, level, reason) => {
    expect(suggestLevel({ history, technique, planning })).toEqual({ level, reason });
  },
);

test.each(LEVELS)('three %s answers suggest that level', level => {
  expect(suggestLevel({ history: level, technique: level, planning: level }).level).toBe(level);
});

test('a more experienced answer never lowers the suggestion', () => {
  for (const answers of everyAnswer) {
    for (const question of QUIZ_QUESTIONS) {
      const raised = { ...answers, [question]: LEVELS[rank(answers[question]) + 1] ?? 'advanced' };

      expect(rank(suggestLevel(raised).level)).toBeGreaterThanOrEqual(
        rank(suggestLevel(answers).level),
      );
    }
  }
});
