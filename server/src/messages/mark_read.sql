-- Marks what the user $2 received in the conversation $1 as read, up to the sequence $3.
-- Its unacknowledged pushes are withdrawn, so that no device announces what was already read.
WITH withdrawn_pushes AS (
    DELETE FROM pending_pushes
    WHERE user_id = $2 AND push_id IN (
        SELECT push_id FROM pending_pushes
        WHERE user_id = $2 AND (SELECT target_id FROM pushes WHERE id = push_id) = $1
        -- A locked row is being deleted by its acknowledgement.
        FOR UPDATE SKIP LOCKED
    ) AND NOT EXISTS (
        SELECT FROM messages
        WHERE conversation_id = $1 AND sequence > $3 AND read_at IS NULL AND sender_id IS DISTINCT FROM $2
    )
)
UPDATE messages SET read_at = now()
WHERE conversation_id = $1 AND sequence <= $3 AND read_at IS NULL AND sender_id IS DISTINCT FROM $2
