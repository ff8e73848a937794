use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    vec![
        Row::tested_in("check_health", "health.rs"),
        Row::tested_in("check_liveness", "health.rs"),
        Row::tested_in("delete_user_account", "data_management/account_deletion.rs"),
        Row::tested_in("send_sign_in_code", "sign_in.rs"),
        Row::tested_in("verify_sign_in_code", "sign_in.rs"),
        Row::tested_in("refresh_tokens", "sign_in.rs"),
        Row::tested_in("sign_out", "sign_in.rs"),
        Row::tested_in("watch_changes", "live.rs"),
        Row::tested_in("get_request_progress", "health.rs"),

        Row::for_any_user("get_profile"),
        Row::for_any_user("update_profile").without_event(),
        Row::for_any_user("list_devices"),
        Row::only_for("sign_out_device", Owner).with_path(json!({"id": "{list_devices.items.0.id}"})).without_event(),
        Row::for_any_user("sign_out_other_devices").without_event(),

        Row::new("list_notifications", ALL_ROLES).organization_wide(),
        Row::new("mark_notifications_read", ALL_ROLES).organization_wide().without_event(),
        Row::for_any_user("get_notification_settings"),
        Row::for_any_user("update_notification_settings").without_event(),
    ]
}
