const FILE_URI_PREFIX = 'file://';

export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function toFileUri(path: string): string {
  return FILE_URI_PREFIX + encodePath(path);
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}
