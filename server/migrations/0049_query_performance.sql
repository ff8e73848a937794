-- Without these, a search for a rare text reads every row of its list. pg_trgm ships with PostgreSQL, and a database's
-- owner may enable it. A short pending list bounds the pause of the write that merges it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX journal_entries_by_text ON journal_entries USING gin (memo gin_trgm_ops, reference gin_trgm_ops)
    WITH (gin_pending_list_limit = 512);
CREATE INDEX spend_requests_by_text ON spend_requests
    USING gin ((number || ' ' || description || ' ' || coalesce(vendor_name, '')) gin_trgm_ops)
    WITH (gin_pending_list_limit = 512);

-- A member's summary reads only their open requests, however many settled ones they have.
CREATE INDEX spend_requests_open_by_requester ON spend_requests (requester_id)
    WHERE status IN ('draft', 'submitted', 'changes_requested');
CREATE INDEX spend_requests_owed_by_payee ON spend_requests (payee_id) WHERE status = 'approved' AND type = 'reimbursement';

-- The dimensions of a line depend on each other and on its entity. Unaware of that, the planner expects a group for
-- nearly every line of a pivot, and sorts the lines instead of hashing them.
CREATE STATISTICS journal_lines_dimensions (ndistinct) ON entity_id, customer_id, job_id, product_id, class_id
    FROM journal_lines;
