import type { ServiceContext } from './serviceContext';

export function createPartService(_context: ServiceContext) {
  return {};
}
