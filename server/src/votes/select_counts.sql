-- $1: vote ids. A closed vote has its stored count; an open one has its ballots, summed per denominator.
SELECT id, rule AS "rule: ResolutionRule", threshold_pct, owner_count, voter_count,
    total_area_numerator::text AS "total_area_numerator!", total_area_denominator::text AS "total_area_denominator!",
    ARRAY(SELECT id FROM vote_options WHERE vote_id = votes.id ORDER BY position) AS "option_ids!",
    vote_count AS "stored_count?: Json<VoteCount>",
    (SELECT coalesce(json_agg(sums), '[]') FROM (
        SELECT option_id, sum(weight_numerator)::text AS numerator, weight_denominator::text AS denominator,
            sum(ballot_sums.owner_count) AS owner_count, sum(ballot_count) AS ballot_count
        FROM ballot_sums WHERE vote_id = votes.id AND vote_count IS NULL
        GROUP BY option_id, weight_denominator
    ) AS sums) AS "sums!: Json<Vec<BallotSumRow>>"
FROM votes LEFT JOIN vote_results ON vote_id = id
WHERE id = ANY($1) AND status IN ('open', 'closed')
