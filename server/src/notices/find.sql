-- $1 building, $2 membership, $3 unread cutoff, $4 notice, $5 whether the member is a manager
SELECT
    id AS "id!",
    building_id AS "building_id!",
    author_id,
    title AS "title!",
    body AS "body!",
    false AS "is_body_truncated!",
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
WHERE building_id = $1 AND id = $4 AND (status = 'published' OR status = 'draft' AND $5)
