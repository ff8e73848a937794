//! The parameters of an import request.

use ledgerspan_domain::parsing::{date::DateOrder, number::DecimalSeparator};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::EntityScope,
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::table::{ReadOptions, shorten};

const MAX_FILE_NAME_LENGTH: usize = 200;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ImportQuery {
    /// The entity to import into. Organization-wide kinds need none.
    #[serde(default)]
    #[param(value_type = Option<String>)]
    pub entity: EntityScope,
    /// The account that a `bank-statement` is imported into.
    pub bank_account: Option<Uuid>,
    /// Takes the same path, rolls back and adds `preview` to the response.
    #[serde(default)]
    #[param(required = false)]
    pub dry_run: bool,
    /// Shown in the history and the audit trail.
    file_name: Option<String>,
    /// The workbook's sheet, when several have data; or the account number, when an OFX or camt.053 file has several.
    sheet: Option<String>,
    /// The row number of the column names, or 0 when the file has none.
    header_row: Option<u32>,
    /// Field keys with zero-based column indexes, as in `date:0,amount:3`. It replaces the detected mapping.
    mapping: Option<String>,
    #[param(inline)]
    date_order: Option<DateOrder>,
    #[param(inline)]
    decimal_separator: Option<DecimalSeparator>,
    /// For a `bank-statement` that shows money out as positive.
    flip_signs: Option<bool>,
}

impl ImportQuery {
    pub fn get_file_name(&self) -> Option<String> {
        self.file_name.as_deref().map(|name| shorten(&name.replace(char::is_control, " "), MAX_FILE_NAME_LENGTH))
    }

    pub fn to_read_options(&self) -> ApiResult<ReadOptions> {
        Ok(ReadOptions {
            sheet: self.sheet.clone(),
            header_row: self.header_row,
            mapping: self.mapping.as_deref().map(parse_mapping).transpose()?,
            date_order: self.date_order,
            decimal_separator: self.decimal_separator,
            flips_signs: self.flip_signs,
            saved_settings: None,
        })
    }
}

fn parse_mapping(text: &str) -> ApiResult<Vec<(String, usize)>> {
    let parse_pair = |pair: &str| {
        let (key, index) = pair.split_once(':')?;
        Some((key.trim().to_owned(), index.trim().parse().ok()?))
    };
    let pairs: Option<Vec<_>> = text.split_terminator(',').map(parse_pair).collect();
    pairs.ok_or_else(|| ApiError::invalid_field("mapping", "Write the mapping as in date:0,amount:3."))
}
