import type { Card, Level, Training } from '@liftkin/domain';
import { t } from '../../i18n';
import { firstName } from '../../utils';
import { slotsPhrase } from '../member';

function footing(mine: Level, theirs: Level) {
  if (mine === 'beginner') return theirs === 'beginner' ? 'bothNew' : 'newer';

  return theirs === 'beginner' ? 'welcoming' : 'peers';
}

/** How two people at different levels can share a workout, as partners. */
export function trainTogetherAdvice(mine: Level, { level, displayName }: Card): string | undefined {
  const stance = footing(mine, level);
  if (mine === level || stance === 'bothNew') return undefined;

  return t(`beginners.together.${stance}`, { name: firstName(displayName) });
}

/** Three first messages: one each from the pair's goals, levels and times. */
export function openersFor(me: Training, other: Card): string[] {
  const { sharedSlots } = other.match;
  const greeting = {
    name: firstName(other.displayName),
    goal: t(`training.goals.${other.goal}.phrase`),
  };

  return [
    t(`beginners.openers.${me.goal === other.goal ? 'sameGoal' : 'otherGoal'}`, greeting),
    t(`beginners.openers.levels.${footing(me.level, other.level)}`),
    sharedSlots.length > 0
      ? t('beginners.openers.sharedTime', { slots: slotsPhrase(sharedSlots) })
      : t('beginners.openers.noTime', { slots: slotsPhrase(me.preferredSlots) }),
  ];
}
