-- Budgets are in the entity's base currency. budget_cost is the sum of the three categories when any of them is set.
ALTER TABLE jobs
    ADD COLUMN budget_revenue numeric CHECK (budget_revenue >= 0),
    ADD COLUMN budget_labor numeric CHECK (budget_labor >= 0),
    ADD COLUMN budget_materials numeric CHECK (budget_materials >= 0),
    ADD COLUMN budget_expenses numeric CHECK (budget_expenses >= 0),
    ADD COLUMN budget_cost numeric CHECK (budget_cost >= 0);

CREATE INDEX dimension_period_totals_by_job ON dimension_period_totals (value_id, month) WHERE dimension = 'job';

-- Each job's figures over all dates.
CREATE VIEW job_actuals AS
    SELECT job.id AS job_id, total.revenue, total.cost, coalesce(total.cost > job.budget_cost, false) AS is_over_budget
    FROM jobs job, LATERAL (
        SELECT coalesce(sum(revenue), 0) AS revenue, coalesce(sum(labor + cost_of_sales + other_costs), 0) AS cost
        FROM dimension_period_totals WHERE dimension = 'job' AND value_id = job.id
    ) total;

-- The budget category of each income and expense account, matching the columns of profit_lines.
CREATE VIEW job_account_categories AS
    SELECT id AS account_id, code, name, system_role,
        CASE WHEN type = 'income' THEN 'revenue' WHEN subtype = 'direct_labor' THEN 'labor'
            WHEN subtype = 'cost_of_sales' THEN 'materials' ELSE 'expenses' END AS category
    FROM accounts WHERE type IN ('income', 'expense');

-- What an hour of a member's time costs an entity, in its base currency.
CREATE TABLE cost_rates (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    rate numeric NOT NULL CHECK (rate > 0),
    PRIMARY KEY (entity_id, user_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

CREATE TABLE time_entries (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    job_id uuid NOT NULL,
    date date NOT NULL,
    hours numeric NOT NULL CHECK (hours > 0 AND hours <= 24),
    cost_rate numeric NOT NULL CHECK (cost_rate > 0),
    -- The member typed the rate while they had no cost rate, so it is no secret from them.
    is_rate_self_entered boolean NOT NULL,
    billable boolean NOT NULL,
    note text,
    -- The latest posting. It is void once the time entry is deleted.
    journal_entry_id uuid NOT NULL,
    -- The row stays, because the posting and its reversal refer to it.
    deleted boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, job_id) REFERENCES jobs (entity_id, id),
    FOREIGN KEY (entity_id, journal_entry_id) REFERENCES journal_entries (entity_id, id)
);
CREATE INDEX time_entries_by_user ON time_entries (user_id, date, id) WHERE NOT deleted;
CREATE INDEX time_entries_by_job ON time_entries (job_id, date, id) WHERE NOT deleted;
CREATE INDEX time_entries_by_date ON time_entries (entity_id, date, id) WHERE NOT deleted;
