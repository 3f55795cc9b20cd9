-- Up Migration

ALTER TABLE users
  ADD COLUMN entitlement text NOT NULL DEFAULT 'free',
  ADD COLUMN entitlement_expires_at timestamptz;

-- The newest verified receipt of each store subscription. The key binds it to one account.
CREATE TABLE subscriptions (
  subscription_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entitlement text NOT NULL,
  issued_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);
