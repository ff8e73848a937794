-- Every line has its entry. With an outer join, a query that reads none of the entry's columns does not look it up.
-- A condition on `account_id` lets the planner estimate the number of lines, which one on `bank_account_id` does not.
CREATE OR REPLACE VIEW bank_ledger_lines AS
    SELECT bank.id AS bank_account_id, line.id, line.entry_id, line.entry_number, line.date, movement.amount,
        coalesce(entry.memo, line.memo) AS memo, entry.reference, entry.source, entry.source_id, entry.party_id,
        -- The date from which a void entry and its reversal cancel out.
        CASE
            WHEN entry.status = 'void' THEN (SELECT date FROM journal_entries WHERE reversed_entry_id = entry.id)
            WHEN entry.reversed_entry_id IS NOT NULL THEN
                (SELECT entry.date FROM journal_entries WHERE id = entry.reversed_entry_id AND status = 'void')
        END AS void_date,
        clearing.journal_line_id IS NOT NULL AS is_cleared, clearing.match_id, clearing.reconciliation_id,
        line.account_id
    FROM bank_accounts bank
    JOIN accounts account ON account.id = bank.ledger_account_id
    JOIN journal_lines line ON line.account_id = bank.ledger_account_id
    CROSS JOIN LATERAL (SELECT CASE WHEN account.currency IS NULL THEN line.base_amount ELSE line.amount END) movement (amount)
    LEFT JOIN journal_entries entry ON entry.id = line.entry_id
    LEFT JOIN bank_clearings clearing ON clearing.journal_line_id = line.id
    WHERE movement.amount <> 0;
