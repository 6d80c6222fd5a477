import { applianceTable } from '../../database/applianceTable';
import { attachmentTable } from '../../database/attachmentTable';
import { eventTable } from '../../database/eventTable';
import { partTable } from '../../database/partTable';
import { AppError } from '../../domain/errors';
import { buildApplianceCsv } from '../../domain/export/applianceCsv';
import {
  removeAmounts,
  removeNotes,
  type ApplianceRecord,
} from '../../domain/export/applianceRecord';
import { renderApplianceDocument } from '../../domain/export/pdf/applianceDocument';
import type { PrintSettings } from '../../domain/export/pdf/documentLayout';
import { renderInventoryDocument } from '../../domain/export/pdf/inventoryDocument';
import { getPageFormat } from '../../domain/export/pdf/pageFormat';
import { createSafeFileName } from '../../domain/fileNames';
import type { SharedFile } from '../../platform/shareSheet';
import type { ServiceContext } from '../serviceContext';
import { createTemporaryDirectory } from '../storage/temporaryFiles';
import { loadImageAppendix } from './appendixLoader';

interface AppliancePdfOptions {
  includesPrices: boolean;
  includesNotes: boolean;
  includesImages: boolean;
}

function requireAppliances<Row>(rows: Row[]): Row[] {
  if (rows.length === 0) {
    throw new AppError(
      'Table appliances has no rows to export',
      'Nothing to export yet. Add an appliance first.',
    );
  }
  return rows;
}

/** Created files stay in the cache until the launch sweep, because a receiver reads them late. */
export function createExportService(context: ServiceContext) {
  const { database, device, fileSystem, pdfPrinter, shareSheet } = context;

  function getPrintSettings(): PrintSettings {
    return {
      pageFormat: getPageFormat(device.getRegion()),
      today: context.getLocalDateTime().date,
    };
  }

  async function createOutputPath(baseName: string, extension: string): Promise<string> {
    const directory = await createTemporaryDirectory(fileSystem);
    return `${directory}/${createSafeFileName(baseName, extension)}`;
  }

  async function printPdf(baseName: string, html: string, { pageFormat }: PrintSettings) {
    const path = await createOutputPath(baseName, 'pdf');
    await pdfPrinter.printToFile({ html, page: pageFormat, outputPath: path });
    return { path, mimeType: 'application/pdf' };
  }

  async function loadApplianceRecord(applianceId: string): Promise<ApplianceRecord> {
    return {
      appliance: await applianceTable.getById(database, applianceId),
      parts: await partTable.listByAppliance(database, applianceId),
      events: await eventTable.listByAppliance(database, applianceId),
      attachments: await attachmentTable.listByAppliance(database, applianceId),
    };
  }

  return {
    loadApplianceRecord,
    getPrintSettings,
    shareText: (text: string) => shareSheet.shareText(text),
    shareFile: (file: SharedFile) => shareSheet.shareFile(file),

    async createAppliancePdf(
      applianceId: string,
      { includesPrices, includesNotes, includesImages }: AppliancePdfOptions,
    ): Promise<SharedFile> {
      const settings = getPrintSettings();
      let record = await loadApplianceRecord(applianceId);
      record = includesNotes ? record : removeNotes(record);
      record = includesPrices ? record : removeAmounts(record);
      const imageAppendix = includesImages
        ? await loadImageAppendix(context, record.attachments, includesPrices)
        : null;
      const html = renderApplianceDocument(record, { ...settings, imageAppendix });
      return printPdf(`${record.appliance.name} ${settings.today}`, html, settings);
    },

    async createInventoryPdf(options: { includesPrices: boolean }): Promise<SharedFile> {
      const settings = getPrintSettings();
      const html = renderInventoryDocument(
        requireAppliances(await applianceTable.listAll(database)),
        {
          ...settings,
          ...options,
        },
      );
      return printPdf(`Home inventory ${settings.today}`, html, settings);
    },

    async createCsv(): Promise<SharedFile> {
      const rows = requireAppliances(await applianceTable.listCsvRows(database));
      const path = await createOutputPath(`Appliances ${context.getLocalDateTime().date}`, 'csv');
      await fileSystem.writeTextFile(path, buildApplianceCsv(rows));
      return { path, mimeType: 'text/csv' };
    },
  };
}
