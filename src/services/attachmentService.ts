import type { ServiceContext } from './serviceContext';

export function createAttachmentService(_context: ServiceContext) {
  return {};
}
