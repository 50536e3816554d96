CREATE TYPE log_kind AS ENUM (
    'notification', 'notification_confirmed', 'visit', 'service', 'note', 'position_changed', 'counter_reset',
    'trap_created', 'trap_deleted', 'signal_restored', 'email_failed', 'trap_updated', 'visit_voided'
);

-- Names are those of the entry's moment. There are no foreign keys: entries outlive users, and every
-- activation writes one.
CREATE TABLE log_entries (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    at timestamptz NOT NULL,
    recorded_at timestamptz NOT NULL,
    -- The notification, visit, service action or trap that the entry records.
    ref_id uuid NOT NULL,
    trap_id uuid,
    customer_id uuid,
    site_id uuid,
    user_id uuid,
    visit_id uuid,
    kind log_kind NOT NULL,
    trap_label text,
    customer_name text,
    site_name text,
    user_name text,
    title text NOT NULL,
    detail text,
    -- The API's LogDetails.
    details jsonb NOT NULL,
    PRIMARY KEY (company_id, at, id)
);
-- One keyset index per filter.
CREATE INDEX log_entries_customer_idx ON log_entries (customer_id, at, id);
CREATE INDEX log_entries_site_idx ON log_entries (site_id, at, id) WHERE site_id IS NOT NULL;
CREATE INDEX log_entries_trap_idx ON log_entries (trap_id, at, id) WHERE trap_id IS NOT NULL;
CREATE INDEX log_entries_kind_idx ON log_entries (company_id, kind, at, id);
-- For a rare kind at a busy customer. It leaves out the kind that ingestion writes, which is never rare there.
CREATE INDEX log_entries_customer_kind_idx ON log_entries (customer_id, kind, at, id) WHERE kind <> 'notification';
-- A site implies its customer and company. Taking them as independent, the planner expects too few rows, and sorts a
-- site's whole history for each page.
CREATE STATISTICS log_entries_owner_stats (dependencies) ON company_id, customer_id, site_id, trap_id FROM log_entries;

-- A visit's own entries have no trap_id, and no site_id when it spans sites. These rows add them to the history
-- of each trap and site that the visit covered. at, id and kind are the entry's.
CREATE TABLE log_entry_subjects (
    -- A trap or a site.
    subject_id uuid NOT NULL,
    at timestamptz NOT NULL,
    id uuid NOT NULL,
    -- The trap's site at the visit, or the site itself.
    site_id uuid,
    kind log_kind NOT NULL,
    PRIMARY KEY (subject_id, at, id)
);

CREATE FUNCTION reject_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END $$;

CREATE TRIGGER log_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON log_entries
FOR EACH STATEMENT EXECUTE FUNCTION reject_log_change();
CREATE TRIGGER log_entry_subjects_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON log_entry_subjects
FOR EACH STATEMENT EXECUTE FUNCTION reject_log_change();
