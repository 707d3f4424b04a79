CREATE TYPE vote_kind AS ENUM ('area', 'resolution');
CREATE TYPE vote_status AS ENUM ('draft', 'open', 'closed', 'cancelled');
CREATE TYPE resolution_rule AS ENUM
    ('ordinary', 'commonAreaChange', 'bylaws', 'withoutMeeting', 'reconstruction');
CREATE TYPE elector_standing AS ENUM
    ('voter', 'excluded', 'representedOwner', 'unrepresentedOwner', 'unrepresentedUnit', 'unregisteredArea');
CREATE TYPE ballot_method AS ENUM ('app', 'paper', 'proxy');

CREATE TABLE votes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    kind vote_kind NOT NULL DEFAULT 'area',
    rule resolution_rule,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    deadline timestamptz NOT NULL,
    -- Unused in a resolution, whose threshold follows from `rule`.
    threshold_pct numeric NOT NULL DEFAULT 50 CHECK (threshold_pct > 0 AND threshold_pct <= 100),
    show_live_tally boolean NOT NULL DEFAULT false,
    status vote_status NOT NULL,
    opened_at timestamptz,
    closed_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Sums over `electors`, stored at opening.
    total_area_numerator numeric NOT NULL DEFAULT 0,
    total_area_denominator numeric NOT NULL DEFAULT 1,
    owner_count integer NOT NULL DEFAULT 0,
    voter_count integer NOT NULL DEFAULT 0,
    deadline_reminder_sent_at timestamptz,
    manual_reminder_sent_at timestamptz,
    UNIQUE (building_id, id),
    CHECK ((kind = 'resolution') = (rule IS NOT NULL))
);
CREATE INDEX ON votes (building_id, deadline);
CREATE INDEX ON votes (building_id, deadline) WHERE status = 'open';

CREATE TABLE vote_options (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    vote_id uuid NOT NULL REFERENCES votes ON DELETE CASCADE,
    position integer NOT NULL CHECK (position BETWEEN 1 AND 10),
    label text NOT NULL CHECK (label <> ''),
    UNIQUE (vote_id, position),
    UNIQUE (vote_id, id)
);

CREATE TABLE vote_exclusions (
    building_id uuid NOT NULL,
    vote_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    reason text NOT NULL CHECK (reason <> ''),
    CONSTRAINT vote_exclusions_pkey PRIMARY KEY (vote_id, owner_id),
    FOREIGN KEY (building_id, vote_id) REFERENCES votes (building_id, id) ON DELETE CASCADE,
    CONSTRAINT vote_exclusions_owner_fkey FOREIGN KEY (building_id, owner_id) REFERENCES owners (building_id, id)
);

-- The register as it stood when the vote opened. A weight is an exact fraction of square meters.
CREATE TABLE electors (
    building_id uuid NOT NULL,
    vote_id uuid NOT NULL,
    position integer NOT NULL,
    -- NULL for an entry that stands for area that nobody can vote.
    owner_id uuid,
    name text NOT NULL,
    standing elector_standing NOT NULL,
    weight_numerator numeric NOT NULL CHECK (weight_numerator >= 0),
    weight_denominator numeric NOT NULL CHECK (weight_denominator > 0),
    owner_count integer NOT NULL CHECK (owner_count >= 0),
    holdings jsonb NOT NULL,
    PRIMARY KEY (vote_id, position),
    UNIQUE (owner_id, vote_id),
    FOREIGN KEY (building_id, vote_id) REFERENCES votes (building_id, id),
    FOREIGN KEY (building_id, owner_id) REFERENCES owners (building_id, id),
    CHECK (standing <> 'voter' OR (owner_id IS NOT NULL AND weight_numerator > 0))
);

-- A ballot belongs to an elector, so deleting an account neither removes it nor allows another.
CREATE TABLE ballots (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    vote_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    option_id uuid NOT NULL,
    weight_numerator numeric NOT NULL,
    weight_denominator numeric NOT NULL,
    owner_count integer NOT NULL,
    method ballot_method NOT NULL DEFAULT 'app',
    proxy_name text,
    image_id uuid,
    -- The voter, or the manager who recorded a paper or proxy ballot.
    submitted_by uuid REFERENCES users ON DELETE SET NULL,
    cast_at timestamptz NOT NULL,
    UNIQUE (vote_id, owner_id),
    FOREIGN KEY (owner_id, vote_id) REFERENCES electors (owner_id, vote_id),
    FOREIGN KEY (vote_id, option_id) REFERENCES vote_options (vote_id, id),
    CHECK ((method = 'app') = (image_id IS NULL)),
    CHECK ((method = 'proxy') = (proxy_name IS NOT NULL))
);
CREATE INDEX ON ballots (submitted_by);

-- Exact running totals of `ballots`, so that counting reads a few rows in a building of any size.
CREATE TABLE ballot_sums (
    vote_id uuid NOT NULL,
    option_id uuid NOT NULL,
    weight_denominator numeric NOT NULL,
    -- Spreads concurrent casts over several rows, so that they rarely wait for one another.
    shard integer NOT NULL,
    weight_numerator numeric NOT NULL,
    owner_count integer NOT NULL,
    ballot_count integer NOT NULL,
    PRIMARY KEY (vote_id, option_id, weight_denominator, shard)
) WITH (fillfactor = 50);

-- Areas have four decimals, so all sole owners' weights share the denominator 10000.
CREATE FUNCTION add_to_ballot_sums() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO ballot_sums AS sums
        (vote_id, option_id, weight_denominator, shard, weight_numerator, owner_count, ballot_count)
    SELECT vote_id, option_id, common_denominator, pg_backend_pid() % 8,
        sum(weight_numerator * div(common_denominator, weight_denominator)), sum(owner_count), count(*)
    FROM new_ballots, lcm(weight_denominator, 10000) AS common_denominator
    GROUP BY vote_id, option_id, common_denominator
    ON CONFLICT (vote_id, option_id, weight_denominator, shard) DO UPDATE SET
        weight_numerator = sums.weight_numerator + excluded.weight_numerator,
        owner_count = sums.owner_count + excluded.owner_count,
        ballot_count = sums.ballot_count + excluded.ballot_count;
    RETURN NULL;
END;
$$;

CREATE TRIGGER ballots_are_summed AFTER INSERT ON ballots REFERENCING NEW TABLE AS new_ballots
    EXECUTE FUNCTION add_to_ballot_sums();

CREATE TABLE vote_results (
    vote_id uuid PRIMARY KEY REFERENCES votes,
    vote_count jsonb NOT NULL
);

CREATE FUNCTION refuse_vote_record_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is refused: the record is final', TG_OP, TG_TABLE_NAME
        USING ERRCODE = 'integrity_constraint_violation';
END;
$$;

CREATE FUNCTION is_vote_frozen(frozen_vote_id uuid) RETURNS boolean LANGUAGE sql AS $$
    SELECT EXISTS (SELECT FROM votes WHERE id = frozen_vote_id AND status <> 'draft');
$$;

CREATE TRIGGER ended_vote_is_final BEFORE UPDATE ON votes FOR EACH ROW
    WHEN (OLD.status IN ('closed', 'cancelled')) EXECUTE FUNCTION refuse_vote_record_change();

CREATE TRIGGER open_vote_is_frozen
    BEFORE UPDATE OF kind, rule, title, description, threshold_pct, show_live_tally,
        total_area_numerator, total_area_denominator, owner_count, voter_count
    ON votes FOR EACH ROW WHEN (OLD.status = 'open') EXECUTE FUNCTION refuse_vote_record_change();

CREATE TRIGGER options_are_frozen BEFORE UPDATE OR DELETE ON vote_options FOR EACH ROW
    WHEN (is_vote_frozen(OLD.vote_id)) EXECUTE FUNCTION refuse_vote_record_change();

CREATE TRIGGER exclusions_are_frozen BEFORE UPDATE OR DELETE ON vote_exclusions FOR EACH ROW
    WHEN (is_vote_frozen(OLD.vote_id)) EXECUTE FUNCTION refuse_vote_record_change();

CREATE TRIGGER electors_are_final BEFORE UPDATE OR DELETE OR TRUNCATE ON electors
    EXECUTE FUNCTION refuse_vote_record_change();

CREATE TRIGGER results_are_final BEFORE UPDATE OR DELETE OR TRUNCATE ON vote_results
    EXECUTE FUNCTION refuse_vote_record_change();

CREATE TRIGGER sums_follow_ballots_only BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON ballot_sums
    FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_vote_record_change();

-- `submitted_by` is omitted, because account deletion clears it.
CREATE TRIGGER ballots_are_final
    BEFORE DELETE OR TRUNCATE OR UPDATE OF id, vote_id, owner_id, option_id, weight_numerator,
        weight_denominator, owner_count, method, proxy_name, image_id, cast_at
    ON ballots EXECUTE FUNCTION refuse_vote_record_change();
