import AsyncStorage from '@react-native-async-storage/async-storage';
import * as keychain from 'react-native-keychain';
import { createSecureStore } from '../secureStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keychain');

beforeEach(async () => {
  const items = new Map();
  keychain.getAllGenericPasswordServices.mockImplementation(async () => [...items.keys()]);
  keychain.getGenericPassword.mockImplementation(
    async ({ service }) => items.get(service) ?? false,
  );
  keychain.resetGenericPassword.mockImplementation(async ({ service }) => items.delete(service));
  keychain.setGenericPassword.mockImplementation(async (_user, password, { service }) =>
    items.set(service, { password }),
  );

  await createSecureStore().setItem('tokens', 'secret');
});

it('keeps a value from one launch to the next, until it is removed', async () => {
  const store = createSecureStore();
  expect(await store.getItem('tokens')).toBe('secret');

  await store.removeItem('tokens');
  expect(await store.getItem('tokens')).toBeNull();
});

it('keeps it on this phone alone, readable while locked', () => {
  expect(keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('clears the keychain on the first run after a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await createSecureStore().getItem('tokens')).toBeNull();
});

it('reports a failed read, loses nothing and works again afterwards', async () => {
  const store = createSecureStore();
  keychain.getGenericPassword.mockRejectedValueOnce(new Error('Locked'));

  await expect(store.getItem('tokens')).rejects.toThrow('Locked');
  expect(await store.getItem('tokens')).toBe('secret');
});
