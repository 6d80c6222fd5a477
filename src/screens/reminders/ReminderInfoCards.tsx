import type { Appliance } from '../../domain/records/appliance';

export function ReminderInfoCards(_props: { appliance: Appliance }) {
  return null;
}
