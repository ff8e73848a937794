-- Logs every row change, so that a test can see what a request changed and put the database back.
CREATE SCHEMA undo;

CREATE TABLE undo.changes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    table_id regclass NOT NULL,
    old_row text,
    new_row text
);

CREATE FUNCTION undo.log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO undo.changes (table_id, old_row, new_row) VALUES (TG_RELID, OLD::text, NEW::text);
    RETURN NULL;
END
$$;

-- Reverts the changes after `checkpoint`, newest first, and returns the table of each.
CREATE FUNCTION undo.revert_changes(checkpoint bigint) RETURNS SETOF text LANGUAGE plpgsql
-- Turns off foreign keys, the immutability triggers and the log itself.
SET session_replication_role = replica AS $$
DECLARE
    change undo.changes;
    column_list text;
BEGIN
    FOR change IN SELECT * FROM undo.changes WHERE id > checkpoint ORDER BY id DESC LOOP
        IF change.new_row IS NOT NULL THEN
            EXECUTE format('DELETE FROM %s stored WHERE stored::text = $1', change.table_id) USING change.new_row;
        END IF;
        IF change.old_row IS NOT NULL THEN
            SELECT string_agg(quote_ident(attname), ', ') INTO column_list FROM pg_attribute
            WHERE attrelid = change.table_id AND attnum > 0 AND NOT attisdropped AND attgenerated = '';
            EXECUTE format('INSERT INTO %1$s (%2$s) OVERRIDING SYSTEM VALUE SELECT %2$s FROM (SELECT ($1::%1$s).*) old_row',
                           change.table_id, column_list) USING change.old_row;
        END IF;
        RETURN NEXT change.table_id::text;
    END LOOP;
    DELETE FROM undo.changes WHERE id > checkpoint;
END
$$;

DO $$
DECLARE
    table_name text;
BEGIN
    -- The excluded tables describe requests rather than records.
    FOR table_name IN SELECT tablename FROM pg_tables
                      WHERE schemaname = 'public' AND tablename NOT IN ('member_activity', 'request_progress') LOOP
        EXECUTE format('CREATE TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON %I
                        FOR EACH ROW EXECUTE FUNCTION undo.log_change()', table_name);
    END LOOP;
END
$$;
