//! The entities, currency and dates that a report covers.

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::{DateRange, get_fiscal_year_start},
    currency::Currency,
};
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
    http::{AccountingDate, EntityScope},
    transaction::ReadTransaction,
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{Note, NoteKind, Report};

/// One entity in its own currency and fiscal year, or every entity that the member can open in the group's.
pub struct ReportScope {
    pub name: String,
    pub currency: Currency,
    pub fiscal_start_month: i32,
    /// When consolidated, the latest of the entities' dates, so that nothing posted today is left out.
    pub today: NaiveDate,
    pub entities: Vec<Entity>,
    pub is_consolidated: bool,
    is_partial: bool,
}

impl ReportScope {
    pub fn resolve(tx: &ReadTransaction, entity_scope: EntityScope) -> ApiResult<Self> {
        let access = tx.access();
        let entities = access.resolve_entities(entity_scope)?;
        let Some(first) = entities.first() else {
            return Err(ApiError::conflict("no_entity", "There is no entity to report on yet."));
        };
        let is_consolidated = entity_scope == EntityScope::Consolidated;
        let (name, currency, fiscal_start_month) = if is_consolidated {
            let currency = access.group_currency.unwrap_or(first.base_currency);
            (format!("{} (consolidated)", access.organization_name), currency, access.group_fiscal_start_month)
        } else {
            (first.name.clone(), first.base_currency, first.fiscal_start_month)
        };
        let today = entities.iter().map(|entity| entity.get_today(tx.now())).fold(NaiveDate::MIN, NaiveDate::max);
        let is_partial = is_consolidated && access.has_partial_scope();
        Ok(Self { name, currency, fiscal_start_month, today, entities, is_consolidated, is_partial })
    }

    /// An empty report with this scope's name and currency.
    pub fn create_report(&self, title: impl Into<String>) -> Report {
        let mut report = Report::new(title, &self.name, self.currency);
        report.entity_id = self.entities.first().filter(|_| !self.is_consolidated).map(|entity| entity.id);
        report.notes.extend(self.get_partial_scope_note());
        report
    }

    pub fn get_partial_scope_note(&self) -> Option<Note> {
        self.is_partial.then(|| {
            let names: Vec<&str> = self.entities.iter().map(|entity| entity.name.as_str()).collect();
            let text =
                format!("This is a partial consolidation. It covers only {}.", names.join(", ").trim_end_matches('.'));
            Note { kind: NoteKind::PartialScope, text }
        })
    }

    pub fn list_entity_ids(&self) -> Vec<Uuid> {
        self.entities.iter().map(|entity| entity.id).collect()
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DateRangeQuery {
    /// Defaults to the start of the fiscal year that contains `to`.
    #[param(value_type = Option<NaiveDate>)]
    from: Option<AccountingDate>,
    /// Defaults to today.
    #[param(value_type = Option<NaiveDate>)]
    to: Option<AccountingDate>,
}

impl DateRangeQuery {
    pub fn has_date(&self) -> bool {
        self.from.is_some() || self.to.is_some()
    }

    pub fn resolve(&self, scope: &ReportScope) -> ApiResult<DateRange> {
        let to = self.to.as_deref().copied().unwrap_or(scope.today);
        let from = self.from.as_deref().copied().unwrap_or_else(|| get_fiscal_year_start(to, scope.fiscal_start_month));
        if from > to {
            return Err(ApiError::invalid_field("from", "The start date must not be after the end date."));
        }
        Ok(DateRange { from, to })
    }
}
