-- Monthly summaries of journal_lines in the base currency. `month` is the first day of the month.

CREATE TABLE account_period_totals (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    month date NOT NULL,
    account_id uuid NOT NULL,
    counterparty_entity_id uuid,
    -- Both are zero or positive.
    debit numeric NOT NULL,
    credit numeric NOT NULL,
    UNIQUE NULLS NOT DISTINCT (entity_id, month, account_id, counterparty_entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id)
) WITH (fillfactor = 80);
CREATE INDEX account_period_totals_by_account ON account_period_totals (account_id, month);

CREATE TABLE dimension_period_totals (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    dimension text NOT NULL CHECK (dimension IN ('customer', 'job', 'product', 'class')),
    month date NOT NULL,
    -- NULL is Unassigned, so each dimension sums to net income.
    value_id uuid,
    counterparty_entity_id uuid,
    revenue numeric NOT NULL,
    cost_of_sales numeric NOT NULL,
    labor numeric NOT NULL,
    other_costs numeric NOT NULL,
    quantity numeric NOT NULL,
    UNIQUE NULLS NOT DISTINCT (entity_id, dimension, month, value_id, counterparty_entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
) WITH (fillfactor = 80);

-- The views define what a line contributes to each summary. Posting, rebuilding, the summary check and
-- reports over partial months all read them.

CREATE VIEW account_lines AS
    SELECT organization_id, entity_id, entry_id, date, date - extract(day FROM date)::integer + 1 AS month,
        account_id, counterparty_entity_id, greatest(base_amount, 0) AS debit, greatest(-base_amount, 0) AS credit
    FROM journal_lines;

-- Income and expense lines. Revenue is all income and the costs are positive, so
-- revenue - cost_of_sales - labor - other_costs is net income. Quantity is the units sold, net of returns.
CREATE VIEW profit_lines AS
    SELECT line.id, line.organization_id, line.entity_id, line.entry_id, line.date,
        line.date - extract(day FROM line.date)::integer + 1 AS month,
        line.account_id, line.customer_id, line.job_id, line.product_id, line.class_id, line.counterparty_entity_id,
        CASE WHEN account.type = 'income' THEN -line.base_amount ELSE 0 END AS revenue,
        CASE WHEN account.subtype = 'cost_of_sales' THEN line.base_amount ELSE 0 END AS cost_of_sales,
        CASE WHEN account.subtype = 'direct_labor' THEN line.base_amount ELSE 0 END AS labor,
        CASE WHEN account.type = 'expense' AND account.subtype NOT IN ('cost_of_sales', 'direct_labor')
            THEN line.base_amount ELSE 0 END AS other_costs,
        CASE WHEN account.type = 'income' THEN -sign(line.base_amount) * coalesce(line.quantity, 0) ELSE 0 END AS quantity
    FROM journal_lines line
    JOIN accounts account ON account.id = line.account_id AND account.entity_id = line.entity_id
    WHERE account.type IN ('income', 'expense');

-- profit_lines once for each dimension.
CREATE VIEW dimension_lines AS
    SELECT line.*, key.dimension, key.value_id
    FROM profit_lines line
    CROSS JOIN LATERAL (
        VALUES ('customer', customer_id), ('job', job_id), ('product', product_id), ('class', class_id)
    ) key (dimension, value_id);
