use chrono::NaiveDate;
use ledgerspan_books::ledger::EntryStatus;
use ledgerspan_domain::{account::SystemRole, currency::Currency, settlement::CarriedAmount};
use ledgerspan_platform::{
    access::Permission,
    database::{build_search_pattern, collect_column},
    error::{ApiError, ApiResult},
    http::{PageQuery, define_page, split_page},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    IntercompanyKind, PlannedTransaction,
    model::{IntercompanyAction, IntercompanyShare, IntercompanyTransactionSummary, format_transaction_number},
};

define_page!(IntercompanyTransactionPage, IntercompanyTransactionSummary);

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct IntercompanyFilter {
    /// Part of a number or memo.
    search: Option<String>,
    #[param(inline)]
    kind: Option<IntercompanyKind>,
}

/// The transactions in which one of `entity_ids` takes part, the latest first.
pub async fn list_transactions(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    filter: &IntercompanyFilter,
    page: &PageQuery,
) -> ApiResult<IntercompanyTransactionPage> {
    let rows = select_summaries(tx, entity_ids, None, filter, page).await?;
    let (items, next_cursor) = split_page(rows, page, |row| (row.date, row.id))?;
    Ok(IntercompanyTransactionPage { items, next_cursor })
}

pub async fn get_summary(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<IntercompanyTransactionSummary> {
    let entity_ids = tx.access().list_entity_ids();
    let mut rows =
        select_summaries(tx, &entity_ids, Some(id), &IntercompanyFilter::default(), &PageQuery::default()).await?;
    rows.pop().ok_or_else(ApiError::not_found)
}

/// Leaves out a transaction that has a side outside the member's entities.
async fn select_summaries(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    id: Option<Uuid>,
    filter: &IntercompanyFilter,
    page: &PageQuery,
) -> ApiResult<Vec<IntercompanyTransactionSummary>> {
    let access = tx.access();
    let (after_date, after_id) = page.decode_cursor::<(NaiveDate, Uuid)>()?.unzip();
    let rows = sqlx::query!(
        r#"SELECT id, number, kind AS "kind: IntercompanyKind", status AS "status: EntryStatus", date,
                  currency AS "currency: Currency", amount, memo, side.entity_ids AS "entity_ids!", side.amounts AS "amounts!: Vec<Decimal>"
           FROM intercompany_transactions transaction CROSS JOIN LATERAL (
               SELECT array_agg(entity_id ORDER BY position) AS entity_ids, array_agg(amount ORDER BY position) AS amounts
               FROM intercompany_sides WHERE transaction_id = transaction.id
           ) side
           WHERE organization_id = $1 AND side.entity_ids <@ $2 AND side.entity_ids && $3
               AND ($4::uuid IS NULL OR id = $4) AND ($5::text IS NULL OR kind = $5)
               AND ($6::text IS NULL OR memo ILIKE $6 OR 'IC-' || lpad(number::text, greatest(length(number::text), 4), '0') ILIKE $6)
               AND ($7::date IS NULL OR (date, id) < ($7, $8))
           ORDER BY date DESC, id DESC LIMIT $9"#,
        access.organization_id,
        &access.list_entity_ids(),
        entity_ids,
        id,
        filter.kind as _,
        filter.search.as_deref().map(build_search_pattern),
        after_date,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(tx.db())
    .await?;

    let mut summaries = Vec::new();
    for row in rows {
        let build_share = |(entity_id, amount): (&Uuid, Decimal)| {
            let counterparty = access.get_entity(*entity_id)?.to_reference();
            ApiResult::Ok(IntercompanyShare { counterparty, amount: row.currency.round(amount) })
        };
        let mut shares: Vec<_> = row.entity_ids.iter().zip(row.amounts).map(build_share).collect::<Result<_, _>>()?;
        let can_void = row.status == EntryStatus::Posted && access.has_permission(Permission::IntercompanyVoid);
        summaries.push(IntercompanyTransactionSummary {
            id: row.id,
            number: format_transaction_number(row.number),
            kind: row.kind,
            status: row.status,
            date: row.date,
            currency: row.currency,
            amount: row.currency.round(row.amount),
            memo: row.memo,
            from_entity: shares.remove(0).counterparty,
            shares,
            allowed_actions: can_void.then_some(IntercompanyAction::Void).into_iter().collect(),
        });
    }
    Ok(summaries)
}

/// In the order of the sides.
pub async fn list_entry_ids(tx: &mut ReadTransaction, id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(r#"SELECT entry_id AS "entry_id!" FROM intercompany_sides WHERE transaction_id = $1 AND entry_id IS NOT NULL ORDER BY position"#, id)
        .fetch_all(tx.db())
        .await
}

/// The caller holds the organization's lock.
pub async fn get_next_number(tx: &mut WriteTransaction) -> sqlx::Result<i32> {
    let query = sqlx::query_scalar!(
        "SELECT max(number) FROM intercompany_transactions WHERE organization_id = $1",
        tx.organization_id()
    );
    Ok(query.fetch_one(tx.db()).await?.unwrap_or(0) + 1)
}

pub async fn insert_transaction(
    tx: &mut WriteTransaction,
    (id, number): (Uuid, i32),
    plan: &PlannedTransaction,
    entry_ids: &[Option<Uuid>],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH header AS (
             INSERT INTO intercompany_transactions (organization_id, id, number, kind, status, date, currency, amount, memo)
             VALUES ($1, $2, $3, $4, 'posted', $5, $6, $7, $8)
         )
         INSERT INTO intercompany_sides (organization_id, transaction_id, position, entity_id, amount, entry_id)
         SELECT $1, $2, position - 1, entity_id, amount, entry_id
         FROM unnest($9::uuid[], $10::numeric[], $11::uuid[]) WITH ORDINALITY AS side (entity_id, amount, entry_id, position)",
        tx.organization_id(),
        id,
        number,
        plan.kind as _,
        plan.date,
        plan.currency.code(),
        plan.amount,
        plan.memo.as_deref(),
        &collect_column(&plan.sides, |side| side.entity_id),
        &collect_column(&plan.sides, |side| side.amount),
        entry_ids as _,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn mark_void(tx: &mut WriteTransaction, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE intercompany_transactions SET status = 'void' WHERE id = $1", id).execute(tx.db()).await?;
    Ok(())
}

/// What the account of `role` holds with a counterparty up to `date`, at cost. A revaluation line has no amount.
pub async fn get_carried_balance(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    role: SystemRole,
    counterparty_id: Uuid,
    currency: Currency,
    date: Option<NaiveDate>,
) -> sqlx::Result<CarriedAmount> {
    sqlx::query_as!(
        CarriedAmount,
        r#"SELECT coalesce(sum(amount), 0) AS "amount!", coalesce(sum(base_amount), 0) AS "base_amount!"
           FROM intercompany_lines
           WHERE entity_id = $1 AND account_id = (SELECT id FROM accounts WHERE entity_id = $1 AND system_role = $2)
               AND counterparty_entity_id = $3 AND currency = $4 AND date <= coalesce($5::date, 'infinity') AND amount <> 0"#,
        entity_id,
        role as _,
        counterparty_id,
        currency.code(),
        date,
    )
    .fetch_one(tx.db())
    .await
}

/// The number of the latest posted settlement from `payer_id` to `payee_id` in `currency`.
pub async fn find_last_settlement_number(
    tx: &mut ReadTransaction,
    payer_id: Uuid,
    payee_id: Uuid,
    currency: Currency,
) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar!(
        "SELECT max(number) FROM intercompany_transactions transaction
         JOIN intercompany_sides payer ON payer.transaction_id = transaction.id AND payer.position = 0
         JOIN intercompany_sides payee ON payee.transaction_id = transaction.id AND payee.position = 1
         WHERE kind = 'settlement' AND status = 'posted' AND payer.entity_id = $1 AND payee.entity_id = $2 AND currency = $3",
        payer_id,
        payee_id,
        currency.code(),
    )
    .fetch_one(tx.db())
    .await
}
