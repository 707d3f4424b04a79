CREATE TABLE owners (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    name text NOT NULL CHECK (name <> ''),
    membership_id uuid CONSTRAINT owners_membership_id_key UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (building_id, id),
    FOREIGN KEY (building_id, membership_id) REFERENCES memberships (building_id, id)
        ON DELETE SET NULL (membership_id)
);
CREATE INDEX ON owners (building_id, name, id);

CREATE TABLE units (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    wing text NOT NULL DEFAULT '',
    number text NOT NULL CHECK (number <> ''),
    floor integer NOT NULL,
    exclusive_area numeric(12, 4) NOT NULL CHECK (exclusive_area > 0),
    -- The co-owner who votes for the unit in a legal resolution.
    representative_owner_id uuid,
    CONSTRAINT units_number_key UNIQUE (building_id, wing, number),
    UNIQUE (building_id, id),
    FOREIGN KEY (building_id, representative_owner_id) REFERENCES owners (building_id, id)
);
CREATE INDEX ON units (building_id, floor, wing, length(number), number);
CREATE INDEX ON units (representative_owner_id) WHERE representative_owner_id IS NOT NULL;

CREATE TABLE ownerships (
    building_id uuid NOT NULL,
    unit_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    share_numerator integer NOT NULL,
    share_denominator integer NOT NULL,
    PRIMARY KEY (unit_id, owner_id),
    CHECK (share_numerator BETWEEN 1 AND share_denominator),
    FOREIGN KEY (building_id, unit_id) REFERENCES units (building_id, id) ON DELETE CASCADE,
    FOREIGN KEY (building_id, owner_id) REFERENCES owners (building_id, id)
);
CREATE INDEX ON ownerships (building_id, owner_id);
CREATE INDEX ON ownerships (owner_id);
