import type { CheckInStatus } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Tag } from '../ui';
import { statusIcons } from './icons';

const TONES: Record<CheckInStatus, Tone> = {
  new_here: 'amber',
  open_to_partner: 'accent',
  need_spot: 'accent',
  solo: 'soft',
};

interface Props {
  status: CheckInStatus;
}

export function StatusTag({ status }: Props) {
  const { t } = useTranslation();

  return (
    <Tag
      label={t(`training.statuses.${status}.label`)}
      icon={statusIcons[status]}
      tone={TONES[status]}
    />
  );
}
