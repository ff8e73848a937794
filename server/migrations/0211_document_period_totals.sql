-- A monthly summary of document_movements: what they add to the side's control account, in the base currency.
CREATE TABLE document_period_totals (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    month date NOT NULL,
    side text NOT NULL,
    net_debit numeric NOT NULL,
    PRIMARY KEY (entity_id, month, side),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
) WITH (fillfactor = 50);

-- An open amount as debits less credits. Invoices are debits and bills credits; credits and overpayments are the opposite.
CREATE FUNCTION to_net_debit(side text, kind text, amount numeric) RETURNS numeric LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN CASE WHEN (side = 'sales') = (kind = 'standard') THEN amount ELSE -amount END;

-- Only inserts matter: a movement is offset by another and never changed, and a document keeps its side and kind.
CREATE FUNCTION add_document_period_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO document_period_totals AS totals
    SELECT organization_id, entity_id, date - extract(day FROM date)::integer + 1, side,
        sum(to_net_debit(side, kind, base_amount))
    FROM inserted_movements, LATERAL (SELECT side, kind FROM documents WHERE id = document_id LIMIT 1) document
    GROUP BY 1, 2, 3, 4
    ON CONFLICT (entity_id, month, side) DO UPDATE SET net_debit = totals.net_debit + excluded.net_debit;
    RETURN NULL;
END $$;
CREATE TRIGGER document_movements_totals AFTER INSERT ON document_movements
    REFERENCING NEW TABLE AS inserted_movements FOR EACH STATEMENT EXECUTE FUNCTION add_document_period_totals();

INSERT INTO document_period_totals
SELECT movement.organization_id, movement.entity_id, movement.date - extract(day FROM movement.date)::integer + 1, side,
    sum(to_net_debit(side, kind, base_amount))
FROM document_movements movement JOIN documents document ON document.id = document_id GROUP BY 1, 2, 3, 4;
