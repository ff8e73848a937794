-- The part of a movement that belongs to one lot. Positive for units that enter the warehouse.
CREATE TABLE lot_movements (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    movement_id uuid NOT NULL,
    lot_id uuid NOT NULL,
    quantity numeric NOT NULL,
    PRIMARY KEY (movement_id, lot_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, movement_id) REFERENCES stock_movements (entity_id, id)
);
CREATE INDEX ON lot_movements (lot_id);

-- An existing movement of several lots does not say what each gave, so it is entered with what remains of each.
INSERT INTO lot_movements
SELECT movement.organization_id, movement.entity_id, movement.id, lot_id,
    CASE WHEN count(*) OVER (PARTITION BY movement.id) = 1 THEN movement.quantity ELSE sum(part.quantity) END
FROM (
    SELECT movement_id, lot_id, remaining_quantity AS quantity FROM cost_layers
    UNION ALL
    SELECT movement_id, lot_id, -quantity FROM layer_consumptions
) part JOIN stock_movements movement ON movement.id = movement_id
GROUP BY movement.id, lot_id;

-- The side of a transfer that leaves has no consumption, and mirrors the side that enters.
INSERT INTO lot_movements
SELECT outbound.organization_id, outbound.entity_id, outbound.id, lot_id, -part.quantity
FROM stock_movements outbound
JOIN stock_movements inbound ON (inbound.source_id, inbound.product_id) = (outbound.source_id, outbound.product_id)
JOIN lot_movements part ON part.movement_id = inbound.id
WHERE outbound.kind = 'transfer' AND outbound.quantity < 0;

-- What a bill, or its reversal, adds to the cost of each unit of a lot from `date` on.
CREATE TABLE lot_cost_changes (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    lot_id uuid NOT NULL,
    date date NOT NULL,
    unit_amount numeric NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, lot_id) REFERENCES stock_operation_lines (entity_id, id)
);
CREATE INDEX ON lot_cost_changes (lot_id, date);

INSERT INTO lot_cost_changes
SELECT accrual.id, accrual.organization_id, accrual.entity_id, receipt_line_id, date, round(variance / lot.quantity, 12)
FROM receipt_accruals accrual, LATERAL (
    SELECT sum(quantity) AS quantity FROM receipt_accruals
    WHERE receipt_line_id = accrual.receipt_line_id AND kind <> 'bill' AND id < accrual.id
) lot
WHERE variance <> 0 AND lot.quantity > 0 AND EXISTS (SELECT FROM lot_movements WHERE lot_id = receipt_line_id);

-- A deferral is a pair of rows that sum to zero. It holds a price difference on the account until the date of its movement.
ALTER TABLE receipt_accruals
    DROP CONSTRAINT receipt_accruals_kind_check,
    ADD CHECK (kind IN ('receipt', 'return', 'bill', 'deferral'));
