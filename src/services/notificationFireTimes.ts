import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import type { ServiceAdapters } from '../platform/adapters';
import { createStoredValue } from './storedValue';

const storedSchema = z.object({ fireTimesById: z.record(z.string(), z.number()) });

/**
 * Keeps the `fireAt` of each notification from its scheduling to its cancellation, across launches.
 * The system stops listing a notification once it is delivered.
 */
export function createFireTimeStore(adapters: ServiceAdapters) {
  const storedValue = createStoredValue<z.output<typeof storedSchema>>(adapters, {
    key: 'notifications.fireTimes',
    schema: storedSchema,
    defaultValue: { fireTimesById: {} },
    onChange() {},
  });
  const fireTimesById = { ...storedValue.getValue().fireTimesById };

  return {
    /** Changes to it are stored by the next `saveFireTimes`. */
    fireTimesById,

    saveFireTimes(): void {
      try {
        if (!shallow(fireTimesById, storedValue.getValue().fireTimesById)) {
          storedValue.updateValue({ fireTimesById: { ...fireTimesById } });
        }
      } catch (error) {
        adapters.logger.logError('Storing the notification fire times failed', error);
      }
    },
  };
}
