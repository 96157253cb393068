import { GOALS, type Goal } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../ui';
import { GoalChip } from './GoalChip';

interface Props {
  value?: Goal | null;
  onChange: (goal: Goal) => void;
}

export function GoalPicker({ value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <ChipRow role="radiogroup" aria-label={t('training.fields.goal')}>
      {GOALS.map(goal => (
        <GoalChip
          key={goal}
          goal={goal}
          role="radio"
          selected={goal === value}
          onPress={() => onChange(goal)}
        />
      ))}
    </ChipRow>
  );
}
