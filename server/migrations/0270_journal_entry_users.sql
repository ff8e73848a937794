-- A foreign key is checked once for each row. The triggers below give the same guarantee, and look each distinct user up
-- once for an INSERT. Like a foreign key they lock the user, so that deleting an account waits for its postings.
ALTER TABLE journal_entries
    DROP CONSTRAINT journal_entries_created_by_fkey,
    DROP CONSTRAINT journal_entries_posted_by_fkey;

CREATE FUNCTION check_journal_entry_users() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    user_ids uuid[];
    user_id uuid;
BEGIN
    IF TG_LEVEL = 'ROW' THEN
        user_ids := ARRAY[NEW.created_by, NEW.posted_by];
    ELSE
        user_ids := array(SELECT DISTINCT unnest(ARRAY[created_by, posted_by]) FROM inserted_entries);
    END IF;
    FOREACH user_id IN ARRAY array_remove(user_ids, NULL) LOOP
        PERFORM FROM users WHERE id = user_id FOR KEY SHARE;
        IF NOT FOUND THEN
            RAISE foreign_key_violation USING MESSAGE = format(
                'journal entry has a foreign key that is not in users: user_id=%s', user_id);
        END IF;
    END LOOP;
    RETURN NULL;
END $$;
CREATE TRIGGER journal_entries_inserted_users AFTER INSERT ON journal_entries
    REFERENCING NEW TABLE AS inserted_entries FOR EACH STATEMENT EXECUTE FUNCTION check_journal_entry_users();
CREATE TRIGGER journal_entries_updated_users AFTER UPDATE OF created_by, posted_by ON journal_entries
    FOR EACH ROW EXECUTE FUNCTION check_journal_entry_users();

-- A checked reference stays valid, because deleting an account anonymizes its row.
CREATE TRIGGER users_key_immutable BEFORE DELETE OR UPDATE OF id OR TRUNCATE ON users
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
