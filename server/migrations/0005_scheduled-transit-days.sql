-- Up Migration

ALTER TABLE deliveries ADD COLUMN scheduled_transit_days integer;
