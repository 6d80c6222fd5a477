import type { ServiceContext } from './serviceContext';

export function createCleanupService(_context: ServiceContext) {
  return { async sweepFiles() {} };
}
