use ledgerspan_domain::account::{AccountSubtype, AccountType};
use ledgerspan_platform::{
    database::build_search_pattern,
    error::ApiResult,
    http::{Memo, Name, PageQuery, RecordReference},
    transaction::ReadTransaction,
};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "text", rename_all = "kebab-case")]
pub enum PickerKind {
    Accounts,
    Customers,
    /// Vendors and contractors.
    Vendors,
    Jobs,
    Projects,
    Products,
    StockedProducts,
    Warehouses,
    Classes,
    BankAccounts,
}

impl PickerKind {
    /// Accounts are listed by code, and everything else by name.
    pub fn get_sort_text(self, option: &RecordReference) -> String {
        option.code.clone().filter(|_| self == Self::Accounts).unwrap_or_else(|| option.name.clone())
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PickerFilter {
    /// Part of a code or name.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
    /// Also lists inactive records and finished jobs.
    pub include_inactive: Option<bool>,
    /// Only accounts of this type.
    #[param(inline)]
    pub account_type: Option<AccountType>,
    /// Only accounts of this subtype.
    #[param(inline)]
    pub account_subtype: Option<AccountSubtype>,
    /// Leaves out control accounts, which only documents post to.
    pub exclude_control: Option<bool>,
}

pub async fn search_options(
    tx: &mut ReadTransaction,
    kind: PickerKind,
    entity_ids: &[Uuid],
    filter: &PickerFilter,
    page: &PageQuery,
) -> ApiResult<Vec<RecordReference>> {
    let (after_text, after_id) = page.decode_cursor::<(Name, Uuid)>()?.unzip();
    let query = sqlx::query_as!(
        RecordReference,
        r#"SELECT id AS "id!", code, name AS "name!" FROM (
               SELECT id, entity_id, code, name, active, code AS sort_text FROM accounts
               WHERE $1 = 'accounts' AND ($3::text IS NULL OR type = $3) AND ($4::text IS NULL OR subtype = $4)
                   AND NOT ($5 AND is_control)
               UNION ALL SELECT id, entity_id, code, name, active, name FROM parties
               WHERE $1 = 'customers' AND kind = 'customer'
               UNION ALL SELECT id, entity_id, code, name, active, name FROM parties
               WHERE $1 = 'vendors' AND kind IN ('vendor', 'contractor')
               UNION ALL SELECT id, entity_id, code, name, status = 'active', name FROM jobs WHERE $1 = 'jobs'
               UNION ALL SELECT id, entity_id, code, name, active, name FROM projects WHERE $1 = 'projects'
               UNION ALL SELECT id, entity_id, code, name, active, name FROM products
               WHERE $1 = 'products' OR ($1 = 'stocked-products' AND kind = 'stocked')
               UNION ALL SELECT id, entity_id, code, name, active, name FROM warehouses WHERE $1 = 'warehouses'
               UNION ALL SELECT id, entity_id, code, name, active, name FROM classes WHERE $1 = 'classes'
               UNION ALL SELECT id, entity_id, currency, name, true, name FROM bank_accounts WHERE $1 = 'bank-accounts'
           ) options
           WHERE entity_id = ANY($2) AND (active OR $6) AND ($7::text IS NULL OR concat(code, ' ', name) ILIKE $7)
               AND ($8::text IS NULL OR (lower(sort_text), id) > (lower($8), $9))
           ORDER BY lower(sort_text), id LIMIT $10"#,
        kind as _,
        entity_ids,
        filter.account_type as _,
        filter.account_subtype as _,
        filter.exclude_control.unwrap_or(false),
        filter.include_inactive.unwrap_or(false),
        filter.search.as_ref().map(|search| build_search_pattern(search)),
        after_text.as_deref(),
        after_id,
        page.get_fetch_limit(),
    );
    Ok(query.fetch_all(tx.db()).await?)
}
