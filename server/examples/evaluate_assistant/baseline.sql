-- Plain PostgreSQL full-text search of building $1: the row that ranks first for any word of $2.
WITH documents AS (
    SELECT id, title, body FROM notices WHERE building_id = $1
    UNION ALL SELECT id, '', body FROM posts WHERE building_id = $1
    UNION ALL SELECT id, name, industry || ' ' || description FROM companies WHERE building_id = $1
    UNION ALL SELECT id, title, coalesce(note, '') FROM calendar_events WHERE building_id = $1
    UNION ALL SELECT id, title, description FROM votes WHERE building_id = $1
)
SELECT id
FROM documents,
     LATERAL (SELECT setweight(to_tsvector('english', title), 'A') || to_tsvector('english', body)) AS v (vector),
     LATERAL (SELECT replace(plainto_tsquery('english', $2)::text, ' & ', ' | ')::tsquery) AS q (query)
WHERE vector @@ query
ORDER BY ts_rank(vector, query) DESC, title, body
LIMIT 1
