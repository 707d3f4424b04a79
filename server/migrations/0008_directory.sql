CREATE TABLE companies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    name text NOT NULL CHECK (name <> ''),
    industry text NOT NULL DEFAULT '',
    -- NULL for a company that a manager created from a sign-up request, until its profile is edited.
    floor integer,
    unit_number text NOT NULL DEFAULT '',
    description text NOT NULL DEFAULT '',
    logo_image_id uuid,
    search_vector tsvector NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (building_id, id)
);
CREATE INDEX ON companies (building_id, lower(name), id);
CREATE INDEX ON companies USING gin (search_vector);

ALTER TABLE memberships ADD CONSTRAINT memberships_company_fkey
    FOREIGN KEY (building_id, company_id) REFERENCES companies (building_id, id)
    ON DELETE SET NULL (company_id);

CREATE TYPE content_status AS ENUM ('visible', 'hidden', 'deleted');

CREATE TABLE listings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL,
    company_id uuid NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    price_text text,
    category text NOT NULL,
    image_id uuid,
    status content_status NOT NULL DEFAULT 'visible',
    search_vector tsvector NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT listings_company_fkey
        FOREIGN KEY (building_id, company_id) REFERENCES companies (building_id, id) ON DELETE CASCADE
);
CREATE INDEX ON listings (building_id, created_at, id);
CREATE INDEX ON listings (company_id);
CREATE INDEX ON listings USING gin (search_vector);
