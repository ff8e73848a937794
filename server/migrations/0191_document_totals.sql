-- The count and sums of all documents, so that the totals of a list do not grow with its history. The columns have the
-- names of those in `documents`, and one filter serves both tables.
CREATE TABLE document_totals (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    side text NOT NULL,
    status text NOT NULL,
    kind text NOT NULL,
    document_count bigint NOT NULL,
    base_total numeric NOT NULL,
    base_balance numeric NOT NULL,
    PRIMARY KEY (entity_id, side, status, kind),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
) WITH (fillfactor = 50);

-- Adds the rows of `changed_documents` with the sign that is the trigger's argument.
CREATE FUNCTION add_to_document_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    sign integer := TG_ARGV[0];
BEGIN
    INSERT INTO document_totals AS totals
    SELECT organization_id, entity_id, side, status, kind, sign * count(*), sign * sum(base_total), sign * sum(base_balance)
    FROM changed_documents GROUP BY organization_id, entity_id, side, status, kind
    ON CONFLICT (entity_id, side, status, kind) DO UPDATE
    SET document_count = totals.document_count + excluded.document_count,
        base_total = totals.base_total + excluded.base_total,
        base_balance = totals.base_balance + excluded.base_balance;
    RETURN NULL;
END
$$;

CREATE TRIGGER documents_add_inserted AFTER INSERT ON documents REFERENCING NEW TABLE AS changed_documents
    FOR EACH STATEMENT EXECUTE FUNCTION add_to_document_totals(1);
CREATE TRIGGER documents_add_updated AFTER UPDATE ON documents REFERENCING NEW TABLE AS changed_documents
    FOR EACH STATEMENT EXECUTE FUNCTION add_to_document_totals(1);
CREATE TRIGGER documents_subtract_updated AFTER UPDATE ON documents REFERENCING OLD TABLE AS changed_documents
    FOR EACH STATEMENT EXECUTE FUNCTION add_to_document_totals('-1');
CREATE TRIGGER documents_subtract_deleted AFTER DELETE ON documents REFERENCING OLD TABLE AS changed_documents
    FOR EACH STATEMENT EXECUTE FUNCTION add_to_document_totals('-1');

INSERT INTO document_totals
SELECT organization_id, entity_id, side, status, kind, count(*), sum(base_total), sum(base_balance)
FROM documents GROUP BY organization_id, entity_id, side, status, kind;

-- Sums over a range of dates read only this index.
DROP INDEX documents_totals, documents_organization_id_side_date_id_idx;
CREATE INDEX documents_by_date ON documents (organization_id, side, date, id)
    INCLUDE (entity_id, status, kind, base_total, base_balance);
