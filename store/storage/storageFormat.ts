import * as v from 'valibot';

/** Converts the data of one version to the next. It throws when `data` is not of its version. */
export type Migration = (data: unknown) => unknown;

export interface StorageFormat<Value> {
  /** The version that this release writes. */
  version: number;
  /** Throws when `data` is unreadable. A collection omits such a record and calls `onOmit`. */
  decode(data: unknown, version: number, onOmit: () => void): Value;
}

const FieldsSchema = v.record(v.string(), v.unknown());

/**
 * `migrations[0]` converts version 1 to 2, so appending a migration raises the version.
 * Build `schema` from `v.looseObject`, which keeps the fields that it does not list.
 */
export function defineFormat<Value>(
  schema: v.GenericSchema<unknown, Value>,
  migrations: Migration[] = [],
): StorageFormat<Value> {
  const currentVersion = migrations.length + 1;
  return {
    version: currentVersion,
    decode(data, version) {
      if (!Number.isInteger(version) || version < 1 || version > currentVersion) {
        throw new RangeError(`version ${version} is not between 1 and ${currentVersion}`);
      }
      const pendingMigrations = migrations.slice(version - 1);
      return v.parse(
        schema,
        pendingMigrations.reduce((value, migrate) => migrate(value), data),
      );
    },
  };
}

/** `schema` lists the fields of the old version that `migrate` reads. */
export function defineMigration<Old>(
  schema: v.GenericSchema<unknown, Old>,
  migrate: (old: Old) => unknown,
): Migration {
  return (data) => migrate(v.parse(schema, data));
}

function decodeRecord<Item>(
  format: StorageFormat<Item>,
  ...[data, version, onOmit]: Parameters<StorageFormat<Item>['decode']>
): Item[] {
  try {
    return [format.decode(data, version, onOmit)];
  } catch {
    onOmit();
    return [];
  }
}

/** The state `{ [field]: Record<string, Item> }`. Each record is migrated and checked alone. */
export function defineMapFormat<Field extends string, Item>(
  field: Field,
  recordFormat: StorageFormat<Item>,
): StorageFormat<Record<Field, Record<string, Item>>> {
  return {
    version: recordFormat.version,
    decode(data, version, onOmit) {
      const state = v.parse(FieldsSchema, data);
      const entries = Object.entries(v.parse(FieldsSchema, state[field])).flatMap(([key, record]) =>
        decodeRecord(recordFormat, record, version, onOmit).map((item) => [key, item]),
      );
      const records: Record<string, Item> = Object.fromEntries(entries);
      return { ...state, [field]: records } as Record<Field, typeof records>;
    },
  };
}

/** An array whose records are each migrated and checked alone. */
export function defineArrayFormat<Item>(recordFormat: StorageFormat<Item>): StorageFormat<Item[]> {
  return {
    version: recordFormat.version,
    decode: (data, version, onOmit) =>
      v
        .parse(v.array(v.unknown()), data)
        .flatMap((record) => decodeRecord(recordFormat, record, version, onOmit)),
  };
}

/** The state `{ [field]: Item[] }`. */
export function defineListFormat<Field extends string, Item>(
  field: Field,
  recordFormat: StorageFormat<Item>,
): StorageFormat<Record<Field, Item[]>> {
  const arrayFormat = defineArrayFormat(recordFormat);
  return {
    version: recordFormat.version,
    decode(data, version, onOmit) {
      const state = v.parse(FieldsSchema, data);
      const records = arrayFormat.decode(state[field], version, onOmit);
      return { ...state, [field]: records } as Record<Field, Item[]>;
    },
  };
}
