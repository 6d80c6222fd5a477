import fc from 'fast-check';
import { listUnusedFiles } from '../helpers/backupActions';
import {
  addAppliance,
  deleteAppliance,
  duplicateAppliance,
  editAppliance,
  importCsv,
} from './applianceSteps';
import {
  ADVANCE_CLOCK,
  CREATE_BACKUP,
  DELETE_ALL_DATA,
  RELAUNCH,
  RESTORE_BACKUP,
  TOGGLE_UNLOCK,
} from './appSteps';
import { CHILD_STEP_NAMES, createChildStep } from './childSteps';
import { createSession } from './session';
import { createStepCommand } from './stepCommand';

const indexArbitrary = fc.nat(3);

const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.boolean().map(addAppliance) },
  { weight: 1, arbitrary: indexArbitrary.map(duplicateAppliance) },
  {
    weight: 2,
    arbitrary: fc.tuple(indexArbitrary, fc.boolean()).map(values => editAppliance(...values)),
  },
  { weight: 2, arbitrary: indexArbitrary.map(deleteAppliance) },
  { weight: 2, arbitrary: fc.subarray(['Oven', 'Hob', 'Kettle'], { minLength: 1 }).map(importCsv) },
  {
    weight: 20,
    arbitrary: fc
      .tuple(fc.constantFrom(...CHILD_STEP_NAMES), indexArbitrary)
      .map(values => createChildStep(...values)),
  },
  { weight: 6, arbitrary: fc.constantFrom(CREATE_BACKUP, RESTORE_BACKUP, RELAUNCH) },
  { weight: 2, arbitrary: fc.constantFrom(TOGGLE_UNLOCK, ADVANCE_CLOCK, DELETE_ALL_DATA) },
);

const faultArbitrary = fc.record({
  kind: fc.constantFrom('error', 'crash'),
  selector: fc.oneof(
    // An edit makes a few adapter calls, and a restore a few dozen.
    fc.integer({ min: 1, max: 8 }),
    fc.integer({ min: 1, max: 40 }),
    // Triggers only in a step that wrongly splits its change into two transactions.
    fc.constant({ name: 'sqlite.executeBatch', occurrence: 2 }),
    fc.constantFrom(
      'sqlite.executeBatch',
      'fileSystem.deletePath',
      'reminderScheduler.schedule',
      'reminderScheduler.cancel',
    ),
  ),
});

const commandsArbitrary = fc.commands(
  [
    fc
      .tuple(stepArbitrary, fc.option(faultArbitrary, { freq: 2 }))
      .map(values => createStepCommand(...values)),
  ],
  { maxCommands: 60, size: 'max' },
);

test.each([
  ['locked', false],
  ['unlocked', true],
])('random steps with injected faults keep every invariant, starting %s', (_state, isUnlocked) => {
  const property = fc.asyncProperty(commandsArbitrary, async commands => {
    const model = {
      appliances: [],
      backupAppliances: null,
      isUnlocked,
      today: '2027-01-10',
      stepCount: 0,
    };
    const session = await createSession(model);

    await fc.asyncModelRun(() => ({ model, real: session }), commands);

    await session.relaunch();
    expect({ unusedFiles: await listUnusedFiles(session.services) }).toEqual({ unusedFiles: [] });
  });

  return fc.assert(property, {
    seed: 20270110 + Number(isUnlocked),
    numRuns: 50,
    includeErrorInReport: true,
  });
});
