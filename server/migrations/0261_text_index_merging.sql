-- The server sets the limit for each connection, so that an import can raise it.
ALTER INDEX journal_entries_by_text RESET (gin_pending_list_limit);
