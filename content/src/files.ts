import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tidyLine } from '@lamplit/core';
import { isNode, LineCounter, parseDocument } from 'yaml';
import type { z } from 'zod';

/** A mistake in a content file, worded for the editor who has to mend it. */
export class ContentError extends Error {
  constructor(place: string, problem: string) {
    super(`${place}: ${problem}`);
  }
}

export interface Row {
  key: string;
  values: string[];
  /** File and line. */
  place: string;
}

export interface TableFormat {
  row: RegExp;
  expected: string;
}

/** The rows of a tab-separated file. One that does not exist has none. */
export function readTable(root: string, file: string, format: TableFormat): Row[] {
  const path = join(root, file);
  if (!existsSync(path)) return [];
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      // Trimming also takes off a byte order mark and a carriage return.
      const [key, ...values] = line.trim().split('\t').map(tidyLine);
      if (!key || key.startsWith('#')) return [];
      const place = `${file}:${index + 1}`;
      if (!format.row.test([key, ...values].join('\t'))) {
        throw new ContentError(place, `expected ${format.expected}`);
      }
      return [{ key, values, place }];
    });
}

export function readYaml<Value>(root: string, file: string, schema: z.ZodType<Value>): Value {
  const lineCounter = new LineCounter();
  const source = readFileSync(join(root, file), 'utf8');
  const document = parseDocument(source, { lineCounter, prettyErrors: false });
  const placeOf = (offset = 0) => `${file}:${lineCounter.linePos(offset).line}`;

  const [broken] = document.errors;
  if (broken) throw new ContentError(placeOf(broken.pos[0]), broken.message);

  const result = schema.safeParse(document.toJS());
  if (result.success) return result.data;
  const { path = [], message } = result.error.issues[0] ?? {};
  // A missing key has no line of its own, so its parent's stands in.
  const node = [path, path.slice(0, -1)].map((keys) => document.getIn(keys, true)).find(isNode);
  throw new ContentError(placeOf(node?.range?.[0]), `${path.join('.')}: ${message}`);
}
