-- An archived entity takes no postings, and stays in every report.
ALTER TABLE entities ADD COLUMN archived_on date;

-- The code under which an account consolidates, where that is not its own.
ALTER TABLE accounts ADD COLUMN group_code text;

-- Entries that exist only in the consolidation, in the group currency. They change no entity's books.
CREATE TABLE consolidation_adjustments (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
    number integer NOT NULL,
    date date NOT NULL,
    memo text NOT NULL,
    status text NOT NULL CHECK (status IN ('posted', 'void')),
    UNIQUE (organization_id, id),
    UNIQUE (organization_id, number)
);

CREATE TABLE consolidation_adjustment_lines (
    organization_id uuid NOT NULL,
    adjustment_id uuid NOT NULL,
    line_number integer NOT NULL,
    entity_id uuid NOT NULL,
    account_id uuid NOT NULL,
    -- Positive for a debit.
    amount numeric NOT NULL CHECK (amount <> 0),
    PRIMARY KEY (adjustment_id, line_number),
    FOREIGN KEY (organization_id, adjustment_id) REFERENCES consolidation_adjustments (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id) ON DELETE CASCADE
);
