-- With `state`, a product's monthly quantities come from the index alone.
DROP INDEX stock_movements_product_id_date_id_warehouse_id_kind_quanti_idx;
CREATE INDEX stock_movements_by_product ON stock_movements (product_id, date, id) INCLUDE (warehouse_id, kind, state, quantity, value);

-- Rows that sum to the stock at the end of `as_of`: the balances at the end of its month, less the rest of that month's
-- movements. When no later month has a movement, the present levels are those balances, and need no lookup.
DROP FUNCTION list_stock_balances;
CREATE FUNCTION list_stock_balance_parts(entity_ids uuid[], as_of date)
RETURNS TABLE (product_id uuid, warehouse_id uuid, quantity numeric, value numeric)
LANGUAGE sql STABLE AS $$
    WITH bound AS NOT MATERIALIZED (
        SELECT (date_trunc('month', as_of::timestamp) + interval '1 month')::date AS next_month
    ), later AS (
        SELECT coalesce(bool_or(latest_date >= next_month), false) AS has_movements
        FROM bound, unnest(entity_ids) AS entity (id), LATERAL (
            SELECT max(date) AS latest_date FROM stock_movements WHERE entity_id = entity.id
        ) latest
    )
    SELECT product_id, warehouse_id, quantity, value FROM stock_levels
    WHERE entity_id = ANY(entity_ids) AND NOT (SELECT has_movements FROM later)
    UNION ALL
    SELECT level.product_id, level.warehouse_id, balance.quantity, balance.value
    FROM stock_levels level CROSS JOIN LATERAL (
        SELECT quantity, value FROM stock_month_balances
        WHERE product_id = level.product_id AND warehouse_id = level.warehouse_id AND month <= as_of
        ORDER BY month DESC LIMIT 1
    ) balance
    WHERE level.entity_id = ANY(entity_ids) AND (SELECT has_movements FROM later)
    UNION ALL
    SELECT product_id, warehouse_id, -quantity, -value FROM stock_movements, bound
    WHERE entity_id = ANY(entity_ids) AND date > as_of AND date < next_month
$$;
