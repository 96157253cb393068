import { endOfDay } from 'date-fns/endOfDay';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { setDate } from 'date-fns/setDate';
import { startOfDay } from 'date-fns/startOfDay';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../src/components/ui';
import { colors, radii } from '../../../src/theme';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const ROW_HEIGHT = 40;

interface Props {
  value: Date;
  minimum: Date;
  maximum: Date;
  onChange: (value: Date) => void;
}

export function MonthGrid({ value, minimum, maximum, onChange }: Props) {
  const days = Array.from({ length: getDaysInMonth(value) }, (_, day) => setDate(value, day + 1));
  const blanks = WEEKDAYS.slice(0, getISODay(setDate(value, 1)) - 1);

  return (
    <View style={styles.grid}>
      {WEEKDAYS.map(weekday => (
        <View key={weekday} style={styles.cell}>
          <Text variant="micro" tone="muted">
            {weekday}
          </Text>
        </View>
      ))}
      {blanks.map(weekday => (
        <View key={weekday} style={styles.cell} />
      ))}
      {days.map(day => {
        const isChosen = day.getDate() === value.getDate();

        return (
          <Touchable
            key={day.getDate()}
            disabled={endOfDay(day) < minimum || startOfDay(day) > maximum}
            style={[styles.cell, isChosen && styles.chosen]}
            onPress={() => onChange(day)}
          >
            <Text variant="strong" tone={isChosen ? 'onAccent' : 'default'}>
              {day.getDate()}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', height: 7 * ROW_HEIGHT },
  cell: {
    width: `${100 / WEEKDAYS.length}%`,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  chosen: { backgroundColor: colors.accent },
});
