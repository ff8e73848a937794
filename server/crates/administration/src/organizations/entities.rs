use chrono_tz::Tz;
use isocountry::CountryCode;
use ledgerspan_books::accounts::{copy_missing_accounts, create_default_chart};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    database::violates_constraint,
    error::{ApiError, ApiResult, check_version},
    http::Name,
    transaction::WriteTransaction,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;

const MAX_ENTITY_COUNT: usize = 200;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewEntity {
    pub name: Name,
    pub base_currency: Currency,
    /// 1 for January to 12 for December.
    pub fiscal_start_month: i32,
    /// ISO 3166-1 alpha-2.
    pub country: String,
    /// An IANA time zone. Defaults to UTC.
    pub time_zone: Option<String>,
    /// An entity whose chart of accounts replaces the default one.
    pub chart_entity_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntityChanges {
    pub version: i32,
    pub name: Option<Name>,
    pub country: Option<String>,
    pub time_zone: Option<String>,
    /// Fixed once the entity has any record besides its accounts.
    pub base_currency: Option<Currency>,
    pub fiscal_start_month: Option<i32>,
    pub is_archived: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChartSource {
    pub chart_entity_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CopiedChart {
    pub added_count: usize,
}

pub async fn create_entity(tx: &mut WriteTransaction, input: &NewEntity) -> ApiResult<Entity> {
    let access = tx.access();
    if !access.has_all_entities {
        return Err(ApiError::forbidden("Only a member with access to all entities can add one."));
    }
    if access.list_entities().len() >= MAX_ENTITY_COUNT {
        return Err(ApiError::invalid(format!("An organization can have at most {MAX_ENTITY_COUNT} entities.")));
    }
    let entity = Entity {
        id: Uuid::now_v7(),
        name: input.name.to_string(),
        base_currency: input.base_currency,
        fiscal_start_month: parse_fiscal_start_month(input.fiscal_start_month)?,
        country: parse_country(&input.country)?,
        time_zone: parse_time_zone(input.time_zone.as_deref().unwrap_or("UTC"))?,
        closed_through: None,
        archived_on: None,
        version: 1,
    };
    queries::insert_entity(tx, &entity).await.map_err(describe_write_error)?;
    queries::set_initial_group_settings(tx, &entity).await?;

    let entity = tx.adopt_entity(entity.id).await?;
    if let Some(source_id) = input.chart_entity_id {
        copy_missing_accounts(tx, access.get_entity(source_id)?.id, entity.id).await?;
    } else {
        create_default_chart(tx, entity.id).await?;
    }
    tx.record_event(build_event(AuditAction::Create, &entity));
    Ok(entity)
}

pub async fn update_entity(tx: &mut WriteTransaction, entity_id: Uuid, changes: &EntityChanges) -> ApiResult<Entity> {
    let before = tx.get_locked_entity(entity_id)?;
    check_version(before.version, changes.version)?;
    let entity = Entity {
        name: changes.name.as_deref().unwrap_or(&before.name).clone(),
        country: parse_country(changes.country.as_ref().unwrap_or(&before.country))?,
        time_zone: parse_time_zone(changes.time_zone.as_ref().unwrap_or(&before.time_zone))?,
        base_currency: changes.base_currency.unwrap_or(before.base_currency),
        fiscal_start_month: parse_fiscal_start_month(changes.fiscal_start_month.unwrap_or(before.fiscal_start_month))?,
        archived_on: match changes.is_archived {
            Some(is_archived) => is_archived.then(|| before.archived_on.unwrap_or(before.get_today(tx.now()))),
            None => before.archived_on,
        },
        version: before.version + 1,
        ..before.clone()
    };
    if entity.base_currency != before.base_currency && queries::has_records(tx, entity_id).await? {
        let message =
            format!("{} already has records in {}, so its currency can't change.", before.name, before.base_currency);
        return Err(ApiError::conflict("entity_in_use", &message).with_field_error("baseCurrency", message));
    }
    let access = tx.access();
    let has_other_active =
        access.list_entities().iter().any(|other| other.id != entity_id && other.archived_on.is_none());
    if changes.is_archived == Some(true) && !has_other_active {
        return Err(ApiError::conflict(
            "last_entity",
            "This is your only active entity. Add another before archiving it.",
        ));
    }
    queries::update_entity(tx, &entity).await.map_err(describe_write_error)?;
    tx.record_event(build_event(AuditAction::Update, &entity).with_before(&before));
    Ok(entity)
}

/// Adds the accounts of another entity whose codes this one lacks. Existing accounts stay as they are.
pub async fn copy_chart(tx: &mut WriteTransaction, entity_id: Uuid, input: &ChartSource) -> ApiResult<CopiedChart> {
    let (entity, source) = (tx.get_locked_entity(entity_id)?, tx.get_entity(input.chart_entity_id)?);
    let accounts = copy_missing_accounts(tx, source.id, entity.id).await?;
    if accounts.is_empty() {
        let message = format!("{} already has every account of {}", entity.name, source.name.trim_end_matches('.'));
        return Err(ApiError::invalid_field("chartEntityId", message + "."));
    }
    for account in &accounts {
        let event = NewEvent::new(AuditAction::Create, RecordType::Account, account.id, account.format_label());
        tx.record_event(event.with_entity(entity.id).with_after(account));
    }
    Ok(CopiedChart { added_count: accounts.len() })
}

pub(super) fn parse_fiscal_start_month(month: i32) -> ApiResult<i32> {
    let error = || ApiError::invalid_field("fiscalStartMonth", "Choose a month from January to December.");
    (1..=12).contains(&month).then_some(month).ok_or_else(error)
}

fn build_event(action: AuditAction, entity: &Entity) -> NewEvent {
    NewEvent::new(action, RecordType::Entity, entity.id, &entity.name).with_entity(entity.id).with_after(entity)
}

fn parse_country(code: &str) -> ApiResult<String> {
    let country = CountryCode::for_alpha2_caseless(code.trim())
        .map_err(|_| ApiError::invalid_field("country", "Choose a country by its two-letter code, such as US."))?;
    Ok(country.alpha2().to_owned())
}

fn parse_time_zone(name: &str) -> ApiResult<String> {
    let time_zone: Tz =
        name.parse().map_err(|_| ApiError::invalid_field("timeZone", "Choose a time zone such as Europe/Berlin."))?;
    Ok(time_zone.name().to_owned())
}

fn describe_write_error(error: sqlx::Error) -> ApiError {
    if violates_constraint(&error, "entities_name_key") {
        return ApiError::invalid_field("name", "Another entity already has this name.");
    }
    error.into()
}
