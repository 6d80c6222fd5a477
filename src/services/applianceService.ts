import {
  applianceTable,
  type ApplianceSummary,
  type ApplianceWithPhoto,
} from '../database/applianceTable';
import { attachmentTable } from '../database/attachmentTable';
import { eventTable } from '../database/eventTable';
import { reminderTable } from '../database/reminderTable';
import { countFreeSlots } from '../domain/entitlement';
import { createId } from '../domain/ids';
import { assertStorableAmount } from '../domain/money/amountParser';
import { isRoundedByRescale } from '../domain/money/currencies';
import {
  applianceInputSchema,
  type Appliance,
  type ApplianceInput,
} from '../domain/records/appliance';
import { adoptKnownSpelling, removeDuplicateSpellings } from '../domain/suggestions';
import { compareByName } from '../domain/textFolding';
import {
  buildCostRescaleCommands,
  buildPartCopyCommands,
  buildWarrantyReminderCommands,
} from './applianceCommands';
import { assertFreeSlots } from './freeLimit';
import type { ServiceContext } from './serviceContext';
import { deleteAttachmentFiles } from './storage/attachmentFiles';

export type { ApplianceSummary, ApplianceWithPhoto };

interface SaveOptions {
  isWarrantyReminderEnabled: boolean;
}

interface CreateOptions extends SaveOptions {
  /** The appliance whose parts are copied to the new one. */
  sourceApplianceId?: string;
}

export function createApplianceService(context: ServiceContext) {
  const { database, runWithWriteLock } = context;

  /** Validates `input`, and gives its room the spelling that other appliances use. */
  async function normalizeInput(input: ApplianceInput, applianceId: string) {
    const fields = applianceInputSchema.parse(input);
    assertStorableAmount(fields.priceMinor, fields.currency);
    const rooms = await applianceTable.listDistinctValues(database, 'room', applianceId);
    return { ...fields, room: fields.room && adoptKnownSpelling(fields.room, rooms) };
  }

  async function listKnownValues(column: 'brand' | 'room' | 'retailer') {
    return removeDuplicateSpellings(await applianceTable.listDistinctValues(database, column));
  }

  return {
    /** Lists the appliances by name. */
    async listAppliances(): Promise<ApplianceSummary[]> {
      const appliances = await applianceTable.listSummaries(database);
      return appliances.sort(compareByName);
    },

    countAppliances: () => applianceTable.countRows(database),

    async canAddAppliance(): Promise<boolean> {
      const applianceCount = await applianceTable.countRows(database);
      return countFreeSlots(applianceCount, context.unlockService.isUnlocked()) > 0;
    },

    findAppliance: (id: string): Promise<ApplianceWithPhoto | null> =>
      applianceTable.findWithPhoto(database, id),

    /** Loads what the editor shows for `id`, or for a new appliance when `id` is undefined. */
    async loadEditorData(id: string | undefined) {
      const reminders = id ? await reminderTable.listByAppliance(database, id) : [];
      return {
        appliance: id ? await applianceTable.getById(database, id) : null,
        warrantyReminders: reminders.filter(reminder => reminder.kind === 'warranty'),
        suggestions: {
          brand: await listKnownValues('brand'),
          room: await listKnownValues('room'),
          retailer: await listKnownValues('retailer'),
        },
      };
    },

    /** Counts the appliance's event costs that have more decimals than `currency` allows. */
    async countRoundedCosts(appliance: Appliance, currency: string): Promise<number> {
      const events = await eventTable.listByAppliance(database, appliance.id);
      return events.filter(({ costMinor }) =>
        isRoundedByRescale(costMinor ?? 0, appliance.currency, currency),
      ).length;
    },

    createAppliance(input: ApplianceInput, options: CreateOptions): Promise<Appliance> {
      const { isWarrantyReminderEnabled, sourceApplianceId } = options;
      return runWithWriteLock(async () => {
        await assertFreeSlots(context, 1);
        const id = createId();
        const createdAt = context.getIsoTimestamp();
        const fields = await normalizeInput(input, id);
        const appliance = { id, ...fields, createdAt, updatedAt: createdAt };
        await database.commit([
          applianceTable.buildInsert([appliance]),
          ...(await buildWarrantyReminderCommands(
            context,
            appliance,
            null,
            isWarrantyReminderEnabled,
          )),
          ...(sourceApplianceId ? await buildPartCopyCommands(context, sourceApplianceId, id) : []),
        ]);
        return appliance;
      });
    },

    updateAppliance(id: string, input: ApplianceInput, options: SaveOptions): Promise<Appliance> {
      return runWithWriteLock(async () => {
        const storedAppliance = await applianceTable.getById(database, id);
        const fields = await normalizeInput(input, id);
        const appliance = { ...storedAppliance, ...fields, updatedAt: context.getIsoTimestamp() };
        await database.commit([
          applianceTable.buildUpdate([appliance]),
          ...(await buildCostRescaleCommands(context, appliance, storedAppliance.currency)),
          ...(await buildWarrantyReminderCommands(
            context,
            appliance,
            storedAppliance.warrantyExpiry,
            options.isWarrantyReminderEnabled,
          )),
        ]);
        return appliance;
      });
    },

    /** Deletes the appliance with its parts, events, reminders, attachments and files. */
    deleteAppliance(id: string): Promise<void> {
      return runWithWriteLock(async () => {
        const attachments = await attachmentTable.listByAppliance(database, id);
        await database.commit([applianceTable.buildDelete([id])]);
        await deleteAttachmentFiles(context, attachments);
      });
    },
  };
}

export type ApplianceEditorData = Awaited<
  ReturnType<ReturnType<typeof createApplianceService>['loadEditorData']>
>;
