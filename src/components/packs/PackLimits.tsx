import { LIMITS, type PackSummary } from '@liftkin/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../utils';
import { Callout, IconLine } from '../ui';

/** A limit is mentioned once it is this close. */
const NEAR = 5;

interface Props {
  summary: PackSummary | undefined;
}

export function RequestsLeft({ summary }: Props) {
  const { t } = useTranslation();
  if (!summary || summary.requestsLeft > NEAR) return null;

  return summary.nextRequestAt ? (
    <Callout
      icon={Hourglass}
      title={t('packs.limits.spent', { count: LIMITS.pack.requestsPerDay })}
      body={t('packs.limits.next', { time: formatTime(summary.nextRequestAt) })}
    />
  ) : (
    <IconLine small icon={Hourglass}>
      {t('packs.limits.left', { count: summary.requestsLeft })}
    </IconLine>
  );
}

export function SeatsLeft({ summary }: Props) {
  const { t } = useTranslation();
  const most = LIMITS.pack.size;
  if (!summary || summary.size < most - NEAR) return null;

  return (
    <Callout
      icon={Users}
      title={
        summary.size < most
          ? t('packs.limits.nearlyFull', { size: summary.size, most })
          : t('packs.limits.full')
      }
      body={t('packs.limits.makeRoom', { most })}
    />
  );
}
