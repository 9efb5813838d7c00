import { ContentError } from '../files';
import { openLibrary } from '../library';
import { makeWorksheet } from '../worksheet';
import { parseScope } from './scope';

/** Prints what a translator or a second reader works from. */
export async function worksheet(args: string[]): Promise<void> {
  const { faiths, languages } = parseScope(args);
  const [language, another] = languages;
  if (!language || another) throw new ContentError('--language', 'say which language to word');
  console.log(await makeWorksheet(openLibrary(), language, faiths));
}
