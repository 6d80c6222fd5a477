import { applianceTable } from '../database/applianceTable';
import { eventTable } from '../database/eventTable';
import { partTable } from '../database/partTable';
import { buildSearchIndex } from '../domain/search/searchIndex';
import { compareByName } from '../domain/textFolding';
import type { ServiceContext } from './serviceContext';

export function createSearchService({ database }: ServiceContext) {
  return {
    /** The phone's SQLite folds only ASCII case and has no FTS, so matching runs on this index. */
    async loadSearchIndex() {
      const appliances = await applianceTable.listAllWithPhoto(database);
      appliances.sort(compareByName);
      return buildSearchIndex(
        appliances,
        await partTable.listPartNumbers(database),
        await eventTable.listNotes(database),
      );
    },
  };
}
