-- The reports read these indexes instead of the requests' wide rows.
CREATE INDEX spend_requests_for_reports ON spend_requests (entity_id, date)
    INCLUDE (id, type, status, payee_id, vendor_name, base_amount, group_amount, submitted_at, decided_at)
    WHERE status <> 'draft';
CREATE INDEX spend_requests_with_warnings ON spend_requests (entity_id, date) INCLUDE (id, status)
    WHERE submission @? '$.flags[*] ? (@.kind != "receipt_matches" && @.kind != "near_budget")';
CREATE INDEX spend_activities_of_exceptions ON spend_activities (entity_id)
    WHERE kind = 'escalated' OR on_behalf_of IS NOT NULL;

-- What each line adds to a spend report. An approved purchase request adds only what is still committed, because the
-- expenses that consumed the rest are counted themselves. With `group_decimal_count`, each line is converted to the
-- group currency and rounded on its own, so that every grouping has the same total. A bill's request is left out:
-- it stays approved whatever becomes of the bill, and most bills have none.
CREATE FUNCTION list_spend_report_lines(
    entity_ids uuid[], from_date date, to_date date, group_by text, group_decimal_count integer
) RETURNS TABLE (request_id uuid, group_key text, group_label text, stage text, amount numeric)
LANGUAGE sql STABLE AS $$
    SELECT request.id,
        coalesce(CASE group_by
            WHEN 'account' THEN account.type || ':' || account.code
            WHEN 'vendor' THEN 'name:' || lower(request.vendor_name)
            WHEN 'member' THEN request.payee_id::text
            WHEN 'job' THEN line.job_id::text
        END, 'none'),
        CASE group_by
            WHEN 'account' THEN account.code || ' ' || account.name
            WHEN 'vendor' THEN request.vendor_name
            WHEN 'member' THEN coalesce(payee.name, payee.email)
            WHEN 'job' THEN job.name
        END,
        counted.stage,
        CASE WHEN group_decimal_count IS NULL OR request.group_amount = request.base_amount THEN counted.amount
            ELSE round(counted.amount * request.group_amount / request.base_amount, group_decimal_count) END
    FROM spend_requests request
    JOIN spend_lines line ON line.request_id = request.id
    LEFT JOIN accounts account ON account.id = line.account_id
    LEFT JOIN jobs job ON job.id = line.job_id
    LEFT JOIN users payee ON payee.id = request.payee_id
    CROSS JOIN LATERAL (
        SELECT CASE WHEN request.status = 'submitted' THEN 'pending'
                WHEN request.type = 'purchase' THEN 'committed' ELSE 'approved' END AS stage,
            CASE WHEN request.status <> 'submitted' AND request.type = 'purchase' THEN line.committed_amount
                ELSE line.base_amount END AS amount
    ) counted
    WHERE request.entity_id = ANY(entity_ids) AND request.date BETWEEN from_date AND to_date
        AND request.type <> 'bill' AND request.status IN ('submitted', 'approved', 'paid') AND counted.amount > 0
$$;

-- Each approval, with the time since its request was submitted or last signed off.
CREATE FUNCTION list_approval_waits(entity_ids uuid[], from_date date, to_date date)
RETURNS TABLE (id uuid, request_id uuid, user_id uuid, wait_time interval)
LANGUAGE sql STABLE AS $$
    SELECT id, request_id, user_id, wait_time
    FROM (
        SELECT activity.id, activity.request_id, activity.user_id, activity.kind,
            activity.at - lag(activity.at) OVER (PARTITION BY activity.request_id ORDER BY activity.id) AS wait_time
        FROM spend_requests request JOIN spend_activities activity ON activity.request_id = request.id
        WHERE request.entity_id = ANY(entity_ids) AND request.date BETWEEN from_date AND to_date
            AND request.status <> 'draft' AND activity.kind IN ('submitted', 'restarted', 'signed_off', 'approved')
    ) step
    WHERE kind IN ('signed_off', 'approved')
$$;
