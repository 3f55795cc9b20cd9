-- Up Migration

ALTER TABLE deliveries ADD COLUMN unit_changed_at timestamptz;
