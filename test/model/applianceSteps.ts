import { buildAppliance } from '../../dev/datasets/records';
import { previewCsv } from '../helpers/csvImport';
import { buildModelAppliance, type Model } from './model';
import { getUniqueText, selectItem, type Step } from './step';

/** Later than any date that a run reaches. */
const WARRANTY_EXPIRY = '2050-01-31';
const SAVE_OPTIONS = { isWarrantyReminderEnabled: true };

const hasAppliance = (model: Model) => model.appliances.length > 0;

export function addAppliance(hasWarranty: boolean): Step {
  return {
    description: `addAppliance(${hasWarranty})`,
    updateModel(model) {
      const appliance = buildModelAppliance(getUniqueText(model));
      model.appliances.push({ ...appliance, hasWarrantyReminder: hasWarranty });
    },
    run: ({ session, model }) =>
      session.services.applianceService.createAppliance(
        buildAppliance({
          name: getUniqueText(model),
          warrantyExpiry: hasWarranty ? WARRANTY_EXPIRY : null,
        }),
        SAVE_OPTIONS,
      ),
  };
}

export function duplicateAppliance(index: number): Step {
  return {
    description: `duplicateAppliance(${index})`,
    isApplicable: hasAppliance,
    updateModel(model) {
      const { partNumbers } = selectItem(model.appliances, index);
      const appliance = buildModelAppliance(getUniqueText(model));
      model.appliances.push({ ...appliance, partNumbers: [...partNumbers] });
    },
    run: ({ session, storedAppliances, model }) =>
      session.services.applianceService.createAppliance(
        buildAppliance({ name: getUniqueText(model) }),
        { ...SAVE_OPTIONS, sourceApplianceId: selectItem(storedAppliances, index).id },
      ),
  };
}

export function editAppliance(index: number, hasWarranty: boolean): Step {
  return {
    description: `editAppliance(${index}, ${hasWarranty})`,
    isApplicable: hasAppliance,
    updateModel(model) {
      const appliance = selectItem(model.appliances, index);
      appliance.serial = getUniqueText(model);
      appliance.hasWarrantyReminder = hasWarranty;
    },
    run({ session, storedAppliances, model }) {
      const appliance = selectItem(storedAppliances, index);
      const warrantyExpiry = hasWarranty ? WARRANTY_EXPIRY : null;
      return session.services.applianceService.updateAppliance(
        appliance.id,
        { ...appliance, serial: getUniqueText(model), warrantyExpiry },
        SAVE_OPTIONS,
      );
    },
  };
}

export function deleteAppliance(index: number): Step {
  return {
    description: `deleteAppliance(${index})`,
    isApplicable: hasAppliance,
    updateModel: ({ appliances }) => appliances.splice(index % appliances.length, 1),
    run: ({ session, storedAppliances }) =>
      session.services.applianceService.deleteAppliance(selectItem(storedAppliances, index).id),
  };
}

export function importCsv(names: string[]): Step {
  return {
    description: `importCsv(${names.join(', ')})`,
    updateModel({ appliances }) {
      // An edit sets the serial, after which the appliance no longer equals its row.
      const isDuplicate = (name: string) =>
        appliances.some(appliance => appliance.name === name && appliance.serial === null);
      appliances.push(...names.filter(name => !isDuplicate(name)).map(buildModelAppliance));
    },
    run({ session }) {
      const { rows } = previewCsv(['Name', ...names].join('\n'));
      const rowNumbers = new Set(rows.map(row => row.rowNumber));
      return session.services.importService.importRows(rows, rowNumbers);
    },
  };
}
