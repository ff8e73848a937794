-- The drafts check reads only this index.
CREATE INDEX documents_drafts ON documents (entity_id, date) INCLUDE (id, side, kind, party_id, total, currency)
    WHERE status = 'draft';

-- What insights need from a line's entry. Manual and imported entries rarely name a party, and so stay out of it.
CREATE INDEX journal_entries_attributed ON journal_entries (entity_id, date) INCLUDE (id, party_id, source)
    WHERE party_id IS NOT NULL OR source = 'time';
