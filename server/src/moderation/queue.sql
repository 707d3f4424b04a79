SELECT
    cases.id,
    cases.status AS "status: CaseStatus",
    cases.status_changed_at,
    cases.target_kind AS "target_kind: ContentKind",
    cases.target_id,
    content.post_id,
    content.title,
    content.body AS "body!",
    content.image_ids AS "images!",
    content.created_at AS "content_created_at!",
    coalesce(companies.name, users.name) AS author_name,
    memberships.id AS "author_membership_id?",
    (
        SELECT coalesce(jsonb_agg(jsonb_build_object(
            'id', reports.id,
            'reporterName', reporters.name,
            'reason', reports.reason,
            'createdAt', reports.created_at
        ) ORDER BY reports.created_at DESC), '[]')
        FROM reports LEFT JOIN users AS reporters ON reporters.id = reports.reporter_id
        WHERE reports.case_id = cases.id
    ) AS "reports!: JsonColumn<Vec<CaseReport>>"
FROM moderation_cases AS cases
-- LIMIT keeps this an index lookup per case instead of a scan of every table in the view.
CROSS JOIN LATERAL (
    SELECT * FROM reportable_content WHERE kind = cases.target_kind AND id = cases.target_id LIMIT 1
) AS content
LEFT JOIN users ON users.id = content.author_id
LEFT JOIN memberships ON memberships.user_id = users.id AND memberships.building_id = $1
LEFT JOIN companies ON companies.id = content.company_id
WHERE cases.building_id = $1
    AND cases.status = $2
    AND (cases.status_changed_at, cases.id) < (coalesce($3::timestamptz, 'infinity'), $4::uuid)
ORDER BY cases.status_changed_at DESC, cases.id DESC
LIMIT $5
