-- Imports look for what an earlier file already brought in.
CREATE INDEX journal_entries_opening ON journal_entries (entity_id) WHERE source = 'opening';
CREATE INDEX documents_by_reference ON documents (entity_id, side, reference) WHERE reference IS NOT NULL;
