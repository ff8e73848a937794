//! What a request asks for: entities, dates, a dimension and filters.

use actix_web::web::Query;
use ledgerspan_domain::{calendar::DateRange, profitability::allocation::Driver, report_period::format_range};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::EntityQuery,
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{DateRangeQuery, ReportScope};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    dimension::{FilterKey, ProfitDimension, RowKey},
    line_set::Condition,
    sums::Grouping,
    values::Filter,
};
use crate::overhead_pools::{OverheadPool, list_pools};

/// Each filter is a row's key: `unassigned`, or a record's ID, which stands for every record with its code.
/// `others:` followed by IDs with commas selects every row but those and Unassigned.
#[derive(Debug, Default, Serialize, Deserialize, IntoParams, ToSchema)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ProfitFilters {
    #[param(value_type = Option<String>)]
    customer: Option<FilterKey>,
    #[param(value_type = Option<String>)]
    job: Option<FilterKey>,
    #[param(value_type = Option<String>)]
    project: Option<FilterKey>,
    #[param(value_type = Option<String>)]
    product: Option<FilterKey>,
    #[param(value_type = Option<String>)]
    class: Option<FilterKey>,
    /// Keeps one entity of a consolidation, still in the group currency.
    #[param(value_type = Option<String>)]
    only_entity: Option<FilterKey>,
}

impl ProfitFilters {
    pub async fn resolve(&self, tx: &mut ReadTransaction) -> ApiResult<Vec<Filter>> {
        let keys = [
            (ProfitDimension::Customer, &self.customer),
            (ProfitDimension::Job, &self.job),
            (ProfitDimension::Project, &self.project),
            (ProfitDimension::Product, &self.product),
            (ProfitDimension::Class, &self.class),
            (ProfitDimension::Entity, &self.only_entity),
        ];
        let mut filters = Vec::new();
        for (dimension, key) in keys {
            if let Some(key) = key {
                filters.push(Filter::resolve(tx, dimension, key.clone()).await?);
            }
        }
        Ok(filters)
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DimensionQuery {
    /// What the rows are. Defaults to `customer`.
    #[serde(default)]
    #[param(required = false)]
    dimension: ProfitDimension,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct AllocationQuery {
    /// Spreads the overhead pools over the rows.
    #[serde(default)]
    #[param(required = false)]
    allocate: bool,
    /// The IDs of pools to leave out, separated by commas.
    excluded_pools: Option<String>,
}

impl AllocationQuery {
    pub async fn load_pools(&self, tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Vec<OverheadPool>> {
        if !self.allocate {
            return Ok(Vec::new());
        }
        let excluded_ids: Vec<Uuid> = (self.excluded_pools.iter().flat_map(|text| text.split_terminator(',')))
            .map(str::parse)
            .collect::<Result<_, _>>()
            .map_err(|_| ApiError::invalid_field("excludedPools", "Give the pools' IDs, separated by commas."))?;
        let mut pools = list_pools(tx, &scope.list_entity_ids()).await?;
        pools.retain(|pool| !excluded_ids.contains(&pool.id));
        Ok(pools)
    }
}

pub type SelectionQuery = (Query<EntityQuery>, Query<DateRangeQuery>, Query<DimensionQuery>, Query<ProfitFilters>);

pub struct Selection {
    pub scope: ReportScope,
    pub range: DateRange,
    pub dimension: ProfitDimension,
    pub filters: Vec<Filter>,
    /// The pools to allocate; empty when allocation is off.
    pub pools: Vec<OverheadPool>,
    /// The dimension whose filter is a column of the pivot. That filter does not apply to the pools.
    pub column_dimension: Option<ProfitDimension>,
}

impl Selection {
    pub async fn resolve(
        tx: &mut ReadTransaction,
        (entity, dates, dimension, filters): &SelectionQuery,
        allocation: Option<&AllocationQuery>,
    ) -> ApiResult<Self> {
        let scope = ReportScope::resolve(tx, entity.entity)?;
        let pools = match allocation {
            Some(allocation) => allocation.load_pools(tx, &scope).await?,
            None => Vec::new(),
        };
        let (range, filters) = (dates.resolve(&scope)?, filters.resolve(tx).await?);
        Ok(Self { scope, range, dimension: dimension.dimension, filters, pools, column_dimension: None })
    }

    /// The filter for one row of the selected dimension.
    pub async fn resolve_row(&self, tx: &mut ReadTransaction, key: Option<RowKey>) -> ApiResult<Option<Filter>> {
        let Some(key) = key else { return Ok(None) };
        Ok(Some(Filter::resolve(tx, self.dimension, FilterKey::Row(key)).await?))
    }

    pub fn list_conditions(&self) -> Vec<Condition> {
        self.filters.iter().map(|filter| filter.condition.clone()).collect()
    }

    /// Groups by the selected dimension, with what the pools' drivers need.
    pub fn get_row_grouping(&self) -> Grouping {
        let has_quantities = self.pools.iter().any(|pool| pool.driver == Driver::Quantity);
        Grouping { has_quantities, ..Grouping::by_row(self.dimension.get_field()) }
    }

    /// The records that have a fixed share of a pool, and so a row even without lines.
    pub fn list_share_ids(&self) -> impl Iterator<Item = Uuid> {
        self.pools.iter().flat_map(|pool| &pool.shares).map(|share| share.value.id)
    }

    /// The name of the sum of all rows.
    pub fn get_total_label(&self) -> &'static str {
        if self.filters.is_empty() { "Net income" } else { "Filtered margin" }
    }

    /// Entities often have pools of the same name, so a consolidation adds the entity's.
    pub fn get_pool_label(&self, pool: &OverheadPool) -> String {
        match self.scope.entities.len() {
            1 => pool.name.clone(),
            _ => format!("{}, {}", pool.name, pool.entity_name),
        }
    }

    pub fn format_subtitle(&self) -> String {
        let filters = self.filters.iter().map(|filter| format!("{}: {}", filter.dimension.get_noun(), filter.label));
        let allocation = (!self.pools.is_empty()).then(|| "overhead allocated".to_owned());
        [format_range(self.range)].into_iter().chain(filters).chain(allocation).collect::<Vec<_>>().join(", ")
    }
}
