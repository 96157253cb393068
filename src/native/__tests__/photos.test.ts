import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photos } from '../photos';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it('gives a converted picture that is ready to upload', async () => {
  const uri = 'file:///tmp/a.png';
  launchImageLibrary.mockResolvedValue({ assets: [{ uri, fileName: 'a.png', type: 'image/png' }] });

  expect(await photos.pick('library')).toEqual({
    status: 'picked',
    uri,
    file: { uri, name: 'a.png', type: 'image/png' },
  });
  expect(launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe('compatible');
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('reads %j from Android’s camera, which needs no permission, as %s', async (response, status) => {
  Platform.OS = 'android';
  launchCamera.mockResolvedValue(response);

  expect(await photos.pick('camera')).toEqual({ status });
  expect(request).not.toHaveBeenCalled();
});

it('does not open a camera that was refused on iOS', async () => {
  Platform.OS = 'ios';
  request.mockResolvedValueOnce('blocked');

  expect(await photos.pick('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});
