//! Which dates accept postings.

use chrono::{Days, NaiveDate};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
};

pub fn is_date_closed(entity: &Entity, date: NaiveDate) -> bool {
    entity.closed_through.is_some_and(|closed_through| date <= closed_through)
}

/// `date` itself if its month is open, and otherwise the day after the latest closed month.
pub fn get_first_open_date(entity: &Entity, date: NaiveDate) -> NaiveDate {
    entity.closed_through.map_or(date, |closed_through| date.max(closed_through + Days::new(1)))
}

/// An archived entity takes no postings, and no new drafts, since it could not post them.
pub fn check_entity_active(entity: &Entity) -> ApiResult<()> {
    if entity.archived_on.is_none() {
        return Ok(());
    }
    let message = format!("{} is archived. Restore it before adding to its books.", entity.name);
    Err(ApiError::conflict("entity_archived", message))
}

pub fn check_period_open(entity: &Entity, date: NaiveDate) -> ApiResult<()> {
    check_entity_active(entity)?;
    if !is_date_closed(entity, date) {
        return Ok(());
    }
    let message = format!("{} is closed. Choose a date in an open month.", Month::containing(date).format_name());
    Err(ApiError::conflict("period_closed", &message).with_field_error("date", message))
}
