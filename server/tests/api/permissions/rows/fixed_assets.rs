use serde_json::json;

use crate::permissions::row::{Actor::*, *};

const READERS: &[Actor] = &[Accountant, Viewer];

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let asset = json!({
        "cost": "1200", "inServiceDate": "2026-01-15", "lifeMonths": 12, "method": "straight",
        "assetAccountId": "{account.1500}", "accumulatedAccountId": "{account.1590}", "expenseAccountId": "{account.6900}",
        "paymentAccountId": "{account.1010}",
    });
    let disposal = || json!({"date": "2026-06-30", "proceeds": "450", "proceedsAccountId": "{account.1010}"});
    let run = || json!({"month": "2026-05"});
    vec![
        Row::new("list_fixed_assets", READERS).after("create_fixed_asset"),
        Row::new("count_fixed_assets", READERS).after("create_fixed_asset"),
        Row::new("list_asset_bill_lines", &[Accountant]).after("post_bill").with_query(json!({"billId": "{post_bill.id}"})),
        Row::new("create_fixed_asset", &[Accountant]).with_body(asset),
        Row::new("get_fixed_asset", READERS).after("create_fixed_asset"),
        Row::new("get_fixed_asset_schedule", READERS).after("create_fixed_asset"),
        Row::new("update_fixed_asset", &[Accountant]).after("create_fixed_asset").with_body(json!({"expenseAccountId": "{account.6590}"})),
        Row::new("void_fixed_asset", &[Accountant]).after("create_fixed_asset"),
        Row::new("preview_fixed_asset_disposal", &[Accountant]).after("create_fixed_asset").with_body(json!({"date": "2026-06-30"})).without_event(),
        Row::new("dispose_fixed_asset", &[Accountant]).after("create_fixed_asset").with_body(disposal()),
        Row::new("reinstate_fixed_asset", &[Accountant]).after("dispose_fixed_asset"),

        Row::new("list_depreciation_runs", READERS).after("create_depreciation_run"),
        Row::new("preview_depreciation_run", &[Accountant]).after("create_fixed_asset").with_body(run()).without_event(),
        Row::new("create_depreciation_run", &[Accountant]).after("create_fixed_asset").with_body(run()),
        Row::new("void_depreciation_run", &[Accountant]).after("create_depreciation_run"),

        Row::new("get_fixed_asset_register", READERS).after("create_fixed_asset"),
        Row::new("get_fixed_asset_roll_forward", READERS).after("create_fixed_asset"),
    ]
}
