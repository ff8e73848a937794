ALTER TABLE organizations
    -- Set while a deletion is scheduled.
    ADD COLUMN deletion_due_at timestamptz,
    -- Set by the scheduler, in the transaction that removes the members. From then on the deletion is final.
    ADD COLUMN purge_started_at timestamptz,
    ADD CONSTRAINT organizations_purge_is_due
        CHECK (purge_started_at IS NULL OR (deletion_due_at IS NOT NULL AND deletion_due_at <= purge_started_at));

-- The one exception to immutability: rows of an organization whose purge has started can be deleted.
CREATE OR REPLACE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE' AND TG_LEVEL = 'ROW' THEN
        IF EXISTS (SELECT FROM organizations WHERE id = OLD.organization_id AND purge_started_at IS NOT NULL) THEN
            RETURN OLD;
        END IF;
    END IF;
    RAISE EXCEPTION 'row is immutable: table=% operation=%', TG_TABLE_NAME, TG_OP;
END
$$;

CREATE OR REPLACE TRIGGER audit_events_immutable BEFORE UPDATE OR DELETE ON audit_events
    FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER audit_events_not_truncated BEFORE TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

-- A deleted account keeps its row, which records refer to, with an empty address.
ALTER TABLE users ADD COLUMN deleted_at timestamptz, DROP CONSTRAINT users_email_key;
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;
CREATE INDEX users_by_email ON users (email);

-- Deleting a row looks for references to it. Without these indexes, a purge would read each of these tables, with the
-- rows of every other organization, once for each row that it deletes from a referenced table.
CREATE INDEX accounts_purge ON accounts (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX bank_clearings_purge ON bank_clearings (entity_id);
CREATE INDEX consolidation_adjustment_lines_purge ON consolidation_adjustment_lines (entity_id);
CREATE INDEX cost_layers_purge ON cost_layers (entity_id);
CREATE INDEX document_lines_purge ON document_lines (entity_id);
CREATE INDEX invoice_mailings_purge ON invoice_mailings (entity_id);
CREATE INDEX journal_draft_lines_purge ON journal_draft_lines (entity_id);
CREATE INDEX layer_consumptions_purge ON layer_consumptions (entity_id);
CREATE INDEX purchase_order_lines_purge ON purchase_order_lines (entity_id);
CREATE INDEX reclassified_lines_purge ON reclassified_lines (entity_id);
CREATE INDEX revaluation_items_purge ON revaluation_items (entity_id);
CREATE INDEX spend_lines_purge ON spend_lines (entity_id);
CREATE INDEX stock_month_balances_purge ON stock_month_balances (entity_id);
CREATE INDEX stock_operation_lines_purge ON stock_operation_lines (entity_id);
CREATE INDEX time_entries_purge ON time_entries (entity_id);
