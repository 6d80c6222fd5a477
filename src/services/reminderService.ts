import type { ServiceContext } from './serviceContext';

export function createReminderService(_context: ServiceContext) {
  return {};
}
