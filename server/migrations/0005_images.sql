CREATE TYPE image_parent_kind AS ENUM ('notice', 'post', 'company', 'listing', 'ballot');

CREATE TABLE images (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    uploader_id uuid REFERENCES users ON DELETE SET NULL,
    -- NULL while the image is unattached. Unattached images are purged.
    parent_kind image_parent_kind,
    parent_id uuid,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((parent_kind IS NULL) = (parent_id IS NULL))
);
CREATE INDEX ON images (parent_id);
CREATE INDEX ON images (uploader_id);
