-- The server sets the limit for each connection, so that a bulk write can raise it.
ALTER INDEX audit_events_by_term RESET (gin_pending_list_limit);
