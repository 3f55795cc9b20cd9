-- Up Migration

ALTER TABLE users ADD COLUMN is_email_verified boolean NOT NULL DEFAULT false;

-- Null for a session that was created with a password.
ALTER TABLE sessions ADD COLUMN code_verified_at timestamptz;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines these columns and their order. expire is in Unix milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
