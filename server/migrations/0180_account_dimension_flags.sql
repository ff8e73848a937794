-- One bit for each dimension that has a value.
CREATE FUNCTION get_dimension_flags(customer_id uuid, job_id uuid, product_id uuid, class_id uuid) RETURNS integer
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN (customer_id IS NOT NULL)::integer + 2 * (job_id IS NOT NULL)::integer
        + 4 * (product_id IS NOT NULL)::integer + 8 * (class_id IS NOT NULL)::integer;

CREATE OR REPLACE VIEW account_lines AS
    SELECT organization_id, entity_id, entry_id, date, date - extract(day FROM date)::integer + 1 AS month,
        account_id, counterparty_entity_id, greatest(base_amount, 0) AS debit, greatest(-base_amount, 0) AS credit,
        get_dimension_flags(customer_id, job_id, product_id, class_id) AS dimension_flags
    FROM journal_lines;

-- The dimensions that any of the row's lines has. A ledger that is filtered by other dimensions need not read them.
ALTER TABLE account_period_totals ADD COLUMN dimension_flags integer NOT NULL DEFAULT 0;

UPDATE account_period_totals total SET dimension_flags = line.dimension_flags
FROM (
    SELECT account_id, month, counterparty_entity_id, bit_or(dimension_flags) AS dimension_flags
    FROM account_lines WHERE dimension_flags <> 0 GROUP BY 1, 2, 3
) line
WHERE total.account_id = line.account_id AND total.month = line.month
    AND total.counterparty_entity_id IS NOT DISTINCT FROM line.counterparty_entity_id;
