import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { z } from 'zod';
import { remember } from '../remember';

const { resolve } = createRequire(import.meta.url);

export const readPackageFile = (path: string): Promise<string> => readFile(resolve(path), 'utf8');

/** A reader for a package's JSON files of one shape, which reads each file once. */
export const jsonReader = <Value>(schema: z.ZodType<Value>) =>
  remember(async (path: string) => schema.parse(JSON.parse(await readPackageFile(path))));
