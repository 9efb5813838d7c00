-- Up Migration
CREATE TABLE passages (
  id text PRIMARY KEY,
  position integer NOT NULL,
  faith text NOT NULL,
  language text NOT NULL,
  difficulty smallint NOT NULL,
  title text NOT NULL,
  text text NOT NULL,
  source_ref text NOT NULL,
  word_count integer NOT NULL,
  kind text NOT NULL,
  credit text NOT NULL,
  opening text
);
CREATE INDEX ON passages (faith, language, difficulty, position);

-- One row: the digest of the catalogue that `passages` holds.
CREATE TABLE catalogue (digest text PRIMARY KEY);
