import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { CameraUnavailableError, PermissionDeniedError } from '../../domain/errors';
import type { Device } from '../device';
import type { PickedFile } from '../filePicker';
import type { FileSystem } from '../fileSystem';
import { assertFreeSpace } from '../freeSpace';
import { toFilePath } from './fileUri';
import { rethrowGenericWriteError } from './freeSpace';
import { deleteTemporaryEntries } from './temporaryDirectory';

/** Keeps the small print of a photographed receipt legible. */
const MAX_PHOTO_PIXELS_PER_SIDE = 3000;

/** A quality below 1 forces re-encoding, which drops the GPS metadata. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: MAX_PHOTO_PIXELS_PER_SIDE,
  maxHeight: MAX_PHOTO_PIXELS_PER_SIDE,
  assetRepresentationMode: 'compatible',
};

const ANDROID_COPY_PATTERN = /^rn_image_picker_lib_temp_/;
const IOS_COPY_PATTERN = /^[0-9A-F-]{36}\.(jpg|png|gif)$/;

export function createPhotoPicker(fileSystem: FileSystem, device: Device) {
  /** The library ignores write failures, and then returns the URI of a missing or empty file. */
  async function assertPhotoWritten(path: string): Promise<void> {
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes === null) {
      await rethrowGenericWriteError(new Error(`The image picker did not write ${path}`));
    }
    if (sizeBytes === 0) {
      await assertFreeSpace(fileSystem).catch(async error => {
        await fileSystem.deletePath(path);
        throw error;
      });
    }
  }

  async function readResponse(
    { didCancel, errorCode, errorMessage, assets }: ImagePickerResponse,
    permission: 'camera' | 'photos',
  ): Promise<PickedFile | null> {
    if (didCancel) {
      return null;
    }
    if (errorCode === 'permission') {
      throw new PermissionDeniedError(permission);
    }
    if (errorCode === 'camera_unavailable') {
      throw new CameraUnavailableError();
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      return rethrowGenericWriteError(
        new Error(`The image picker returned no asset: errorCode ${errorCode}, ${errorMessage}`),
      );
    }
    const path = toFilePath(uri);
    await assertPhotoWritten(path);
    // The asset's `fileName` is a UUID on iOS and a media store id in Android's photo picker.
    return { path, name: null };
  }

  return {
    // iOS reports no camera denial through the library; it shows a black preview instead.
    async takePhoto(): Promise<PickedFile | null> {
      if (device.isCameraDenied()) {
        throw new PermissionDeniedError('camera');
      }
      await assertFreeSpace(fileSystem);
      const photo = await readResponse(await launchCamera(PHOTO_OPTIONS), 'camera');
      // The first permission prompt appears over the open camera, so its answer is known only now.
      if (device.isCameraDenied()) {
        if (photo) {
          await fileSystem.deletePath(photo.path);
        }
        throw new PermissionDeniedError('camera');
      }
      return photo;
    },

    async pickPhoto(): Promise<PickedFile | null> {
      await assertFreeSpace(fileSystem);
      return readResponse(await launchImageLibrary(PHOTO_OPTIONS), 'photos');
    },

    deleteTemporaryFiles: () =>
      deleteTemporaryEntries(
        fileSystem,
        Platform.OS === 'ios' ? IOS_COPY_PATTERN : ANDROID_COPY_PATTERN,
      ),
  };
}
