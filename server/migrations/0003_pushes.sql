CREATE TYPE device_platform AS ENUM ('ios', 'android');

-- A device token ends with its session, so it never stays with a previous user.
CREATE TABLE devices (
    token text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform device_platform NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE TYPE push_type AS ENUM ('notice', 'vote', 'message');

CREATE TABLE pushes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    building_id uuid NOT NULL,
    type push_type NOT NULL,
    target_id uuid NOT NULL,
    title text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON pushes (target_id);

-- A row exists until one of the user's devices acknowledges the push. Rows are written by the
-- thousand, so they have no foreign keys; the cleanup job deletes them with their push.
CREATE TABLE pending_pushes (
    push_id bigint NOT NULL,
    user_id uuid NOT NULL,
    PRIMARY KEY (push_id, user_id)
);
CREATE INDEX ON pending_pushes (user_id);
