import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  CameraUnavailableError,
  PermissionDeniedError,
  StorageFullError,
} from '../../src/domain/errors';
import { createFilePickerAdapter } from '../../src/platform/native/filePickerAdapter';
import { createFileSystemAdapter } from '../../src/platform/native/fileSystemAdapter';
import { disk, PLATFORMS, selectPlatform } from './mocks/reactNativeFs';

jest.mock('react-native-fs', () => require('./mocks/reactNativeFs').RNFS);
jest.mock('@react-native-documents/picker', () => require('./mocks/documentPicker'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO_NAMES = {
  ios: '0F8FAD5B-D9CB-469F-A165-70867728950E.jpg',
  android: 'rn_image_picker_lib_temp_0f8fad5b-d9cb-469f-a165-70867728950e.jpg',
};

describe.each(PLATFORMS)('on %s', platform => {
  const device = { isCameraDenied: jest.fn() };
  let filePicker;
  let photoPath;

  function createResponse() {
    return { assets: [{ uri: `file://${photoPath}`, fileName: PHOTO_NAMES[platform] }] };
  }

  async function writePhoto() {
    disk.addFile(photoPath);
    return createResponse();
  }

  beforeEach(() => {
    jest.resetAllMocks();
    selectPlatform(platform);
    photoPath = `${disk.temporaryDirectory}/${PHOTO_NAMES[platform]}`;
    launchCamera.mockImplementation(writePhoto);
    launchImageLibrary.mockImplementation(writePhoto);
    filePicker = createFilePickerAdapter(createFileSystemAdapter(), device);
  });

  describe.each([
    ['takePhoto', launchCamera, 'camera'],
    ['pickPhoto', launchImageLibrary, 'photos'],
  ])('%s', (methodName, launchPicker, permission) => {
    test('resolves the path of the copy, without a name', async () => {
      expect(await filePicker[methodName]()).toEqual({ path: photoPath, name: null });
    });

    test('requests the re-encoding that drops GPS metadata', async () => {
      await filePicker[methodName]();

      expect(launchPicker).toHaveBeenCalledWith(
        expect.objectContaining({ quality: 0.8, assetRepresentationMode: 'compatible' }),
      );
    });

    test('resolves null on cancel', async () => {
      launchPicker.mockResolvedValue({ didCancel: true });

      expect(await filePicker[methodName]()).toBeNull();
    });

    test('names the denied permission', async () => {
      launchPicker.mockResolvedValue({ errorCode: 'permission' });

      await expect(filePicker[methodName]()).rejects.toEqual(new PermissionDeniedError(permission));
    });

    test('does not open the picker on a full disk', async () => {
      disk.freeBytes = 0;

      await expect(filePicker[methodName]()).rejects.toThrow(StorageFullError);
      expect(launchPicker).not.toHaveBeenCalled();
    });

    test.each([{ assets: [] }, { errorCode: 'others' }])(
      'rejects the response %j',
      async response => {
        launchPicker.mockResolvedValue(response);

        await expect(filePicker[methodName]()).rejects.toThrow('returned no asset');
      },
    );
  });

  test('an asset whose file is missing rejects', async () => {
    launchImageLibrary.mockResolvedValue(createResponse());

    await expect(filePicker.pickPhoto()).rejects.toThrow('did not write');
  });

  test('an empty file on a full disk is deleted and rejects with StorageFullError', async () => {
    launchCamera.mockImplementation(async () => {
      disk.addFile(photoPath, '');
      disk.freeBytes = 0;
      return createResponse();
    });

    await expect(filePicker.takePhoto()).rejects.toThrow(StorageFullError);
    expect(disk.listFiles()).toEqual([]);
  });

  test('a device without a camera rejects with CameraUnavailableError', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(filePicker.takePhoto()).rejects.toThrow(CameraUnavailableError);
  });

  test('an earlier camera denial rejects without opening the camera', async () => {
    device.isCameraDenied.mockReturnValue(true);

    await expect(filePicker.takePhoto()).rejects.toThrow(PermissionDeniedError);
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('a first denial, followed by cancel, rejects with PermissionDeniedError', async () => {
    device.isCameraDenied.mockReturnValueOnce(false).mockReturnValue(true);
    launchCamera.mockResolvedValue({ didCancel: true });

    await expect(filePicker.takePhoto()).rejects.toThrow(PermissionDeniedError);
  });

  test('the black photo taken after a first denial is deleted', async () => {
    device.isCameraDenied.mockReturnValueOnce(false).mockReturnValue(true);

    await expect(filePicker.takePhoto()).rejects.toThrow(PermissionDeniedError);
    expect(disk.listFiles()).toEqual([]);
  });

  test('a pick during another pick resolves null', async () => {
    const photos = await Promise.all([filePicker.takePhoto(), filePicker.pickPhoto()]);

    expect(photos).toEqual([{ path: photoPath, name: null }, null]);
  });

  test('discarding a photo deletes only that file', async () => {
    const otherPath = `${disk.temporaryDirectory}/other.jpg`;
    disk.addFile(otherPath);

    await filePicker.discardFile(await filePicker.pickPhoto());

    expect(disk.listFiles()).toEqual([otherPath]);
  });

  test('deleteTemporaryFiles deletes photo copies and no other image', async () => {
    const otherPath = `${disk.temporaryDirectory}/other.jpg`;
    disk.addFile(otherPath);
    disk.addFile(photoPath);

    await filePicker.deleteTemporaryFiles();

    expect(disk.listFiles()).toEqual([otherPath]);
  });
});
