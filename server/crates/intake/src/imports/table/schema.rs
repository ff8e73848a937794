//! Declares the columns that an import kind takes.

use super::header::{Column, ColumnRole};

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum ValueType {
    Text,
    /// An identifier that is often all digits, so a spreadsheet may have treated it as a number.
    Code,
    Date,
    /// Money in the entity's currency.
    Amount,
    Number,
}

impl ValueType {
    pub fn is_numeric(self) -> bool {
        matches!(self, Self::Amount | Self::Number)
    }
}

#[derive(Debug)]
pub struct Field {
    /// The documented column name.
    pub key: &'static str,
    pub label: &'static str,
    pub description: &'static str,
    pub value_type: ValueType,
    /// Other column names, separated by commas, in lower case without accents. When a file has several of them, the
    /// earliest wins, and `key` ranks first unless it is listed.
    pub synonyms: &'static str,
}

impl Field {
    pub const fn new(key: &'static str, label: &'static str, value_type: ValueType, description: &'static str) -> Self {
        Self { key, label, description, value_type, synonyms: "" }
    }

    pub const fn with_synonyms(self, synonyms: &'static str) -> Self {
        Self { synonyms, ..self }
    }
}

pub struct Schema {
    pub fields: &'static [Field],
    /// A file needs every field of one set. The first set is the documented one.
    pub required_sets: &'static [&'static [Field]],
    pub matrix_layout: Option<MatrixLayout>,
}

/// An alternative layout whose column names are data, such as one column a currency or a month.
pub struct MatrixLayout {
    pub required_fields: &'static [Field],
    pub is_value_column: fn(name: &str) -> bool,
}

impl Schema {
    /// The fields that `columns` lack for the required set that they come closest to.
    pub fn list_missing_fields(&self, columns: &[Column]) -> Vec<&'static Field> {
        let has_value_column = columns.iter().any(|column| matches!(column.role, ColumnRole::MatrixValue));
        let matrix_set = self.matrix_layout.as_ref().filter(|_| has_value_column).map(|layout| layout.required_fields);
        let list_missing = |set: &'static [Field]| {
            set.iter().filter(|field| !columns.iter().any(|column| column.holds(field))).collect::<Vec<_>>()
        };
        let missing_sets = self.required_sets.iter().copied().chain(matrix_set).map(list_missing);
        missing_sets.min_by_key(Vec::len).unwrap_or_default()
    }
}
