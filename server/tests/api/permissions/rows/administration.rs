use serde_json::json;

use crate::permissions::{
    fixture::OUTSIDER_EMAIL,
    row::{Actor::*, *},
};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let employee = || json!({"userId": "{user.employee}"});
    vec![
        Row::for_any_user("create_organization"),
        Row::new("get_organization", ALL_ROLES).organization_wide(),
        Row::new("list_entities", ALL_ROLES).organization_wide(),
        Row::new("create_entity", ADMIN_ONLY).with_body(json!({"country": "US"})),
        Row::new("update_entity", ADMIN_ONLY).with_path(json!({"id": "{entity}"})).with_body(json!({"name": "Renamed"})),

        Row::new("get_data_summary", ADMIN_ONLY),
        Row::new("export_organization", ADMIN_ONLY),
        Row::new("delete_organization", ADMIN_ONLY).with_body(json!({"name": "Northgate Group"})),
        Row::new("cancel_organization_deletion", ADMIN_ONLY).after("delete_organization"),

        Row::new("list_members", &[Accountant]).organization_wide(),
        Row::new("list_member_options", ALL_ROLES),
        Row::new("get_member", &[Accountant]).organization_wide().with_path(employee()),
        Row::new("update_member", ADMIN_ONLY).with_path(employee()).with_body(json!({"entityIds": ["{entity}"], "managerId": "{user.approver}"})),
        Row::new("remove_member", ADMIN_ONLY).with_path(employee()),
        Row::only_for("transfer_ownership", Owner).with_path(employee()),
        Row::new("leave_organization", ALL_ROLES).organization_wide(),
        Row::new("start_access_preview", ADMIN_ONLY).with_body(employee()),
        Row::new("end_access_preview", ADMIN_ONLY).after("start_access_preview").on_own_record(),

        Row::new("list_invitations", &[Accountant]).organization_wide().after("create_invitation"),
        Row::new("create_invitation", ADMIN_ONLY).with_body(json!({"email": OUTSIDER_EMAIL, "role": "viewer", "entityIds": ["{entity}"]})),
        Row::new("resend_invitation", ADMIN_ONLY).after("create_invitation"),
        Row::new("cancel_invitation", ADMIN_ONLY).after("create_invitation"),
        Row::only_for("accept_invitation", Outsider).after("create_invitation"),
        Row::only_for("decline_invitation", Outsider).after("create_invitation"),

        Row::new("get_permission_catalogue", ALL_ROLES).organization_wide(),
        Row::new("list_roles", &[Accountant]).organization_wide(),
        Row::new("create_role", ADMIN_ONLY).organization_wide(),
        Row::new("update_role", ADMIN_ONLY).organization_wide().after("create_role"),
        Row::new("delete_role", ADMIN_ONLY).organization_wide().after("create_role"),

        Row::new("get_access_review", &[Accountant]).organization_wide(),
        Row::new("export_access_review", &[Accountant]).organization_wide().with_query(json!({"format": "csv"})),
        Row::new("sign_off_access_review", ADMIN_ONLY).after("get_access_review"),
        Row::new("get_duty_conflicts", &[Accountant]),
        Row::new("export_duty_conflicts", &[Accountant]).with_query(json!({"format": "csv"})),
        Row::new("list_posting_rules", &[Accountant]).organization_wide(),
        Row::new("update_posting_rule", ADMIN_ONLY).with_path(json!({"id": "{entity}"})),
    ]
}
