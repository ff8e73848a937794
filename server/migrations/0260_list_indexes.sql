-- Duty conflicts: only a manual entry has a preparer.
CREATE INDEX audit_events_manual_postings ON audit_events (chain_id, at)
    WHERE record_type = 'journal_entry' AND action = 'post' AND after ->> 'source' = 'manual';

-- The preview of an approval policy.
CREATE INDEX spend_requests_by_submission ON spend_requests (entity_id, submitted_at);

CREATE INDEX time_entries_by_text ON time_entries USING gin (note gin_trgm_ops) WHERE NOT deleted;
