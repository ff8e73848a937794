use std::cmp::Reverse;

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_domain::calendar::{DateRange, Month};
use ledgerspan_platform::{
    access::{Entity, Permission},
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{EntityScope, MemberReference, PageQuery, define_page, split_page},
    transaction::ReadTransaction,
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, PeriodRow};

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PeriodStatus {
    Open,
    Closed,
}

impl PeriodStatus {
    pub fn of(entity: &Entity, month: Month) -> Self {
        if is_date_closed(entity, month.last_day()) { Self::Closed } else { Self::Open }
    }
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PeriodAction {
    Close,
    Reopen,
}

/// A month of one entity. The close and reopen fields describe the latest of each.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Period {
    pub entity_id: Uuid,
    pub month: Month,
    pub status: PeriodStatus,
    /// Posted and void entries dated in the month.
    pub entry_count: i64,
    pub draft_count: i64,
    pub closed_at: Option<DateTime<Utc>>,
    pub closed_by: Option<MemberReference>,
    pub close_reason: Option<String>,
    /// Whether the Admin confirmed the close although a required check was failing.
    pub confirmed_not_ready: bool,
    /// The messages of the checks that were failing at the close.
    pub failed_checks: Vec<String>,
    pub reopened_at: Option<DateTime<Utc>>,
    pub reopened_by: Option<MemberReference>,
    pub reopen_reason: Option<String>,
    pub allowed_actions: Vec<PeriodAction>,
}

define_page!(PeriodPage, Period);

/// Each entity's months from its first entry, or last month, to the current one, newest first.
pub async fn list_periods(tx: &mut ReadTransaction, scope: EntityScope, page: &PageQuery) -> ApiResult<PeriodPage> {
    let after: Option<(Reverse<Month>, Uuid)> = page.decode_cursor()?;
    let entities = tx.access().resolve_entities(scope)?;
    let mut keys = Vec::new();
    for (entity, first_date) in entities.iter().zip(queries::list_first_dates(tx, &entities).await?) {
        let today = entity.get_today(tx.now());
        let from = get_first_month(first_date, today).first_day();
        let to = entity.closed_through.map_or(today, |date| date.max(today));
        keys.extend(DateRange { from, to }.list_months().map(|month| (entity, month)));
    }
    let get_key = |(entity, month): &(&Entity, Month)| (Reverse(*month), entity.id);
    keys.retain(|key| after.is_none_or(|after| get_key(key) > after));
    keys.sort_by_key(get_key);
    let (keys, next_cursor) = split_page(keys, page, get_key)?;
    Ok(PeriodPage { items: load_periods(tx, &keys).await?, next_cursor })
}

/// The month of an entity's `first_date`, or last month if that is earlier.
pub fn get_first_month(first_date: Option<NaiveDate>, today: NaiveDate) -> Month {
    let last_month = Month::containing(today).add_months(-1);
    first_date.map_or(last_month, |date| Month::containing(date).min(last_month))
}

pub async fn get_period(tx: &mut ReadTransaction, entity: &Entity, month: Month) -> ApiResult<Period> {
    load_periods(tx, &[(entity, month)]).await?.pop().ok_or_else(ApiError::not_found)
}

async fn load_periods(tx: &mut ReadTransaction, keys: &[(&Entity, Month)]) -> ApiResult<Vec<Period>> {
    let entity_ids = collect_column(keys, |(entity, _)| entity.id);
    let rows =
        queries::list_period_rows(tx, &entity_ids, &collect_column(keys, |(_, month)| month.first_day())).await?;
    let can_close = tx.access().has_permission(Permission::PeriodsClose);
    Ok(keys.iter().zip(rows).map(|((entity, month), row)| build_period(entity, *month, row, can_close)).collect())
}

fn build_period(entity: &Entity, month: Month, row: PeriodRow, can_close: bool) -> Period {
    let status = PeriodStatus::of(entity, month);
    let action = match status {
        PeriodStatus::Open => Some(PeriodAction::Close),
        PeriodStatus::Closed => (entity.closed_through == Some(month.last_day())).then_some(PeriodAction::Reopen),
    };
    let to_member = |(user_id, name)| MemberReference { user_id, name };
    Period {
        entity_id: entity.id,
        month,
        status,
        entry_count: row.entry_count - row.draft_count,
        draft_count: row.draft_count,
        closed_at: row.closed_at,
        closed_by: row.closed_by.zip(row.closed_by_name).map(to_member),
        close_reason: row.close_reason,
        confirmed_not_ready: row.confirmed_not_ready,
        failed_checks: row.failed_check_messages,
        reopened_at: row.reopened_at,
        reopened_by: row.reopened_by.zip(row.reopened_by_name).map(to_member),
        reopen_reason: row.reopen_reason,
        allowed_actions: action.filter(|_| can_close).into_iter().collect(),
    }
}
