import { BYTES_PER_MEGABYTE, FREE_APPLIANCE_LIMIT } from '../constants/limits';

/** An expected failure. `message` is for developers; `userMessage` is shown on screen. */
export class AppError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

/** Returns the text to show for `error`. Unexpected errors never show their own text. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof AppError ? error.userMessage : fallbackMessage;
}

export class StorageFullError extends AppError {
  constructor(options?: ErrorOptions) {
    super(
      'The device has insufficient free storage',
      'Not enough storage. Free up some space on this phone and try again.',
      options,
    );
  }
}

export class PermissionDeniedError extends AppError {
  constructor(permission: 'camera' | 'photos') {
    super(
      `The ${permission} permission is denied`,
      `Nameplate isn’t allowed to use your ${permission}. You can allow it in Settings.`,
    );
  }
}

export class CameraUnavailableError extends AppError {
  constructor() {
    super('The device has no available camera', 'The camera isn’t available on this device.');
  }
}

export class FileTooLargeError extends AppError {
  constructor(sizeBytes: number, maxSizeBytes: number) {
    super(
      `sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`,
      `This file is larger than ${maxSizeBytes / BYTES_PER_MEGABYTE} MB. Choose a smaller one.`,
    );
  }
}

export class InvalidEncodingError extends AppError {
  constructor(options?: ErrorOptions) {
    super('The file is not valid UTF-8', 'This file isn’t readable text.', options);
  }
}

export class RecordNotFoundError extends AppError {
  constructor(tableName: string, id: string) {
    super(`Table ${tableName} has no row with id ${id}`, 'This record no longer exists.');
  }
}

export class FreeLimitError extends AppError {
  constructor(applianceCount: number) {
    super(
      `applianceCount ${applianceCount} exceeds the free limit of ${FREE_APPLIANCE_LIMIT}`,
      `The free version holds ${FREE_APPLIANCE_LIMIT} appliances. Unlock Nameplate to add more.`,
    );
  }
}

export class NewerSchemaError extends AppError {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `schemaVersion ${schemaVersion} exceeds the supported version ${supportedVersion}`,
      'Your records were saved by a newer version of Nameplate. Update the app to open them.',
    );
  }
}
