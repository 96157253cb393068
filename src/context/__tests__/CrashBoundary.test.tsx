import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderPart } from '../../../test/app';
import { Button } from '../../components/ui';

const fault = new Error('A fault while drawing');

function Fragile() {
  const [broken, setBroken] = useState(false);
  if (broken) throw fault;

  return <Button label="Break" onPress={() => setBroken(true)} />;
}

test('a crash is reported, and the app starts again still signed in', async () => {
  const { device, tap } = await renderPart(<Fragile />);
  // React logs each error that a boundary catches.
  console.error.mockImplementationOnce(() => {});

  await tap('Break');
  await tap('Start again');

  expect(device.crashReports.capture).toHaveBeenCalledWith(fault);
  expect(await screen.findByText('Break')).toBeVisible();
});
