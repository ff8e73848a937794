use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    database::{build_search_pattern, collect_column},
    error::ApiResult,
    http::{Amount, EntityScope},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::{AssertSqlSafe, FromRow};
use utoipa::ToSchema;
use uuid::Uuid;

use super::sources::{SOURCES, SearchKind, Source};

const MAX_COUNT_PER_KIND: usize = 4;
const MIN_TRIGRAM_LENGTH: usize = 3;

#[derive(Serialize, ToSchema)]
pub struct SearchResults {
    /// Grouped by kind, with at most four of each.
    items: Vec<SearchResult>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SearchResult {
    kind: SearchKind,
    id: Uuid,
    entity_id: Uuid,
    title: String,
    detail: Option<String>,
    date: Option<NaiveDate>,
    amount: Option<Decimal>,
    currency: Currency,
}

#[derive(FromRow)]
struct SearchRow {
    id: Uuid,
    entity_id: Uuid,
    title: String,
    detail: Option<String>,
    date: Option<NaiveDate>,
    amount: Option<Decimal>,
    /// NULL for the entity's base currency.
    currency: Option<Currency>,
}

pub async fn search_records(tx: &mut ReadTransaction, scope: EntityScope, text: &str) -> ApiResult<SearchResults> {
    let access = tx.access();
    let entity_ids = access.resolve_entity_ids(scope)?;
    let mut items = Vec::new();
    for source in SOURCES.iter().filter(|source| access.require(source.requirement).is_ok()) {
        for row in query_source(tx, source, &entity_ids, text).await? {
            let SearchRow { id, entity_id, title, detail, date, amount, currency } = row;
            let currency = currency.unwrap_or(access.get_entity(entity_id)?.base_currency);
            let amount = amount.map(|amount| currency.round(amount));
            items.push(SearchResult { kind: source.kind, id, entity_id, title, detail, date, amount, currency });
        }
    }
    Ok(SearchResults { items })
}

async fn query_source(
    tx: &mut ReadTransaction,
    Source { sql, order, .. }: &Source,
    entity_ids: &[Uuid],
    text: &str,
) -> ApiResult<Vec<SearchRow>> {
    let access = tx.access();
    let pattern = build_search_pattern(text);
    let sql = format!("{sql} AND record.entity_id = ANY($1) ORDER BY {order} LIMIT {MAX_COUNT_PER_KIND}");
    let query = sqlx::query_as(AssertSqlSafe(sql))
        .bind(entity_ids)
        .bind(&pattern)
        .bind((text.chars().count() >= MIN_TRIGRAM_LENGTH).then_some(&pattern))
        .bind(parse_amount(text))
        .bind(text.to_uppercase().trim_start_matches("JE-").parse::<i64>().ok())
        .bind(access.user_id)
        .bind(collect_column(access.list_permissions(), |permission| permission.get_key()));
    // The best plan depends on the values, so the statement is planned anew each time.
    Ok(query.persistent(false).fetch_all(tx.db()).await?)
}

/// Reads an amount as the app shows it, as in `−$1,250.00`. Stored totals have no sign.
fn parse_amount(text: &str) -> Option<Decimal> {
    let digits = text.trim_start_matches(['-', '−', '+', '$', '€', '£', '¥']).replace(',', "");
    digits.parse::<Amount>().ok().map(Decimal::from)
}
