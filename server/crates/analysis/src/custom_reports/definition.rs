//! What a custom report consists of. It is stored as JSON in this form.

use chrono::{Datelike, Days, NaiveDate};
use ledgerspan_domain::{
    account::AccountSubtype,
    calendar::{DateRange, Month, get_fiscal_year_start},
    report_period::{Comparison, get_comparison_range},
};
use ledgerspan_rendering::report::ColumnType;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::profitability::ProfitDimension;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[schema(as = CustomReportDefinition)]
pub struct Definition {
    /// The dates that the report opens on.
    #[serde(default)]
    pub period: DefaultPeriod,
    pub rows: Vec<RowDefinition>,
    pub columns: Vec<ColumnDefinition>,
    #[serde(default)]
    pub filters: Vec<FilterDefinition>,
}

impl Definition {
    pub fn find_row_index(&self, key: &str) -> Option<usize> {
        self.rows.iter().position(|row| row.key == key)
    }

    /// Whether anything is filtered or split by a dimension.
    pub fn has_dimensions(&self) -> bool {
        let mut sources = self.columns.iter().filter(|column| column.kind.is_source());
        let splits_columns = sources.any(|column| column.split_by.and_then(Split::get_dimension).is_some());
        splits_columns || !self.filters.is_empty() || !self.list_row_dimensions().is_empty()
    }

    /// Each dimension that a shown row is split by, once.
    pub fn list_row_dimensions(&self) -> Vec<ProfitDimension> {
        let mut dimensions: Vec<_> = self.rows.iter().filter_map(|row| row.get_split()?.get_dimension()).collect();
        dimensions.sort_by_key(|dimension| *dimension as u8);
        dimensions.dedup();
        dimensions
    }

    pub fn find_column_index(&self, key: &str) -> Option<usize> {
        self.columns.iter().position(|column| column.key == key)
    }
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = CustomReportPeriod)]
pub enum DefaultPeriod {
    #[default]
    YearToDate,
    QuarterToDate,
    MonthToDate,
    LastMonth,
    LastTwelveMonths,
    LastYear,
}

impl DefaultPeriod {
    pub fn get_range(self, today: NaiveDate, fiscal_start_month: i32) -> DateRange {
        let (month, year_start) = (Month::containing(today), get_fiscal_year_start(today, fiscal_start_month));
        let from_month = |offset: i32| DateRange { from: month.add_months(offset).first_day(), to: today };
        match self {
            Self::YearToDate => DateRange { from: year_start, to: today },
            Self::QuarterToDate => from_month(-(today.month() as i32 - fiscal_start_month).rem_euclid(3)),
            Self::MonthToDate => from_month(0),
            Self::LastMonth => month.add_months(-1).to_range(),
            Self::LastTwelveMonths => DateRange { to: month.add_months(-1).last_day(), ..from_month(-12) },
            Self::LastYear => get_year_to_date(year_start - Days::new(1), fiscal_start_month),
        }
    }
}

fn get_year_to_date(to: NaiveDate, fiscal_start_month: i32) -> DateRange {
    DateRange { from: get_fiscal_year_start(to, fiscal_start_month), to }
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = CustomReportRow)]
pub struct RowDefinition {
    /// Up to 40 letters, digits and hyphens. It stays when the row is renamed or moved.
    pub key: String,
    pub kind: RowType,
    /// Formulas name the row by it, in any letter case.
    pub label: String,
    /// An `accounts` row has the accounts that match any of `codes`, `ranges` and `subtypes`.
    #[serde(default)]
    pub codes: Vec<String>,
    #[serde(default)]
    pub ranges: Vec<CodeRange>,
    #[serde(default)]
    pub subtypes: Vec<AccountSubtype>,
    /// Lists an `accounts` row by account, entity or dimension.
    pub split_by: Option<Split>,
    /// How many of the largest values of a dimension to list. The rest are added up. All, when absent.
    pub limit: Option<u16>,
    pub formula: Option<String>,
    /// Of a formula's result.
    #[serde(default)]
    pub format: FigureFormat,
    /// A hidden row is only for formulas and subtotals.
    #[serde(default)]
    pub is_hidden: bool,
}

impl RowDefinition {
    /// `code` is empty for a line that is calculated rather than posted.
    pub fn has_account(&self, code: &str, subtype: AccountSubtype) -> bool {
        let has_code =
            self.codes.iter().any(|chosen| chosen == code) || self.ranges.iter().any(|range| range.contains(code));
        self.kind == RowType::Accounts && (self.subtypes.contains(&subtype) || (has_code && !code.is_empty()))
    }

    pub fn get_format(&self) -> FigureFormat {
        if self.kind == RowType::Formula { self.format } else { FigureFormat::Amount }
    }

    /// `None` unless the row's parts are shown.
    pub fn get_split(&self) -> Option<Split> {
        self.split_by.filter(|_| self.kind == RowType::Accounts && !self.is_hidden)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = CustomReportRowKind)]
pub enum RowType {
    Accounts,
    Heading,
    /// The `accounts` rows since the last heading or subtotal.
    Subtotal,
    Formula,
}

/// Both ends are included.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[schema(as = AccountCodeRange)]
pub struct CodeRange {
    pub from: String,
    pub to: String,
}

impl CodeRange {
    /// Whole numbers compare as numbers, and other codes as text.
    pub fn contains(&self, code: &str) -> bool {
        match (self.from.parse::<u64>(), self.to.parse::<u64>(), code.parse::<u64>()) {
            (Ok(from), Ok(to), Ok(number)) => (from..=to).contains(&number),
            _ => self.from.as_str() <= code && code <= self.to.as_str(),
        }
    }
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = CustomReportFormat)]
pub enum FigureFormat {
    #[default]
    Amount,
    /// A result of 0.418 shows as 41.8%.
    Percent,
    Number,
}

impl FigureFormat {
    pub fn get_column_type(self) -> ColumnType {
        match self {
            Self::Amount => ColumnType::Amount,
            Self::Percent => ColumnType::Percent,
            Self::Number => ColumnType::Number,
        }
    }
}

/// `account` is for rows only, and `month` and `quarter` are for columns only.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = CustomReportSplit)]
pub enum Split {
    Account,
    Month,
    Quarter,
    Entity,
    Customer,
    Job,
    Project,
    Product,
    Class,
}

impl Split {
    /// The dimension that only income and expense lines have.
    pub fn get_dimension(self) -> Option<ProfitDimension> {
        match self {
            Self::Account | Self::Month | Self::Quarter | Self::Entity => None,
            Self::Customer => Some(ProfitDimension::Customer),
            Self::Job => Some(ProfitDimension::Job),
            Self::Project => Some(ProfitDimension::Project),
            Self::Product => Some(ProfitDimension::Product),
            Self::Class => Some(ProfitDimension::Class),
        }
    }
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = CustomReportColumn)]
pub struct ColumnDefinition {
    /// Like a row's key. Of a column that is split, it is the key of the total.
    pub key: String,
    pub kind: ColumnKind,
    /// Replaces the heading that the report would give it.
    pub label: Option<String>,
    /// Of an `actual` or `budget` column, like `splitBy`.
    #[serde(default)]
    pub period: ColumnPeriod,
    pub split_by: Option<Split>,
    /// The key of the `actual` or `budget` column that a variance or percentage is of.
    pub column_key: Option<String>,
    /// The key of the `actual` or `budget` column that a variance is against.
    pub against_key: Option<String>,
    /// The key of the row that is 100% in a `percent_of_row` column.
    pub row_key: Option<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = CustomReportColumnKind)]
pub enum ColumnKind {
    Actual,
    Budget,
    Variance,
    VariancePercent,
    PercentOfRow,
}

impl ColumnKind {
    /// Whether the column is read from the books, as opposed to calculated from other columns.
    pub fn is_source(self) -> bool {
        matches!(self, Self::Actual | Self::Budget)
    }
}

/// Relative to the report's dates.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = CustomReportColumnPeriod)]
pub enum ColumnPeriod {
    #[default]
    Current,
    PriorPeriod,
    PriorYear,
    YearToDate,
    PriorYearToDate,
}

impl ColumnPeriod {
    pub fn get_range(self, range: DateRange, fiscal_start_month: i32) -> DateRange {
        let year_to_date = get_year_to_date(range.to, fiscal_start_month);
        match self {
            Self::Current => range,
            Self::PriorPeriod => get_comparison_range(range, Comparison::PriorPeriod),
            Self::PriorYear => get_comparison_range(range, Comparison::PriorYear),
            Self::YearToDate => year_to_date,
            Self::PriorYearToDate => get_comparison_range(year_to_date, Comparison::PriorYear),
        }
    }
}

/// Keeps the lines of one record, and of the records of other entities that have its code.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[schema(as = CustomReportFilter)]
pub struct FilterDefinition {
    pub dimension: ProfitDimension,
    pub id: Uuid,
}
