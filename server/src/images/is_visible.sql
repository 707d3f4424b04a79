-- $1 building, $2 image, $3 user, $4 whether the user is a manager
SELECT coalesce(CASE parent_kind
    WHEN 'notice' THEN (
        SELECT status = 'published' OR status = 'draft' AND $4 FROM notices WHERE id = parent_id)
    WHEN 'post' THEN (
        SELECT status = 'visible' OR status = 'hidden' AND $4 FROM posts WHERE id = parent_id)
    WHEN 'listing' THEN (
        SELECT status = 'visible' OR status = 'hidden' AND $4 FROM listings WHERE id = parent_id)
    WHEN 'company' THEN (SELECT true FROM companies WHERE id = parent_id)
    WHEN 'ballot' THEN $4
    ELSE uploader_id = $3
END, false) AS "is_visible!"
FROM images
WHERE building_id = $1 AND id = $2
