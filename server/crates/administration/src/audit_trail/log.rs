//! The filtered log and a record's history.

use chrono::{DateTime, Days, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;
use ledgerspan_platform::{
    audit::{AuditAction, RecordType, split_words},
    error::{ApiError, ApiResult},
    http::{EntityScope, MemberReference, PageQuery, define_page, split_page},
    transaction::ReadTransaction,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    date_filter::DateBounds,
    description::{AuditEvent, capitalize, describe_events, humanize_value},
    queries,
    selection::{EventKey, EventSelection},
    visibility::{list_hidden_record_ids, list_lifted_restrictions, list_partitions, list_viewable_types},
};

const MAX_SEARCH_WORD_COUNT: usize = 10;
/// A shorter last word is matched whole: its prefix would match most of the index.
const MIN_PREFIX_LENGTH: usize = 3;

define_page!(AuditEventPage, AuditEvent);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LogFilter {
    /// An entity's ID, or `consolidated` (the default) for the member's entities and the organization's own events.
    #[serde(default)]
    #[param(value_type = Option<String>)]
    pub entity: EntityScope,
    /// The member who acted.
    pub user_id: Option<Uuid>,
    /// The type of record.
    pub entity_type: Option<RecordType>,
    pub action: Option<AuditAction>,
    /// Words that the record's name, its values or the reason must contain. The last may be incomplete.
    pub search: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TimeZoneQuery {
    /// The IANA time zone of date filters and written times. Defaults to the organization's.
    time_zone: Option<String>,
}

impl TimeZoneQuery {
    pub fn resolve(&self, tx: &ReadTransaction) -> ApiResult<Tz> {
        let Some(name) = &self.time_zone else { return Ok(tx.access().group_time_zone) };
        name.parse().map_err(|_| ApiError::invalid_field("timeZone", "Choose a time zone such as Europe/Berlin."))
    }
}

/// The values that the member can filter the log by.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditFilterOptions {
    /// Present and former members.
    members: Vec<MemberReference>,
    record_types: Vec<AuditFilterOption>,
    actions: Vec<AuditFilterOption>,
}

#[derive(Serialize, ToSchema)]
pub struct AuditFilterOption {
    value: &'static str,
    label: String,
}

pub async fn list_filter_options(tx: &mut ReadTransaction) -> ApiResult<AuditFilterOptions> {
    let access = tx.access();
    let mut record_types: Vec<_> = list_viewable_types(&access)
        .into_iter()
        .map(|record_type| AuditFilterOption { value: record_type.into(), label: capitalize(record_type.get_noun()) })
        .collect();
    let mut actions: Vec<_> = (AuditAction::ALL.iter())
        .map(|action| AuditFilterOption { value: action.into(), label: format_action(*action) })
        .collect();
    record_types.sort_by(|left, right| left.label.cmp(&right.label));
    actions.sort_by(|left, right| left.label.cmp(&right.label));
    let hidden_record_ids = list_hidden_record_ids(tx).await?;
    let mut members = queries::list_people(tx.db(), access.organization_id).await?;
    members.retain(|member| !hidden_record_ids.contains(&member.user_id));
    Ok(AuditFilterOptions { members, record_types, actions })
}

pub fn format_action(action: AuditAction) -> String {
    match action {
        AuditAction::Reveal => "Viewed tax ID".to_owned(),
        AuditAction::Refuse => "Refused".to_owned(),
        _ => humanize_value(action.get_verb()),
    }
}

pub async fn list_events(
    tx: &mut ReadTransaction,
    filter: &LogFilter,
    dates: DateBounds,
    time_zone: Tz,
    page: &PageQuery,
) -> ApiResult<AuditEventPage> {
    let mut selection = build_selection(tx, filter, dates, time_zone).await?;
    selection.end_key = selection.end_key.into_iter().chain(page.decode_cursor()?).min();
    let keys = selection.select_keys(tx.db(), page.get_fetch_limit()).await?;
    load_page(tx, keys, time_zone, page).await
}

/// Needs the record type's view permission, unless the record is the member's own.
pub async fn list_record_history(
    tx: &mut ReadTransaction,
    record_type: RecordType,
    record_id: Uuid,
    time_zone: Tz,
    page: &PageQuery,
) -> ApiResult<AuditEventPage> {
    let access = tx.access();
    let permission = record_type.get_view_permission();
    match record_type.get_owner_field() {
        Some(field) if !access.has_permission(permission) => {
            let owner_id =
                queries::find_owner_id(tx.db(), access.organization_id, record_type, record_id, field).await?;
            if owner_id != Some(access.user_id) {
                return Err(ApiError::not_found());
            }
        }
        _ => access.require(permission)?,
    }
    if list_hidden_record_ids(tx).await?.contains(&record_id) {
        return Err(ApiError::not_found());
    }
    let refusals = Some(RecordType::Request).filter(|request| access.has_permission(request.get_view_permission()));
    let record_types: Vec<_> = refusals.into_iter().chain([record_type, RecordType::Attachment]).collect();
    let partitions = list_partitions(&access, EntityScope::Consolidated, &record_types)?;
    // An attachment's event is restricted to the view permission of its record, which an owner need not hold.
    let restrictions = [list_lifted_restrictions(&access), vec![permission.get_key()]].concat();
    let (end_key, limit) = (page.decode_cursor()?, page.get_fetch_limit());
    let keys = queries::select_record_keys(tx.db(), record_id, &partitions, &restrictions, end_key, limit).await?;
    load_page(tx, keys, time_zone, page).await
}

pub async fn find_visible_event(tx: &mut ReadTransaction, event_id: Uuid) -> ApiResult<Option<AuditEvent>> {
    let access = tx.access();
    let partitions = list_partitions(&access, EntityScope::Consolidated, &list_viewable_types(&access))?;
    let key = queries::find_event_key(tx.db(), event_id, &partitions, &list_lifted_restrictions(&access)).await?;
    Ok(describe_events(tx, key.as_slice(), access.group_time_zone).await?.pop())
}

async fn load_page(
    tx: &mut ReadTransaction,
    keys: Vec<EventKey>,
    time_zone: Tz,
    page: &PageQuery,
) -> ApiResult<AuditEventPage> {
    let (keys, next_cursor) = split_page(keys, page, |key| *key)?;
    Ok(AuditEventPage { items: describe_events(tx, &keys, time_zone).await?, next_cursor })
}

pub async fn build_selection(
    tx: &mut ReadTransaction,
    filter: &LogFilter,
    dates: DateBounds,
    time_zone: Tz,
) -> ApiResult<EventSelection> {
    let access = tx.access();
    let mut record_types = list_viewable_types(&access);
    record_types.retain(|record_type| filter.entity_type.is_none_or(|selected_type| selected_type == *record_type));
    Ok(EventSelection {
        organization_id: access.organization_id,
        partitions: list_partitions(&access, filter.entity, &record_types)?,
        lifted_restrictions: list_lifted_restrictions(&access),
        hidden_record_ids: list_hidden_record_ids(tx).await?,
        user_id: filter.user_id,
        action: filter.action,
        start_time: dates.from.map(|date| get_day_start(date, time_zone)),
        end_key: dates.to.map(|date| (get_day_start(date + Days::new(1), time_zone), Uuid::nil())),
        text_query: build_text_query(tx, filter.search.as_deref().unwrap_or_default()).await?,
    })
}

/// Where clocks go forward at midnight, the day starts an hour later.
fn get_day_start(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    let midnight = date.and_time(NaiveTime::MIN);
    let start = [midnight, midnight + TimeDelta::hours(1)]
        .into_iter()
        .find_map(|time| time.and_local_timezone(time_zone).earliest());
    start.map_or(midnight.and_utc(), |start| start.to_utc())
}

/// People's names are not stored in events, so a word of a name also matches the ID of that person or invitation.
async fn build_text_query(tx: &mut ReadTransaction, search: &str) -> ApiResult<Option<String>> {
    let words = split_words(search);
    if words.is_empty() {
        return Ok(None);
    }
    if words.len() > MAX_SEARCH_WORD_COUNT {
        return Err(ApiError::invalid_field("search", format!("Search for at most {MAX_SEARCH_WORD_COUNT} words.")));
    }
    let organization_id = tx.organization_id();
    let mut people = queries::list_invitees(tx.db(), organization_id).await?;
    let members = queries::list_people(tx.db(), organization_id).await?;
    people.extend(members.into_iter().map(|member| (member.user_id, member.name)));
    let people: Vec<_> = people.into_iter().map(|(id, name)| (id, split_words(&name))).collect();

    let conditions = words.iter().enumerate().map(|(index, word)| {
        let is_prefix = index == words.len() - 1 && word.chars().count() >= MIN_PREFIX_LENGTH;
        let is_match = |name_word: &String| if is_prefix { name_word.starts_with(word) } else { name_word == word };
        let matching_people = people.iter().filter(|(_, name_words)| name_words.iter().any(is_match));
        let alternatives: String = matching_people.map(|(id, _)| format!(" | '{}'", id.simple())).collect();
        // A word has only letters and digits, so it needs no escaping.
        format!("('{word}'{}{alternatives})", if is_prefix { ":*" } else { "" })
    });
    Ok(Some(conditions.collect::<Vec<_>>().join(" & ")))
}
