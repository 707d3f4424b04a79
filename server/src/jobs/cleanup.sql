DELETE FROM sessions WHERE expires_at < now();
DELETE FROM password_reset_codes WHERE expires_at < now();
DELETE FROM throttle_counters WHERE expires_at < now();

WITH expired AS (DELETE FROM pushes WHERE created_at < now() - interval '7 days' RETURNING id)
DELETE FROM pending_pushes WHERE push_id IN (SELECT id FROM expired);

DELETE FROM apalis.jobs WHERE status IN ('Done', 'Killed');
DELETE FROM apalis.workers
WHERE last_seen < now() - interval '1 day'
    AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id);
