-- Set on a manual entry whose posting also posts its reversal on the first day of the next month.
ALTER TABLE journal_entries ADD COLUMN auto_reverse boolean NOT NULL DEFAULT false;

CREATE TABLE recurring_journals (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    -- The posted entry that each draft copies.
    template_id uuid NOT NULL CONSTRAINT recurring_journals_template_key UNIQUE,
    frequency text NOT NULL,
    start_date date NOT NULL,
    end_date date,
    next_date date NOT NULL,
    active boolean NOT NULL,
    -- Why the draft of next_date could not be created.
    failure_message text,
    created_by uuid NOT NULL REFERENCES users,
    version integer NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, template_id) REFERENCES journal_entries (entity_id, id) ON DELETE CASCADE
);
CREATE INDEX ON recurring_journals (entity_id);
CREATE INDEX ON recurring_journals (next_date) WHERE active;

-- What the close center counts as a draft. A recurring journal that could not create its draft stands in for it.
CREATE VIEW unposted_drafts AS
    SELECT entity_id, 'journal_entry' AS kind, id, coalesce(memo, 'No memo') AS title, 'Journal entry' AS detail, date,
        total AS amount, NULL::text AS currency
    FROM journal_entries WHERE status = 'draft'
    UNION ALL
    SELECT entity_id, CASE side WHEN 'sales' THEN 'invoice' ELSE 'bill' END, id,
        (SELECT name FROM parties WHERE id = party_id),
        CASE WHEN side = 'sales' AND kind = 'standard' THEN 'Invoice' WHEN side = 'sales' THEN 'Credit note'
            WHEN kind = 'standard' THEN 'Bill' ELSE 'Vendor credit' END,
        date, total, currency
    FROM documents WHERE side IN ('sales', 'purchases') AND status = 'draft'
    UNION ALL
    SELECT schedule.entity_id, 'recurring_journal', schedule.id, coalesce(memo, 'No memo'),
        'Recurring journal, not created', next_date, total, NULL
    FROM recurring_journals schedule JOIN journal_entries template ON template.id = template_id
    WHERE active AND failure_message IS NOT NULL AND status = 'posted';
