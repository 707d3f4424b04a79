-- $1: vote ids, in result order. $2: building. $3, $4: the caller's membership and user. $5: is a manager.
SELECT votes.id, kind AS "kind: VoteKind", rule AS "rule: ResolutionRule", title, description, deadline,
    threshold_pct, show_live_tally, status AS "status: VoteStatus", votes.created_at, opened_at, closed_at,
    total_area_numerator::text AS "total_area_numerator!", total_area_denominator::text AS "total_area_denominator!",
    (SELECT coalesce(json_agg(json_build_object('id', id, 'label', label) ORDER BY position), '[]')
     FROM vote_options WHERE vote_id = votes.id) AS "options!: Json<Vec<VoteOption>>",
    (SELECT coalesce(json_agg(json_build_object('ownerId', owner_id, 'ownerName', name, 'reason', reason) ORDER BY name), '[]')
     FROM vote_exclusions JOIN owners ON owners.id = owner_id
     WHERE $5 AND vote_id = votes.id) AS "exclusions!: Json<Vec<VoteExclusion>>",
    electors.standing AS "standing?: Standing",
    coalesce(electors.weight_numerator, 0)::text AS "weight_numerator!",
    coalesce(electors.weight_denominator, 1)::text AS "weight_denominator!",
    coalesce(electors.owner_count, 0) AS "owner_count!",
    coalesce(electors.holdings, '[]') AS "holdings!: Json<Vec<Holding>>",
    (SELECT reason FROM vote_exclusions WHERE vote_id = votes.id AND owner_id = electors.owner_id) AS exclusion_reason,
    ballots.id IS NOT NULL AS "has_ballot!",
    -- An owner record can be linked to another account later, which must not learn an area vote's choice.
    CASE WHEN ballots.id IS NOT NULL AND (kind = 'resolution' OR submitted_by = $4) THEN json_build_object(
        'id', ballots.id, 'voteId', votes.id, 'optionId', option_id, 'castAt', cast_at, 'method', method,
        'weight', round(ballots.weight_numerator / ballots.weight_denominator, 4),
        'proxyName', proxy_name, 'imageId', image_id
    ) END AS "ballot: Json<Ballot>"
FROM votes
LEFT JOIN electors ON electors.vote_id = votes.id AND electors.owner_id = (SELECT id FROM owners WHERE membership_id = $3)
LEFT JOIN ballots ON ballots.vote_id = votes.id AND ballots.owner_id = electors.owner_id
WHERE votes.id = ANY($1) AND votes.building_id = $2 AND (status <> 'draft' OR $5)
ORDER BY array_position($1, votes.id)
