//! The dimensions that a report can be split or filtered by, and the keys of their rows.

use std::fmt;

use ledgerspan_domain::account::Dimension;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

const UNASSIGNED_KEY: &str = "unassigned";
const OTHERS_PREFIX: &str = "others:";
const MAX_EXCLUDED_ROW_COUNT: usize = 100;

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema, strum::Display)]
#[serde(rename_all = "snake_case")]
pub enum ProfitDimension {
    #[default]
    Customer,
    Job,
    Project,
    Product,
    Class,
    Entity,
}

impl ProfitDimension {
    /// The dimension of a journal line that decides its row.
    pub fn get_line_dimension(self) -> Option<Dimension> {
        match self {
            Self::Customer => Some(Dimension::Customer),
            Self::Job | Self::Project => Some(Dimension::Job),
            Self::Product => Some(Dimension::Product),
            Self::Class => Some(Dimension::Class),
            Self::Entity => None,
        }
    }

    pub fn get_field(self) -> Field {
        self.get_line_dimension().map_or(Field::Entity, Field::Dimension)
    }

    pub fn get_noun(self) -> String {
        self.to_string().to_lowercase()
    }

    /// As in `1 class` or `3 classes`.
    pub fn format_count(self, count: usize) -> String {
        match self {
            _ if count == 1 => format!("1 {}", self.get_noun()),
            Self::Class => format!("{count} classes"),
            Self::Entity => format!("{count} entities"),
            _ => format!("{count} {}s", self.get_noun()),
        }
    }
}

/// A column of the journal lines.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Field {
    Entity,
    Account,
    Dimension(Dimension),
}

impl Field {
    pub fn get_column_name(self) -> &'static str {
        match self {
            Self::Entity => "entity_id",
            Self::Account => "account_id",
            Self::Dimension(Dimension::Customer) => "customer_id",
            Self::Dimension(Dimension::Job) => "job_id",
            Self::Dimension(Dimension::Product) => "product_id",
            Self::Dimension(Dimension::Class) => "class_id",
        }
    }
}

/// Names a row: `unassigned`, or the ID of any of the records that the row merges.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String)]
pub struct RowKey(pub Option<Uuid>);

impl TryFrom<String> for RowKey {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        if text == UNASSIGNED_KEY {
            return Ok(Self(None));
        }
        text.parse().map(|id| Self(Some(id))).map_err(|_| "a row key must be a record's ID or unassigned")
    }
}

impl fmt::Display for RowKey {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self.0 {
            Some(id) => id.fmt(formatter),
            None => formatter.write_str(UNASSIGNED_KEY),
        }
    }
}

impl From<RowKey> for String {
    fn from(key: RowKey) -> Self {
        key.to_string()
    }
}

/// Names the rows that pass a filter.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(try_from = "String", into = "String")]
pub enum FilterKey {
    Row(RowKey),
    /// Every row but Unassigned and those of these records.
    Others(Vec<Uuid>),
}

impl TryFrom<String> for FilterKey {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let Some(list) = text.strip_prefix(OTHERS_PREFIX) else { return text.try_into().map(Self::Row) };
        let ids: Option<Vec<Uuid>> = list.split(',').map(|id| id.parse().ok()).collect();
        let ids = ids.filter(|ids| ids.len() <= MAX_EXCLUDED_ROW_COUNT);
        ids.map(Self::Others).ok_or("others: must be followed by 1 to 100 IDs, separated by commas")
    }
}

impl From<FilterKey> for String {
    fn from(key: FilterKey) -> Self {
        match key {
            FilterKey::Row(key) => key.into(),
            FilterKey::Others(ids) => {
                OTHERS_PREFIX.to_owned() + &Vec::from_iter(ids.iter().map(Uuid::to_string)).join(",")
            }
        }
    }
}

impl utoipa::PartialSchema for FilterKey {
    fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
        String::schema()
    }
}

impl ToSchema for FilterKey {}
