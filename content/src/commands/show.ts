import { openLibrary } from '../library';
import { buildShelf, passagesOf } from '../shelf';
import { parseScope } from './scope';

/** Prints passages as the app will show them. */
export async function show(args: string[]): Promise<void> {
  const library = openLibrary();
  for (const { faith, language } of parseScope(args).shelves) {
    const { entries } = await buildShelf(library, faith, language);
    for (const { id, title, sourceRef, kind, wordCount, text } of passagesOf(entries)) {
      console.log(`# ${id} · ${title} · ${sourceRef} · ${kind} · ${wordCount} words\n${text}\n`);
    }
  }
}
