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

struct Criteria {
    entity_ids: Vec<Uuid>,
    pattern: String,
    /// Absent when the text is too short for a trigram index.
    trigram_pattern: Option<String>,
    amount: Option<Decimal>,
    entry_number: Option<i64>,
    party_ids: Vec<Uuid>,
}

pub async fn search_records(tx: &mut ReadTransaction, scope: EntityScope, text: &str) -> ApiResult<SearchResults> {
    let access = tx.access();
    let criteria = build_criteria(tx, scope, text).await?;
    let sources: Vec<_> = SOURCES.iter().filter(|source| access.require(source.requirement).is_ok()).collect();
    let results = tx.read_each(&sources, async |tx, source| query_source(tx, source, &criteria).await).await?;
    let mut items = Vec::new();
    for (source, rows) in sources.iter().zip(results) {
        for row in rows {
            let SearchRow { id, entity_id, title, detail, date, amount, currency } = row;
            let currency = currency.unwrap_or(access.get_entity(entity_id)?.base_currency);
            let amount = amount.map(|amount| currency.round(amount));
            items.push(SearchResult { kind: source.kind, id, entity_id, title, detail, date, amount, currency });
        }
    }
    Ok(SearchResults { items })
}

async fn build_criteria(tx: &mut ReadTransaction, scope: EntityScope, text: &str) -> ApiResult<Criteria> {
    let entity_ids = tx.access().resolve_entity_ids(scope)?;
    let pattern = build_search_pattern(text);
    let trigram_pattern = (text.chars().count() >= MIN_TRIGRAM_LENGTH).then(|| pattern.clone());
    // As a list of IDs, and not a subquery, the parties tell the planner how many documents will match.
    let party_query = sqlx::query_scalar!(
        "SELECT id FROM parties WHERE entity_id = ANY($1) AND name ILIKE $2",
        &entity_ids,
        trigram_pattern,
    );
    Ok(Criteria {
        party_ids: party_query.fetch_all(tx.db()).await?,
        entity_ids,
        pattern,
        trigram_pattern,
        amount: parse_amount(text),
        entry_number: text.to_uppercase().trim_start_matches("JE-").parse().ok(),
    })
}

async fn query_source(
    tx: &mut ReadTransaction,
    Source { sql, order, .. }: &Source,
    criteria: &Criteria,
) -> ApiResult<Vec<SearchRow>> {
    let access = tx.access();
    let sql = format!(
        "{sql} AND record.organization_id = $8 AND record.entity_id = ANY($1) ORDER BY {order} LIMIT {MAX_COUNT_PER_KIND}"
    );
    let query = sqlx::query_as(AssertSqlSafe(sql))
        .bind(&criteria.entity_ids)
        .bind(&criteria.pattern)
        .bind(&criteria.trigram_pattern)
        .bind(criteria.amount)
        .bind(criteria.entry_number)
        .bind(access.user_id)
        .bind(collect_column(access.list_permissions(), |permission| permission.get_key()))
        .bind(access.organization_id)
        .bind(&criteria.party_ids);
    // The best plan depends on the values, so the statement is planned anew each time.
    Ok(query.persistent(false).fetch_all(tx.db()).await?)
}

/// Reads an amount as the app shows it, as in `−$1,250.00`. Stored totals have no sign.
fn parse_amount(text: &str) -> Option<Decimal> {
    let digits = text.trim_start_matches(['-', '−', '+', '$', '€', '£', '¥']).replace(',', "");
    digits.parse::<Amount>().ok().map(Decimal::from)
}
