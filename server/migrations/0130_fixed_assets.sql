-- Amounts are in the entity's base currency. A month is stored as its first day.

CREATE TABLE fixed_assets (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    number text NOT NULL,
    name text NOT NULL,
    -- The user's own tag or serial number.
    code text,
    status text NOT NULL CHECK (status IN ('active', 'disposed', 'void')),
    cost numeric NOT NULL CHECK (cost > 0),
    salvage numeric NOT NULL CHECK (salvage >= 0),
    -- The day on which the cost enters the register.
    acquisition_date date NOT NULL,
    in_service_date date NOT NULL,
    life_months integer NOT NULL CHECK (life_months > 0),
    method text NOT NULL CHECK (method IN ('straight', 'declining')),
    asset_account_id uuid NOT NULL,
    accumulated_account_id uuid NOT NULL,
    expense_account_id uuid NOT NULL,
    class_id uuid,
    -- The journal line of the bill that bought the asset.
    bill_line_id uuid,
    -- These two summarize the asset's opening and depreciation movements that are not reversed.
    accumulated numeric NOT NULL DEFAULT 0,
    depreciated_through date,
    disposal_date date,
    disposal_proceeds numeric,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, number),
    CHECK (accumulated BETWEEN 0 AND cost - salvage),
    CHECK ((status = 'disposed') = (disposal_date IS NOT NULL)),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, asset_account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, accumulated_account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, expense_account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, class_id) REFERENCES classes (entity_id, id),
    FOREIGN KEY (entity_id, bill_line_id) REFERENCES journal_lines (entity_id, id)
);
CREATE UNIQUE INDEX fixed_assets_code_key ON fixed_assets (entity_id, lower(code)) WHERE status <> 'void';
CREATE INDEX fixed_assets_by_bill_line ON fixed_assets (bill_line_id) WHERE bill_line_id IS NOT NULL;

CREATE TABLE depreciation_runs (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    number text NOT NULL,
    -- The last month that the run covers.
    month date NOT NULL,
    status text NOT NULL CHECK (status IN ('posted', 'void')),
    total numeric NOT NULL,
    asset_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, number),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

-- Each change to an asset's cost or accumulated depreciation, with the date of its ledger lines. The register at any
-- date is the sum of these rows.
CREATE TABLE fixed_asset_movements (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('opening', 'addition', 'depreciation', 'disposal')),
    date date NOT NULL,
    -- The month that a charge is for, or the last month that opening depreciation covers.
    month date,
    cost numeric NOT NULL,
    accumulated numeric NOT NULL,
    -- NULL when another record, such as a bill, posted the amounts.
    entry_id uuid,
    run_id uuid,
    -- True on a reversed movement and on its reversal.
    is_reversed boolean NOT NULL DEFAULT false,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, asset_id) REFERENCES fixed_assets (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id),
    FOREIGN KEY (entity_id, run_id) REFERENCES depreciation_runs (entity_id, id)
);
CREATE UNIQUE INDEX fixed_asset_movements_one_charge ON fixed_asset_movements (asset_id, month)
    WHERE kind = 'depreciation' AND NOT is_reversed;
CREATE INDEX fixed_asset_movements_by_asset ON fixed_asset_movements (asset_id);
CREATE INDEX fixed_asset_movements_by_date ON fixed_asset_movements (entity_id, date);
CREATE INDEX fixed_asset_movements_by_entry ON fixed_asset_movements (entry_id);
CREATE INDEX fixed_asset_movements_by_run ON fixed_asset_movements (run_id);
