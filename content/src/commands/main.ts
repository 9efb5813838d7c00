import { ContentError } from '../files';
import { check } from './check';
import { quote } from './quote';
import { show } from './show';
import { worksheet } from './worksheet';

const COMMANDS = new Map(Object.entries({ check, quote, show, worksheet }));

const [name = '', ...args] = process.argv.slice(2);
try {
  const command = COMMANDS.get(name);
  if (!command) throw new ContentError(name, `expected one of ${[...COMMANDS.keys()].join(', ')}`);
  await command(args);
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
