CREATE INDEX ON memberships (building_id, created_at, id);

-- Employees type one company's name with and without spaces and the mark of a corporation.
CREATE FUNCTION fold_company_name(name text) RETURNS text LANGUAGE sql IMMUTABLE STRICT
    RETURN regexp_replace(lower(name), '\s|㈜|\(주\)|주식회사', '', 'g');
CREATE INDEX ON companies (building_id, fold_company_name(name));

CREATE FUNCTION find_company_by_name(building_id uuid, name text) RETURNS uuid
LANGUAGE sql STABLE STRICT AS $$
    SELECT id FROM companies
    WHERE companies.building_id = $1 AND fold_company_name(companies.name) = fold_company_name($2)
    ORDER BY created_at LIMIT 1
$$;
