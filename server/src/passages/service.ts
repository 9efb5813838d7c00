import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { cellKey, type Cell, type Passage } from '@lamplit/core';
import type { Sql } from '../db/database';
import { sha256 } from '../digest';

export const SELECT_CELL = `
  SELECT id, faith, language, difficulty, title, text, source_ref AS "sourceRef",
         word_count AS "wordCount", kind, credit, opening
  FROM passages WHERE faith = $1 AND language = $2 AND difficulty = $3 ORDER BY position`;

/** A cell's passages, ready to send. */
interface PackedCell {
  json: Buffer;
  gzipped: Buffer;
  digest: string;
}

async function pack(sql: Sql, { faith, language, difficulty }: Cell): Promise<PackedCell> {
  const passages = await sql.query<Passage>(SELECT_CELL, [faith, language, difficulty]);
  const json = Buffer.from(JSON.stringify(passages));
  return { json, gzipped: await promisify(gzip)(json), digest: sha256(json).slice(0, 32) };
}

/** Passages change only with a release, which brings new processes, so a cell is packed once. */
export function cellCache(sql: Sql): (cell: Cell) => Promise<PackedCell> {
  const cells = new Map<string, Promise<PackedCell>>();
  return (cell) => {
    const key = cellKey(cell);
    let packed = cells.get(key);
    if (!packed) {
      packed = pack(sql, cell);
      cells.set(key, packed);
      packed.catch(() => cells.delete(key));
    }
    return packed;
  };
}
