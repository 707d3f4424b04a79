-- Matches each term against the newest $4 rows of each source, which estimates document
-- frequencies at a fixed cost. $1 building, $2 asker, $3 one tsquery for each term.
-- A match level is 0 for no match, 1 for the body and 2 for the title.
WITH terms AS MATERIALIZED (
    SELECT query::tsquery, position FROM unnest($3::text[]) WITH ORDINALITY AS terms (query, position)
), sample AS (
    (SELECT 'notice' AS kind, id, greatest(published_at, event_start) AS sort_at, search_vector
     FROM notices WHERE building_id = $1 AND status = 'published'
     ORDER BY published_at DESC LIMIT $4)
    UNION ALL
    (SELECT 'post', id, created_at, search_vector
     FROM posts WHERE building_id = $1 AND status = 'visible'
     ORDER BY created_at DESC LIMIT $4)
    UNION ALL
    (SELECT 'company', id, created_at, search_vector
     FROM companies WHERE building_id = $1
     ORDER BY created_at DESC LIMIT $4)
    UNION ALL
    (SELECT 'event', id, coalesce(start_at, start_date), search_vector
     FROM calendar_events
     WHERE building_id = $1 AND (owner_id IS NULL OR owner_id = $2) AND NOT is_deleted
     ORDER BY created_at DESC LIMIT $4)
)
SELECT kind AS "kind!: SourceKind", id AS "id!", sort_at AS "sort_at!",
       ARRAY(
           SELECT CASE WHEN NOT search_vector @@ query THEN 0
                       WHEN ts_filter(search_vector, '{a}') @@ query THEN 2
                       ELSE 1 END
           FROM terms ORDER BY position
       ) AS "match_levels!"
FROM sample
