-- trap_events and notifications take a row per activation. They have no foreign keys, which would cost a
-- lookup per row: their writers hold the trap's row lock, and no referenced row is ever deleted.

CREATE TYPE event_kind AS ENUM ('activation', 'heartbeat', 'battery');

CREATE TABLE trap_events (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    trap_id uuid NOT NULL,
    -- The trap's customer and site at receipt.
    customer_id uuid NOT NULL,
    site_id uuid,
    device_time timestamptz NOT NULL,
    -- device_time when that is plausible, otherwise received_at.
    occurred_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    kind event_kind NOT NULL,
    -- 0 unless one uplink yields several activations; -1 for a LoRaWAN join.
    activation_index integer NOT NULL,
    battery_pct integer,
    -- Whether this is an activation of a trap whose type required emptying at receipt.
    requires_emptying boolean NOT NULL,
    hardware_key text COLLATE "C" NOT NULL,
    payload jsonb,
    -- The duplicate key. device_time precedes hardware_key, so that a company's new events share index pages.
    PRIMARY KEY (company_id, device_time, hardware_key, kind, activation_index)
);
-- An index that starts with trap_id costs each insert a random page, so an event is in only one of these two.
CREATE INDEX trap_events_status_idx ON trap_events (trap_id, id) WHERE kind <> 'activation';
-- A trap's rows are scattered over the table, so a report reads this index and notifications_trap_idx alone.
CREATE INDEX trap_events_activation_idx ON trap_events (trap_id, occurred_at)
    INCLUDE (id, customer_id, site_id, received_at, requires_emptying) WHERE kind = 'activation';

CREATE TYPE notification_kind AS ENUM ('activation', 'signal_lost');
CREATE TYPE email_status AS ENUM ('off', 'pending', 'sent', 'failed');

-- IDs are time-ordered, so the primary key also serves the list. Look a row up by both of its columns.
CREATE TABLE notifications (
    company_id uuid NOT NULL,
    -- An activation's notification has the ID of that event.
    id uuid NOT NULL,
    trap_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    site_id uuid,
    created_at timestamptz NOT NULL,
    occurred_at timestamptz NOT NULL,
    kind notification_kind NOT NULL,
    email_status email_status NOT NULL,
    -- counter to location_note describe the trap at created_at.
    counter integer NOT NULL,
    trap_label text NOT NULL,
    customer_name text NOT NULL,
    site_name text,
    location_note text,
    signal_restored_at timestamptz,
    confirmed_at timestamptz,
    confirmed_by uuid,
    confirmed_by_name text,
    confirmation_client_id text,
    PRIMARY KEY (company_id, id)
);
CREATE INDEX notifications_open_idx ON notifications (company_id, id) WHERE confirmed_at IS NULL;
CREATE INDEX notifications_trap_idx ON notifications (trap_id, id) INCLUDE (confirmed_at);

-- A company has a row from its first gateway key on.
CREATE TABLE gateways (
    company_id uuid PRIMARY KEY REFERENCES companies,
    -- SHA-256 is enough: the key is 256 random bits.
    key_hash bytea NOT NULL UNIQUE,
    -- Authenticates nothing. It attributes a rejected request from a gateway that still sends the replaced key.
    previous_key_hash bytea UNIQUE,
    key_created_at timestamptz NOT NULL,
    last_event_at timestamptz,
    -- The API's GatewayRejection.
    last_rejection jsonb
);

CREATE TABLE quarantined_devices (
    company_id uuid NOT NULL REFERENCES companies,
    hardware_key text COLLATE "C" NOT NULL,
    -- As first received.
    hardware_id text NOT NULL,
    first_seen_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL,
    event_count bigint NOT NULL,
    PRIMARY KEY (company_id, hardware_key)
);

-- A device's newest events, for diagnosis. They are never replayed.
CREATE TABLE quarantined_events (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    hardware_key text COLLATE "C" NOT NULL,
    kind event_kind NOT NULL,
    device_time timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    battery_pct integer,
    payload jsonb,
    PRIMARY KEY (company_id, hardware_key, device_time, kind),
    FOREIGN KEY (company_id, hardware_key) REFERENCES quarantined_devices ON DELETE CASCADE
);
