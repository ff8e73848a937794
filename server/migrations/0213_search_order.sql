-- A search for a common word reads these lists from their latest date until enough records match.
CREATE INDEX journal_entries_by_organization ON journal_entries (organization_id, date, id);
CREATE INDEX payments_by_organization ON payments (organization_id, date, id);
