import type { PhotoPicker, PhotoResult } from '../../../src/services/device';
import type { Phone } from './phones';

export function createPhotoPicker(phone: Phone): PhotoPicker {
  return {
    async pick(source) {
      const isRefused = source === 'camera' && phone.read().promptAnswer === 'denied';

      return isRefused ? { status: 'denied' } : chooseFile();
    },
  };
}

function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';

  return new Promise<PhotoResult>(resolve => {
    function finish() {
      const file = input.files?.[0];

      if (file) resolve({ status: 'picked', uri: URL.createObjectURL(file), file });
      else resolve({ status: 'cancelled' });
    }

    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
