import { parseArgs } from 'node:util';
import { FAITHS, LANGUAGES } from '@lamplit/core';
import { ContentError } from '../files';

function narrow<Choice extends string>(all: readonly Choice[], option: string, given?: string) {
  if (given === undefined) return all;
  const chosen = all.filter((choice) => choice === given.toLowerCase());
  if (chosen.length === 0) throw new ContentError(option, `expected one of ${all.join(', ')}`);
  return chosen;
}

/** The traditions and languages that `--faith` and `--language` choose: all, when left out. */
export function parseScope(args: string[]) {
  const { values } = parseArgs({
    args,
    options: { faith: { type: 'string' }, language: { type: 'string' } },
  });
  const faiths = narrow(FAITHS, '--faith', values.faith);
  const languages = narrow(LANGUAGES, '--language', values.language);
  const shelves = faiths.flatMap((faith) => languages.map((language) => ({ faith, language })));
  return { faiths, languages, shelves };
}
