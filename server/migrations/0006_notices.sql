CREATE TYPE notice_type AS ENUM ('urgent', 'event', 'general', 'maintenance');
CREATE TYPE notice_status AS ENUM ('draft', 'published', 'deleted');

CREATE TABLE notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    body text NOT NULL,
    type notice_type NOT NULL,
    status notice_status NOT NULL,
    -- The unique constraint on the slot limits a building to three pins.
    pin_slot smallint CHECK (pin_slot BETWEEN 1 AND 3),
    pinned_at timestamptz,
    pins_on_publish boolean NOT NULL DEFAULT false,
    event_start timestamptz,
    event_end timestamptz,
    image_ids uuid[] NOT NULL DEFAULT '{}',
    search_vector tsvector NOT NULL DEFAULT '',
    published_at timestamptz,
    -- Last use of "Notify again".
    renotified_at timestamptz,
    edited_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (building_id, pin_slot),
    CHECK (pin_slot IS NULL OR status = 'published'),
    CHECK ((pin_slot IS NULL) = (pinned_at IS NULL)),
    CHECK (status <> 'published' OR published_at IS NOT NULL),
    CHECK (event_end IS NULL OR (event_start IS NOT NULL AND event_end >= event_start))
);
CREATE INDEX ON notices (building_id, published_at, id) WHERE status = 'published';
CREATE INDEX ON notices (building_id, coalesce(event_end, event_start))
    WHERE status = 'published' AND event_start IS NOT NULL;
CREATE INDEX ON notices (building_id, coalesce(renotified_at, published_at))
    WHERE status = 'published';
CREATE INDEX ON notices (building_id, published_at) WHERE status = 'published' AND type = 'urgent';
CREATE INDEX ON notices (building_id, created_at, id) WHERE status = 'draft';
CREATE INDEX ON notices (author_id);
CREATE INDEX ON notices USING gin (search_vector);

CREATE TABLE notice_reads (
    notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    PRIMARY KEY (notice_id, membership_id)
);
CREATE INDEX ON notice_reads (membership_id, notice_id);
