CREATE TABLE conversations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    first_user_id uuid REFERENCES users ON DELETE SET NULL,
    second_user_id uuid REFERENCES users ON DELETE SET NULL,
    -- Every send updates these two columns. Neither is indexed, so the update touches no index.
    last_sequence bigint NOT NULL DEFAULT 0,
    last_message_at timestamptz,
    CHECK (first_user_id < second_user_id),
    UNIQUE (first_user_id, building_id, second_user_id)
) WITH (fillfactor = 80);
CREATE INDEX ON conversations (second_user_id, building_id);

-- Each conversation twice, once from the side of each participant.
CREATE VIEW conversation_participants AS
SELECT id AS conversation_id, building_id, first_user_id AS user_id, second_user_id AS peer_id,
    last_sequence, last_message_at
FROM conversations
UNION ALL
SELECT id, building_id, second_user_id, first_user_id, last_sequence, last_message_at
FROM conversations;

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    -- Counts from 1 within the conversation, in commit order and with no gaps.
    sequence bigint NOT NULL,
    body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
    sent_at timestamptz NOT NULL DEFAULT now(),
    read_at timestamptz,
    UNIQUE (conversation_id, sequence)
);
CREATE INDEX ON messages (sender_id);
CREATE INDEX messages_unread ON messages (conversation_id, sequence) INCLUDE (sender_id)
    WHERE read_at IS NULL;

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    building_id uuid NOT NULL REFERENCES buildings,
    PRIMARY KEY (blocker_id, blocked_id, building_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);
