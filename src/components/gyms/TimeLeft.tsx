import { LIMITS, MINUTE, SECOND } from '@liftkin/domain';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../utils';
import { ProgressBar } from '../ui';

interface Props {
  deadline: number;
}

function useMinutesLeft(deadline: number) {
  const minutes = Math.ceil((deadline - useNow(5 * SECOND)) / MINUTE);

  return Math.min(Math.max(minutes, 0), LIMITS.checkIn.minutes);
}

/** "1:24". It keeps its own time, so that a tick redraws nothing else. */
export function TimeLeft({ deadline }: Props) {
  const minutes = useMinutesLeft(deadline);

  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function TimeLeftBar({ deadline }: Props) {
  const { t } = useTranslation();

  return (
    <ProgressBar
      value={useMinutesLeft(deadline)}
      max={LIMITS.checkIn.minutes}
      label={t('gyms.stats.left')}
    />
  );
}
