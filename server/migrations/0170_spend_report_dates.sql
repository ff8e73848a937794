-- Lines and activities carry their request's date, so that a report reads only those of its range. The foreign keys keep
-- it equal to the request's.
ALTER TABLE spend_requests ADD UNIQUE (id, entity_id, date);

ALTER TABLE spend_lines ADD COLUMN request_date date;
UPDATE spend_lines SET request_date = request.date FROM spend_requests request WHERE request.id = request_id;
ALTER TABLE spend_lines
    ALTER COLUMN request_date SET NOT NULL,
    DROP CONSTRAINT spend_lines_entity_id_request_id_fkey,
    ADD FOREIGN KEY (entity_id, request_id, request_date) REFERENCES spend_requests (entity_id, id, date)
        ON UPDATE CASCADE ON DELETE CASCADE;
CREATE INDEX spend_lines_for_reports ON spend_lines (entity_id, request_date)
    INCLUDE (request_id, account_id, job_id, base_amount, committed_amount);

DROP INDEX spend_activities_of_approvals;
ALTER TABLE spend_activities ADD COLUMN request_date date;
UPDATE spend_activities SET request_date = request.date FROM spend_requests request WHERE request.id = request_id;
ALTER TABLE spend_activities
    ALTER COLUMN request_date SET NOT NULL,
    DROP CONSTRAINT spend_activities_entity_id_request_id_fkey,
    ADD FOREIGN KEY (entity_id, request_id, request_date) REFERENCES spend_requests (entity_id, id, date)
        ON UPDATE CASCADE ON DELETE CASCADE;
CREATE INDEX spend_activities_of_approvals ON spend_activities (entity_id, request_date)
    INCLUDE (id, request_id, user_id, wait_time) WHERE wait_time IS NOT NULL;

DROP INDEX spend_requests_with_warnings;
CREATE INDEX spend_requests_with_warnings ON spend_requests (entity_id, date) INCLUDE (id, status, base_amount, group_amount)
    WHERE submission @? '$.flags[*] ? (@.kind != "receipt_matches" && @.kind != "near_budget")';

-- A withdrawn request is a draft again, and its earlier sign-offs do not count.
CREATE OR REPLACE FUNCTION list_approval_waits(entity_ids uuid[], from_date date, to_date date)
RETURNS TABLE (id uuid, request_id uuid, user_id uuid, wait_time interval)
LANGUAGE sql STABLE AS $$
    SELECT id, request_id, user_id, wait_time FROM spend_activities
    WHERE entity_id = ANY(entity_ids) AND request_date BETWEEN from_date AND to_date AND wait_time IS NOT NULL
        AND request_id NOT IN (
            SELECT id FROM spend_requests
            WHERE entity_id = ANY(entity_ids) AND status = 'draft' AND date BETWEEN from_date AND to_date)
$$;

-- `OFFSET 0` builds an account's key and label once, rather than for each of its lines.
CREATE OR REPLACE FUNCTION list_spend_report_lines(
    entity_ids uuid[], from_date date, to_date date, group_by text, group_decimal_count integer
) RETURNS TABLE (request_id uuid, group_key text, group_label text, stage text, amount numeric)
LANGUAGE sql STABLE AS $$
    SELECT request.id,
        coalesce(CASE group_by
            WHEN 'account' THEN account.key
            WHEN 'vendor' THEN 'name:' || lower(request.vendor_name)
            WHEN 'member' THEN request.payee_id::text
            WHEN 'job' THEN line.job_id::text
        END, 'none'),
        CASE group_by
            WHEN 'account' THEN account.label
            WHEN 'vendor' THEN request.vendor_name
            WHEN 'member' THEN coalesce(payee.name, payee.email)
            WHEN 'job' THEN job.name
        END,
        counted.stage,
        CASE WHEN group_decimal_count IS NULL OR request.group_amount = request.base_amount THEN counted.amount
            ELSE round(counted.amount * request.group_amount / request.base_amount, group_decimal_count) END
    FROM spend_requests request
    JOIN spend_lines line ON line.request_id = request.id
    LEFT JOIN (
        SELECT id, type || ':' || code AS key, code || ' ' || name AS label FROM accounts
        WHERE entity_id = ANY(entity_ids) OFFSET 0
    ) account ON account.id = line.account_id AND group_by = 'account'
    LEFT JOIN jobs job ON job.id = line.job_id
    LEFT JOIN users payee ON payee.id = request.payee_id
    CROSS JOIN LATERAL (
        SELECT CASE WHEN request.status = 'submitted' THEN 'pending'
                WHEN request.type = 'purchase' THEN 'committed' ELSE 'approved' END AS stage,
            CASE WHEN request.status <> 'submitted' AND request.type = 'purchase' THEN line.committed_amount
                ELSE line.base_amount END AS amount
    ) counted
    WHERE request.entity_id = ANY(entity_ids) AND request.date BETWEEN from_date AND to_date
        AND line.entity_id = ANY(entity_ids) AND line.request_date BETWEEN from_date AND to_date
        AND request.type NOT IN ('bill', 'order') AND request.status IN ('submitted', 'approved', 'paid') AND counted.amount > 0
$$;
