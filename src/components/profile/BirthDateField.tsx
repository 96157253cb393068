import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfYear } from 'date-fns/startOfYear';
import { subYears } from 'date-fns/subYears';
import Cake from 'lucide-react-native/icons/cake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { formatDate } from '../../utils';
import { PickerField } from '../ui';

/** Only where the picker's wheels start. The field stays empty until a date is chosen. */
const YEARS_BACK = 20;

interface Props {
  /** A calendar day as `YYYY-MM-DD`, or empty. */
  value: string;
  error?: string;
  onChange: (birthDate: string) => void;
}

export function BirthDateField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [picking, setPicking] = useState(false);

  const label = t('onboarding.birthDate.label');
  const chosen = value ? parseISO(value) : null;
  const today = new Date();

  function pick(date: Date) {
    setPicking(false);
    // In the phone's own zone: east of UTC, midnight is still the day before in UTC.
    onChange(formatISO(date, { representation: 'date' }));
  }

  return (
    <>
      <PickerField
        label={label}
        icon={Cake}
        value={chosen && formatDate(chosen)}
        placeholder={t('onboarding.birthDate.placeholder')}
        error={error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DatePicker
          mode="date"
          title={label}
          initial={chosen ?? startOfYear(subYears(today, YEARS_BACK))}
          maximum={today}
          onPick={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
