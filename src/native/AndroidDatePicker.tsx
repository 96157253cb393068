import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../services/device';

/** Android has no dialog for both, so it asks for the day and then for the time. */
export function AndroidDatePicker({
  mode,
  initial,
  minimum,
  maximum,
  onPick,
  onDismiss,
}: DatePickerProps) {
  const pick = useEffectEvent(onPick);
  const dismiss = useEffectEvent(onDismiss);

  const askForTime = useEffectEvent((day: Date) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: (_event, moment) => pick(moment),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    }),
  );

  const askForDay = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initial,
      minimumDate: minimum,
      maximumDate: maximum,
      startOnYearSelection: mode === 'date',
      onValueChange: (_event, day) => (mode === 'date' ? pick(day) : askForTime(day)),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    }),
  );

  useEffect(() => {
    askForDay();

    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
