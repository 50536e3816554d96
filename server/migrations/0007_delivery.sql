CREATE TYPE delivery_channel AS ENUM ('email', 'push');

-- The outgoing queue: one row per message, recipient and channel, committed with what it announces.
-- There are no foreign keys: every activation can write rows, and a worker skips a recipient who is gone.
CREATE TABLE deliveries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    company_id uuid NOT NULL,
    channel delivery_channel NOT NULL,
    user_id uuid,
    invite_id uuid,
    -- For a user: one ID is an alert, several are a summary, and none is a test alert.
    notification_ids uuid[] NOT NULL DEFAULT '{}',
    -- A finished alert mail stays until the same mail to the other recipients has finished too.
    -- `off` means that the recipient no longer receives it. Any other finished row is deleted at once.
    status email_status NOT NULL DEFAULT 'pending',
    attempt_count integer NOT NULL DEFAULT 0,
    -- A worker leases the row by moving this forward.
    next_attempt_at timestamptz NOT NULL,
    -- Push tokens that an earlier attempt reached, and that a retry leaves out.
    reached_tokens text[] NOT NULL DEFAULT '{}',
    CHECK ((user_id IS NULL) <> (invite_id IS NULL))
);
CREATE INDEX deliveries_due_idx ON deliveries (channel, next_attempt_at, id) WHERE status = 'pending';
CREATE INDEX deliveries_alert_mail_idx ON deliveries ((notification_ids[1])) WHERE channel = 'email';

-- Who gets a company's alerts, and on which channel.
CREATE VIEW alert_recipients AS
SELECT company_id, id AS user_id, 'email'::delivery_channel AS channel FROM users WHERE email_alerts
UNION ALL
SELECT company_id, id, 'push' FROM users u
-- Counting stays an index lookup per user. EXISTS is planned as a hash of all companies' tokens.
WHERE push_enabled
  AND (SELECT count(*) FROM sessions s JOIN push_tokens p ON p.session_id = s.id WHERE s.user_id = u.id) > 0;

-- At most one row. A gap since last_checked_at means that the server was down.
CREATE TABLE signal_check_state (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    last_checked_at timestamptz NOT NULL
);

-- A row stays for as long as its outage lasted. Until then it holds back signal alerts.
CREATE TABLE server_outages (
    ended_at timestamptz NOT NULL,
    hold_ends_at timestamptz NOT NULL
);

-- The monitored traps whose silence exceeds their timeout and has no alert yet. outage_ended_at is NULL unless
-- an outage holds alerts back. PostgreSQL inlines the function, so a caller's filter on id uses the index.
CREATE FUNCTION list_silent_traps(checked_at timestamptz, outage_ended_at timestamptz)
RETURNS TABLE (id uuid, company_id uuid, timeout_min integer) LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT t.id, t.company_id, timeout.minutes
    FROM traps t
    JOIN companies c ON c.id = t.company_id
    JOIN trap_types y ON y.id = t.type_id
    CROSS JOIN LATERAL (SELECT coalesce(y.signal_timeout_min, c.signal_timeout_min) AS minutes) timeout
    WHERE t.monitoring_started_at IS NOT NULL AND t.signal_lost_at IS NULL AND t.deleted_at IS NULL
      AND checked_at - greatest(t.last_seen_at, t.monitoring_started_at) > make_interval(mins => timeout.minutes)
      AND (outage_ended_at IS NULL OR checked_at - outage_ended_at >= make_interval(mins => timeout.minutes))
$$;
