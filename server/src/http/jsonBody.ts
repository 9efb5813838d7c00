import { isUtf8 } from 'node:buffer';
import express, { type RequestHandler } from 'express';
import { Refusal } from '../refusal';
import { invalid } from '../validate';

// Room for the longest quiz text with every character escaped.
const BODY_MAX_KB = 64;

const parse = express.json({
  limit: `${BODY_MAX_KB}kb`,
  strict: false,
  // The decoder would turn other bytes into U+FFFD, and a name would be stored misspelt.
  verify(_req, _res, bytes, charset) {
    if (charset === 'utf-8' && !isUtf8(bytes)) throw new TypeError('Not UTF-8');
  },
});

const refusalFor = ({ status }: { status?: number }): Refusal =>
  status === 413
    ? new Refusal('tooLarge', `body must be at most ${BODY_MAX_KB} kB.`, { field: 'body' })
    : invalid('body', 'is not valid JSON in UTF-8');

export const jsonBody: RequestHandler = (req, res, next) =>
  parse(req, res, (error) => next(error && refusalFor(error)));
