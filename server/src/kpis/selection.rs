//! A member's KPIs in order. The list is the same for every entity, and a target belongs to one entity or the group.

use std::collections::BTreeMap;

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    http::{Amount, EntityScope},
};

const MAX_KPI_COUNT: usize = 12;
const DEFAULT_KINDS: [KpiKind; 4] =
    [KpiKind::WorkingCapital, KpiKind::CurrentRatio, KpiKind::DaysSalesOutstanding, KpiKind::DaysPayablesOutstanding];

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum KpiKind {
    WorkingCapital,
    CurrentRatio,
    DaysSalesOutstanding,
    DaysPayablesOutstanding,
    Burn,
    Runway,
    InventoryTurns,
}

#[derive(Serialize, Deserialize)]
pub struct StoredKpi {
    pub kind: KpiKind,
    /// By entity ID, or for the group by organization ID.
    targets: BTreeMap<Uuid, Decimal>,
}

#[derive(Deserialize, ToSchema)]
pub struct KpiSelection {
    /// In display order.
    items: Vec<KpiChoice>,
}

#[derive(Deserialize, ToSchema)]
pub struct KpiChoice {
    kind: KpiKind,
    /// For the request's `entity`, in the KPI's unit.
    target: Option<Amount>,
}

impl StoredKpi {
    pub fn find_target(&self, access: &Access, scope: EntityScope) -> Option<Decimal> {
        self.targets.get(&get_target_key(access, scope)).copied()
    }
}

fn get_target_key(access: &Access, scope: EntityScope) -> Uuid {
    match scope {
        EntityScope::Entity(entity_id) => entity_id,
        EntityScope::Consolidated => access.organization_id,
    }
}

pub async fn load_selection(db: &mut PgConnection, access: &Access) -> ApiResult<Vec<StoredKpi>> {
    let query = sqlx::query_scalar!(
        r#"SELECT kpis AS "kpis: Json<Vec<StoredKpi>>" FROM member_preferences
           WHERE organization_id = $1 AND user_id = $2"#,
        access.organization_id,
        access.user_id,
    );
    let defaults = DEFAULT_KINDS.map(|kind| StoredKpi { kind, targets: BTreeMap::new() });
    Ok(query.fetch_optional(db).await?.flatten().map_or(Vec::from(defaults), |kpis| kpis.0))
}

/// Keeps the targets that the remaining KPIs have for other entities.
pub async fn store_selection(
    pool: &PgPool,
    access: &Access,
    scope: EntityScope,
    selection: &KpiSelection,
) -> ApiResult<()> {
    check_selection(selection)?;
    let mut db = pool.begin().await?;
    // The update locks an existing row, so that concurrent changes for two entities keep each other's targets.
    sqlx::query!(
        "INSERT INTO member_preferences (organization_id, user_id) VALUES ($1, $2)
         ON CONFLICT (organization_id, user_id) DO UPDATE SET user_id = $2",
        access.organization_id,
        access.user_id,
    )
    .execute(&mut *db)
    .await?;
    let stored = load_selection(&mut db, access).await?;
    let target_key = get_target_key(access, scope);
    let build_kpi = |choice: &KpiChoice| {
        let previous = stored.iter().find(|kpi| kpi.kind == choice.kind);
        let mut targets = previous.map(|kpi| kpi.targets.clone()).unwrap_or_default();
        targets.remove(&target_key);
        targets.extend(choice.target.map(|target| (target_key, *target)));
        StoredKpi { kind: choice.kind, targets }
    };
    sqlx::query!(
        "UPDATE member_preferences SET kpis = $3 WHERE organization_id = $1 AND user_id = $2",
        access.organization_id,
        access.user_id,
        Json(selection.items.iter().map(build_kpi).collect::<Vec<_>>()) as _,
    )
    .execute(&mut *db)
    .await?;
    Ok(db.commit().await?)
}

fn check_selection(KpiSelection { items }: &KpiSelection) -> ApiResult<()> {
    if items.len() > MAX_KPI_COUNT {
        return Err(ApiError::invalid_field("items", format!("Choose at most {MAX_KPI_COUNT} KPIs.")));
    }
    if items.iter().enumerate().any(|(index, item)| items[..index].iter().any(|other| other.kind == item.kind)) {
        return Err(ApiError::invalid_field("items", "Choose each KPI only once."));
    }
    Ok(())
}
