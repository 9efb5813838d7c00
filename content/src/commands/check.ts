import { openLibrary } from '../library';
import { checkShelf } from '../rules';
import { parseScope } from './scope';

/** Prints the number of passages at each level, then every fault. */
export async function check(args: string[]): Promise<void> {
  const library = openLibrary();
  // Traditions that share a file would each report its faults.
  const found = new Set<string>();
  for (const { faith, language } of parseScope(args).shelves) {
    const { counts, faults } = await checkShelf(library, faith, language);
    console.log(`${faith}.${language}`.padEnd(14) + counts.join(' / '));
    faults.forEach((fault) => found.add(fault));
  }
  console.log(['', ...found, `Faults: ${found.size}`].join('\n'));
  if (found.size > 0) process.exitCode = 1;
}
