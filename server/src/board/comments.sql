SELECT
    comments.id,
    comments.post_id,
    comments.author_id,
    users.name AS "author_name?",
    companies.name AS "author_company_name?",
    coalesce(memberships.role = 'manager', false) AS "is_author_manager!",
    comments.body,
    comments.status AS "status: ContentStatus",
    comments.created_at,
    comments.edited_at
FROM comments
LEFT JOIN users ON users.id = comments.author_id
LEFT JOIN memberships ON memberships.user_id = comments.author_id
    AND memberships.building_id = $1 AND memberships.status = 'approved'
LEFT JOIN companies ON companies.id = memberships.company_id
WHERE comments.building_id = $1
    AND comments.post_id = $2
    AND (comments.status = 'visible' OR (comments.status = 'hidden' AND comments.author_id = $3))
    AND (comments.created_at, comments.id) > (coalesce($4::timestamptz, '-infinity'), $5::uuid)
ORDER BY comments.created_at, comments.id
LIMIT $6
