-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- The address is hashed because its owner has not confirmed it yet.
CREATE TABLE email_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  remaining_attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible requires these columns in this order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, email_codes, sessions, users;
