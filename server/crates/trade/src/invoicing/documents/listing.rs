use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    database::collect_column,
    error::ApiResult,
    http::{AccountingDate, EntityScope, PageQuery, split_page},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{Postgres, QueryBuilder};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{DocumentSummary, description::describe_summaries, load_documents};
use crate::invoicing::{DocumentSide, search::Search};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentPage {
    pub items: Vec<DocumentSummary>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// On the first page only: the sums over all pages, one per base currency.
    pub totals: Vec<DocumentTotals>,
}

/// Credits count as negative, and void documents as zero.
#[derive(Serialize, ToSchema, sqlx::FromRow)]
pub struct DocumentTotals {
    pub currency: Currency,
    pub count: i64,
    pub total: Decimal,
    pub balance: Decimal,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DocumentStatusFilter {
    Draft,
    /// Has something left open, partly paid ones included.
    Open,
    Partial,
    Overdue,
    Paid,
    Void,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DocumentSort {
    #[default]
    Newest,
    Oldest,
    DueFirst,
    Largest,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DocumentFilter {
    #[param(inline)]
    status: Option<DocumentStatusFilter>,
    /// True for credits and overpayments only, false for invoices or bills only.
    is_credit: Option<bool>,
    party_id: Option<Uuid>,
    #[param(value_type = Option<String>)]
    currency: Option<Currency>,
    #[param(value_type = Option<String>)]
    from: Option<AccountingDate>,
    #[param(value_type = Option<String>)]
    to: Option<AccountingDate>,
    /// Matches the number, reference or party's name.
    search: Option<String>,
    #[param(inline)]
    sort: Option<DocumentSort>,
}

impl DocumentFilter {
    /// Whether the filter's conditions use only the columns that `document_totals` is keyed by.
    fn can_use_stored_totals(&self) -> bool {
        let Self { status, is_credit: _, party_id, currency, from, to, search, sort: _ } = self;
        !matches!(status, Some(DocumentStatusFilter::Open | DocumentStatusFilter::Overdue))
            && party_id.is_none()
            && currency.is_none()
            && from.is_none()
            && to.is_none()
            && search.is_none()
    }
}

#[derive(Clone, Serialize, Deserialize, sqlx::FromRow)]
struct SortKey {
    id: Uuid,
    date: NaiveDate,
    due_date: NaiveDate,
    base_total: Decimal,
}

pub async fn list_documents(
    tx: &mut ReadTransaction,
    side: DocumentSide,
    scope: EntityScope,
    filter: &DocumentFilter,
    page: &PageQuery,
) -> ApiResult<DocumentPage> {
    let search = Search::resolve(tx, filter.search.as_deref()).await?;
    let mut query = QueryBuilder::new("SELECT id, date, due_date, base_total FROM documents");
    push_conditions(&mut query, tx, side, scope, filter, search.as_ref())?;
    push_order(&mut query, filter.sort.unwrap_or_default(), page.decode_cursor()?);
    query.push(" LIMIT ").push_bind(page.get_fetch_limit());
    // The best plan depends on the values, so the statement is planned anew each time.
    let keys: Vec<SortKey> = query.build_query_as().persistent(false).fetch_all(tx.db()).await?;
    let (keys, next_cursor) = split_page(keys, page, SortKey::clone)?;

    let documents = load_documents(tx, &collect_column(&keys, |key| key.id)).await?;
    let totals =
        if page.cursor.is_none() { sum_documents(tx, side, scope, filter, search.as_ref()).await? } else { Vec::new() };
    Ok(DocumentPage { items: describe_summaries(tx, &documents).await?, next_cursor, totals })
}

async fn sum_documents(
    tx: &mut ReadTransaction,
    side: DocumentSide,
    scope: EntityScope,
    filter: &DocumentFilter,
    search: Option<&Search>,
) -> ApiResult<Vec<DocumentTotals>> {
    let mut query = QueryBuilder::new(
        "SELECT base_currency AS currency, sum(count)::bigint AS count,
                sum(CASE WHEN status = 'void' THEN 0 WHEN kind = 'standard' THEN total ELSE -total END) AS total,
                sum(CASE WHEN kind = 'standard' THEN balance ELSE -balance END) AS balance
         FROM entities JOIN (
             SELECT entity_id, status, kind, sum(base_total) AS total, sum(base_balance) AS balance, ",
    );
    query.push(match filter.can_use_stored_totals() {
        true => "sum(document_count) AS count FROM document_totals",
        false => "count(*) FROM documents",
    });
    push_conditions(&mut query, tx, side, scope, filter, search)?;
    query.push(" GROUP BY entity_id, status, kind) sums ON entity_id = id GROUP BY 1 HAVING sum(count) > 0 ORDER BY 1");
    let mut totals: Vec<DocumentTotals> = query.build_query_as().persistent(false).fetch_all(tx.db()).await?;
    for sums in &mut totals {
        (sums.total, sums.balance) = (sums.currency.round(sums.total), sums.currency.round(sums.balance));
    }
    Ok(totals)
}

fn push_conditions(
    query: &mut QueryBuilder<Postgres>,
    tx: &ReadTransaction,
    side: DocumentSide,
    scope: EntityScope,
    filter: &DocumentFilter,
    search: Option<&Search>,
) -> ApiResult<()> {
    let entities = tx.access().resolve_entities(scope)?;
    let entity_ids = collect_column(&entities, |entity| entity.id);
    query.push(" WHERE organization_id = ").push_bind(tx.organization_id()).push(" AND side = ").push_bind(side);
    query.push(" AND entity_id = ANY(").push_bind(entity_ids.clone()).push(")");
    match filter.status {
        None => query.push(""),
        Some(DocumentStatusFilter::Draft) => query.push(" AND status = 'draft'"),
        Some(DocumentStatusFilter::Open) => query.push(" AND balance > 0"),
        Some(DocumentStatusFilter::Partial) => query.push(" AND status = 'partial'"),
        Some(DocumentStatusFilter::Paid) => query.push(" AND status = 'paid'"),
        Some(DocumentStatusFilter::Void) => query.push(" AND status = 'void'"),
        // Each entity has its own today.
        Some(DocumentStatusFilter::Overdue) => query
            .push(" AND balance > 0 AND kind = 'standard' AND due_date < (")
            .push_bind(collect_column(&entities, |entity| entity.get_today(tx.now())))
            .push(")[array_position(")
            .push_bind(entity_ids)
            .push(", entity_id)]"),
    };
    if let Some(is_credit) = filter.is_credit {
        query.push(if is_credit { " AND kind <> 'standard'" } else { " AND kind = 'standard'" });
    }
    if let Some(party_id) = filter.party_id {
        query.push(" AND party_id = ").push_bind(party_id);
    }
    if let Some(currency) = filter.currency {
        query.push(" AND currency = ").push_bind(currency);
    }
    for (operator, date) in [(">=", filter.from), ("<=", filter.to)] {
        if let Some(date) = date {
            query.push(format!(" AND date {operator} ")).push_bind(*date);
        }
    }
    if let Some(Search { pattern, party_ids }) = search {
        // The expression of the index `documents_by_text`.
        query.push(" AND ((coalesce(number, '') || ' ' || coalesce(reference, '')) ILIKE ").push_bind(pattern.clone());
        query.push(" OR party_id = ANY(").push_bind(party_ids.clone()).push("))");
    }
    Ok(())
}

fn push_order(query: &mut QueryBuilder<Postgres>, sort: DocumentSort, cursor: Option<SortKey>) {
    let (column, operator, direction) = match sort {
        DocumentSort::Newest => ("date", "<", "DESC"),
        DocumentSort::Oldest => ("date", ">", "ASC"),
        DocumentSort::DueFirst => ("due_date", ">", "ASC"),
        DocumentSort::Largest => ("base_total", "<", "DESC"),
    };
    if let Some(cursor) = cursor {
        query.push(format!(" AND ({column}, id) {operator} ("));
        match sort {
            DocumentSort::Newest | DocumentSort::Oldest => query.push_bind(cursor.date),
            DocumentSort::DueFirst => query.push_bind(cursor.due_date),
            DocumentSort::Largest => query.push_bind(cursor.base_total),
        };
        query.push(", ").push_bind(cursor.id).push(")");
    }
    query.push(format!(" ORDER BY {column} {direction}, id {direction}"));
}
