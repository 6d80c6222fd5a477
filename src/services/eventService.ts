import type { ServiceContext } from './serviceContext';

export function createEventService(_context: ServiceContext) {
  return {};
}
