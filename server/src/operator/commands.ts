import { parseArgs } from 'node:util';
import type { Database } from '../db/database';
import { totalsByCause } from '../giving/ledger';
import { recordPayment } from '../subscription/payments';
import { validPayment, validPeriod } from './validation';

export const USAGE = `Commands:
  record-payment --email EMAIL --plan monthly|yearly --reference ID [--cents AMOUNT]
  giving-totals [--from YYYY-MM-DD] [--to YYYY-MM-DD]`;

type Command = (db: Database, now: Date) => Promise<object>;

const text = { type: 'string' } as const;

export function parseCommand([name, ...args]: string[]): Command {
  if (name === 'record-payment') {
    const options = { email: text, plan: text, reference: text, cents: text };
    const payment = validPayment(parseArgs({ args, options }).values);
    return (db, now) => recordPayment(db, payment, now);
  }
  if (name === 'giving-totals') {
    const period = validPeriod(parseArgs({ args, options: { from: text, to: text } }).values);
    return (db) => totalsByCause(db, period);
  }
  throw new Error(USAGE);
}
