import type { z } from 'zod';
import type { ServiceAdapters } from '../platform/adapters';

interface StoredValueOptions<Value> {
  key: string;
  schema: z.ZodType<Value>;
  createDefaultValue(): Value;
  onChange(): void;
}

/** An object kept as JSON in the key-value store. A field that is not stored has its default. */
export function createStoredValue<Value extends object>(
  { keyValueStore, logger }: ServiceAdapters,
  { key, schema, createDefaultValue, onChange }: StoredValueOptions<Value>,
) {
  function readStoredFields(): Partial<Value> {
    const json = keyValueStore.getString(key) ?? '{}';
    try {
      const fields: Partial<Value> = JSON.parse(json);
      schema.parse({ ...createDefaultValue(), ...fields });
      return fields;
    } catch (error) {
      logger.logError(`The stored value for key ${key} is invalid; using the defaults`, error);
      return {};
    }
  }

  let storedFields = readStoredFields();
  let value: Value = { ...createDefaultValue(), ...storedFields };

  return {
    getValue: (): Value => value,

    updateValue(changes: Partial<Value>): void {
      const nextValue = schema.parse({ ...value, ...changes });
      const nextStoredFields = { ...storedFields, ...changes };
      keyValueStore.setString(key, JSON.stringify(nextStoredFields));
      storedFields = nextStoredFields;
      value = nextValue;
      onChange();
    },
  };
}
