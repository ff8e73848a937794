-- Existing products become services.
ALTER TABLE products
    ADD COLUMN kind text NOT NULL DEFAULT 'service' CHECK (kind IN ('stocked', 'service')),
    ADD COLUMN unit text,
    ADD COLUMN price numeric CHECK (price >= 0),
    ADD COLUMN purchase_cost numeric CHECK (purchase_cost >= 0),
    ADD COLUMN reorder_point numeric CHECK (reorder_point >= 0),
    ADD COLUMN income_account_id uuid,
    ADD COLUMN cogs_account_id uuid,
    ADD COLUMN inventory_account_id uuid,
    ADD CHECK (kind = 'service' OR (cogs_account_id IS NOT NULL AND inventory_account_id IS NOT NULL)),
    ADD FOREIGN KEY (entity_id, income_account_id) REFERENCES accounts (entity_id, id),
    ADD FOREIGN KEY (entity_id, cogs_account_id) REFERENCES accounts (entity_id, id),
    ADD FOREIGN KEY (entity_id, inventory_account_id) REFERENCES accounts (entity_id, id);

CREATE TABLE warehouses (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    name text NOT NULL,
    code text,
    active boolean NOT NULL DEFAULT true,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, code),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id)
);

-- Every change of quantity or value, in the base currency. Each mirrors its share of a line on an inventory account
-- with the same date, which is why the valuation equals those accounts on any date.
CREATE TABLE stock_movements (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    product_id uuid NOT NULL,
    warehouse_id uuid NOT NULL,
    date date NOT NULL,
    kind text NOT NULL,
    state text NOT NULL CHECK (state IN ('posted', 'reversed', 'reversal')),
    -- Both are positive for stock that enters.
    quantity numeric NOT NULL,
    value numeric NOT NULL,
    source_type text NOT NULL CHECK (source_type IN ('invoice', 'bill', 'operation')),
    source_id uuid NOT NULL,
    source_number text NOT NULL,
    -- The other side of the entry, with its dimensions. A transfer has none.
    offset_account_id uuid,
    customer_id uuid,
    job_id uuid,
    class_id uuid,
    UNIQUE (id, entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, warehouse_id) REFERENCES warehouses (entity_id, id),
    FOREIGN KEY (entity_id, offset_account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, customer_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, job_id) REFERENCES jobs (entity_id, id),
    FOREIGN KEY (entity_id, class_id) REFERENCES classes (entity_id, id)
);
CREATE INDEX ON stock_movements (product_id, date, id) INCLUDE (warehouse_id, kind, quantity, value);
CREATE INDEX ON stock_movements (entity_id, date) INCLUDE (product_id, warehouse_id, kind, quantity, value);
CREATE INDEX stock_movements_issues ON stock_movements (product_id, warehouse_id, date) WHERE quantity < 0 AND state = 'posted';
CREATE INDEX ON stock_movements (source_id);

-- A layer never grows: stock that is transferred or returned forms a new layer of the same lot.
CREATE TABLE cost_layers (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    product_id uuid NOT NULL,
    warehouse_id uuid NOT NULL,
    movement_id uuid NOT NULL,
    -- The operation line that first brought these units into the books, and its date, which is their FIFO position.
    lot_id uuid NOT NULL,
    date date NOT NULL,
    -- When the units entered this warehouse. An earlier issue cannot consume them.
    entry_date date NOT NULL,
    remaining_quantity numeric NOT NULL CHECK (remaining_quantity >= 0),
    remaining_value numeric NOT NULL CHECK (remaining_value >= 0),
    CHECK (remaining_quantity > 0 OR remaining_value = 0),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, warehouse_id) REFERENCES warehouses (entity_id, id),
    FOREIGN KEY (entity_id, movement_id) REFERENCES stock_movements (entity_id, id)
);
CREATE INDEX ON cost_layers (product_id, warehouse_id, date, lot_id, id) WHERE remaining_quantity > 0;
CREATE INDEX ON cost_layers (lot_id) WHERE remaining_quantity > 0;

-- What a movement took from a layer, less what has come back since.
CREATE TABLE layer_consumptions (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    movement_id uuid NOT NULL,
    -- The invoice or operation whose return or void restores these units.
    owner_id uuid NOT NULL,
    lot_id uuid NOT NULL,
    layer_date date NOT NULL,
    quantity numeric NOT NULL CHECK (quantity >= 0),
    value numeric NOT NULL CHECK (value >= 0),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, movement_id) REFERENCES stock_movements (entity_id, id)
);
CREATE INDEX ON layer_consumptions (owner_id);
CREATE INDEX ON layer_consumptions (lot_id);

-- The sums of all movements.
CREATE TABLE stock_levels (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    product_id uuid NOT NULL,
    warehouse_id uuid NOT NULL,
    quantity numeric NOT NULL,
    value numeric NOT NULL,
    PRIMARY KEY (product_id, warehouse_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, warehouse_id) REFERENCES warehouses (entity_id, id)
) WITH (fillfactor = 80);
CREATE INDEX ON stock_levels (entity_id);

-- The sums of all movements up to the end of each month that has one. `month` is its first day.
CREATE TABLE stock_month_balances (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    product_id uuid NOT NULL,
    warehouse_id uuid NOT NULL,
    month date NOT NULL,
    quantity numeric NOT NULL,
    value numeric NOT NULL,
    PRIMARY KEY (product_id, warehouse_id, month),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, warehouse_id) REFERENCES warehouses (entity_id, id)
) WITH (fillfactor = 80);

-- Stock at the end of `as_of`: the last whole month's balance and the movements since.
CREATE FUNCTION list_stock_balances(entity_ids uuid[], as_of date)
RETURNS TABLE (product_id uuid, warehouse_id uuid, quantity numeric, value numeric)
LANGUAGE sql STABLE AS $$
    SELECT product_id, warehouse_id, sum(quantity), sum(value)
    FROM (
        SELECT level.product_id, level.warehouse_id, balance.quantity, balance.value
        FROM stock_levels level CROSS JOIN LATERAL (
            SELECT quantity, value FROM stock_month_balances
            WHERE product_id = level.product_id AND warehouse_id = level.warehouse_id
                AND month < date_trunc('month', (as_of + 1)::timestamp)::date
            ORDER BY month DESC LIMIT 1
        ) balance
        WHERE level.entity_id = ANY(entity_ids)
        UNION ALL
        SELECT product_id, warehouse_id, quantity, value FROM stock_movements
        WHERE entity_id = ANY(entity_ids) AND date BETWEEN date_trunc('month', (as_of + 1)::timestamp)::date AND as_of
    ) parts
    GROUP BY product_id, warehouse_id
$$;
