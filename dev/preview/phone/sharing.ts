import type { Sharing } from '../../../src/services/device';
import type { Phone } from './phones';
import type { PhoneState } from './state';

export function createSharing(phone: Phone): Sharing {
  function record(entry: PhoneState['shared'][number]) {
    phone.update({ shared: [...phone.read().shared, entry] });
  }

  return {
    async copy(text) {
      record({ how: 'copied', text });
      await navigator.clipboard.writeText(text);
    },

    async shareText(text) {
      record({ how: 'text', text });
    },

    async shareJson(fileName, json) {
      record({ how: 'file', fileName, text: json });

      const download = document.createElement('a');
      download.href = URL.createObjectURL(new File([json], fileName));
      download.download = fileName;
      download.click();
    },
  };
}
