-- $1: vote. $2: disclose every choice. $3: has voted, or NULL. $4: search text. $5: position after which to start.
SELECT position, electors.owner_id AS "owner_id!", name, unit_labels AS "unit_labels!",
    round(electors.weight_numerator / electors.weight_denominator, 4) AS "voting_power!",
    EXISTS (
        SELECT FROM owners JOIN memberships ON memberships.id = membership_id
        WHERE owners.id = electors.owner_id AND status = 'approved'
    ) AS "has_account!",
    ballots.id IS NOT NULL AS "has_voted!",
    CASE WHEN $2 OR method <> 'app' THEN option_id END AS option_id,
    method AS "method?: BallotMethod", image_id AS "image_id?"
FROM electors LEFT JOIN ballots USING (vote_id, owner_id), LATERAL (
    SELECT ARRAY(SELECT holding ->> 'unitLabel' FROM jsonb_array_elements(holdings) AS holding) AS unit_labels
) AS units
WHERE vote_id = $1 AND standing = 'voter' AND position > $5
    AND ($3::boolean IS NULL OR (ballots.id IS NOT NULL) = $3)
    AND ($4 = '' OR strpos(lower(array_to_string(name || unit_labels, E'\n')), lower($4)) > 0)
ORDER BY position LIMIT $6
