-- The close center asks for each month which documents in a foreign currency were open at its end.
CREATE INDEX documents_by_currency ON documents (entity_id, currency) INCLUDE (id, side, kind, balance, last_movement_date);
