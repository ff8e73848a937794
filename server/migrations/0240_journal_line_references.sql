-- A foreign key is checked once for each row, and these five took a quarter of an import's time. The trigger below gives
-- the same guarantee, and looks each distinct reference up once for a statement.
ALTER TABLE journal_lines
    DROP CONSTRAINT journal_lines_entity_id_account_id_fkey,
    DROP CONSTRAINT journal_lines_entity_id_customer_id_fkey,
    DROP CONSTRAINT journal_lines_entity_id_job_id_fkey,
    DROP CONSTRAINT journal_lines_entity_id_product_id_fkey,
    DROP CONSTRAINT journal_lines_entity_id_class_id_fkey;

CREATE FUNCTION check_journal_line_references() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    invalid record;
BEGIN
    WITH reference AS MATERIALIZED (
        SELECT DISTINCT line.entity_id, key.column_name, key.id
        FROM inserted_lines line CROSS JOIN LATERAL (
            VALUES ('account_id', account_id), ('customer_id', customer_id), ('job_id', job_id),
                ('product_id', product_id), ('class_id', class_id)
        ) key (column_name, id)
        WHERE key.id IS NOT NULL
    )
    SELECT * INTO invalid FROM reference
    WHERE entity_id IS DISTINCT FROM CASE column_name
        WHEN 'account_id' THEN (SELECT entity_id FROM accounts WHERE id = reference.id)
        WHEN 'customer_id' THEN (SELECT entity_id FROM parties WHERE id = reference.id)
        WHEN 'job_id' THEN (SELECT entity_id FROM jobs WHERE id = reference.id)
        WHEN 'product_id' THEN (SELECT entity_id FROM products WHERE id = reference.id)
        WHEN 'class_id' THEN (SELECT entity_id FROM classes WHERE id = reference.id)
    END;
    IF FOUND THEN
        RAISE foreign_key_violation USING MESSAGE = format(
            'journal line has a foreign key that is not in its entity: entity_id=%s %s=%s',
            invalid.entity_id, invalid.column_name, invalid.id);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER journal_lines_references AFTER INSERT ON journal_lines
    REFERENCING NEW TABLE AS inserted_lines FOR EACH STATEMENT EXECUTE FUNCTION check_journal_line_references();

-- A checked reference stays valid without a lock, because a line never changes, and these records are deactivated but
-- never deleted or moved to another entity.
DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY['accounts', 'parties', 'jobs', 'products', 'classes'] LOOP
        EXECUTE format(
            'CREATE TRIGGER %1$s_key_immutable BEFORE DELETE OR UPDATE OF id, entity_id ON %1$s
                FOR EACH ROW EXECUTE FUNCTION reject_change();
            CREATE TRIGGER %1$s_not_truncated BEFORE TRUNCATE ON %1$s
                FOR EACH STATEMENT EXECUTE FUNCTION reject_change()',
            table_name);
    END LOOP;
END $$;
