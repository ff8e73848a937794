//! Keyset paging. A cursor is the sort key of a page's last row, as opaque text.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult};

const DEFAULT_LIMIT: u16 = 50;
const MAX_LIMIT: u16 = 200;

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    /// Rows per page: 50 by default, at most 200.
    pub limit: Option<u16>,
}

impl PageQuery {
    fn get_limit(&self) -> u16 {
        self.limit.unwrap_or(DEFAULT_LIMIT).clamp(1, MAX_LIMIT)
    }

    /// The SQL `LIMIT`: one extra row tells `split_page` that another page follows.
    pub fn get_fetch_limit(&self) -> i64 {
        i64::from(self.get_limit()) + 1
    }

    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = &self.cursor else { return Ok(None) };
        let key = BASE64_URL_SAFE_NO_PAD.decode(cursor).ok().and_then(|json| serde_json::from_slice(&json).ok());
        key.map(Some).ok_or_else(|| ApiError::invalid_field("cursor", "This page is out of date. Reload the list."))
    }
}

/// Cuts `rows`, fetched with `get_fetch_limit`, to one page, and returns it with the cursor of the next.
pub fn split_page<Row, Key: Serialize>(
    mut rows: Vec<Row>,
    page: &PageQuery,
    get_key: impl Fn(&Row) -> Key,
) -> ApiResult<(Vec<Row>, Option<String>)> {
    let limit = usize::from(page.get_limit());
    if rows.len() <= limit {
        return Ok((rows, None));
    }
    rows.truncate(limit);
    let cursor = BASE64_URL_SAFE_NO_PAD.encode(serde_json::to_vec(&get_key(&rows[limit - 1]))?);
    Ok((rows, Some(cursor)))
}

/// Defines a named page type. A generic one would repeat its item's schema inline in the OpenAPI document.
#[macro_export]
macro_rules! define_page {
    ($name:ident, $item:ident) => {
        #[derive(serde::Serialize, utoipa::ToSchema)]
        #[serde(rename_all = "camelCase")]
        pub struct $name {
            pub items: Vec<$item>,
            #[schema(required)]
            pub next_cursor: Option<String>,
        }
    };
}
