-- Building and personal events. Items for notices and votes are derived from their own rows.
CREATE TABLE calendar_events (
    id uuid PRIMARY KEY,
    building_id uuid NOT NULL REFERENCES buildings,
    -- NULL for a building event.
    owner_id uuid REFERENCES users ON DELETE CASCADE,
    title text NOT NULL,
    note text,
    -- A timed event has instants. An all-day event has inclusive dates.
    start_at timestamptz,
    end_at timestamptz,
    start_date date,
    end_date date,
    is_deleted boolean NOT NULL DEFAULT false,
    search_vector tsvector NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(start_at, end_at) + num_nonnulls(start_date, end_date) = 2),
    CHECK (coalesce(end_at >= start_at, end_date >= start_date, false))
);
CREATE INDEX ON calendar_events
    (owner_id, building_id, coalesce(end_date, (end_at AT TIME ZONE 'UTC')::date));
-- One member's personal events are few, and a shared index would make each search read everyone's.
CREATE INDEX ON calendar_events USING gin (search_vector) WHERE owner_id IS NULL;
