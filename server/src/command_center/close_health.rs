//! The health score of the month that is being closed.

use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_close::periods::{CloseHealth, get_close_health};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;

/// Of last month until every entity has closed it, and then of the current one.
pub async fn get_current_health(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<CloseHealth> {
    let current_month = Month::containing(scope.today);
    let last_month = current_month.add_months(-1);
    let is_closed = scope.entities.iter().all(|entity| is_date_closed(entity, last_month.last_day()));
    get_close_health(tx, &scope.entities, if is_closed { current_month } else { last_month }).await
}
