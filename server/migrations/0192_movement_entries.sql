-- Copies from the movement's journal entry, which never change. A party's activity then reads no entry.
ALTER TABLE document_movements ADD COLUMN entry_number bigint, ADD COLUMN reversed_entry_id uuid;
DROP INDEX document_movements_by_document;
UPDATE document_movements movement SET entry_number = entry.number, reversed_entry_id = entry.reversed_entry_id
FROM journal_entries entry WHERE entry.id = movement.entry_id;
ALTER TABLE document_movements ALTER COLUMN entry_number SET NOT NULL;

CREATE INDEX document_movements_by_document ON document_movements (document_id, date)
    INCLUDE (entry_id, entry_number, reversed_entry_id, payment_id, amount, base_amount);
