-- Stores independent facts; the API's `state` is derived from them. No column that ingestion updates is
-- indexed and pages keep free space, so those updates stay heap-only.
CREATE TABLE traps (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    customer_id uuid NOT NULL REFERENCES customers,
    site_id uuid REFERENCES sites,
    -- When customer_id or site_id last changed. Every statement that changes either must set it.
    assigned_at timestamptz NOT NULL,
    type_id uuid NOT NULL REFERENCES trap_types,
    label text COLLATE natural_order NOT NULL,
    -- As typed. hardware_key is its normalized form, which events are matched on.
    hardware_id text,
    hardware_key text COLLATE "C",
    lat double precision CHECK (lat BETWEEN -90 AND 90),
    lng double precision CHECK (lng BETWEEN -180 AND 180),
    location_note text,
    counter integer NOT NULL DEFAULT 0,
    counter_since timestamptz NOT NULL,
    -- The last received activation, while it is neither confirmed nor emptied.
    pending_activation_id uuid,
    needs_emptying_since timestamptz,
    last_activation_id uuid,
    last_activation_at timestamptz,
    last_activation_received_at timestamptz,
    last_heartbeat_at timestamptz,
    -- Server time of the last new event of any kind from the current hardware ID.
    last_seen_at timestamptz,
    -- NULL while the trap is not monitored: no hardware ID, or neither placed nor heard from.
    monitoring_started_at timestamptz,
    signal_lost_at timestamptz,
    -- The last reading. A later battery change hides it when the trap is read.
    battery_pct integer,
    battery_read_at timestamptz,
    -- Level and counter baseline from the last applied LoRaWAN uplink, which occurred at last_uplink_at.
    reported_triggered boolean NOT NULL DEFAULT false,
    counter_baseline bigint,
    last_uplink_at timestamptz,
    -- An `emptied` service overrides reported_triggered until the next uplink. Voiding its visit undoes that.
    rearmed boolean NOT NULL DEFAULT false,
    -- Paths of the decoded fields that the device has sent.
    uplink_paths text[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((lat IS NULL) = (lng IS NULL)),
    CHECK ((hardware_id IS NULL) = (hardware_key IS NULL))
) WITH (fillfactor = 70);
CREATE INDEX traps_company_idx ON traps (company_id, label, id);
CREATE INDEX traps_customer_idx ON traps (customer_id);
CREATE UNIQUE INDEX traps_label_key ON traps (customer_id, lower(label)) WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX traps_hardware_key ON traps (company_id, hardware_key) WHERE deleted_at IS NULL;

-- A trap as it was when it left a customer or site, so that reports show nothing of its next location.
CREATE TABLE former_trap_assignments (
    trap_id uuid NOT NULL REFERENCES traps,
    customer_id uuid NOT NULL REFERENCES customers,
    site_id uuid REFERENCES sites,
    type_id uuid NOT NULL REFERENCES trap_types,
    label text COLLATE natural_order NOT NULL,
    lat double precision,
    lng double precision,
    location_note text,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL
);
CREATE INDEX former_trap_assignments_customer_idx ON former_trap_assignments (customer_id);

CREATE FUNCTION record_former_trap_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO former_trap_assignments
    VALUES (OLD.id, OLD.customer_id, OLD.site_id, OLD.type_id, OLD.label, OLD.lat, OLD.lng,
            OLD.location_note, OLD.assigned_at, NEW.assigned_at);
    RETURN NULL;
END $$;

CREATE TRIGGER traps_record_former_assignment AFTER UPDATE OF customer_id, site_id ON traps FOR EACH ROW
WHEN (OLD.customer_id <> NEW.customer_id OR OLD.site_id IS DISTINCT FROM NEW.site_id)
EXECUTE FUNCTION record_former_trap_assignment();

-- Every period that a trap stood at a customer and site. ended_at is NULL while it still does.
CREATE VIEW trap_assignments AS
SELECT * FROM former_trap_assignments
UNION ALL
SELECT id, customer_id, site_id, type_id, label, lat, lng, location_note, assigned_at, deleted_at FROM traps;

-- Makes a repeated counter reset a no-op.
CREATE TABLE counter_resets (
    company_id uuid NOT NULL REFERENCES companies,
    client_id text NOT NULL,
    trap_id uuid NOT NULL REFERENCES traps,
    PRIMARY KEY (company_id, client_id)
);
