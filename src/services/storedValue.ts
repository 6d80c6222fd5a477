import type { z } from 'zod';
import type { ServiceAdapters } from '../platform/adapters';

interface StoredValueOptions<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  onChange(): void;
}

/** An object kept as JSON in the key-value store. A missing or invalid field has its default. */
export function createStoredValue<Value extends object>(
  { keyValueStore, logger }: ServiceAdapters,
  { key, schema, defaultValue, onChange }: StoredValueOptions<Value>,
) {
  function isValidField([name, value]: [string, unknown]): boolean {
    const { success, error } = schema.safeParse({ ...defaultValue, [name]: value });
    if (!success) {
      logger.logError(`The field ${name} stored for key ${key} is invalid`, error);
    }
    return success;
  }

  function parseFields(json: string) {
    try {
      return Object.fromEntries(Object.entries(JSON.parse(json)).filter(isValidField));
    } catch (error) {
      logger.logError(`The value stored for key ${key} is not a JSON object`, error);
      return {};
    }
  }

  // Defaults are not stored, so the currency follows the device until the user chooses one.
  let storedFields = parseFields(keyValueStore.getString(key) ?? '{}');

  return {
    getValue: (): Value => ({ ...defaultValue, ...storedFields }),

    updateValue(changes: Partial<Value>): void {
      schema.parse({ ...defaultValue, ...changes });
      const json = JSON.stringify({ ...storedFields, ...changes });
      keyValueStore.setString(key, json);
      // Parsing copies `changes`, which the caller may go on mutating.
      storedFields = parseFields(json);
      onChange();
    },
  };
}
