import type { Model, StoredAppliance } from './model';
import type { Session } from './session';

interface StepContext {
  session: Session;
  storedAppliances: StoredAppliance[];
  /** The state before the step. */
  model: Model;
}

/** One user action, as a change of the model and as calls to the real services. */
export interface Step {
  /** Printed in a counterexample. */
  description: string;
  /** A restore keeps every appliance of its backup, also while locked. */
  ignoresFreeLimit?: boolean;
  isApplicable?(model: Model): boolean;
  /** Mutates `model` as a successful step does. */
  updateModel(model: Model): void;
  /** Runs before the fault is injected. */
  prepare?(session: Session): Promise<void>;
  run(context: StepContext): Promise<unknown>;
}

/** Wraps `index` around, so that a generated index selects an item of any non-empty list. */
export function selectItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length];
}

export function getUniqueText(model: Model): string {
  return `Step ${model.stepCount}`;
}
