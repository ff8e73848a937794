use chrono::Days;
use ledgerspan_books::fx::load_rate_table;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::Currency,
    fx::RateTable,
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;

/// The rates that translate the scope's entities at any day or monthly average of `range`, and on the day before it.
pub async fn load_scope_rates(tx: &mut ReadTransaction, scope: &ReportScope, range: DateRange) -> ApiResult<RateTable> {
    let mut currencies: Vec<Currency> = scope.entities.iter().map(|entity| entity.base_currency).collect();
    currencies.push(scope.currency);
    currencies.sort();
    currencies.dedup();
    let from = Month::containing(range.from).first_day() - Days::new(1);
    load_rate_table(tx, &currencies, DateRange { from, to: Month::containing(range.to).last_day() }).await
}
