import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button, Sheet } from '../components/ui';
import type { DatePickerProps } from '../services/device';

/** iOS offers wheels but no dialog, so they sit in one of our sheets. */
export function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(props.initial);
  const [outcome, setOutcome] = useState<'picked' | 'dismissed'>();
  // Turning a wheel must not drag the sheet.
  const [turning] = useState(() => Gesture.Native().disallowInterruption(true));

  return (
    <Sheet
      open={!outcome}
      title={props.title}
      onClose={() => setOutcome(earlier => earlier ?? 'dismissed')}
      onClosed={() => (outcome === 'picked' ? props.onPick(value) : props.onDismiss())}
    >
      <GestureDetector gesture={turning}>
        <DateTimePicker
          display="spinner"
          themeVariant="dark"
          mode={props.mode}
          value={value}
          minimumDate={props.minimum}
          maximumDate={props.maximum}
          onValueChange={(_event, date) => setValue(date)}
          style={styles.wheels}
        />
      </GestureDetector>
      <Button label={t('common.done')} onPress={() => setOutcome('picked')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
