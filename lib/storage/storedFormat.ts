import { mixed, number, object, type Schema } from 'yup';

/** Raise it together with a migration of stored values in `parseStoredValue`. */
const FORMAT_VERSION = 1;

const envelopeSchema = object({
  version: number().oneOf([FORMAT_VERSION]).required(),
  value: mixed().nullable().defined(),
});

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns undefined when `text` is not a valid stored value. Absent fields take their defaults. */
export function parseStoredValue<Value>(
  key: string,
  text: string,
  schema: Schema<Value>,
): Value | undefined {
  try {
    return schema.validateSync(envelopeSchema.validateSync(JSON.parse(text)).value);
  } catch (error) {
    console.warn(`Ignoring invalid stored value for key "${key}": ${String(error)}`);
    return undefined;
  }
}
