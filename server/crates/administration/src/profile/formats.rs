//! How the app shows dates and numbers to one user. The API's own values never depend on them.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DateFormat {
    /// `31 Dec 2026`
    DayMonthName,
    /// `Dec 31, 2026`
    MonthNameDay,
    /// `31/12/2026`
    DayMonthSlash,
    /// `12/31/2026`
    MonthDaySlash,
    /// `31.12.2026`
    DayMonthPoint,
    /// `2026-12-31`
    Iso,
}

/// The group separator, then the decimal separator.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum NumberFormat {
    /// `1,234.50`
    CommaPoint,
    /// `1.234,50`
    PointComma,
    /// `1 234,50`
    SpaceComma,
    /// `1’234.50`
    ApostrophePoint,
}
