import { addCalendarDays } from '../../src/domain/dates/calendarDate';
import { exportBackup, restoreArchive } from '../helpers/backupActions';
import type { Step } from './step';

const ADVANCED_DAY_COUNT = 20;

export const CREATE_BACKUP: Step = {
  description: 'createBackup',
  isApplicable: model => model.appliances.length > 0,
  updateModel(model) {
    model.backupAppliances = model.appliances;
  },
  async run({ session }) {
    session.backupBytes = await exportBackup(session.services);
  },
};

export const RESTORE_BACKUP: Step = {
  description: 'restoreBackup',
  ignoresFreeLimit: true,
  isApplicable: model => model.backupAppliances !== null,
  updateModel(model) {
    model.appliances = model.backupAppliances ?? [];
  },
  run: ({ session }) => restoreArchive(session.services, session.backupBytes),
};

export const DELETE_ALL_DATA: Step = {
  description: 'deleteAllData',
  updateModel(model) {
    model.appliances = [];
  },
  run: ({ session }) => session.services.cleanupService.deleteAllData(),
};

export const RELAUNCH: Step = {
  description: 'relaunch',
  updateModel() {},
  prepare: session => session.restartProcess(),
  run: ({ session }) => session.runLaunchTasks(),
};

export const TOGGLE_UNLOCK: Step = {
  description: 'toggleUnlock',
  updateModel(model) {
    model.isUnlocked = !model.isUnlocked;
  },
  run: async ({ session, model }) =>
    session.services.adapters.billing.emitStatus(model.isUnlocked ? 'revoked' : 'owned'),
};

export const ADVANCE_CLOCK: Step = {
  description: 'advanceClock',
  updateModel(model) {
    model.today = addCalendarDays(model.today, ADVANCED_DAY_COUNT);
  },
  async run({ session, model }) {
    const { clock, device, reminderScheduler } = session.services.adapters;
    clock.setDateTime(addCalendarDays(model.today, ADVANCED_DAY_COUNT));
    reminderScheduler.deliverDueNotifications();
    device.emitForeground();
  },
};
