import { TimeoutError } from 'p-timeout';
import { generatePDF } from 'react-native-html-to-pdf';
import { StorageFullError } from '../../src/domain/errors';
import { createFileSystemAdapter } from '../../src/platform/native/fileSystemAdapter';
import { createPdfPrinterAdapter } from '../../src/platform/native/pdfPrinterAdapter';
import { disk, PLATFORMS, selectPlatform } from './mocks/reactNativeFs';

jest.mock('react-native-fs', () => require('./mocks/reactNativeFs').RNFS);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const REQUEST = {
  html: '<p>Fridge</p>',
  page: { width: 595, height: 842, margin: 40 },
  outputPath: '/exports/Fridge.pdf',
};
const FILE_NAME_SUFFIXES = { ios: '.pdf', android: '8231749012.pdf' };

describe.each(PLATFORMS)('on %s', platform => {
  let pdfPrinter;
  let filePath;

  beforeEach(() => {
    jest.resetAllMocks();
    jest.useFakeTimers();
    selectPlatform(platform);
    filePath = `${disk.temporaryDirectory}/nameplate-print${FILE_NAME_SUFFIXES[platform]}`;
    generatePDF.mockImplementation(async ({ html }) => {
      disk.addFile(filePath, `%PDF ${html}`);
      return { filePath };
    });
    pdfPrinter = createPdfPrinterAdapter(createFileSystemAdapter());
  });

  test('the PDF is moved to outputPath', async () => {
    await pdfPrinter.printToFile(REQUEST);

    expect(disk.listFiles()).toEqual([REQUEST.outputPath]);
  });

  test('pages are white and have the requested size and margin', async () => {
    await pdfPrinter.printToFile(REQUEST);

    expect(generatePDF).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842, padding: 40, bgColor: '#FFFFFF' }),
    );
  });

  test('shouldPrintBackgrounds is not passed, since it calls WebKit off the main thread', async () => {
    await pdfPrinter.printToFile(REQUEST);

    expect(generatePDF.mock.calls[0][0]).not.toHaveProperty('shouldPrintBackgrounds');
  });

  test('concurrent prints each produce their own document', async () => {
    await Promise.all([
      pdfPrinter.printToFile({ ...REQUEST, html: 'first', outputPath: '/first.pdf' }),
      pdfPrinter.printToFile({ ...REQUEST, html: 'second', outputPath: '/second.pdf' }),
    ]);

    expect(['/first.pdf', '/second.pdf'].map(disk.readText)).toEqual(['%PDF first', '%PDF second']);
  });

  test('a conversion that never settles times out, and the next print runs', async () => {
    generatePDF.mockReturnValueOnce(new Promise(() => {}));
    const prints = Promise.allSettled([
      pdfPrinter.printToFile(REQUEST),
      pdfPrinter.printToFile(REQUEST),
    ]);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await prints).toMatchObject([
      { reason: expect.any(TimeoutError) },
      { status: 'fulfilled' },
    ]);
  });

  test('an empty PDF rejects and leaves no file', async () => {
    generatePDF.mockImplementation(async () => {
      disk.addFile(filePath, '');
      return { filePath };
    });

    await expect(pdfPrinter.printToFile(REQUEST)).rejects.toThrow('missing or empty');
    expect(disk.listFiles()).toEqual([]);
  });

  test('after an ignored write failure, an earlier PDF does not pass as the result', async () => {
    disk.addFile(filePath, '%PDF another appliance');
    generatePDF.mockResolvedValue({ filePath });

    await expect(pdfPrinter.printToFile(REQUEST)).rejects.toThrow('missing or empty');
  });

  test('a missing PDF on a full disk rejects with StorageFullError', async () => {
    disk.freeBytes = 0;
    generatePDF.mockResolvedValue({ filePath });

    await expect(pdfPrinter.printToFile(REQUEST)).rejects.toThrow(StorageFullError);
  });

  test('deleteTemporaryFiles deletes interrupted output and no other PDF', async () => {
    const otherPath = `${disk.temporaryDirectory}/manual.pdf`;
    disk.addFile(otherPath);
    disk.addFile(filePath);

    await pdfPrinter.deleteTemporaryFiles();

    expect(disk.listFiles()).toEqual([otherPath]);
  });
});
