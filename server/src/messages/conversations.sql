-- The conversations with the ids in $2, in that order, as the user $1 sees them.
SELECT
    me.conversation_id AS "id!",
    me.building_id AS "building_id!",
    me.peer_id AS "peer_id?",
    peer.name AS "peer_name?",
    membership.role AS "peer_role?: Role",
    companies.name AS "peer_company_name?",
    unread.received_count AS "unread_count!",
    coalesce(unread.first_received_sequence - 1, me.last_sequence) AS "read_sequence!",
    coalesce(unread.first_sent_sequence - 1, me.last_sequence) AS "peer_read_sequence!",
    EXISTS (
        SELECT FROM blocks
        WHERE blocker_id = $1 AND blocked_id = me.peer_id AND blocks.building_id = me.building_id
    ) AS "is_blocked!"
FROM conversation_participants AS me
LEFT JOIN users AS peer ON peer.id = me.peer_id
LEFT JOIN memberships AS membership
    ON membership.user_id = me.peer_id
    AND membership.building_id = me.building_id
    AND membership.status = 'approved'
LEFT JOIN companies ON companies.id = membership.company_id
CROSS JOIN LATERAL (
    SELECT
        count(*) FILTER (WHERE sender_id IS DISTINCT FROM $1) AS received_count,
        min(sequence) FILTER (WHERE sender_id IS DISTINCT FROM $1) AS first_received_sequence,
        min(sequence) FILTER (WHERE sender_id = $1) AS first_sent_sequence
    FROM messages
    WHERE messages.conversation_id = me.conversation_id AND read_at IS NULL
) AS unread
WHERE me.user_id = $1 AND me.conversation_id = ANY($2)
ORDER BY array_position($2, me.conversation_id)
