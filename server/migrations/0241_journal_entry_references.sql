-- The balance trigger already reads each entry of the inserted lines, once instead of once for each line. It now
-- requires that entry in the lines' entity. A posted entry is never deleted or changed, so the reference stays valid.
ALTER TABLE journal_lines DROP CONSTRAINT journal_lines_entity_id_entry_id_fkey;

CREATE OR REPLACE FUNCTION check_inserted_journal_lines() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    invalid record;
BEGIN
    SELECT * INTO invalid
    FROM (
        SELECT entry_id, organization_id, entity_id, entry_number, date,
            sum(base_amount) AS difference, count(*) AS line_count, max(line_number) AS last_line_number
        FROM inserted_lines GROUP BY entry_id, organization_id, entity_id, entry_number, date
    ) lines
    WHERE difference <> 0 OR last_line_number <> line_count OR (
        SELECT (entry.organization_id, entry.entity_id, entry.number, entry.date, entry.line_count)
            = (lines.organization_id, lines.entity_id, lines.entry_number, lines.date, lines.line_count)
        FROM journal_entries entry WHERE entry.id = lines.entry_id
    ) IS NOT TRUE
    LIMIT 1;
    IF FOUND THEN
        RAISE check_violation USING MESSAGE = format(
            'journal lines are unbalanced or do not match their entry: entry_id=%s difference=%s line_count=%s',
            invalid.entry_id, invalid.difference, invalid.line_count);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER journal_entries_not_truncated BEFORE TRUNCATE ON journal_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
