import hashString from '@emotion/hash';
import * as z from 'zod/mini';

import { KEY_PREFIXES } from './keys';

const listSchema = z.array(z.unknown());

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Validates stored JSON values, and collects the invalid ones for quarantine. */
export class RecordReader {
  /** Write these before, or together with, any write to the keys that were read. */
  readonly quarantineEntries: Record<string, string> = {};
  private readonly entries: Record<string, string | null>;

  constructor(entries: Record<string, string | null>) {
    this.entries = entries;
  }

  /** Returns undefined if the value is absent or invalid. */
  readValue<Value>(
    key: string,
    schema: z.ZodMiniType<Value>,
  ): Value | undefined {
    const json = this.entries[key] ?? null;
    return json === null
      ? undefined
      : this.validateValue(key, schema, parseJson(json));
  }

  /** Returns the valid items of the list under `key`. */
  readList<Item>(key: string, itemSchema: z.ZodMiniType<Item>): Item[] {
    const items = this.readValue(key, listSchema) ?? [];
    return items.flatMap(
      item => this.validateValue(key, itemSchema, item) ?? [],
    );
  }

  /** Returns the valid values of all keys that start with `keyPrefix`. Null marks a deleted record. */
  readCollection<Item>(
    keyPrefix: string,
    itemSchema: z.ZodMiniType<Item>,
  ): Item[] {
    const schema = z.nullable(itemSchema);
    return Object.keys(this.entries)
      .filter(key => key.startsWith(keyPrefix))
      .flatMap(key => this.readValue(key, schema) ?? []);
  }

  private validateValue<Value>(
    key: string,
    schema: z.ZodMiniType<Value>,
    value: unknown,
  ): Value | undefined {
    const result = schema.safeParse(value);
    if (!result.success) {
      const json = this.entries[key] ?? '';
      this.quarantineEntries[
        `${KEY_PREFIXES.quarantine}${key}/${hashString(json)}`
      ] = json;
    }
    return result.data;
  }
}
