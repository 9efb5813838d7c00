-- Up Migration
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text,
  apple_subject text UNIQUE,
  created_at timestamptz NOT NULL,
  CHECK (password_hash IS NOT NULL OR apple_subject IS NOT NULL)
);

-- One sign-in on one phone. `generation` is the newest pair of tokens that the phone has used.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  generation integer NOT NULL DEFAULT 0,
  rotated_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE session_tokens (
  refresh_hash text PRIMARY KEY,
  access_hash text NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  access_expires_at timestamptz NOT NULL,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX ON session_tokens (session_id);
CREATE INDEX ON session_tokens (refresh_expires_at);

CREATE TABLE reset_codes (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE spent_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible fixes these columns and their order. `expire` is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
