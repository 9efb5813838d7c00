import { z } from 'zod';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export class StorageError extends Error {}

/** Raise this only together with a migration of the stored `data`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  revision: z.int().positive(),
  data: z.unknown(),
});

export interface StoredRecord<T> {
  /** `value` is null when nothing is stored, or nothing readable, which `damaged` tells apart. */
  load(): Promise<{ value: T | null; damaged: boolean }>;
  save(value: T | null): Promise<void>;
}

/**
 * One value, kept whole under two keys. A write that fails or a copy that is damaged then costs
 * nothing: the other copy answers, and the next load mends the pair.
 */
export function createRecord<T>(
  store: KeyValueStore,
  name: string,
  schema: z.ZodType<T>,
): StoredRecord<T> {
  const keys = [`lamplit.${name}`, `lamplit.${name}.copy`];
  const check = (data: unknown) => (data === null ? null : schema.parse(data));
  let revision: number | null = null;

  function decode(text: string) {
    try {
      const envelope = envelopeSchema.parse(JSON.parse(text));
      return [{ text, revision: envelope.revision, value: check(envelope.data) }];
    } catch {
      return [];
    }
  }

  async function onEitherCopy<R>(action: (key: string) => Promise<R>): Promise<R[]> {
    const results = await Promise.allSettled(keys.map(action));
    const done = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
    if (done.length === 0) throw new StorageError(name);
    return done;
  }

  async function load() {
    const texts = (await onEitherCopy((key) => store.getItem(key))).filter((text) => text !== null);
    const [newest] = [...new Set(texts)].flatMap(decode).sort((a, b) => b.revision - a.revision);
    revision = newest?.revision ?? 0;
    if (newest && texts[0] !== texts[1]) {
      await Promise.allSettled(keys.map((key) => store.setItem(key, newest.text)));
    }
    return { value: newest?.value ?? null, damaged: !newest && texts.length > 0 };
  }

  async function save(value: T | null) {
    if (revision === null) await load();
    revision = (revision ?? 0) + 1;
    const text = JSON.stringify({ version: FORMAT_VERSION, revision, data: check(value) });
    await onEitherCopy((key) => store.setItem(key, text));
  }

  return { load, save };
}
