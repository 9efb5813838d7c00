import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { FAITHS } from '@lamplit/core';
import { onTestFinished } from 'vitest';
import { openLibrary } from '../src/library';

export const SELECTIONS = `works:
  WALK: { name: The Walk }
selections:
  - id: walk
    title: A morning walk
    core: true
    levels:
      1: WALK 1:1b
      2: WALK 1:1-2
`;

export const ENGLISH = `WALK 1:1\tMy sister said, | “we walk to the river,
WALK 1:2\tand count the ducks that swim past the old mill.”
`;

export const SPANISH = `# A comment
WALK 1:1\tMi hermana dijo: | «vamos andando hasta el río,

WALK 1:2\ty contamos los patos del viejo molino».
`;

export const NAMES = 'christian.walk\tUn paseo\nchristian.WALK\tEl paseo\n';

/** A library with one Christian selection in English and Spanish, and these files written over it. */
export function libraryWith(files: Record<string, string> = {}) {
  const root = mkdtempSync(join(tmpdir(), 'lamplit-content-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  cpSync(new URL('../editions.yaml', import.meta.url), join(root, 'editions.yaml'));
  const empty = FAITHS.map((faith) => [`selections/${faith}.yaml`, 'works: {}\nselections: []']);
  const all = {
    ...Object.fromEntries(empty),
    'selections/christian.yaml': SELECTIONS,
    'editions/en/christian.tsv': ENGLISH,
    'editions/es/christian.tsv': SPANISH,
    'editions/es/names.tsv': NAMES,
    ...files,
  };
  for (const [file, text] of Object.entries(all)) {
    mkdirSync(dirname(join(root, file)), { recursive: true });
    writeFileSync(join(root, file), String(text));
  }
  return openLibrary(root);
}
