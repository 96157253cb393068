import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { Button, ErrorText, Field, FormField } from '..';
import { useForm } from '../../../utils';

const schema = z.object({ name: z.string().trim().min(2, 'Use at least 2 characters.') });

function NameForm({ onSubmit }) {
  const form = useForm({ schema, initialValues: { name: '' }, onSubmit });

  return (
    <>
      <FormField form={form} name="name" label="Name" limit={30} />
      <ErrorText message={form.status} />
      <Button label="Save" onPress={form.submitForm} />
    </>
  );
}

async function submit(name, onSubmit) {
  render(<NameForm onSubmit={onSubmit} />);
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

test('submits the cleaned values, and counts an emoji once', async () => {
  const onSubmit = jest.fn();
  await submit(' Sam💪 ', onSubmit);

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Sam💪' });
  expect(screen.getByText('6 / 30')).toBeOnTheScreen();
});

test('shows the schema’s message and does not submit', async () => {
  const onSubmit = jest.fn();
  await submit('', onSubmit);

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 2 characters.');
  expect(onSubmit).not.toHaveBeenCalled();
});

test.each([
  [{ name: 'Choose another name.' }, 'Choose another name.'],
  [{ photo: 'Too large.' }, 'That was refused.'],
  [undefined, 'That was refused.'],
])('shows a refusal of %j and keeps what was typed', async (fields, shown) => {
  await submit('Sam', () =>
    Promise.reject(Object.assign(new Error('That was refused.'), { fields })),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(shown);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});

test('a password can be revealed', () => {
  render(<Field label="Password" value="correct horse" password />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
