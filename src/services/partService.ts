import { applianceTable } from '../database/applianceTable';
import { partTable } from '../database/partTable';
import { createId } from '../domain/ids';
import { partInputSchema, type Part, type PartInput } from '../domain/records/part';
import type { ServiceContext } from './serviceContext';

export function createPartService({ database, runWithWriteLock }: ServiceContext) {
  return {
    listParts: (applianceId: string) => partTable.listByAppliance(database, applianceId),

    /** Resolves `null` for a new part, whose `id` is undefined. */
    loadEditedPart: async (id: string | undefined): Promise<Part | null> =>
      id ? partTable.getById(database, id) : null,

    /** Adds the part after the appliance's other parts. */
    createPart(applianceId: string, input: PartInput): Promise<Part> {
      return runWithWriteLock(async () => {
        await applianceTable.getById(database, applianceId);
        const lastPart = (await partTable.listByAppliance(database, applianceId)).at(-1);
        const sortIndex = lastPart ? lastPart.sortIndex + 1 : 0;
        const part = { id: createId(), applianceId, ...partInputSchema.parse(input), sortIndex };
        await database.commit([partTable.buildInsert([part])]);
        return part;
      });
    },

    updatePart(id: string, input: PartInput): Promise<Part> {
      return runWithWriteLock(async () => {
        const storedPart = await partTable.getById(database, id);
        const part = { ...storedPart, ...partInputSchema.parse(input) };
        await database.commit([partTable.buildUpdate([part])]);
        return part;
      });
    },

    deletePart: (id: string): Promise<void> =>
      runWithWriteLock(() => database.commit([partTable.buildDelete([id])])),
  };
}
