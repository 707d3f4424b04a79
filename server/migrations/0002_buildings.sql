CREATE TABLE buildings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (name <> ''),
    join_code text NOT NULL UNIQUE,
    time_zone text NOT NULL DEFAULT 'Asia/Seoul',
    office_phone text NOT NULL DEFAULT '',
    office_email text NOT NULL DEFAULT '',
    office_hours text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TYPE membership_role AS ENUM ('manager', 'owner', 'tenant');
CREATE TYPE membership_status AS ENUM ('pending', 'approved', 'rejected', 'removed');

CREATE TABLE memberships (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role membership_role NOT NULL DEFAULT 'tenant',
    status membership_status NOT NULL DEFAULT 'pending',
    -- Set by a manager. The name typed at sign-up grants nothing.
    company_id uuid,
    requested_company_name text,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, building_id),
    UNIQUE (building_id, id)
);
CREATE INDEX ON memberships (building_id, status, created_at, id);
CREATE INDEX ON memberships (company_id) WHERE company_id IS NOT NULL;

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is not allowed on table %', TG_OP, TG_TABLE_NAME;
END
$$;

-- actor_id has no foreign key, so that deleting an account never modifies an entry.
CREATE TABLE audit_entries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    building_id uuid NOT NULL REFERENCES buildings,
    actor_id uuid,
    action text NOT NULL,
    subject text NOT NULL,
    subject_user_id uuid,
    details jsonb NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON audit_entries (building_id, id);
CREATE TRIGGER audit_entries_are_append_only BEFORE UPDATE OR DELETE ON audit_entries
    FOR EACH ROW EXECUTE FUNCTION reject_modification();
