import { CHECK_IN_STATUSES, type CheckIn } from '@liftkin/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { useSetCheckInStatus } from '../../queries/checkIns';
import { statusIcons } from '../member';
import { Callout, Chip, ChipRow, Section } from '../ui';
import { useCheckInAudience } from './useCheckInAudience';

interface Props {
  checkIn: CheckIn;
}

/** The member's status at the gym. While nobody can see them, it offers to change that instead. */
export function MyPresence({ checkIn }: Props) {
  const { t } = useTranslation();
  const { remedy } = useCheckInAudience();
  const setStatus = useSetCheckInStatus();

  if (remedy) return <Callout icon={EyeOff} {...remedy} />;

  return (
    <Section title={t('gyms.status')} gap="xs">
      <ChipRow scroll>
        {CHECK_IN_STATUSES.map(status => (
          <Chip
            key={status}
            label={t(`training.statuses.${status}.label`)}
            icon={statusIcons[status]}
            selected={status === checkIn.status}
            onPress={() => setStatus.mutate({ status: status === checkIn.status ? null : status })}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
