-- Authorizes, numbers, stores and publishes the message $1 from the user $3 in one round trip.
-- No row means a refusal or a repeated id; the caller then rolls the counter back.
WITH conversation AS (
    -- The row lock lasts until the commit, so sequences become visible in order.
    UPDATE conversations
    SET last_sequence = last_sequence + 1, last_message_at = clock_timestamp()
    WHERE id = $2
        AND $3 IN (first_user_id, second_user_id)
        AND 2 = (
            SELECT count(*) FROM memberships
            WHERE user_id IN (first_user_id, second_user_id)
                AND memberships.building_id = conversations.building_id
                AND status = 'approved'
        )
        AND NOT EXISTS (
            SELECT FROM blocks
            WHERE blocker_id IN (first_user_id, second_user_id)
                AND blocked_id IN (first_user_id, second_user_id)
                AND blocks.building_id = conversations.building_id
        )
    RETURNING building_id, last_sequence, last_message_at,
        CASE first_user_id WHEN $3 THEN second_user_id ELSE first_user_id END AS recipient_id
), message AS (
    INSERT INTO messages (id, conversation_id, sender_id, sequence, body, sent_at)
    SELECT $1, $2, $3, last_sequence, $4, last_message_at FROM conversation
    ON CONFLICT (id) DO NOTHING
    RETURNING sequence, sent_at
)
SELECT
    conversation.building_id,
    conversation.recipient_id AS "recipient_id!",
    message.sequence,
    message.sent_at,
    (SELECT name FROM users WHERE id = $3) AS "sender_name!"
FROM conversation, message, pg_notify($5, $6)
