SELECT id FROM votes WHERE building_id = $1 AND status = 'open' AND deadline > now()
ORDER BY deadline, id LIMIT $2
