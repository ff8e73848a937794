-- Today's open items read only this index.
DROP INDEX documents_open;
CREATE INDEX documents_open ON documents (entity_id, side, due_date)
    INCLUDE (id, number, kind, party_id, date, currency, balance, base_balance, last_movement_date) WHERE balance > 0;

-- The reimbursements in the cash outlook.
CREATE INDEX spend_requests_owed_by_entity ON spend_requests (entity_id) INCLUDE (id, number, payee_id, base_amount)
    WHERE status = 'approved' AND type = 'reimbursement';
