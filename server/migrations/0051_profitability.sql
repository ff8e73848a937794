-- The part of revenue whose lines have a quantity. Only that part has a unit price.
ALTER TABLE dimension_period_totals ADD COLUMN priced_revenue numeric NOT NULL DEFAULT 0;

-- Overhead that reports spread over a dimension's rows. A pool posts nothing.
CREATE TABLE overhead_pools (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    name text NOT NULL,
    driver text NOT NULL CHECK (driver IN ('revenue', 'direct_cost', 'labor_hours', 'quantity', 'fixed')),
    share_dimension text CHECK (share_dimension IN ('customer', 'job', 'product', 'class')),
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    CONSTRAINT overhead_pools_unique_name UNIQUE (entity_id, name),
    CHECK ((driver = 'fixed') = (share_dimension IS NOT NULL)),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

CREATE TABLE overhead_pool_accounts (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    pool_id uuid NOT NULL,
    -- An account is in one pool at most, so that no cost is allocated twice.
    account_id uuid PRIMARY KEY,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, pool_id) REFERENCES overhead_pools (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id) ON DELETE CASCADE
);
CREATE INDEX overhead_pool_accounts_by_pool ON overhead_pool_accounts (pool_id);

CREATE TABLE overhead_pool_shares (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    pool_id uuid NOT NULL,
    -- A record of the pool's share_dimension.
    value_id uuid NOT NULL,
    percent numeric NOT NULL CHECK (percent > 0 AND percent <= 100),
    PRIMARY KEY (pool_id, value_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, pool_id) REFERENCES overhead_pools (entity_id, id) ON DELETE CASCADE
);

-- The lines that a reclassifying entry has cancelled: each original line, and the entry's own line that offsets it.
-- A row counts only while that entry is not void.
CREATE TABLE reclassified_lines (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    line_id uuid PRIMARY KEY,
    entry_id uuid NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id) ON DELETE CASCADE
);

-- Income and expense lines, with whether a reclassification can move them.
CREATE VIEW profit_line_details AS
    SELECT line.*, entry.source, entry.source_id, coalesce(line.memo, entry.memo) AS description,
        reclassification.id AS reclassification_id, reclassification.number AS reclassification_number,
        CASE
            WHEN reclassification.id = line.entry_id THEN 'offset'
            WHEN reclassification.id IS NOT NULL THEN 'assigned'
            WHEN entry.reversed_entry_id IS NOT NULL THEN 'reversal'
            WHEN EXISTS (SELECT FROM journal_entries WHERE reversed_entry_id = entry.id) THEN 'reversed'
            WHEN account.system_role IN ('job_labor', 'labor_absorbed') THEN 'labor'
            ELSE 'open'
        END AS state
    FROM journal_lines line
    JOIN accounts account ON account.id = line.account_id AND account.type IN ('income', 'expense')
    JOIN journal_entries entry ON entry.id = line.entry_id
    LEFT JOIN reclassified_lines reclassified ON reclassified.line_id = line.id
    LEFT JOIN journal_entries reclassification
        ON reclassification.id = reclassified.entry_id AND reclassification.status = 'posted';

CREATE TABLE profitability_views (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
    name text NOT NULL,
    settings jsonb NOT NULL,
    CONSTRAINT profitability_views_unique_name UNIQUE (organization_id, name)
);
