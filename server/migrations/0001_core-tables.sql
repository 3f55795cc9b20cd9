-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text,
  buffer_days integer NOT NULL,
  default_lead_days integer NOT NULL,
  digest_enabled boolean NOT NULL,
  quiet_days_count integer NOT NULL,
  last_quiet_check date,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  sync_epoch uuid NOT NULL,
  -- The highest version assigned to any of the user's rows.
  sync_version bigint NOT NULL,
  -- In every table, the value of sync_version at the row's last synced write.
  version bigint NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE deliveries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  name text NOT NULL,
  unit_label text NOT NULL,
  -- double precision is JavaScript's number type, so a value reads back exactly as it was sent.
  package_qty double precision NOT NULL,
  interval_days integer NOT NULL,
  next_process_date date NOT NULL,
  next_arrival_date date NOT NULL,
  price_per_box double precision NOT NULL,
  currency text NOT NULL,
  assumed_daily_use double precision,
  lead_days_override integer,
  restock_at timestamptz NOT NULL,
  status text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON deliveries (user_id, version);

CREATE TABLE readings (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  version bigint NOT NULL,
  delivery_id uuid NOT NULL,
  taken_at timestamptz NOT NULL,
  remaining double precision NOT NULL,
  confirmed_estimate boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON readings (user_id, version);
CREATE INDEX ON readings (user_id, delivery_id);

-- The cascade of a foreign key, without its lookup for every inserted reading. A push checks each
-- delivery once, under the user's lock.
CREATE FUNCTION delete_delivery_readings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM readings WHERE user_id = OLD.user_id AND delivery_id = OLD.id;
  RETURN NULL;
END;
$$;
CREATE TRIGGER delete_delivery_readings AFTER DELETE ON deliveries
  FOR EACH ROW EXECUTE FUNCTION delete_delivery_readings();

CREATE TABLE ledger_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  -- No foreign key: an entry outlives its delivery.
  delivery_id uuid NOT NULL,
  delivery_name text NOT NULL,
  kind text NOT NULL,
  days_deferred integer,
  value_saved double precision NOT NULL,
  currency text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON ledger_entries (user_id, version);

CREATE TABLE tombstones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  -- The API's table name, such as ledgerEntries.
  table_name text NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, id, table_name)
);
CREATE INDEX ON tombstones (user_id, version);
