CREATE TYPE delivery_channel AS ENUM ('email', 'push');

-- The outgoing queue: one row per recipient and channel, committed with its notifications.
CREATE TABLE deliveries (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    channel delivery_channel NOT NULL,
    -- Several IDs make a summary.
    notification_ids uuid[] NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    -- A worker leases the row by moving this forward.
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX deliveries_due_idx ON deliveries (channel, next_attempt_at);

-- At most one row. A gap since last_checked_at means that the server was down.
CREATE TABLE signal_check_state (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    last_checked_at timestamptz NOT NULL,
    outage_started_at timestamptz,
    outage_ended_at timestamptz
);
