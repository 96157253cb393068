import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { ActionSheet, Button, ConfirmSheet, Sheet, useToast } from '..';
import { renderPart } from '../../../../test/app';

function BlockMenu({ onUndo }) {
  const [step, setStep] = useState('menu');
  const toast = useToast();
  const close = () => setStep(null);

  return (
    <>
      <ActionSheet
        open={step === 'menu'}
        title="Tomas A"
        actions={[{ label: 'Block', icon: Ban, onPress: () => setStep('confirm') }]}
        onClose={close}
      />
      <ConfirmSheet
        open={step === 'confirm'}
        title={step === 'confirm' ? 'Block Tomas?' : ''}
        body="You won’t see each other."
        confirmLabel="Block Tomas"
        onClose={close}
        onConfirm={() => toast.show('Blocked', { label: 'Undo', onPress: onUndo })}
      />
    </>
  );
}

const press = async name => fireEvent.press(await screen.findByRole('button', { name }));

test('a menu has gone before its action opens the next sheet', async () => {
  await renderPart(<BlockMenu />);
  await press('Block');

  expect(await screen.findByText('Block Tomas?')).toBeOnTheScreen();
  expect(screen.queryByText('Tomas A')).not.toBeOnTheScreen();
});

test('Android’s back closes a sheet, which keeps its words as it leaves', async () => {
  await renderPart(<BlockMenu />);
  await press('Block');

  fireEvent(await screen.findByText('Block Tomas?'), 'requestClose');

  expect(screen.getByText('Block Tomas?')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Block Tomas?')).not.toBeOnTheScreen());
});

test('a toast raised over a sheet shows once, outlives it and can be undone', async () => {
  const onUndo = jest.fn();
  await renderPart(<BlockMenu onUndo={onUndo} />);
  await press('Block');

  await press('Block Tomas');
  expect(screen.getAllByText('Blocked')).toHaveLength(1);

  await press('Cancel');
  await press('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Blocked')).not.toBeOnTheScreen();
});

test('a sheet that may not be dismissed leads on only by its own button', async () => {
  const onPress = jest.fn();
  const { user } = await renderPart(
    <Sheet open title="A warning" footer={<Button label="I understand" onPress={onPress} />} />,
  );

  await user.press(await screen.findByRole('button', { name: 'I understand' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});
