import { AppError } from './errors';

export class EmptyFileError extends AppError {
  constructor() {
    super('The picked file has no bytes', 'This file is empty. Choose another one.');
  }
}

export class UnsupportedFileTypeError extends AppError {
  constructor() {
    super(
      'The header of the picked file matches no supported signature',
      'This type of file can’t be attached. Choose a PDF, or a JPEG, PNG or HEIC picture.',
    );
  }
}

export class MissingFileError extends AppError {
  constructor(relPath: string) {
    super(`No file exists at relPath ${relPath}`, 'This file is no longer on this phone.');
  }
}
