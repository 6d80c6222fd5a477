import { isDeepStrictEqual } from 'node:util';
import type fc from 'fast-check';
import { FreeLimitError } from '../../src/domain/errors';
import type { TestServices } from '../helpers/createTestServices';
import {
  countExcessAppliances,
  expectMatchingNotifications,
  expectNoDanglingRow,
  expectNoExcessAppliance,
  expectNoMissingFile,
} from './invariants';
import { groupByAppliance, toModelAppliance, type Model } from './model';
import { waitForBackgroundTasks, type Session } from './session';
import type { Step } from './step';

export interface Fault {
  kind: 'error' | 'crash';
  selector: Parameters<TestServices['faults']['failAt']>[0];
}

const cloneModel = (model: Model): Model => JSON.parse(JSON.stringify(model));

/** Runs `step` and its background tasks under `fault`, then lets the app recover. */
async function runStep(step: Step, fault: Fault | null, model: Model, session: Session) {
  await step.prepare?.(session);
  const { adapters, faults, readHousehold } = session.services;
  const storedAppliances = groupByAppliance(await readHousehold());
  if (fault?.kind === 'error') {
    faults.failAt(fault.selector);
  } else if (fault?.kind === 'crash') {
    faults.crashAt(fault.selector);
  }

  const [result] = await Promise.allSettled([step.run({ session, storedAppliances, model })]);
  await waitForBackgroundTasks();
  const triggeredFault = faults.hasPendingFault() ? null : fault;
  faults.reset();

  if (triggeredFault?.kind === 'crash') {
    await session.relaunch();
  } else if (triggeredFault?.kind === 'error') {
    // A failed notification update is retried at the next change or foreground.
    adapters.device.emitForeground();
    await waitForBackgroundTasks();
  }
  return { error: result.status === 'rejected' ? result.reason : null, triggeredFault };
}

/** Lists the states that the step may have left. Throws its error if nothing explains it. */
function listAllowedModels(
  step: Step,
  model: Model,
  { error, triggeredFault }: Awaited<ReturnType<typeof runStep>>,
): Model[] {
  const nextModel = cloneModel(model);
  step.updateModel(nextModel);
  if (error === null) {
    return [nextModel];
  }
  if (triggeredFault !== null) {
    return triggeredFault.kind === 'crash' ? [model, nextModel] : [model];
  }
  const exceedsFreeLimit =
    !step.ignoresFreeLimit && countExcessAppliances(model, nextModel.appliances.length) > 0;
  if (exceedsFreeLimit && error instanceof FreeLimitError) {
    return [model];
  }
  throw error;
}

export function createStepCommand(
  step: Step,
  fault: Fault | null,
): fc.AsyncCommand<Model, Session> {
  return {
    check: model => step.isApplicable?.(model) ?? true,

    async run(model, session) {
      model.stepCount += 1;
      const outcome = await runStep(step, fault, model, session);
      const allowedModels = listAllowedModels(step, model, outcome);
      const household = await session.services.readHousehold();

      expectNoDanglingRow(household);
      expectNoMissingFile(household, session.services);
      expectMatchingNotifications(household, session.services);
      if (!step.ignoresFreeLimit) {
        expectNoExcessAppliance(household, model);
      }

      const appliances = groupByAppliance(household).map(toModelAppliance);
      const expectedModel =
        allowedModels.find(allowedModel =>
          isDeepStrictEqual(allowedModel.appliances, appliances),
        ) ?? allowedModels[0];
      expect({ appliances, isUnlocked: session.services.unlockService.isUnlocked() }).toEqual({
        appliances: expectedModel.appliances,
        isUnlocked: expectedModel.isUnlocked,
      });
      Object.assign(model, expectedModel);
    },

    toString: () =>
      fault
        ? `${step.description} [${fault.kind} at call ${JSON.stringify(fault.selector)}]`
        : step.description,
  };
}
