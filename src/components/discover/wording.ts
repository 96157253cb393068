import {
  FULL_POINTS,
  levelGap,
  type Card,
  type DistanceBand,
  type Match,
  type Training,
} from '@liftkin/domain';
import { t } from '../../i18n';
import { firstName } from '../../utils';
import { slotsPhrase } from '../member';

export const SCORE_PARTS = ['goal', 'level', 'time'] as const;
type ScorePart = (typeof SCORE_PARTS)[number];

/** "Same goal, same evenings" */
export function matchHeadline({ goal, level, sharedSlots }: Match): string {
  const sameLevel = level === FULL_POINTS.level;
  const ground = goal > 0 ? (sameLevel ? 'goal_level' : 'goal') : sameLevel && 'level';

  if (sharedSlots.length === 0) return t(`match.headlines.${ground || 'nothing'}`);
  if (!ground) return t('match.headlines.time', { slots: slotsPhrase(sharedSlots) });

  const slots = sharedSlots.length === 1 ? slotsPhrase(sharedSlots) : t('match.headlines.hours');

  return t(`match.headlines.${ground}_time`, { slots });
}

/** A plain reason for each part of the score. */
export function matchReasons(me: Training, other: Card): Record<ScorePart, string> {
  const name = firstName(other.displayName);
  const goal = t(`training.goals.${other.goal}.phrase`);
  const gap = levelGap(me.level, other.level);
  const { sharedSlots } = other.match;

  return {
    goal:
      me.goal === other.goal
        ? t('match.reasons.sameGoal', { goal })
        : t('match.reasons.otherGoal', { name, goal, mine: t(`training.goals.${me.goal}.phrase`) }),
    level:
      gap === 0
        ? t(`match.reasons.sameLevel.${me.level}`)
        : t(gap === 1 ? 'match.reasons.oneLevel' : 'match.reasons.twoLevels'),
    time:
      sharedSlots.length > 0
        ? t('match.reasons.sharedTime', { name, slots: slotsPhrase(sharedSlots) })
        : t('match.reasons.noTime', { name, slots: slotsPhrase(other.preferredSlots) }),
  };
}

export const bandLabel = (band: DistanceBand | null) => band && t(`training.bands.${band}.label`);
