import type { Appliance } from './appliance';
import type { Attachment } from './attachment';
import type { Part } from './part';
import type { Reminder } from './reminder';
import type { ServiceEvent } from './serviceEvent';

/** Every record on the device. */
export interface Household {
  appliances: Appliance[];
  parts: Part[];
  events: ServiceEvent[];
  attachments: Attachment[];
  reminders: Reminder[];
}
