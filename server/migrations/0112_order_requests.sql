-- An order's request is left out of the spend reports like a bill's: it stays approved whatever becomes of the order.
CREATE OR REPLACE FUNCTION list_spend_report_lines(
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
        AND request.type NOT IN ('bill', 'order') AND request.status IN ('submitted', 'approved', 'paid') AND counted.amount > 0
$$;
