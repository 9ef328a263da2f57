import { z } from 'zod';

export type Migration = (value: unknown) => unknown;

export interface StorageFormat<Value> {
  schema: z.ZodType<Value>;
  /** The migration at index n converts version n + 1 to n + 2. Appending one raises the current version. */
  migrations?: Migration[];
}

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

function getCurrentVersion(format: StorageFormat<unknown>): number {
  return (format.migrations?.length ?? 0) + 1;
}

export function encodeValue<Value>(format: StorageFormat<Value>, value: Value): string {
  return JSON.stringify({ version: getCurrentVersion(format), value });
}

/** Throws if `text` is malformed, has an unknown version or does not match the schema. */
export function decodeValue<Value>(format: StorageFormat<Value>, text: string): Value {
  const { version, value } = envelopeSchema.parse(JSON.parse(text));
  const currentVersion = getCurrentVersion(format);
  if (version > currentVersion) {
    throw new Error(`Unknown storage version: expected at most ${currentVersion}, received ${version}`);
  }
  const migrations = format.migrations?.slice(version - 1) ?? [];
  return format.schema.parse(migrations.reduce((current, migrate) => migrate(current), value));
}
