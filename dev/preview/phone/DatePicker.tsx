import { clamp } from 'date-fns/clamp';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Button, Row, Stack, Text } from '../../../src/components/ui';
import type { DatePickerProps } from '../../../src/services/device';
import { colors, radii, spacing } from '../../../src/theme';
import { MonthGrid } from './MonthGrid';
import { Select } from './Select';

const EARLIEST = new Date(1900, 0);
const LATEST = new Date(2100, 0);

const MONTHS = Array.from({ length: 12 }, (_, month) => ({
  value: month,
  label: new Date(2000, month).toLocaleString('en-GB', { month: 'long' }),
}));

const clockNumbers = (length: number) =>
  Array.from({ length }, (_, value) => ({ value, label: String(value).padStart(2, '0') }));

export function DatePicker({
  mode,
  title,
  initial,
  minimum = EARLIEST,
  maximum = LATEST,
  onPick,
  onDismiss,
}: DatePickerProps) {
  const [value, setValue] = useState(initial);
  const range = { start: minimum, end: maximum };
  const years = eachYearOfInterval(range).map(year => ({ value: year.getFullYear() }));

  const change = (unit: 'year' | 'month' | 'hours' | 'minutes') => (amount: number) =>
    setValue(set(value, { [unit]: amount }));

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <Stack testID="date-picker" style={styles.dialog}>
          <Text role="heading" variant="name">
            {title}
          </Text>
          <Row gap="sm">
            <Select
              label="Month"
              options={MONTHS}
              value={value.getMonth()}
              onChange={change('month')}
            />
            <Select
              label="Year"
              options={years}
              value={value.getFullYear()}
              onChange={change('year')}
            />
          </Row>
          <MonthGrid value={value} minimum={minimum} maximum={maximum} onChange={setValue} />
          {mode === 'datetime' && (
            <Row gap="sm">
              <Text variant="strong" tone="soft">
                Time
              </Text>
              <Select
                label="Hour"
                options={clockNumbers(24)}
                value={value.getHours()}
                onChange={change('hours')}
              />
              <Select
                label="Minute"
                options={clockNumbers(60)}
                value={value.getMinutes()}
                onChange={change('minutes')}
              />
            </Row>
          )}
          <Row gap="sm">
            <Button label="Cancel" variant="secondary" grow={1} onPress={onDismiss} />
            <Button label="Done" grow={1} onPress={() => onPick(clamp(value, range))} />
          </Row>
        </Stack>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
});
