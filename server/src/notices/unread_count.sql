-- $1 building, $2 membership, $3 unread cutoff
SELECT count(*) AS "count!"
FROM notices
WHERE building_id = $1 AND status = 'published' AND coalesce(renotified_at, published_at) > $3
    AND (SELECT true FROM notice_reads WHERE notice_id = notices.id AND membership_id = $2) IS NULL
