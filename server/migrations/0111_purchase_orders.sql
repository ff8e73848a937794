CREATE TABLE purchase_orders (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    number text NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'sent', 'partial', 'received', 'closed')),
    vendor_id uuid NOT NULL,
    -- Where the goods are expected.
    warehouse_id uuid,
    purchase_request_id uuid,
    -- The request that asks for, or holds, the approval of the order's present content.
    approval_request_id uuid UNIQUE,
    date date NOT NULL,
    expected_date date,
    currency text NOT NULL,
    fx_rate numeric NOT NULL CHECK (fx_rate > 0),
    notes text,
    total numeric NOT NULL CHECK (total >= 0),
    created_by uuid NOT NULL REFERENCES users,
    version integer NOT NULL,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, number),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, vendor_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, warehouse_id) REFERENCES warehouses (entity_id, id),
    FOREIGN KEY (entity_id, purchase_request_id) REFERENCES spend_requests (entity_id, id),
    FOREIGN KEY (entity_id, approval_request_id) REFERENCES spend_requests (entity_id, id)
);
CREATE INDEX ON purchase_orders (entity_id, date, id);
CREATE INDEX ON purchase_orders (purchase_request_id) WHERE purchase_request_id IS NOT NULL;

CREATE TABLE purchase_order_lines (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    order_id uuid NOT NULL,
    line_number integer NOT NULL,
    description text NOT NULL,
    product_id uuid,
    -- The account whose budget the line commits. A line that is not stocked also posts to it when it is received.
    account_id uuid NOT NULL,
    job_id uuid,
    class_id uuid,
    quantity numeric NOT NULL CHECK (quantity > 0),
    unit_cost numeric NOT NULL CHECK (unit_cost >= 0),
    received_quantity numeric NOT NULL CHECK (received_quantity >= 0),
    -- What a sent order still expects, and its cost in the base currency. Both are zero in a draft or closed order.
    outstanding_quantity numeric NOT NULL,
    committed_amount numeric NOT NULL,
    UNIQUE (id, entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, order_id) REFERENCES purchase_orders (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, job_id) REFERENCES jobs (entity_id, id),
    FOREIGN KEY (entity_id, class_id) REFERENCES classes (entity_id, id)
);
CREATE INDEX ON purchase_order_lines (order_id, line_number);
CREATE INDEX ON purchase_order_lines (product_id);
CREATE INDEX ON purchase_order_lines (entity_id, product_id) WHERE outstanding_quantity > 0;
CREATE INDEX ON purchase_order_lines (entity_id, account_id) WHERE committed_amount > 0;

CREATE OR REPLACE VIEW commitments AS
    SELECT line.entity_id, line.request_id AS record_id, request.date, line.account_id, line.job_id,
        line.committed_amount AS amount
    FROM spend_lines line JOIN spend_requests request ON request.id = line.request_id
    WHERE line.committed_amount > 0
    UNION ALL
    SELECT line.entity_id, line.order_id, purchase.date, line.account_id, line.job_id, line.committed_amount
    FROM purchase_order_lines line JOIN purchase_orders purchase ON purchase.id = line.order_id
    WHERE line.committed_amount > 0;

-- Whatever moves stock other than an invoice or a credit note.
CREATE TABLE stock_operations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('opening', 'receipt', 'vendor_return', 'job_issue', 'transfer', 'count')),
    number text NOT NULL,
    is_void boolean NOT NULL DEFAULT false,
    date date NOT NULL,
    -- NULL only on a receipt or return with no stocked line.
    warehouse_id uuid,
    destination_warehouse_id uuid,
    job_id uuid,
    order_id uuid,
    note text,
    -- The sum of its lines' values.
    value numeric NOT NULL,
    -- NULL when no account changed.
    entry_id uuid,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, number),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, warehouse_id) REFERENCES warehouses (entity_id, id),
    FOREIGN KEY (entity_id, destination_warehouse_id) REFERENCES warehouses (entity_id, id),
    FOREIGN KEY (entity_id, job_id) REFERENCES jobs (entity_id, id),
    FOREIGN KEY (entity_id, order_id) REFERENCES purchase_orders (entity_id, id),
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id)
);
CREATE INDEX ON stock_operations (entity_id, date, id);
CREATE INDEX ON stock_operations (order_id) WHERE order_id IS NOT NULL;

CREATE TABLE stock_operation_lines (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    operation_id uuid NOT NULL,
    line_number integer NOT NULL,
    product_id uuid,
    order_line_id uuid,
    quantity numeric NOT NULL CHECK (quantity >= 0),
    -- On a count, the quantity in the books.
    expected_quantity numeric,
    -- In the base currency. Negative only for a count's loss.
    value numeric NOT NULL,
    -- On a receipt, the sums of the line's accruals. Negative while returned goods wait for the vendor's credit.
    unbilled_quantity numeric NOT NULL DEFAULT 0,
    unbilled_value numeric NOT NULL DEFAULT 0,
    UNIQUE (id, entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, operation_id) REFERENCES stock_operations (entity_id, id),
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, order_line_id) REFERENCES purchase_order_lines (entity_id, id)
);
CREATE INDEX ON stock_operation_lines (operation_id, line_number);
CREATE INDEX ON stock_operation_lines (order_line_id) WHERE order_line_id IS NOT NULL;
CREATE INDEX ON stock_operation_lines (entity_id) WHERE unbilled_quantity <> 0;

-- The subledger of Goods received not invoiced. Each row mirrors its share of a line on that account with the same date.
CREATE TABLE receipt_accruals (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    receipt_line_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('receipt', 'return', 'bill')),
    -- The operation, bill or vendor credit.
    source_id uuid NOT NULL,
    -- False for a row that was reversed, and for its reversal.
    is_current boolean NOT NULL,
    date date NOT NULL,
    -- Both are positive when the liability grows.
    quantity numeric NOT NULL,
    value numeric NOT NULL,
    -- What a bill added to the cost of the goods.
    variance numeric NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, receipt_line_id) REFERENCES stock_operation_lines (entity_id, id)
);
CREATE INDEX ON receipt_accruals (receipt_line_id);
CREATE INDEX ON receipt_accruals (source_id);
CREATE INDEX ON receipt_accruals (entity_id, date) INCLUDE (receipt_line_id, quantity, value);

-- Works back from today's balances, so that it reads only open lines and later accruals.
CREATE FUNCTION list_unbilled_receipts(entity_ids uuid[], as_of date)
RETURNS TABLE (receipt_line_id uuid, quantity numeric, value numeric)
LANGUAGE sql STABLE AS $$
    SELECT id, sum(quantity), sum(value)
    FROM (
        SELECT id, unbilled_quantity AS quantity, unbilled_value AS value FROM stock_operation_lines
        WHERE entity_id = ANY(entity_ids) AND unbilled_quantity <> 0
        UNION ALL
        SELECT receipt_line_id, -quantity, -value FROM receipt_accruals WHERE entity_id = ANY(entity_ids) AND date > as_of
    ) parts
    GROUP BY id HAVING sum(value) <> 0
$$;

-- The row appears with the first change.
CREATE TABLE match_tolerances (
    entity_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    price_percent numeric NOT NULL CHECK (price_percent BETWEEN 0 AND 100),
    quantity_percent numeric NOT NULL CHECK (quantity_percent BETWEEN 0 AND 100),
    version integer NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id)
);

-- The warehouse that an invoice issues from, or that a credit note returns goods to.
ALTER TABLE documents
    ADD COLUMN warehouse_id uuid,
    ADD FOREIGN KEY (entity_id, warehouse_id) REFERENCES warehouses (entity_id, id);

ALTER TABLE document_lines
    ADD COLUMN order_line_id uuid,
    ADD FOREIGN KEY (entity_id, order_line_id) REFERENCES purchase_order_lines (entity_id, id);
CREATE INDEX ON document_lines (order_line_id) WHERE order_line_id IS NOT NULL;

ALTER TABLE invoice_mailings
    ALTER COLUMN document_id DROP NOT NULL,
    ADD COLUMN order_id uuid,
    ADD CHECK (num_nulls(document_id, order_id) = 1),
    ADD FOREIGN KEY (entity_id, order_id) REFERENCES purchase_orders (entity_id, id) ON DELETE CASCADE;
