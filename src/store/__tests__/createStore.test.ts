import { waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/app/fakeDevice';
import { createStore } from '../createStore';
import { stepEdited } from '../onboarding';

test('a flush fails with a message if the write did, and succeeds once one gets through', async () => {
  const { crashReports, storage } = createFakeDevice();
  const { flush, persistor, store } = createStore(storage, crashReports);
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  await flush();

  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  store.dispatch(stepEdited({ birthDate: '1990-01-01' }));
  await expect(flush()).rejects.toThrow('We couldn’t save that on your phone');

  store.dispatch(stepEdited({ birthDate: '1991-02-02' }));
  await flush();

  expect([...storage.items.values()].join()).toContain('1991-02-02');
  expect(crashReports.capture).toHaveBeenCalledTimes(1);
});
