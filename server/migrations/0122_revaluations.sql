-- One run of the revaluation of an entity's month. A later run of the same month holds only the difference.
CREATE TABLE revaluations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    month date NOT NULL CHECK (extract(day FROM month) = 1),
    -- In the base currency, negative for a loss.
    gain numeric NOT NULL,
    -- Both are NULL when the changes cancel out on every account.
    entry_id uuid,
    reversal_entry_id uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (id, entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, reversal_entry_id) REFERENCES journal_entries (entity_id, id) ON DELETE CASCADE
);
CREATE INDEX revaluations_by_month ON revaluations (entity_id, month);

-- What a run added to the base amount of one document, bank account or intercompany balance.
CREATE TABLE revaluation_items (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    revaluation_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('invoice', 'bill', 'bank', 'intercompany')),
    -- The document, the bank's ledger account or the counterparty entity.
    record_id uuid NOT NULL,
    account_id uuid NOT NULL,
    currency text NOT NULL,
    -- Positive for a debit.
    base_amount numeric NOT NULL,
    PRIMARY KEY (revaluation_id, record_id, account_id, currency),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (revaluation_id, entity_id) REFERENCES revaluations (id, entity_id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id) ON DELETE CASCADE
);
