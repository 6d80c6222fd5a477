import type { ServiceContext } from '../serviceContext';

export function createRestoreService(_context: ServiceContext) {
  return {};
}
