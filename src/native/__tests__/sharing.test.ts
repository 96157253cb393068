import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from '../sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('copies text', async () => {
  await sharing.copy('7KQ2');

  expect(setStringAsync).toHaveBeenCalledWith('7KQ2');
});

it('takes a dismissed share sheet as no failure', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(sharing.shareText('Train with me')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'Train with me' });
});

it('shares JSON as a file, replacing an earlier one of that name', async () => {
  await sharing.shareJson('liftkin.json', '{"earlier":true}');
  await sharing.shareJson('liftkin.json', '{}');

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('{}');
  expect(mimeType).toBe('application/json');
});
