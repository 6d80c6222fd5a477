import type { ServiceContext } from '../serviceContext';

export function createExportService(_context: ServiceContext) {
  return {};
}
