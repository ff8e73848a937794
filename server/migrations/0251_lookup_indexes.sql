-- Deleting a draft entry checks these foreign keys.
CREATE INDEX documents_by_entry ON documents (entry_id) WHERE entry_id IS NOT NULL;
CREATE INDEX payments_by_entry ON payments (entry_id) WHERE entry_id IS NOT NULL;
CREATE INDEX spend_requests_by_entry ON spend_requests (entry_id) WHERE entry_id IS NOT NULL;

-- The warning about a vendor's duplicate number.
CREATE INDEX documents_by_party_reference ON documents (party_id, lower(regexp_replace(reference, '\W', '', 'g')));

-- 1099 readiness.
CREATE INDEX spend_requests_expenses_by_vendor ON spend_requests (vendor_id, date)
    WHERE type = 'expense' AND status = 'approved' AND vendor_id IS NOT NULL;
