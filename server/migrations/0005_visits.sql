CREATE TABLE visits (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    -- Chosen by the app, so that a repeated upload writes one visit.
    client_id text NOT NULL,
    customer_id uuid NOT NULL REFERENCES customers,
    customer_name text NOT NULL,
    user_id uuid NOT NULL,
    user_name text NOT NULL,
    at timestamptz NOT NULL,
    recorded_at timestamptz NOT NULL,
    note text,
    voided_at timestamptz,
    voided_by_name text,
    void_reason text,
    CONSTRAINT visits_client_key UNIQUE (company_id, client_id)
);
CREATE INDEX visits_company_idx ON visits (company_id, at, id);
CREATE INDEX visits_customer_idx ON visits (customer_id, at, id);

CREATE TYPE finding AS ENUM ('no_activity', 'activity', 'bait_consumed', 'damaged', 'missing', 'inaccessible');
CREATE TYPE service_action_kind AS ENUM ('inspection', 'bait_changed', 'battery_changed', 'gas_changed', 'emptied');

-- Here and in service_actions, `at` and `voided` are copies from the visit, so that a trap's latest service
-- is one index lookup.
CREATE TABLE visit_traps (
    visit_id uuid NOT NULL REFERENCES visits,
    trap_id uuid NOT NULL REFERENCES traps,
    at timestamptz NOT NULL,
    voided boolean NOT NULL DEFAULT false,
    -- site_id to location_note describe the trap when the visit was recorded.
    site_id uuid,
    site_name text,
    trap_label text COLLATE natural_order NOT NULL,
    type_name text NOT NULL,
    location_note text,
    -- Repeats the trap's rows in service_actions, which spares a lookup per trap when visits are read.
    actions service_action_kind[] NOT NULL,
    note text,
    finding finding,
    catch_count integer CHECK (catch_count >= 0),
    species text,
    bait_product text,
    bait_amount_grams double precision CHECK (bait_amount_grams >= 0),
    PRIMARY KEY (visit_id, trap_id)
);
CREATE INDEX visit_traps_trap_idx ON visit_traps (trap_id, at, visit_id) INCLUDE (voided);

CREATE TABLE service_actions (
    id uuid NOT NULL,
    visit_id uuid NOT NULL,
    trap_id uuid NOT NULL,
    action service_action_kind NOT NULL,
    at timestamptz NOT NULL,
    voided boolean NOT NULL DEFAULT false,
    PRIMARY KEY (visit_id, trap_id, action),
    FOREIGN KEY (visit_id, trap_id) REFERENCES visit_traps
);
CREATE INDEX service_actions_latest_idx ON service_actions (trap_id, action, at) INCLUDE (visit_id) WHERE NOT voided;
