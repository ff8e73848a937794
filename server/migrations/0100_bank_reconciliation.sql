-- Amounts are in the bank account's currency, and positive for money in.

-- How the account's last CSV or XLSX statement was read.
ALTER TABLE bank_accounts ADD COLUMN import_settings jsonb;

CREATE TABLE bank_statements (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    bank_account_id uuid NOT NULL,
    file_name text,
    -- Set only when the stated balance agrees with the lines.
    closing_date date,
    closing_balance numeric,
    created_by uuid NOT NULL REFERENCES users (id),
    created_at timestamptz NOT NULL,
    UNIQUE (id, entity_id),
    CHECK ((closing_date IS NULL) = (closing_balance IS NULL)),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, bank_account_id) REFERENCES bank_accounts (entity_id, id)
);
CREATE INDEX ON bank_statements (bank_account_id, id);

CREATE TABLE reconciliations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    bank_account_id uuid NOT NULL,
    period_end date NOT NULL,
    statement_balance numeric NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'done')),
    finished_by uuid REFERENCES users (id),
    finished_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (bank_account_id, period_end),
    CHECK ((status = 'done') = (finished_at IS NOT NULL)),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, bank_account_id) REFERENCES bank_accounts (entity_id, id)
);
CREATE UNIQUE INDEX reconciliations_one_open ON reconciliations (bank_account_id) WHERE status = 'open';

-- Groups bank lines with journal lines of the same total. Deleting it unmatches both sides.
CREATE TABLE bank_matches (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    UNIQUE (id, entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

CREATE TABLE bank_lines (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    bank_account_id uuid NOT NULL,
    statement_id uuid NOT NULL,
    date date NOT NULL,
    amount numeric NOT NULL CHECK (amount <> 0),
    description text NOT NULL,
    reference text,
    -- The bank's identifier of the transaction.
    external_id text,
    match_id uuid,
    -- The pending expense whose posting will match the line.
    spend_request_id uuid,
    is_excluded boolean NOT NULL DEFAULT false,
    reconciliation_id uuid,
    CHECK (match_id IS NULL OR NOT is_excluded),
    CHECK (match_id IS NOT NULL OR reconciliation_id IS NULL),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, bank_account_id) REFERENCES bank_accounts (entity_id, id),
    FOREIGN KEY (entity_id, statement_id) REFERENCES bank_statements (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, match_id) REFERENCES bank_matches (entity_id, id) ON DELETE SET NULL (match_id),
    FOREIGN KEY (entity_id, spend_request_id) REFERENCES spend_requests (entity_id, id) ON DELETE SET NULL (spend_request_id),
    FOREIGN KEY (entity_id, reconciliation_id) REFERENCES reconciliations (entity_id, id)
);
CREATE INDEX ON bank_lines (bank_account_id, date, id);
CREATE INDEX bank_lines_unmatched ON bank_lines (bank_account_id, date, id) WHERE match_id IS NULL AND NOT is_excluded;
CREATE INDEX ON bank_lines (statement_id);
CREATE INDEX ON bank_lines (match_id) WHERE match_id IS NOT NULL;
CREATE UNIQUE INDEX ON bank_lines (spend_request_id) WHERE spend_request_id IS NOT NULL;
CREATE INDEX ON bank_lines (reconciliation_id) WHERE reconciliation_id IS NOT NULL;

-- A journal line that has reached the bank: through a match, or without one when it was cleared by hand.
CREATE TABLE bank_clearings (
    journal_line_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    bank_account_id uuid NOT NULL,
    -- These three repeat the journal line, which never changes.
    entry_id uuid NOT NULL,
    date date NOT NULL,
    amount numeric NOT NULL,
    match_id uuid,
    -- For a match, the first reconciliation that covers the dates of all its lines.
    reconciliation_id uuid,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, journal_line_id) REFERENCES journal_lines (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, bank_account_id) REFERENCES bank_accounts (entity_id, id),
    FOREIGN KEY (entity_id, match_id) REFERENCES bank_matches (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, reconciliation_id) REFERENCES reconciliations (entity_id, id)
);
CREATE INDEX bank_clearings_open ON bank_clearings (bank_account_id, date) WHERE reconciliation_id IS NULL;
CREATE INDEX ON bank_clearings (entry_id);
CREATE INDEX ON bank_clearings (match_id) WHERE match_id IS NOT NULL;
CREATE INDEX ON bank_clearings (reconciliation_id) WHERE reconciliation_id IS NOT NULL;

CREATE TABLE bank_rules (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    phrase text NOT NULL,
    direction text NOT NULL CHECK (direction IN ('in', 'out', 'any')),
    account_id uuid NOT NULL,
    customer_id uuid,
    job_id uuid,
    product_id uuid,
    class_id uuid,
    version integer NOT NULL DEFAULT 1,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, customer_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, job_id) REFERENCES jobs (entity_id, id),
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, class_id) REFERENCES classes (entity_id, id)
);
CREATE INDEX ON bank_rules (entity_id, id);

-- The journal lines that move a bank account's money. A revaluation moves none.
CREATE VIEW bank_ledger_lines AS
    SELECT bank.id AS bank_account_id, line.id, line.entry_id, line.entry_number, line.date, movement.amount,
        coalesce(entry.memo, line.memo) AS memo, entry.reference, entry.source, entry.source_id, entry.party_id,
        -- The date from which a void entry and its reversal cancel out.
        CASE
            WHEN entry.status = 'void' THEN (SELECT date FROM journal_entries WHERE reversed_entry_id = entry.id)
            WHEN entry.reversed_entry_id IS NOT NULL THEN
                (SELECT entry.date FROM journal_entries WHERE id = entry.reversed_entry_id AND status = 'void')
        END AS void_date,
        clearing.journal_line_id IS NOT NULL AS is_cleared, clearing.match_id, clearing.reconciliation_id
    FROM bank_accounts bank
    JOIN accounts account ON account.id = bank.ledger_account_id
    JOIN journal_lines line ON line.account_id = bank.ledger_account_id
    CROSS JOIN LATERAL (SELECT CASE WHEN account.currency IS NULL THEN line.base_amount ELSE line.amount END) movement (amount)
    JOIN journal_entries entry ON entry.id = line.entry_id
    LEFT JOIN bank_clearings clearing ON clearing.journal_line_id = line.id
    WHERE movement.amount <> 0;
