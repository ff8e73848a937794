-- The part of a bill's line that budgets do not count: the receipts that it clears, and tax that is claimed back.
ALTER TABLE spend_lines RENAME COLUMN received_base_amount TO excluded_base_amount;

UPDATE spend_lines line SET excluded_base_amount = excluded_base_amount + round(tax_amount * fx_rate, scale(line.base_amount))
FROM (
    SELECT request.id AS request_id, tax_code_id, tax_amount, bill.fx_rate,
        row_number() OVER (PARTITION BY request.id ORDER BY line_number) AS line_number
    FROM spend_requests request JOIN documents bill ON bill.approval_request_id = request.id
    JOIN document_lines ON document_id = bill.id
    WHERE request.status = 'submitted' AND net_amount + tax_amount <> 0
) billed JOIN tax_codes code ON code.id = tax_code_id AND is_recoverable
WHERE (line.request_id, line.line_number) = (billed.request_id, billed.line_number);
