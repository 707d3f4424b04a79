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
WHERE listings.building_id = $1
    AND (status = 'visible' OR (status = 'hidden' AND company_id = $2 AND $3::text IS NULL))
    AND ($3 IS NULL OR listings.search_vector @@ $3::tsquery)
    AND ($4::text IS NULL OR category = $4)
    AND ($5::uuid IS NULL OR company_id = $5)
    AND (listings.created_at, listings.id) < (coalesce($6::timestamptz, 'infinity'), $7::uuid)
ORDER BY listings.created_at DESC, listings.id DESC
LIMIT $8
