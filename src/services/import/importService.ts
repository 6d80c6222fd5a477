import type { ServiceContext } from '../serviceContext';

export function createImportService(_context: ServiceContext) {
  return {};
}
