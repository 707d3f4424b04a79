CREATE TYPE content_kind AS ENUM ('post', 'comment', 'listing', 'message');
CREATE TYPE case_status AS ENUM ('open', 'hidden', 'closed');

-- One row per reported or hidden item, however many members report it.
CREATE TABLE moderation_cases (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id uuid NOT NULL REFERENCES buildings,
    target_kind content_kind NOT NULL,
    target_id uuid NOT NULL,
    status case_status NOT NULL,
    status_changed_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (target_kind, target_id)
);
CREATE INDEX ON moderation_cases (building_id, status, status_changed_at, id);

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    case_id uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    reason text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (case_id, reporter_id)
);
CREATE INDEX ON reports (reporter_id);

-- A case holds no copy of its item. Deleted items are absent here, so their cases leave the queue.
CREATE VIEW reportable_content AS
SELECT 'post'::content_kind AS kind, id, building_id, status, author_id, NULL::uuid AS company_id,
    id AS post_id, NULL::uuid AS conversation_id, NULL::text AS title, body, image_ids, created_at
FROM posts
WHERE status <> 'deleted'
UNION ALL
SELECT 'comment', comments.id, comments.building_id, comments.status, comments.author_id, NULL,
    post_id, NULL, NULL, comments.body, '{}', comments.created_at
FROM comments JOIN posts ON posts.id = post_id
WHERE comments.status <> 'deleted' AND posts.status <> 'deleted'
UNION ALL
SELECT 'listing', id, building_id, status, NULL, company_id,
    NULL, NULL, title, description, array_remove(ARRAY[image_id], NULL), created_at
FROM listings
WHERE status <> 'deleted'
UNION ALL
SELECT 'message', messages.id, conversations.building_id, 'visible', sender_id, NULL,
    NULL, conversation_id, NULL, body, '{}', sent_at
FROM messages JOIN conversations ON conversations.id = conversation_id;
