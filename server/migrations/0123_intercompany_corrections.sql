-- A correction from the matching view is a transaction too, so that its entries are voided together.
ALTER TABLE intercompany_transactions DROP CONSTRAINT intercompany_transactions_kind_check,
    ADD CHECK (kind IN ('loan', 'recharge', 'sale', 'shared_cost', 'settlement', 'correction'));

-- A side whose line was already right has no entry.
ALTER TABLE intercompany_sides ALTER COLUMN entry_id DROP NOT NULL;
