use chrono::NaiveDate;
use ledgerspan_books::ledger::EntryStatus;
use ledgerspan_platform::{
    access::Permission,
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{PageQuery, RecordReference, define_page, split_page},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::adjustments::{
    AdjustmentAction, ConsolidationAdjustment, ConsolidationAdjustmentLine, NewConsolidationAdjustment, StoredLine,
    require_group_currency,
};

define_page!(ConsolidationAdjustmentPage, ConsolidationAdjustment);

/// The latest first.
pub async fn list_adjustments(tx: &mut ReadTransaction, page: &PageQuery) -> ApiResult<ConsolidationAdjustmentPage> {
    let (items, next_cursor) = split_page(select_adjustments(tx, None, page).await?, page, |row| (row.date, row.id))?;
    Ok(ConsolidationAdjustmentPage { items, next_cursor })
}

pub async fn get_adjustment(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<ConsolidationAdjustment> {
    select_adjustments(tx, Some(id), &PageQuery::default()).await?.pop().ok_or_else(ApiError::not_found)
}

async fn select_adjustments(
    tx: &mut ReadTransaction,
    id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Vec<ConsolidationAdjustment>> {
    let access = tx.access();
    let currency = require_group_currency(&access)?;
    let (after_date, after_id) = page.decode_cursor::<(NaiveDate, Uuid)>()?.unzip();
    let rows = sqlx::query!(
        r#"SELECT adjustment.id, number, date, memo, status AS "status: EntryStatus", amount, account_id, account.code,
                  account.name, account.entity_id
           FROM (
               SELECT * FROM consolidation_adjustments
               WHERE organization_id = $1 AND ($2::uuid IS NULL OR id = $2) AND ($3::date IS NULL OR (date, id) < ($3, $4))
               ORDER BY date DESC, id DESC LIMIT $5
           ) adjustment
           JOIN consolidation_adjustment_lines ON adjustment_id = adjustment.id JOIN accounts account ON account.id = account_id
           ORDER BY date DESC, adjustment.id DESC, line_number"#,
        access.organization_id,
        id,
        after_date,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(tx.db())
    .await?;

    let mut adjustments = Vec::new();
    for rows in rows.chunk_by(|first, second| first.id == second.id) {
        let mut lines = Vec::new();
        for row in rows {
            lines.push(ConsolidationAdjustmentLine {
                account_entity: access.get_entity(row.entity_id)?.to_reference(),
                account: RecordReference { id: row.account_id, code: Some(row.code.clone()), name: row.name.clone() },
                debit: currency.round(row.amount.max(Decimal::ZERO)),
                credit: currency.round((-row.amount).max(Decimal::ZERO)),
            });
        }
        let header = &rows[0];
        let can_void = header.status == EntryStatus::Posted && access.has_permission(Permission::ConsolidationManage);
        adjustments.push(ConsolidationAdjustment {
            id: header.id,
            number: format!("ADJ-{:04}", header.number),
            date: header.date,
            memo: header.memo.clone(),
            status: header.status,
            currency,
            total: lines.iter().map(|line| line.debit).sum(),
            lines,
            allowed_actions: can_void.then_some(AdjustmentAction::Void).into_iter().collect(),
        });
    }
    Ok(adjustments)
}

/// The caller holds the organization's lock, which makes the numbers gapless.
pub async fn insert_adjustment(
    tx: &mut WriteTransaction,
    input: &NewConsolidationAdjustment,
    lines: &[StoredLine],
) -> sqlx::Result<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "WITH header AS (
             INSERT INTO consolidation_adjustments (organization_id, id, number, date, memo, status)
             SELECT $1, $2, coalesce(max(number), 0) + 1, $3, $4, 'posted' FROM consolidation_adjustments WHERE organization_id = $1
         )
         INSERT INTO consolidation_adjustment_lines (organization_id, adjustment_id, entity_id, account_id, amount, line_number)
         SELECT $1, $2, * FROM unnest($5::uuid[], $6::uuid[], $7::numeric[]) WITH ORDINALITY",
        tx.organization_id(),
        id,
        *input.date,
        *input.memo,
        &collect_column(lines, |line| line.entity_id),
        &collect_column(lines, |line| line.account_id),
        &collect_column(lines, |line| line.amount),
    )
    .execute(tx.db())
    .await?;
    Ok(id)
}

pub async fn mark_void(tx: &mut WriteTransaction, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE consolidation_adjustments SET status = 'void' WHERE id = $1", id).execute(tx.db()).await?;
    Ok(())
}
