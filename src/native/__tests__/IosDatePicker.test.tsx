import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderPart } from '../../../test/app';
import { IosDatePicker } from '../IosDatePicker';

const birthday = new Date(1998, 4, 1);
const props = { title: 'Born', initial: new Date(), onPick: jest.fn(), onDismiss: jest.fn() };

async function turnWheelsAndPress(name) {
  await renderPart(<IosDatePicker {...props} mode="date" />);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, birthday);
  fireEvent.press(screen.getByRole('button', { name }));
}

it('picks the date on the wheels at Done', async () => {
  await turnWheelsAndPress('Done');

  await waitFor(() => expect(props.onPick.mock.calls).toEqual([[birthday]]));
  expect(props.onDismiss).not.toHaveBeenCalled();
});

it('picks nothing when it is closed', async () => {
  await turnWheelsAndPress('Close');

  await waitFor(() => expect(props.onDismiss).toHaveBeenCalledTimes(1));
  expect(props.onPick).not.toHaveBeenCalled();
});
