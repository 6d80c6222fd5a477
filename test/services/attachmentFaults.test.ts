import { buildEvent } from '../../dev/datasets/records';
import { pickDraft } from '../helpers/attachmentActions';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { JPEG_BYTES } from '../helpers/fileBytes';

const applianceId = 'fridge';
const EVENT_INPUT = buildEvent({ title: 'Pump replaced', reminderId: 'filter' });

async function createSeededServices() {
  const services = await createTestServices();
  await services.createAppliance({ id: applianceId });
  await services.createReminder({ id: 'filter', applianceId });
  await services.createEvent({ id: 'repair', applianceId });
  await services.createAttachment({ id: 'invoice', applianceId, eventId: 'repair' });
  await services.createAttachment({ applianceId, mimeType: 'image/png' });
  return services;
}

async function pickTwoDrafts(services: TestServices) {
  return [await pickDraft(services, 'Bill'), await pickDraft(services, 'Pump', JPEG_BYTES)];
}

const OPERATIONS: Record<string, (services: TestServices) => Promise<unknown>> = {
  'attaching a file': async services =>
    services.attachmentService.addAttachment(applianceId, await pickDraft(services)),
  'deleting an attachment': services => services.attachmentService.deleteAttachment('invoice'),
  'creating an event with files': async services =>
    services.eventService.createEvent(applianceId, EVENT_INPUT, await pickTwoDrafts(services)),
  'updating an event with files': async services =>
    services.eventService.updateEvent('repair', EVENT_INPUT, await pickTwoDrafts(services)),
  'deleting an appliance': services => services.applianceService.deleteAppliance(applianceId),
};

/** Omits generated ids and paths. It throws when a record lacks its file. */
async function readState({ adapters, getAttachmentPath, readHousehold }: TestServices) {
  const { appliances, events, attachments } = await readHousehold();
  return {
    applianceCount: appliances.length,
    eventTitles: events.map(event => event.title),
    attachments: attachments.map(attachment => ({
      displayName: attachment.displayName,
      eventTitle: events.find(event => event.id === attachment.eventId)?.title,
      bytes: adapters.disk.readFile(getAttachmentPath(attachment)),
    })),
  };
}

async function listUnreferencedFiles({ adapters, getAttachmentPath, readHousehold }: TestServices) {
  const referencedPaths = (await readHousehold()).attachments.map(getAttachmentPath);
  return ['/documents/data/attachments', '/cache']
    .flatMap(directory => adapters.disk.listFiles(directory))
    .filter(path => !referencedPaths.includes(path));
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  /** Runs the operation once per file or database call, with a fault at that call. */
  async function runWithEachFault(faultMethod: 'failAt' | 'crashAt') {
    const referenceServices = await createSeededServices();
    const oldState = await readState(referenceServices);
    await runOperation(referenceServices);
    const newState = await readState(referenceServices);
    expect(newState).not.toEqual(oldState);

    const runs = [];
    for (let callNumber = 1; callNumber <= referenceServices.faults.getCallCount(); callNumber++) {
      const services = await createSeededServices();
      services.faults[faultMethod](callNumber);
      const [result] = await Promise.allSettled([runOperation(services)]);
      expect(services.faults.hasPendingFault()).toBe(false);
      runs.push({ services, expectedState: result.status === 'fulfilled' ? newState : oldState });
    }
    return runs;
  }

  test('an error at any call leaves the old state if reported, and otherwise the new', async () => {
    for (const { services, expectedState } of await runWithEachFault('failAt')) {
      expect(await readState(services)).toEqual(expectedState);
    }
  });

  test('a crash at any call leaves the old or the new state after a relaunch', async () => {
    for (const { services, expectedState } of await runWithEachFault('crashAt')) {
      const relaunchedServices = await services.relaunch();
      await relaunchedServices.cleanupService.sweepFiles();

      expect(await readState(relaunchedServices)).toEqual(expectedState);
    }
  });

  test.each(['failAt', 'crashAt'] as const)(
    'no unreferenced file remains after the launch that follows %s any call',
    async faultMethod => {
      for (const { services } of await runWithEachFault(faultMethod)) {
        const relaunchedServices = await services.relaunch();
        await relaunchedServices.cleanupService.sweepFiles();

        expect(await listUnreferencedFiles(relaunchedServices)).toEqual([]);
      }
    },
  );
});

test('a failed commit deletes the stored copies without waiting for a launch', async () => {
  const services = await createTestServices();
  await services.createAppliance({ id: applianceId });
  const drafts = await pickTwoDrafts(services);
  services.faults.failAt('sqlite.executeBatch');

  await expect(
    services.eventService.createEvent(applianceId, buildEvent(), drafts),
  ).rejects.toThrow();

  expect(services.adapters.disk.listFiles('/documents/data/attachments')).toEqual([]);
});

test('an attachment is saved even if its temporary copy cannot be deleted', async () => {
  const services = await createTestServices();
  await services.createAppliance({ id: applianceId });
  services.faults.failAt('filePicker.discardFile');

  await services.attachmentService.addAttachment(applianceId, await pickDraft(services));

  expect((await readState(services)).attachments).toHaveLength(1);
});

test('an error after the commit keeps the committed attachment’s file', async () => {
  const services = await createSeededServices();
  const draft = await pickDraft(services);
  services.changeNotifier.subscribeToChanges(() => {
    throw new Error('The listener failed');
  });

  await Promise.allSettled([services.attachmentService.addAttachment(applianceId, draft)]);

  expect((await readState(services)).attachments).toHaveLength(3);
});
