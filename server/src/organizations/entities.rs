use chrono_tz::Tz;
use isocountry::CountryCode;
use ledgerspan_domain::currency::Currency;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::{
    access::Entity,
    accounts::create_default_chart,
    audit::{AuditAction, NewEvent, RecordType},
    database::violates_constraint,
    error::{ApiError, ApiResult, check_version},
    http::Name,
    transaction::WriteTransaction,
};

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
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntityChanges {
    pub version: i32,
    pub name: Option<Name>,
    pub country: Option<String>,
    pub time_zone: Option<String>,
}

pub async fn create_entity(tx: &mut WriteTransaction, input: &NewEntity) -> ApiResult<Entity> {
    let access = tx.access();
    if !access.has_all_entities {
        return Err(ApiError::forbidden("Only a member with access to all entities can add one."));
    }
    if access.list_entities().len() >= MAX_ENTITY_COUNT {
        return Err(ApiError::invalid(format!("An organization can have at most {MAX_ENTITY_COUNT} entities.")));
    }
    if !(1..=12).contains(&input.fiscal_start_month) {
        return Err(ApiError::invalid_field("fiscalStartMonth", "Choose a month from January to December."));
    }
    let entity = Entity {
        id: Uuid::now_v7(),
        name: input.name.to_string(),
        base_currency: input.base_currency,
        fiscal_start_month: input.fiscal_start_month,
        country: parse_country(&input.country)?,
        time_zone: parse_time_zone(input.time_zone.as_deref().unwrap_or("UTC"))?,
        closed_through: None,
        version: 1,
    };
    queries::insert_entity(tx, &entity).await.map_err(describe_write_error)?;
    queries::set_initial_group_settings(tx, &entity).await?;

    let entity = tx.adopt_entity(entity.id).await?;
    create_default_chart(tx, entity.id).await?;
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
        version: before.version + 1,
        ..before.clone()
    };
    queries::update_entity(tx, &entity).await.map_err(describe_write_error)?;
    tx.record_event(build_event(AuditAction::Update, &entity).with_before(&before));
    Ok(entity)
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
