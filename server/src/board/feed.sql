SELECT
    posts.id,
    posts.building_id,
    posts.author_id,
    users.name AS "author_name?",
    companies.name AS "author_company_name?",
    coalesce(memberships.role = 'manager', false) AS "is_author_manager!",
    posts.body,
    posts.image_ids AS images,
    posts.status AS "status: ContentStatus",
    (SELECT count(*) FROM comments WHERE post_id = posts.id AND comments.status = 'visible')
        AS "comment_count!",
    posts.created_at,
    posts.edited_at
FROM (
    SELECT * FROM posts
    WHERE building_id = $1
        AND (status = 'visible' OR (status = 'hidden' AND author_id = $2))
        AND (created_at, id) < (coalesce($3::timestamptz, 'infinity'), $4::uuid)
    ORDER BY created_at DESC, id DESC
    LIMIT $5
) AS posts
LEFT JOIN users ON users.id = posts.author_id
LEFT JOIN memberships ON memberships.user_id = posts.author_id
    AND memberships.building_id = $1 AND memberships.status = 'approved'
LEFT JOIN companies ON companies.id = memberships.company_id
ORDER BY posts.created_at DESC, posts.id DESC
