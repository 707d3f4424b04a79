-- $1 building, $2 membership, $3 unread cutoff, $4 type, $5 to $7 sort key of the cursor, $8 limit
SELECT
    id AS "id!",
    building_id AS "building_id!",
    author_id,
    title AS "title!",
    left(body, 300) AS "body!",
    substr(body, 301, 1) <> '' AS "is_body_truncated!",
    type AS "type!: NoticeType",
    status AS "status!: NoticeStatus",
    pin_slot IS NOT NULL AS "pinned!",
    pinned_at,
    pins_on_publish AS "pins_on_publish!",
    event_start,
    event_end,
    image_ids AS "images!",
    published_at,
    edited_at,
    created_at AS "created_at!",
    status = 'published' AND coalesce(renotified_at, published_at) > $3 AND (
        SELECT true FROM notice_reads WHERE notice_id = notices.id AND membership_id = $2
    ) IS NULL AS "is_unread!"
FROM (
    (SELECT * FROM notices
     WHERE building_id = $1 AND pin_slot IS NOT NULL AND ($4::notice_type IS NULL OR type = $4)
         AND (pinned_at, published_at, id) < ($5, $6, $7))
    UNION ALL
    (SELECT * FROM notices
     WHERE building_id = $1 AND status = 'published' AND pin_slot IS NULL
         AND ($4 IS NULL OR type = $4)
         AND (published_at, id) < (CASE WHEN $5 = 'epoch' THEN $6 ELSE 'infinity' END, $7)
     ORDER BY published_at DESC, id DESC
     LIMIT $8)
    ORDER BY pinned_at DESC NULLS LAST, published_at DESC, id DESC
    LIMIT $8
) AS notices
ORDER BY pinned_at DESC NULLS LAST, published_at DESC, id DESC
