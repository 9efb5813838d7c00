import { openDatabase } from '../db/database';
import { runProgram } from '../process';
import { readSettings } from '../settings';
import { parseCommand, USAGE } from './commands';

runProgram(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) return console.log(USAGE);

  const command = parseCommand(args);
  const db = openDatabase(readSettings(process.env).DATABASE_URL);
  try {
    console.log(JSON.stringify(await command(db, new Date()), null, 2));
  } finally {
    await db.close();
  }
});
