-- Up Migration
CREATE TABLE subscriptions (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  plan_id text NOT NULL,
  trial_ends_at timestamptz,
  paid_until timestamptz,
  CHECK (trial_ends_at IS NOT NULL OR paid_until IS NOT NULL)
);

CREATE TABLE payments (
  reference text PRIMARY KEY,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  plan_id text NOT NULL,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  currency text NOT NULL,
  paid_at timestamptz NOT NULL
);
CREATE INDEX ON payments (account_id);

CREATE TABLE causes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('worship', 'nonprofit')),
  name text NOT NULL,
  city text
);

-- A share copies its cause, so that neither a new choice nor a deleted account moves what is owed.
CREATE TABLE shares (
  payment_reference text PRIMARY KEY REFERENCES payments,
  cents integer NOT NULL CHECK (cents > 0),
  cause_type text NOT NULL,
  cause_name text NOT NULL,
  cause_city text
);
