-- Conventions of every migration: the server generates IDs (UUIDv7, so inserts append to their indexes)
-- and supplies times from its injected clock, so no column defaults to now().

-- Sorts T-2 before T-10, and makes lower() independent of the database's locale.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

CREATE TABLE companies (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    signal_timeout_min integer NOT NULL DEFAULT 60 CHECK (signal_timeout_min BETWEEN 15 AND 1440),
    created_at timestamptz NOT NULL
);

CREATE TYPE user_role AS ENUM ('owner', 'technician');

-- Records copy the user's name and have no foreign key to this table, so a user can be deleted.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    role user_role NOT NULL,
    name text COLLATE natural_order NOT NULL,
    -- Trimmed and in lower case.
    email text NOT NULL CONSTRAINT users_email_key UNIQUE,
    -- NULL until the address is proven by a one-time code.
    email_verified_at timestamptz,
    password_hash text,
    email_alerts boolean NOT NULL DEFAULT false,
    alert_email text NOT NULL,
    push_enabled boolean NOT NULL DEFAULT true,
    -- IANA name, for the times in alert e-mails.
    time_zone text NOT NULL DEFAULT 'UTC',
    created_at timestamptz NOT NULL
);
CREATE INDEX users_company_idx ON users (company_id);
CREATE UNIQUE INDEX users_owner_key ON users (company_id) WHERE role = 'owner';

CREATE TYPE sign_in_method AS ENUM ('password', 'code');

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    method sign_in_method NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TYPE push_platform AS ENUM ('ios', 'android');

-- A token belongs to one session and ends with it.
CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform push_platform NOT NULL
);

-- One code per address: a new request replaces the row.
CREATE TABLE one_time_codes (
    email text PRIMARY KEY,
    code_hmac bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Sliding-window counters, shared by all server instances.
CREATE TABLE throttles (
    scope text NOT NULL,
    subject text NOT NULL,
    -- When each counted attempt leaves the window.
    attempts_expire_at timestamptz[] NOT NULL,
    PRIMARY KEY (scope, subject)
);

CREATE TYPE invite_status AS ENUM ('pending', 'accepted', 'revoked', 'expired');

CREATE TABLE invites (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    email text NOT NULL,
    status invite_status NOT NULL DEFAULT 'pending' CHECK (status <> 'expired'),
    invited_by_name text NOT NULL,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX invites_email_idx ON invites (email);
CREATE UNIQUE INDEX invites_pending_key ON invites (company_id, email) WHERE status = 'pending';

-- `expired` is derived and never stored, so it needs no job.
CREATE FUNCTION get_invite_status(invite invites, at timestamptz) RETURNS invite_status LANGUAGE sql STABLE AS $$
    SELECT CASE WHEN invite.status = 'pending' AND invite.expires_at <= at THEN 'expired' ELSE invite.status END
$$;
