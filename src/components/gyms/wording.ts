import type { Gym, GymLabel } from '@liftkin/domain';
import { t } from '../../i18n';
import { dotted, formatDistance } from '../../utils';

/** "420 m · 14 Foundry Lane" */
export function gymDetails({ distanceM, addressText }: Gym): string {
  return dotted(distanceM !== null && formatDistance(distanceM), addressText);
}

export const gymAndAddress = ({ name, addressText }: GymLabel) =>
  [name, addressText].filter(Boolean).join(t('common.list.separator'));

const RIGHT_HERE_M = 30;

export function howFar({ distanceM }: Gym): string {
  if (distanceM === null) return t('gyms.eyebrow');

  return distanceM < RIGHT_HERE_M
    ? t('gyms.rightHere')
    : t('gyms.away', { distance: formatDistance(distanceM) });
}
