import type { CheckIn } from '@liftkin/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useOnline, useServices } from '../../context';
import { useCheckIn, useCheckOut } from '../../queries/checkIns';
import { usePermission } from '../../queries/device';
import { Button, Callout, ErrorText, Note } from '../ui';

interface Props {
  gymId: string;
  current: CheckIn | undefined;
}

export function CheckInButton({ gymId, current }: Props) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const online = useOnline();
  const isDenied = usePermission('location').data === 'denied';
  const checkIn = useCheckIn({ quiet: true });
  const checkOut = useCheckOut();

  if (current?.gymId === gymId) {
    return (
      <Button
        label={t('gyms.checkOut')}
        variant="secondary"
        disabled={!online}
        onPress={() => checkOut.mutate({})}
      />
    );
  }

  return (
    <>
      {isDenied ? (
        <Callout
          icon={MapPinOff}
          body={t('gyms.checkInOff')}
          action={{ label: t('common.openSettings'), onPress: () => openSettings() }}
        />
      ) : (
        <ErrorText message={checkIn.error?.message} />
      )}
      {current && <Note center>{t('gyms.movesCheckIn', { gym: current.gym.name })}</Note>}
      <Button
        label={t('gyms.checkIn')}
        icon={MapPin}
        busy={checkIn.isPending}
        disabled={!online || isDenied}
        onPress={() => checkIn.mutate(gymId)}
      />
    </>
  );
}
