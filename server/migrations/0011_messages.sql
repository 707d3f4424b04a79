CREATE TABLE conversations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    first_user_id uuid REFERENCES users ON DELETE SET NULL,
    second_user_id uuid REFERENCES users ON DELETE SET NULL,
    last_sequence bigint NOT NULL DEFAULT 0,
    last_message_at timestamptz,
    CHECK (first_user_id < second_user_id),
    UNIQUE (building_id, first_user_id, second_user_id)
);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    sequence bigint NOT NULL,
    body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
    sent_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (conversation_id, sequence)
);
