CREATE TYPE vote_kind AS ENUM ('area', 'resolution');
CREATE TYPE vote_status AS ENUM ('draft', 'open', 'closed', 'cancelled');
CREATE TYPE resolution_rule AS ENUM
    ('ordinary', 'commonAreaChange', 'bylaws', 'withoutMeeting', 'reconstruction');

CREATE TABLE votes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    kind vote_kind NOT NULL DEFAULT 'area',
    rule resolution_rule,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    deadline timestamptz NOT NULL,
    threshold_pct numeric NOT NULL DEFAULT 50,
    show_live_tally boolean NOT NULL DEFAULT false,
    status vote_status NOT NULL,
    opened_at timestamptz,
    closed_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((kind = 'resolution') = (rule IS NOT NULL))
);
CREATE INDEX ON votes (building_id, deadline);
