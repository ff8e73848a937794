//! The journal list. Its SQL is assembled at run time, because the sort order decides which index serves it.

use chrono::NaiveDate;
use ledgerspan_platform::{
    access::Permission,
    database::build_search_pattern,
    error::ApiResult,
    http::{AccountingDate, Amount, EntityScope, Memo, PageQuery, define_page, split_page},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{Postgres, QueryBuilder};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::{JournalEntrySummary, load_summaries};
use crate::ledger::{EntrySource, EntryStatus};

define_page!(JournalEntryPage, JournalEntrySummary);

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum JournalSort {
    #[default]
    Date,
    /// Drafts count as the highest numbers.
    Number,
    Total,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SortDirection {
    Asc,
    #[default]
    Desc,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct JournalFilter {
    /// Part of the memo or reference, an entry number, or the total.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
    #[param(inline)]
    pub status: Option<EntryStatus>,
    #[param(inline)]
    pub source: Option<EntrySource>,
    /// The document that posted the entries.
    pub source_id: Option<Uuid>,
    #[param(value_type = Option<String>)]
    pub from: Option<AccountingDate>,
    #[param(value_type = Option<String>)]
    pub to: Option<AccountingDate>,
    /// Defaults to `date`.
    #[param(inline)]
    pub sort: Option<JournalSort>,
    /// Defaults to `desc`.
    #[param(inline)]
    pub direction: Option<SortDirection>,
}

#[derive(Serialize, Deserialize)]
struct SortKey(NaiveDate, i64, Decimal, Uuid);

pub async fn list_journal_entries(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    filter: &JournalFilter,
    page: &PageQuery,
) -> ApiResult<JournalEntryPage> {
    let access = tx.access();
    let sort = filter.sort.unwrap_or_default();
    let column = match sort {
        JournalSort::Date => "date",
        JournalSort::Number => "coalesce(number, 9223372036854775807)",
        JournalSort::Total => "total",
    };
    let (direction, comparison) = match filter.direction.unwrap_or_default() {
        SortDirection::Asc => ("ASC", ">"),
        SortDirection::Desc => ("DESC", "<"),
    };

    // One ordered index scan for each entity, merged afterwards.
    let mut query = QueryBuilder::new("SELECT id FROM unnest(");
    query.push_bind(access.resolve_entity_ids(scope)?).push(") scope (entity_id), LATERAL (");
    query.push(format!("SELECT id, {column} AS sort_key FROM journal_entries WHERE entity_id = scope.entity_id"));
    push_filters(&mut query, filter);
    if !access.has_permission(Permission::CostRatesView) {
        query.push(" AND source <> 'time'");
    }
    if let Some(SortKey(date, number, total, id)) = page.decode_cursor()? {
        query.push(format!(" AND ({column}, id) {comparison} ("));
        match sort {
            JournalSort::Date => query.push_bind(date),
            JournalSort::Number => query.push_bind(number),
            JournalSort::Total => query.push_bind(total),
        };
        query.push(", ").push_bind(id).push(")");
    }
    let order = format!(" ORDER BY sort_key {direction}, id {direction} LIMIT {}", page.get_fetch_limit());
    query.push(&order).push(") entry").push(&order);

    let ids: Vec<Uuid> = query.build_query_scalar().persistent(false).fetch_all(tx.db()).await?;
    let get_key =
        |entry: &JournalEntrySummary| SortKey(entry.date, entry.number.unwrap_or(i64::MAX), entry.total, entry.id);
    let (items, next_cursor) = split_page(load_summaries(tx, &ids).await?, page, get_key)?;
    Ok(JournalEntryPage { items, next_cursor })
}

fn push_filters(query: &mut QueryBuilder<Postgres>, filter: &JournalFilter) {
    if let Some(status) = filter.status {
        query.push(" AND status = ").push_bind(status);
    }
    if let Some(source) = filter.source {
        query.push(" AND source = ").push_bind(source);
    }
    if let Some(source_id) = filter.source_id {
        query.push(" AND source_id = ").push_bind(source_id);
    }
    if let Some(from) = filter.from {
        query.push(" AND date >= ").push_bind(*from);
    }
    if let Some(to) = filter.to {
        query.push(" AND date <= ").push_bind(*to);
    }
    if let Some(search) = filter.search.as_deref().filter(|search| !search.is_empty()) {
        let number: Option<i64> = search.to_uppercase().trim_start_matches("JE-").parse().ok();
        let total = search.replace(',', "").parse::<Amount>().ok().map(Decimal::from);
        query.push(" AND (memo ILIKE ").push_bind(build_search_pattern(search));
        query.push(" OR reference ILIKE ").push_bind(build_search_pattern(search));
        query.push(" OR number = ").push_bind(number).push(" OR total = ").push_bind(total).push(")");
    }
}
