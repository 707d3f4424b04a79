SELECT
    listings.id,
    company_id,
    companies.name AS company_name,
    companies.floor AS company_floor,
    companies.unit_number AS company_unit_number,
    companies.logo_image_id AS company_logo_image_id,
    title,
    listings.description,
    price_text,
    category,
    image_id,
    status AS "status: ContentStatus",
    coalesce(company_id = $2, false) AS "can_edit!",
    listings.created_at
FROM listings
JOIN companies ON companies.id = company_id
WHERE listings.building_id = $1 AND listings.id = $3
