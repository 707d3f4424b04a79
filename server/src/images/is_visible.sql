-- $1 building, $2 image, $3 user, $4 whether the user is a manager, $5 the user's company
SELECT coalesce(CASE parent_kind
    WHEN 'notice' THEN (
        SELECT status = 'published' OR status = 'draft' AND $4 FROM notices WHERE id = parent_id)
    WHEN 'post' THEN (
        SELECT status = 'visible' OR status = 'hidden' AND ($4 OR author_id = $3)
        FROM posts WHERE id = parent_id)
    WHEN 'listing' THEN (
        SELECT status = 'visible' OR status = 'hidden' AND ($4 OR company_id = $5)
        FROM listings WHERE id = parent_id)
    WHEN 'company' THEN (SELECT true FROM companies WHERE id = parent_id)
    WHEN 'ballot' THEN $4 OR EXISTS (
        SELECT FROM ballots JOIN owners ON owners.id = owner_id JOIN memberships ON memberships.id = membership_id
        WHERE ballots.id = parent_id AND user_id = $3)
    ELSE uploader_id = $3
END, false) AS "is_visible!"
FROM images
WHERE building_id = $1 AND id = $2
