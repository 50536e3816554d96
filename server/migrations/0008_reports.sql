-- A report's outages. Activations, which ingestion writes, are left out.
CREATE INDEX notifications_outage_idx ON notifications (customer_id, occurred_at) WHERE kind = 'signal_lost';
