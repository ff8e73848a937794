-- A search for bank matches ignores accents and reads line memos, so the text index cannot rule these entries out.
-- The planner takes an equality to be rare, and an inequality to be common.
CREATE INDEX journal_entries_without_ascii_memo ON journal_entries (entity_id)
    WHERE memo IS NULL OR sign(octet_length(memo) - length(memo)) = 1;
