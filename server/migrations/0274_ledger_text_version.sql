-- The server caches the texts by which a bank account's journal lines are matched. Only two of them can change: a party's
-- name, and the reference of a posted document. A change gives the entity's accounts a new cache key.
ALTER TABLE bank_accounts ADD COLUMN ledger_text_version uuid NOT NULL DEFAULT gen_random_uuid();
CREATE INDEX bank_accounts_by_entity ON bank_accounts (entity_id);

CREATE FUNCTION renew_ledger_text_versions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE bank_accounts SET ledger_text_version = DEFAULT WHERE entity_id = NEW.entity_id;
    RETURN NULL;
END $$;
CREATE TRIGGER parties_renamed AFTER UPDATE OF name ON parties
    FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION renew_ledger_text_versions();
CREATE TRIGGER documents_reference_changed AFTER UPDATE OF reference ON documents
    FOR EACH ROW WHEN (OLD.status <> 'draft' AND OLD.reference IS DISTINCT FROM NEW.reference)
    EXECUTE FUNCTION renew_ledger_text_versions();
