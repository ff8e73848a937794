CREATE TABLE intercompany_transactions (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
    -- Sequential within the organization, since it appears in several entities' books.
    number integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('loan', 'recharge', 'sale', 'shared_cost', 'settlement')),
    status text NOT NULL CHECK (status IN ('posted', 'void')),
    date date NOT NULL,
    currency text NOT NULL,
    -- Of a shared cost, this includes the share that its payer keeps.
    amount numeric NOT NULL CHECK (amount > 0),
    memo text,
    UNIQUE (organization_id, id),
    UNIQUE (organization_id, number)
);
CREATE INDEX intercompany_transactions_by_date ON intercompany_transactions (organization_id, date, id);

-- One entity's part of a transaction. Position 0 is the entity that lends, charges or pays.
CREATE TABLE intercompany_sides (
    organization_id uuid NOT NULL,
    transaction_id uuid NOT NULL,
    position integer NOT NULL,
    entity_id uuid NOT NULL,
    amount numeric NOT NULL,
    entry_id uuid NOT NULL,
    PRIMARY KEY (transaction_id, position),
    UNIQUE (entity_id, transaction_id),
    FOREIGN KEY (organization_id, transaction_id) REFERENCES intercompany_transactions (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id) ON DELETE CASCADE
);

-- The shape in which the write path finds the entities to lock for a record.
CREATE VIEW intercompany_transaction_entities AS
    SELECT transaction_id AS id, organization_id, entity_id FROM intercompany_sides;

-- A monthly summary of the journal lines that name a counterparty. Unlike account_period_totals it keeps the lines'
-- own currency, in which the two sides are matched. Both amounts are debits less credits.
CREATE TABLE intercompany_period_totals (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    month date NOT NULL,
    account_id uuid NOT NULL,
    counterparty_entity_id uuid NOT NULL,
    currency text NOT NULL,
    amount numeric NOT NULL,
    base_amount numeric NOT NULL,
    PRIMARY KEY (entity_id, month, account_id, counterparty_entity_id, currency),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id) ON DELETE CASCADE
) WITH (fillfactor = 80);

CREATE VIEW intercompany_lines AS
    SELECT organization_id, entity_id, entry_id, date, date - extract(day FROM date)::integer + 1 AS month,
        account_id, counterparty_entity_id, currency, amount, base_amount
    FROM journal_lines WHERE counterparty_entity_id IS NOT NULL;
CREATE INDEX journal_lines_with_counterparty ON journal_lines (entity_id, date)
    INCLUDE (account_id, counterparty_entity_id, currency, amount, base_amount) WHERE counterparty_entity_id IS NOT NULL;

INSERT INTO intercompany_period_totals
SELECT organization_id, entity_id, month, account_id, counterparty_entity_id, currency, sum(amount), sum(base_amount)
FROM intercompany_lines GROUP BY 1, 2, 3, 4, 5, 6;
