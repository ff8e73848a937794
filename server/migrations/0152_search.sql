-- The global search looks for a text or an amount in every long list at once.
CREATE INDEX documents_by_text ON documents USING gin ((coalesce(number, '') || ' ' || coalesce(reference, '')) gin_trgm_ops)
    WITH (gin_pending_list_limit = 512);
CREATE INDEX documents_by_total ON documents (entity_id, total);
CREATE INDEX payments_by_text ON payments USING gin ((number || ' ' || coalesce(reference, '')) gin_trgm_ops)
    WITH (gin_pending_list_limit = 512);
CREATE INDEX payments_by_amount ON payments (entity_id, amount);
CREATE INDEX spend_requests_by_amount ON spend_requests (entity_id, amount);
