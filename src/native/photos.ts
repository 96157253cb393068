import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker, PhotoResult } from '../services/device';

/** Resizing and the compatible mode turn HEIC, which the server cannot read, into JPEG. */
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function toResult({ didCancel, errorCode, assets }: ImagePickerResponse): PhotoResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };

  const asset = assets?.[0];
  if (!asset?.uri) return { status: 'failed' };

  const { uri, fileName: name = 'photo.jpg', type = 'image/jpeg' } = asset;
  return { status: 'picked', uri, file: { uri, name, type } };
}

/** The picker does not check on iOS, where a refused camera opens as a black screen. */
async function isCameraRefused() {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

export const photos: PhotoPicker = {
  async pick(source) {
    if (source === 'library') return toResult(await launchImageLibrary(OPTIONS));
    if (await isCameraRefused()) return { status: 'denied' };

    return toResult(await launchCamera({ ...OPTIONS, cameraType: 'front' }));
  },
};
