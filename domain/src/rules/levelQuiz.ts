import type { Level } from '../training';

export const QUIZ_QUESTIONS = ['history', 'technique', 'planning'] as const;

/** Each question offers three answers: the one that is typical of each level. */
export type QuizAnswers = Record<(typeof QUIZ_QUESTIONS)[number], Level>;

export interface LevelSuggestion {
  level: Level;
  reason: 'new' | 'learning' | 'steady' | 'nearly' | 'seasoned';
}

/** Time spent training sets the ceiling, and the other two answers say whether it is reached. */
export function suggestLevel({ history, technique, planning }: QuizAnswers): LevelSuggestion {
  const skills = [technique, planning];

  if (history === 'beginner') return { level: 'beginner', reason: 'new' };
  if (skills.every(skill => skill === 'beginner')) return { level: 'beginner', reason: 'learning' };

  const selfReliant = skills.includes('advanced') && !skills.includes('beginner');
  if (!selfReliant) return { level: 'intermediate', reason: 'steady' };

  return history === 'advanced'
    ? { level: 'advanced', reason: 'seasoned' }
    : { level: 'intermediate', reason: 'nearly' };
}
