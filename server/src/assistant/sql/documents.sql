-- Loads the documents among the ids $3 that the asker $2 may read in the building $1, with times in
-- the zone $4. This is the only statement through which the assistant reads any text.
WITH documents AS (
    SELECT 'notice' AS kind, id, title, body, type::text AS category, NULL::integer AS floor,
           '' AS unit_number, false AS is_personal, published_at AS created_at,
           event_start AT TIME ZONE $4 AS start_at, event_end AT TIME ZONE $4 AS end_at,
           false AS is_all_day
    FROM notices WHERE id = ANY ($3) AND building_id = $1 AND status = 'published'
    UNION ALL
    SELECT 'post', id, '', body, '', NULL, '', false, created_at, NULL, NULL, false
    FROM posts WHERE id = ANY ($3) AND building_id = $1 AND status = 'visible'
    UNION ALL
    SELECT 'company', id, name, description, industry, floor, unit_number, false, created_at,
           NULL, NULL, false
    FROM companies WHERE id = ANY ($3) AND building_id = $1
    UNION ALL
    SELECT 'event', id, title, coalesce(note, ''), '', NULL, '', owner_id IS NOT NULL, created_at,
           coalesce(start_at AT TIME ZONE $4, start_date),
           coalesce(end_at AT TIME ZONE $4, end_date + 1), start_date IS NOT NULL
    FROM calendar_events
    WHERE id = ANY ($3) AND building_id = $1 AND (owner_id IS NULL OR owner_id = $2) AND NOT is_deleted
    UNION ALL
    SELECT 'vote', id, title, description, '', NULL, '', false, created_at,
           least(deadline, closed_at) AT TIME ZONE $4, NULL, false
    FROM votes WHERE id = ANY ($3) AND building_id = $1 AND status IN ('open', 'closed')
)
SELECT kind AS "kind!: SourceKind", id AS "id!", title AS "title!", body AS "body!",
       category AS "category!", floor, unit_number AS "unit_number!", is_personal AS "is_personal!",
       created_at AT TIME ZONE $4 AS "created_at!", start_at, end_at, is_all_day AS "is_all_day!"
FROM documents
ORDER BY array_position($3, id)
