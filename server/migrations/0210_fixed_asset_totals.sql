-- A summary of fixed_asset_movements. Depreciation falls on month ends, so a month's charges share a few rows.
CREATE TABLE fixed_asset_totals (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    date date NOT NULL,
    asset_account_id uuid NOT NULL,
    accumulated_account_id uuid NOT NULL,
    kind text NOT NULL,
    cost numeric NOT NULL,
    accumulated numeric NOT NULL,
    PRIMARY KEY (entity_id, date, asset_account_id, accumulated_account_id, kind),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, asset_account_id) REFERENCES accounts (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, accumulated_account_id) REFERENCES accounts (entity_id, id) ON DELETE CASCADE
);

-- The same totals by ledger account, as debits less credits.
CREATE VIEW fixed_asset_account_totals AS
    SELECT entity_id, date, account_id, net_debit FROM fixed_asset_totals,
        LATERAL (VALUES (asset_account_id, cost), (accumulated_account_id, -accumulated)) side (account_id, net_debit);

-- Only inserts matter: a movement is offset by another and never changed, and an asset keeps its two accounts.
CREATE FUNCTION add_fixed_asset_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO fixed_asset_totals AS totals
    SELECT movement.organization_id, movement.entity_id, date, asset_account_id, accumulated_account_id, kind,
        sum(movement.cost), sum(movement.accumulated)
    FROM inserted_movements movement JOIN fixed_assets asset ON asset.id = asset_id GROUP BY 1, 2, 3, 4, 5, 6
    ON CONFLICT (entity_id, date, asset_account_id, accumulated_account_id, kind)
    DO UPDATE SET cost = totals.cost + excluded.cost, accumulated = totals.accumulated + excluded.accumulated;
    RETURN NULL;
END $$;
CREATE TRIGGER fixed_asset_movements_totals AFTER INSERT ON fixed_asset_movements
    REFERENCING NEW TABLE AS inserted_movements FOR EACH STATEMENT EXECUTE FUNCTION add_fixed_asset_totals();

INSERT INTO fixed_asset_totals
SELECT movement.organization_id, movement.entity_id, date, asset_account_id, accumulated_account_id, kind,
    sum(movement.cost), sum(movement.accumulated)
FROM fixed_asset_movements movement JOIN fixed_assets asset ON asset.id = asset_id GROUP BY 1, 2, 3, 4, 5, 6;
