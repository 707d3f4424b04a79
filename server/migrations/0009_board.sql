CREATE TABLE posts (
    id uuid PRIMARY KEY,
    building_id uuid NOT NULL REFERENCES buildings,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    body text NOT NULL CHECK (char_length(body) <= 5000),
    image_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(image_ids) <= 5),
    status content_status NOT NULL DEFAULT 'visible',
    search_vector tsvector NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    edited_at timestamptz,
    UNIQUE (building_id, id)
);
CREATE INDEX ON posts (building_id, created_at, id);
CREATE INDEX ON posts (author_id);
CREATE INDEX ON posts USING gin (search_vector);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    building_id uuid NOT NULL,
    post_id uuid NOT NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    body text NOT NULL CHECK (char_length(body) <= 1000),
    status content_status NOT NULL DEFAULT 'visible',
    created_at timestamptz NOT NULL DEFAULT now(),
    edited_at timestamptz,
    FOREIGN KEY (building_id, post_id) REFERENCES posts (building_id, id)
);
CREATE INDEX ON comments (post_id, created_at, id);
-- Counts a post's comments without reading their rows.
CREATE INDEX ON comments (post_id) WHERE status = 'visible';
CREATE INDEX ON comments (author_id);
