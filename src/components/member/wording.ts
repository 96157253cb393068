import { SLOTS, type Slot, type Training } from '@liftkin/domain';
import { t } from '../../i18n';
import { dotted, formatList } from '../../utils';

/** "mornings and evenings", in the order of the day. */
export function slotsPhrase(slots: readonly Slot[]): string {
  const inOrder = SLOTS.filter(slot => slots.includes(slot));

  return formatList(inOrder.map(slot => t(`training.slots.${slot}.phrase`)));
}

/** "Strength · Beginner" */
export function goalAndLevel({ goal, level }: Pick<Training, 'goal' | 'level'>): string {
  return dotted(t(`training.goals.${goal}.label`), t(`training.levels.${level}.label`));
}
