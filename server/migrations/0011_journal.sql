-- Amount columns have no fixed scale: the server rounds to the currency's decimals, and a fixed scale would
-- round a second time without an error.

CREATE TABLE journal_entries (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    -- Gapless within the entity, assigned at posting.
    number bigint,
    date date NOT NULL,
    memo text,
    -- The number that the source document or the imported file gives the entry.
    reference text,
    -- A void entry keeps its lines and stays in every report, together with its reversal.
    status text NOT NULL CHECK (status IN ('draft', 'posted', 'void')),
    source text NOT NULL,
    source_id uuid,
    party_id uuid,
    reversed_entry_id uuid,
    -- The sum of the debits in the base currency.
    total numeric NOT NULL,
    line_count integer NOT NULL,
    created_by uuid REFERENCES users (id),
    created_at timestamptz NOT NULL,
    posted_by uuid REFERENCES users (id),
    posted_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, number),
    CHECK ((status = 'draft') = (number IS NULL) AND (status = 'draft') = (posted_at IS NULL)),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, party_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, reversed_entry_id) REFERENCES journal_entries (entity_id, id)
);
CREATE INDEX journal_entries_by_date ON journal_entries (entity_id, date, id);
CREATE INDEX journal_entries_by_total ON journal_entries (entity_id, total, id);
CREATE INDEX journal_entries_unposted ON journal_entries (entity_id, status, date, id) WHERE status <> 'posted';
CREATE INDEX journal_entries_by_source ON journal_entries (source_id) WHERE source_id IS NOT NULL;
CREATE UNIQUE INDEX journal_entries_one_reversal ON journal_entries (reversed_entry_id) WHERE reversed_entry_id IS NOT NULL;

-- Posted lines only, so that no report needs a status filter. Both amounts are positive for a debit and
-- negative for a credit.
CREATE TABLE journal_lines (
    id uuid NOT NULL,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    entry_number bigint NOT NULL,
    line_number integer NOT NULL CHECK (line_number > 0),
    date date NOT NULL,
    account_id uuid NOT NULL,
    currency text NOT NULL,
    amount numeric NOT NULL,
    fx_rate numeric NOT NULL CHECK (fx_rate >= 0),
    -- The date of the table rate; NULL for the base currency and for a rate that the user or document supplied.
    fx_rate_date date,
    base_amount numeric NOT NULL,
    memo text,
    customer_id uuid,
    job_id uuid,
    product_id uuid,
    class_id uuid,
    -- Unsigned: its direction is the side of the line.
    quantity numeric CHECK (quantity >= 0),
    counterparty_entity_id uuid CHECK (counterparty_entity_id <> entity_id),
    PRIMARY KEY (id, entity_id),
    UNIQUE (entry_id, line_number),
    -- The immutability trigger refuses these two cascades outside a purge.
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, customer_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, job_id) REFERENCES jobs (entity_id, id),
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, class_id) REFERENCES classes (entity_id, id),
    FOREIGN KEY (organization_id, counterparty_entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);
-- The account ledger, in its display order.
CREATE INDEX journal_lines_by_account ON journal_lines (account_id, date, entry_number, line_number)
    INCLUDE (base_amount, customer_id, job_id, product_id, class_id);
-- Partial months of statements, pivots and dimension filters.
CREATE INDEX journal_lines_by_date ON journal_lines (entity_id, date)
    INCLUDE (account_id, base_amount, customer_id, job_id, product_id, class_id, quantity, counterparty_entity_id);
CREATE INDEX journal_lines_by_customer ON journal_lines (customer_id, date) WHERE customer_id IS NOT NULL;
CREATE INDEX journal_lines_by_job ON journal_lines (job_id, date) WHERE job_id IS NOT NULL;
CREATE INDEX journal_lines_by_product ON journal_lines (product_id, date) WHERE product_id IS NOT NULL;

-- The lines of a draft, converted as of its last save. Posting converts them again and moves them to journal_lines.
CREATE TABLE journal_draft_lines (
    id uuid NOT NULL,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    line_number integer NOT NULL,
    account_id uuid NOT NULL,
    currency text NOT NULL,
    amount numeric NOT NULL,
    fx_rate numeric NOT NULL,
    fx_rate_date date,
    base_amount numeric NOT NULL,
    memo text,
    customer_id uuid,
    job_id uuid,
    product_id uuid,
    class_id uuid,
    quantity numeric CHECK (quantity >= 0),
    counterparty_entity_id uuid,
    PRIMARY KEY (entry_id, line_number),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, customer_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, job_id) REFERENCES jobs (entity_id, id),
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, class_id) REFERENCES classes (entity_id, id),
    FOREIGN KEY (organization_id, counterparty_entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

-- A record that depends on an entry, such as a finished reconciliation, blocks its void with a row here.
CREATE TABLE journal_void_restrictions (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    record_id uuid NOT NULL,
    -- Shown to the user who tries to void.
    message text NOT NULL,
    PRIMARY KEY (entry_id, record_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id) ON DELETE CASCADE
);
CREATE INDEX journal_void_restrictions_by_record ON journal_void_restrictions (record_id);

-- The balance checks run once a statement, so an entry and all of its lines are written by one statement.
-- A complete set of line numbers can be inserted only once, which also rules out appending lines later.
CREATE FUNCTION check_inserted_journal_lines() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    invalid record;
BEGIN
    SELECT * INTO invalid
    FROM (
        SELECT entry_id, organization_id, entry_number, date,
            sum(base_amount) AS difference, count(*) AS line_count, max(line_number) AS last_line_number
        FROM inserted_lines GROUP BY entry_id, organization_id, entry_number, date
    ) lines
    WHERE difference <> 0 OR last_line_number <> line_count OR NOT (
        SELECT (entry.organization_id, entry.number, entry.date, entry.line_count)
            IS NOT DISTINCT FROM (lines.organization_id, lines.entry_number, lines.date, lines.line_count)
        FROM journal_entries entry WHERE entry.id = lines.entry_id
    )
    LIMIT 1;
    IF FOUND THEN
        RAISE check_violation USING MESSAGE = format(
            'journal lines are unbalanced or do not match their entry: entry_id=%s difference=%s line_count=%s',
            invalid.entry_id, invalid.difference, invalid.line_count);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER journal_lines_balance AFTER INSERT ON journal_lines
    REFERENCING NEW TABLE AS inserted_lines FOR EACH STATEMENT EXECUTE FUNCTION check_inserted_journal_lines();

CREATE FUNCTION check_posted_entries_have_lines() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    invalid_entry_id uuid;
BEGIN
    SELECT id INTO invalid_entry_id FROM written_entries entry
    WHERE status <> 'draft'
        AND (SELECT true FROM journal_lines WHERE entry_id = entry.id AND line_number = entry.line_count) IS NULL
    LIMIT 1;
    IF FOUND THEN
        RAISE check_violation USING MESSAGE = format('posted entry lacks its lines: entry_id=%s', invalid_entry_id);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER journal_entries_inserted_have_lines AFTER INSERT ON journal_entries
    REFERENCING NEW TABLE AS written_entries FOR EACH STATEMENT EXECUTE FUNCTION check_posted_entries_have_lines();
CREATE TRIGGER journal_entries_updated_have_lines AFTER UPDATE ON journal_entries
    REFERENCING NEW TABLE AS written_entries FOR EACH STATEMENT EXECUTE FUNCTION check_posted_entries_have_lines();

CREATE TRIGGER journal_lines_immutable BEFORE UPDATE OR DELETE ON journal_lines
    FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER journal_lines_not_truncated BEFORE TRUNCATE ON journal_lines
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
CREATE TRIGGER journal_entries_not_deleted BEFORE DELETE ON journal_entries
    FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION reject_change();
-- The only change to a posted entry is from posted to void.
CREATE TRIGGER journal_entries_immutable BEFORE UPDATE ON journal_entries
    FOR EACH ROW WHEN (OLD.status <> 'draft' AND NOT (
        OLD.status = 'posted' AND NEW.status = 'void'
        AND to_jsonb(OLD) - 'status' - 'version' = to_jsonb(NEW) - 'status' - 'version'
    )) EXECUTE FUNCTION reject_change();

-- Whether a line's dimension passes a filter: NULL passes all, and the nil UUID passes lines that have no value.
CREATE FUNCTION matches_dimension(value_id uuid, filter_id uuid) RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN filter_id IS NULL OR coalesce(value_id, '00000000-0000-0000-0000-000000000000') = filter_id;
