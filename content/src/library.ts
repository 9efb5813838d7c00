import { fileURLToPath } from 'node:url';
import type { Faith, Language } from '@lamplit/core';
import { openEdition, readPlan } from './editions';
import { readTable, type TableFormat } from './files';
import { remember } from './remember';
import { readSelections } from './selections';

const NAMES: TableFormat = {
  row: /^[a-z]+\.[A-Za-z0-9-]+\t[^\t]+$/,
  expected: 'a key (such as "christian.shepherd" or "christian.PSA"), a tab and the name',
};

/** The content files under `root`. Each is read when first needed, and only once. */
export function openLibrary(root = fileURLToPath(new URL('..', import.meta.url))) {
  const { published, traditions } = readPlan(root);
  const editionIds = (faith: Faith, language: Language) =>
    traditions[faith][language] ?? traditions[faith].default ?? [];
  const edition = remember((language: Language, id: string) =>
    openEdition(root, language, id, published[id]),
  );
  const nameRows = remember((language: Language) =>
    readTable(root, `editions/${language}/names.tsv`, NAMES),
  );
  return {
    selections: remember((faith: Faith) => readSelections(root, faith)),
    editionIds,
    editions: (faith: Faith, language: Language) =>
      editionIds(faith, language).map((id) => edition(language, id)),
    nameRows,
    names: remember(
      (language: Language) => new Map(nameRows(language).map((row) => [row.key, row.values[0]])),
    ),
  };
}

export type Library = ReturnType<typeof openLibrary>;
