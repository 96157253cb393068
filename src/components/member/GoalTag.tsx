import type { Goal } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { goalColors } from '../../theme';
import { Tag } from '../ui';
import { goalIcons } from './icons';

interface Props {
  goal: Goal;
}

export function GoalTag({ goal }: Props) {
  const { t } = useTranslation();

  return (
    <Tag
      label={t(`training.goals.${goal}.label`)}
      icon={goalIcons[goal]}
      color={goalColors[goal]}
    />
  );
}
