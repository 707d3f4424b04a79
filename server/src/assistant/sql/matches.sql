-- Finds rows of any age that match the tsquery $4. Reads at most $5 matches of each source, and
-- returns the newest $6 of them. The other parameters and the columns are those of sample.sql.
-- The subquery around $4 hides it from the planner, which then always uses the GIN index.
WITH terms AS MATERIALIZED (
    SELECT query::tsquery, position FROM unnest($3::text[]) WITH ORDINALITY AS terms (query, position)
), matches AS (
    (SELECT * FROM (
         SELECT 'notice' AS kind, id, greatest(published_at, event_start) AS sort_at, search_vector
         FROM notices
         WHERE building_id = $1 AND status = 'published'
           AND search_vector @@ (SELECT $4::text::tsquery)
         LIMIT $5
     ) AS found ORDER BY sort_at DESC LIMIT $6)
    UNION ALL
    (SELECT * FROM (
         SELECT 'post', id, created_at AS sort_at, search_vector
         FROM posts
         WHERE building_id = $1 AND status = 'visible'
           AND search_vector @@ (SELECT $4::text::tsquery)
         LIMIT $5
     ) AS found ORDER BY sort_at DESC LIMIT $6)
    UNION ALL
    (SELECT 'company', id, created_at, search_vector
     FROM companies
     WHERE building_id = $1 AND search_vector @@ (SELECT $4::text::tsquery)
     LIMIT $6)
    UNION ALL
    (SELECT * FROM (
         SELECT 'event', id, coalesce(start_at, start_date) AS sort_at, search_vector
         FROM calendar_events
         WHERE building_id = $1 AND (owner_id IS NULL OR owner_id = $2) AND NOT is_deleted
           AND search_vector @@ (SELECT $4::text::tsquery)
         LIMIT $5
     ) AS found ORDER BY sort_at DESC LIMIT $6)
)
SELECT kind AS "kind!: SourceKind", id AS "id!", sort_at AS "sort_at!",
       ARRAY(
           SELECT CASE WHEN NOT search_vector @@ query THEN 0
                       WHEN ts_filter(search_vector, '{a}') @@ query THEN 2
                       ELSE 1 END
           FROM terms ORDER BY position
       ) AS "match_levels!"
FROM matches
