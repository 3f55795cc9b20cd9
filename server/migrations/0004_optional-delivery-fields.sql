-- Up Migration

ALTER TABLE deliveries
  ADD COLUMN interval_months integer,
  ADD COLUMN anchor_day integer,
  ADD COLUMN paused_at timestamptz,
  ADD COLUMN kept_process_date date,
  ADD COLUMN category text,
  ADD COLUMN retailer_url text;
