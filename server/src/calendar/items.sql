-- $1 building, $2 viewer, $3..$4 inclusive dates, $5 time zone, ($6, $7) cursor, $8 limit.
-- A notice can yield two items, so derived items take a stable id from their source and kind.
WITH bounds AS NOT MATERIALIZED (
    SELECT $3::date::timestamp AT TIME ZONE $5 AS range_start,
           ($4::date + 1)::timestamp AT TIME ZONE $5 AS range_end
), items AS (
    SELECT id, 'event' AS kind, owner_id, NULL::uuid AS source_id, title, note,
           start_at, end_at, start_date, end_date
    FROM calendar_events, bounds
    WHERE building_id = $1 AND (owner_id IS NULL OR owner_id = $2) AND NOT is_deleted
      -- Lets the index skip past events. The two days cover every time zone.
      AND coalesce(end_date, (end_at AT TIME ZONE 'UTC')::date) >= $3::date - 2
      AND (start_date <= $4 AND end_date >= $3
           OR start_at < range_end AND (end_at > range_start OR start_at = range_start))
    UNION ALL
    SELECT md5(id || 'published')::uuid, 'noticePublished', NULL, id, title, NULL, NULL, NULL,
           (published_at AT TIME ZONE $5)::date, (published_at AT TIME ZONE $5)::date
    FROM notices, bounds
    WHERE building_id = $1 AND status = 'published'
      AND published_at >= range_start AND published_at < range_end
    UNION ALL
    SELECT md5(id || 'event')::uuid, 'noticeEvent', NULL, id, title, NULL,
           event_start, coalesce(event_end, event_start), NULL, NULL
    FROM notices, bounds
    WHERE building_id = $1 AND status = 'published'
      AND event_start < range_end AND coalesce(event_end, event_start) >= range_start
      AND (event_end > range_start OR event_start >= range_start)
    UNION ALL
    SELECT md5(id || 'deadline')::uuid, 'voteDeadline', NULL, id, title, NULL, deadline, deadline, NULL, NULL
    FROM votes, bounds
    WHERE building_id = $1 AND status IN ('open', 'closed')
      AND deadline >= range_start AND deadline < range_end
), sortable_items AS (
    SELECT *, coalesce(start_at, start_date::timestamp AT TIME ZONE $5) AS sort_at FROM items
)
SELECT id AS "id!", kind AS "kind!: CalendarItemKind", owner_id, source_id, title AS "title!", note,
       start_at, end_at, start_date, end_date, sort_at AS "sort_at!"
FROM sortable_items
WHERE $6::timestamptz IS NULL OR (sort_at, id) > ($6, $7::uuid)
ORDER BY sort_at, id
LIMIT $8
