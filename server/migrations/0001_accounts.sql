CREATE TYPE language AS ENUM ('en', 'ko');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (name <> ''),
    email text NOT NULL CONSTRAINT users_email_key UNIQUE,
    -- NULL until a manager created by `create-building` sets a password.
    password_hash text,
    language language NOT NULL DEFAULT 'ko',
    notify_notices boolean NOT NULL DEFAULT true,
    notify_votes boolean NOT NULL DEFAULT true,
    notify_messages boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL DEFAULT now() + interval '30 days'
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

-- The key is a hash, so that this table holds no email address.
CREATE TABLE throttle_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
