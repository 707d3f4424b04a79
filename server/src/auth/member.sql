SELECT
    sessions.user_id,
    memberships.id AS "membership_id?",
    memberships.role AS "role?: Role",
    memberships.status AS "status?: MembershipStatus",
    memberships.company_id AS "company_id?",
    buildings.time_zone AS "time_zone?"
FROM sessions
LEFT JOIN memberships ON memberships.user_id = sessions.user_id AND memberships.building_id = $2
LEFT JOIN buildings ON buildings.id = memberships.building_id
WHERE sessions.token_hash = $1 AND sessions.expires_at > now()
