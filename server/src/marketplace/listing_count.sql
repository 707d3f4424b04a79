SELECT count(*) AS "count!"
FROM listings
WHERE listings.building_id = $1
    AND (status = 'visible' OR (status = 'hidden' AND company_id = $2 AND $3::text IS NULL))
    AND ($3 IS NULL OR listings.search_vector @@ $3::tsquery)
    AND ($4::text IS NULL OR category = $4)
    AND ($5::uuid IS NULL OR company_id = $5)
