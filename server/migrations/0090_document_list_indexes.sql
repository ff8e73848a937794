-- The date of the document's latest movement; NULL for a draft. From that date on, `balance` is what was open.
ALTER TABLE documents ADD COLUMN last_movement_date date;
UPDATE documents SET last_movement_date = movement.date
FROM (SELECT document_id, max(date) AS date FROM document_movements GROUP BY document_id) movement
WHERE document_id = documents.id;

-- The documents that were open on a past date, and those in a party's activity.
CREATE INDEX documents_by_last_movement ON documents (entity_id, side, last_movement_date, date);
CREATE INDEX documents_party_activity ON documents (party_id, last_movement_date) INCLUDE (id, number, kind, currency);
DROP INDEX document_movements_document_id_idx;
CREATE INDEX document_movements_by_document ON document_movements (document_id, date)
    INCLUDE (entry_id, payment_id, amount, base_amount);

-- A list's totals read only this index.
CREATE INDEX documents_totals ON documents (organization_id, side, entity_id, status, kind) INCLUDE (base_total, base_balance);
