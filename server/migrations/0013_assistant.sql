CREATE TABLE assistant_turns (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    building_id uuid NOT NULL REFERENCES buildings,
    question text NOT NULL,
    answer text NOT NULL,
    sources jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON assistant_turns (user_id, building_id, created_at, id);

-- One row for each user, reset by the first question of a later date.
CREATE TABLE assistant_quotas (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    local_date date NOT NULL,
    question_count integer NOT NULL
);

-- The assistant samples the newest rows of each source.
CREATE INDEX companies_newest_idx ON companies (building_id, created_at);
CREATE INDEX calendar_events_newest_idx ON calendar_events (building_id, created_at)
    WHERE NOT is_deleted;
