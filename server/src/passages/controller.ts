import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { cellCache } from './service';
import { requestedCell } from './validation';

export function listPassages({ db }: Context): RequestHandler {
  const packedCell = cellCache(db);

  return async (req, res) => {
    const { json, gzipped, digest } = await packedCell(requestedCell(req));
    // Weak, because the plain and the gzipped bytes share it.
    res.setHeader('ETag', `W/"${digest}"`);
    res.setHeader('Cache-Control', 'no-cache');
    res.setHeader('Vary', 'Accept-Encoding');

    // Not `req.fresh`: it gives up on the `no-cache` that fetch adds to every conditional request.
    if (req.headers['if-none-match']?.includes(`"${digest}"`)) {
      res.status(304).end();
      return;
    }

    const body = req.acceptsEncodings('gzip') ? gzipped : json;
    if (body === gzipped) res.setHeader('Content-Encoding', 'gzip');
    res.setHeader('Content-Type', 'application/json; charset=utf-8');
    res.setHeader('Content-Length', body.length);
    res.end(body);
  };
}
