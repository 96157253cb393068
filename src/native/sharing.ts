import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services/device';

export const sharing: Sharing = {
  async copy(text) {
    await setStringAsync(text);
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async shareJson(fileName, json) {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);

    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
