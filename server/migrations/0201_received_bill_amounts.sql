-- On the request of a bill: the value of the receipts that the line clears, which budgets do not count again.
ALTER TABLE spend_lines ADD COLUMN received_base_amount numeric NOT NULL DEFAULT 0;

UPDATE spend_lines line
SET received_base_amount = round(unbilled.value * least(billed.quantity / unbilled.quantity, 1), scale(line.base_amount))
FROM (
    SELECT request.id AS request_id, order_line_id, quantity,
        row_number() OVER (PARTITION BY request.id ORDER BY line_number) AS line_number
    FROM spend_requests request JOIN documents bill ON bill.approval_request_id = request.id
    JOIN document_lines ON document_id = bill.id
    WHERE request.status = 'submitted' AND net_amount + tax_amount <> 0
) billed, LATERAL (
    SELECT sum(unbilled_quantity) AS quantity, sum(unbilled_value) AS value FROM stock_operation_lines
    WHERE order_line_id = billed.order_line_id AND unbilled_quantity > 0
) unbilled
WHERE (line.request_id, line.line_number) = (billed.request_id, billed.line_number) AND unbilled.quantity > 0;
