-- $1 to $8 as in list.sql, $9 status, $10 search query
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
FROM notices
WHERE building_id = $1 AND status = $9 AND ($4::notice_type IS NULL OR type = $4)
    AND search_vector @@ $10::text::tsquery
    AND (coalesce(pinned_at, 'epoch'), coalesce(published_at, created_at), id) < ($5, $6, $7)
ORDER BY pinned_at DESC NULLS LAST, coalesce(published_at, created_at) DESC, id DESC
LIMIT $8
