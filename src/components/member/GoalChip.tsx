import type { Goal } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { goalColors } from '../../theme';
import { Chip } from '../ui';
import { goalIcons } from './icons';

interface Props {
  goal: Goal;
  selected: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
}

export function GoalChip({ goal, ...chip }: Props) {
  const { t } = useTranslation();
  const label = t(`training.goals.${goal}.label`);

  return <Chip label={label} icon={goalIcons[goal]} color={goalColors[goal]} {...chip} />;
}
