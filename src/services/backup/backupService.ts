import type { ServiceContext } from '../serviceContext';

export function createBackupService(_context: ServiceContext) {
  return {};
}
