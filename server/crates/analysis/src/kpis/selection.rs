//! A member's KPIs in order. The list is the same for every entity, and a target belongs to one entity or the group.

use std::collections::BTreeMap;

use ledgerspan_platform::{
    access::Access,
    error::{ApiError, ApiResult},
    http::{Amount, Code, EntityScope},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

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

#[derive(Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum KpiSource {
    BuiltIn {
        kind: KpiKind,
    },
    /// A cell of a custom report, over the dates that the report opens on.
    #[serde(rename_all = "camelCase")]
    Custom {
        report_id: Uuid,
        row_key: String,
        column_key: String,
    },
}

#[derive(Serialize, Deserialize)]
pub struct StoredKpi {
    pub source: KpiSource,
    pub is_lower_better: bool,
    /// By entity ID, or for the group by organization ID.
    targets: BTreeMap<Uuid, Decimal>,
}

#[derive(Deserialize, ToSchema)]
pub struct KpiSelection {
    /// In display order.
    items: Vec<KpiChoice>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KpiChoice {
    source: KpiSource,
    /// For the request's `entity`, in the KPI's unit.
    target: Option<Amount>,
    /// Makes the target a ceiling instead of a floor. The default is that of the KPI's kind.
    is_lower_better: Option<bool>,
}

impl KpiSource {
    fn is_lower_better_by_default(&self) -> bool {
        use KpiKind::{Burn, DaysPayablesOutstanding, DaysSalesOutstanding};
        matches!(self, Self::BuiltIn { kind: Burn | DaysPayablesOutstanding | DaysSalesOutstanding })
    }

    fn has_valid_keys(&self) -> bool {
        let Self::Custom { row_key, column_key, .. } = self else { return true };
        [row_key, column_key].into_iter().all(|key| key.parse::<Code>().is_ok())
    }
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
    let defaults = DEFAULT_KINDS.map(|kind| KpiSource::BuiltIn { kind }).map(|source| StoredKpi {
        is_lower_better: source.is_lower_better_by_default(),
        source,
        targets: BTreeMap::new(),
    });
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
        let previous = stored.iter().find(|kpi| kpi.source == choice.source);
        let mut targets = previous.map(|kpi| kpi.targets.clone()).unwrap_or_default();
        targets.remove(&target_key);
        targets.extend(choice.target.map(|target| (target_key, *target)));
        let is_lower_better = choice.is_lower_better.unwrap_or(choice.source.is_lower_better_by_default());
        StoredKpi { source: choice.source.clone(), is_lower_better, targets }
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
    if items.iter().enumerate().any(|(index, item)| items[..index].iter().any(|other| other.source == item.source)) {
        return Err(ApiError::invalid_field("items", "Choose each KPI only once."));
    }
    if !items.iter().all(|item| item.source.has_valid_keys()) {
        return Err(ApiError::invalid_field("items", "Choose a row and a column of the report."));
    }
    Ok(())
}
