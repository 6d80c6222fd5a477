import {
  buildAppliance,
  buildAttachment,
  buildEvent,
  buildPart,
  buildReminder,
} from '../../dev/datasets/records';
import { applianceTable } from '../../src/database/applianceTable';
import { attachmentTable } from '../../src/database/attachmentTable';
import type { Database } from '../../src/database/connection';
import { eventTable } from '../../src/database/eventTable';
import { buildReplaceHousehold, readHousehold } from '../../src/database/household';
import { partTable } from '../../src/database/partTable';
import { reminderTable } from '../../src/database/reminderTable';
import type { Appliance } from '../../src/domain/records/appliance';
import type { Attachment } from '../../src/domain/records/attachment';
import type { Household } from '../../src/domain/records/household';
import type { Part } from '../../src/domain/records/part';
import type { Reminder } from '../../src/domain/records/reminder';
import type { ServiceEvent } from '../../src/domain/records/serviceEvent';
import { getAttachmentPath } from '../../src/services/storage/attachmentFiles';
import type { TestAdapters } from './createTestAdapters';
import { BYTES_BY_MIME_TYPE } from './fileBytes';

/** Direct access to the stored records and files, bypassing the services and their rules. */
export function createSeeding(database: Database, { disk, fileSystem }: TestAdapters) {
  const getPath = ({ relPath }: Pick<Attachment, 'relPath'>) =>
    getAttachmentPath(fileSystem, relPath);

  async function createAppliance(fields: Partial<Appliance> = {}) {
    const appliance = buildAppliance(fields);
    await database.commit([applianceTable.buildInsert([appliance])]);
    return appliance;
  }

  async function ensureAppliance<Fields extends { applianceId?: string }>(fields: Fields) {
    return { ...fields, applianceId: fields.applianceId ?? (await createAppliance()).id };
  }

  return {
    createAppliance,
    getAttachmentPath: getPath,
    readHousehold: () => readHousehold(database),
    /** Writes rows only, no attachment files. */
    replaceHousehold: (household: Household) => database.commit(buildReplaceHousehold(household)),

    async createPart(fields: Partial<Part> = {}) {
      const part = buildPart(await ensureAppliance(fields));
      await database.commit([partTable.buildInsert([part])]);
      return part;
    },

    async createEvent(fields: Partial<ServiceEvent> = {}) {
      const event = buildEvent(await ensureAppliance(fields));
      await database.commit([eventTable.buildInsert([event])]);
      return event;
    },

    async createReminder(fields: Partial<Reminder> = {}) {
      const reminder = buildReminder(await ensureAppliance(fields));
      await database.commit([reminderTable.buildInsert([reminder])]);
      return reminder;
    },

    /** Also writes the file: `bytes`, or by default a minimal file of the `mimeType`. */
    async createAttachment(
      fields: Partial<Attachment> = {},
      bytes = BYTES_BY_MIME_TYPE[fields.mimeType ?? 'application/pdf'],
    ) {
      const attachment = buildAttachment({
        sizeBytes: bytes.length,
        ...(await ensureAppliance(fields)),
      });
      disk.writeFileWithParents(getPath(attachment), bytes);
      await database.commit([attachmentTable.buildInsert([attachment])]);
      return attachment;
    },
  };
}
