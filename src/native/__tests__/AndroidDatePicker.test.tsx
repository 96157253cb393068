import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const day = new Date(2027, 4, 1);
const evening = new Date(2027, 4, 1, 18, 30);
const props = { title: 'When', initial: new Date(), onPick: jest.fn(), onDismiss: jest.fn() };

const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

it('picks a date in one dialog', () => {
  render(<AndroidDatePicker {...props} mode="date" />);
  dialog().onValueChange({}, day);

  expect(props.onPick.mock.calls).toEqual([[day]]);
});

it('asks for the day, then for the time on that day', () => {
  render(<AndroidDatePicker {...props} mode="datetime" />);
  dialog().onValueChange({}, day);
  expect(dialog()).toMatchObject({ mode: 'time', value: day });

  dialog().onValueChange({}, evening);
  expect(props.onPick.mock.calls).toEqual([[evening]]);
});

it('picks nothing when the second dialog is cancelled', () => {
  render(<AndroidDatePicker {...props} mode="datetime" />);
  dialog().onValueChange({}, day);
  dialog().onDismiss();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onPick).not.toHaveBeenCalled();
});

it('opens once however often it is drawn, answers the latest handler and closes on leaving', () => {
  const onPick = jest.fn();
  render(<AndroidDatePicker {...props} mode="date" />);
  screen.rerender(<AndroidDatePicker {...props} mode="date" initial={evening} onPick={onPick} />);
  dialog().onValueChange({}, day);
  screen.unmount();

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onPick).toHaveBeenCalledWith(day);
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
