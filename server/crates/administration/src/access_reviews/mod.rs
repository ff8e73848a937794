//! What an auditor asks about access: who had it on a date, who signed that off, and whose duties conflict.

mod conflicts;
mod export;
mod history;
mod queries;
mod review;
pub mod routes;

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use ledgerspan_platform::access::Access;

/// The first instant of `date` in the organization's time zone.
fn get_day_start(access: &Access, date: NaiveDate) -> DateTime<Utc> {
    let midnight = date.and_time(NaiveTime::MIN);
    // Where daylight saving skips midnight, the day starts an hour later.
    let resolve = |hour| (midnight + TimeDelta::hours(hour)).and_local_timezone(access.group_time_zone).earliest();
    resolve(0).or_else(|| resolve(1)).map_or(midnight.and_utc(), |start| start.to_utc())
}

fn get_day_end(access: &Access, date: NaiveDate) -> DateTime<Utc> {
    get_day_start(access, date + TimeDelta::days(1))
}
