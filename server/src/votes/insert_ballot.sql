-- Inserts nothing unless the vote accepts a first ballot from this owner for this option.
-- FOR SHARE makes a concurrent close wait for this ballot, or this statement see that close.
WITH vote AS (
    SELECT id, deadline FROM votes WHERE id = $1 AND building_id = $2 AND status = 'open' FOR SHARE
), attempt AS MATERIALIZED (
    -- Read after the lock is granted. now() would be the earlier start of the transaction.
    SELECT id AS vote_id, deadline, clock_timestamp() AS cast_at FROM vote
)
INSERT INTO ballots (vote_id, owner_id, option_id, weight_numerator, weight_denominator, owner_count,
    method, proxy_name, image_id, submitted_by, cast_at)
SELECT $1, $3, $4, weight_numerator, weight_denominator, owner_count, $5, $6, $7, $8, cast_at
FROM attempt JOIN electors USING (vote_id)
WHERE cast_at < deadline AND owner_id = $3 AND standing = 'voter'
    AND EXISTS (SELECT FROM vote_options WHERE vote_id = $1 AND id = $4)
ON CONFLICT (vote_id, owner_id) DO NOTHING
RETURNING id, vote_id, option_id, round(weight_numerator / weight_denominator, 4) AS "weight!", cast_at,
    method AS "method: BallotMethod", proxy_name, image_id
