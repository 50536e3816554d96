CREATE TABLE customers (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text COLLATE natural_order NOT NULL,
    contact_name text,
    phone text,
    email text,
    address_text text,
    notes text,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX customers_company_idx ON customers (company_id, name, id);

CREATE TABLE sites (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    customer_id uuid NOT NULL REFERENCES customers,
    name text COLLATE natural_order NOT NULL,
    address_text text,
    access_notes text,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX sites_company_idx ON sites (company_id, name, id);
CREATE INDEX sites_customer_idx ON sites (customer_id);

CREATE TYPE trap_type_icon AS ENUM (
    'snap', 'gas', 'electric', 'multi_catch', 'cage', 'sewer', 'bait_station', 'insect', 'glue', 'other'
);

CREATE TABLE trap_types (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text COLLATE natural_order NOT NULL,
    icon trap_type_icon NOT NULL,
    requires_emptying boolean NOT NULL,
    -- The API's ConsumableRule array: always read and written whole.
    consumables jsonb NOT NULL,
    inspection_interval_days integer CHECK (inspection_interval_days > 0),
    -- NULL: the company's timeout applies.
    signal_timeout_min integer CHECK (signal_timeout_min BETWEEN 15 AND 10080),
    -- The API's UplinkMapping.
    uplink_mapping jsonb,
    archived boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX trap_types_name_key ON trap_types (company_id, lower(name));
