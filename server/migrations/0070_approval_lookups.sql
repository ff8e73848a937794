-- The user who has a vendor's e-mail address, and is therefore paid by that vendor's requests.
CREATE VIEW vendor_users AS
    SELECT party.id AS vendor_id, users.id AS user_id FROM parties party JOIN users ON users.email = lower(party.email);

-- Set for an approval: the time since its request was submitted or last signed off.
ALTER TABLE spend_activities ADD COLUMN wait_time interval;
UPDATE spend_activities activity SET wait_time = step.wait_time
FROM (
    SELECT id, kind, at - lag(at) OVER (PARTITION BY request_id ORDER BY id) AS wait_time
    FROM spend_activities WHERE kind IN ('submitted', 'restarted', 'signed_off', 'approved')
) step
WHERE step.id = activity.id AND step.kind IN ('signed_off', 'approved');
CREATE INDEX spend_activities_of_approvals ON spend_activities (entity_id) INCLUDE (id, request_id, user_id, wait_time)
    WHERE wait_time IS NOT NULL;

CREATE OR REPLACE FUNCTION list_approval_waits(entity_ids uuid[], from_date date, to_date date)
RETURNS TABLE (id uuid, request_id uuid, user_id uuid, wait_time interval)
LANGUAGE sql STABLE AS $$
    SELECT activity.id, activity.request_id, activity.user_id, activity.wait_time
    FROM spend_requests request JOIN spend_activities activity ON activity.request_id = request.id
    WHERE request.entity_id = ANY(entity_ids) AND request.date BETWEEN from_date AND to_date AND request.status <> 'draft'
        AND activity.entity_id = ANY(entity_ids) AND activity.wait_time IS NOT NULL
$$;
