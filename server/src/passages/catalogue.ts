import type { Passage } from '@lamplit/core';
import type { ClientBase } from 'pg';
import { sha256 } from '../digest';

/**
 * Makes the passages table equal to the catalogue, and says whether that changed anything. Running
 * processes read the old passages until the commit. On a failure the caller drops the connection.
 */
export async function storeCatalogue(client: ClientBase, catalogue: Passage[]): Promise<boolean> {
  const json = JSON.stringify(catalogue);
  const digest = sha256(json);

  await client.query('BEGIN; LOCK TABLE catalogue IN EXCLUSIVE MODE');
  const stored = await client.query('SELECT FROM catalogue WHERE digest = $1', [digest]);
  const changed = stored.rowCount === 0;
  if (changed) {
    await client.query('DELETE FROM passages; DELETE FROM catalogue');
    await client.query(
      `INSERT INTO passages (id, faith, language, difficulty, title, text, source_ref, word_count,
                             kind, credit, opening, position)
       SELECT * FROM ROWS FROM (
         json_to_recordset($1) AS (id text, faith text, language text, difficulty smallint,
           title text, text text, "sourceRef" text, "wordCount" integer, kind text, credit text,
           opening text)
       ) WITH ORDINALITY`,
      [json],
    );
    await client.query('INSERT INTO catalogue VALUES ($1)', [digest]);
  }
  await client.query('COMMIT');
  return changed;
}
