use serde_json::json;

use crate::permissions::row::{Actor::*, *};

const READERS: &[Actor] = &[Accountant, Staff, Viewer];
const EDITORS: &[Actor] = &[Accountant, Staff];
const TIMEKEEPERS: &[Actor] = &[Accountant, Staff, Employee, Approver];

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let job = || json!({"customerId": "{create_party.id}", "projectId": "{create_project.id}", "managerId": "{user.approver}"});
    let renaming = || json!({"name": "Renamed"});
    let time = || json!({"entityId": "{entity}", "jobId": "{create_job.id}", "date": "2026-06-22", "hours": "2", "costRate": "40"});
    vec![
        Row::new("list_jobs", READERS).after("create_job"),
        Row::new("count_jobs", READERS),
        Row::new("create_job", EDITORS).with_body(job()),
        Row::new("get_job", READERS).after("create_job"),
        Row::new("update_job", EDITORS).after("create_job").with_body(job()),
        Row::new("get_job_performance", READERS).after("create_job"),
        Row::new("list_job_transactions", READERS).after("create_job"),

        Row::new("list_projects", READERS).after("create_project"),
        Row::new("create_project", EDITORS),
        Row::new("get_project", READERS).after("create_project"),
        Row::new("update_project", EDITORS).after("create_project").with_body(renaming()),

        Row::new("list_classes", READERS).after("create_class"),
        Row::new("create_class", EDITORS),
        Row::new("update_class", EDITORS).after("create_class").with_body(renaming()),

        Row::new("list_time_entries", TIMEKEEPERS).after("create_time_entry"),
        Row::new("create_time_entry", TIMEKEEPERS).seeded_by(Employee).with_body(time()),
        Row::new("get_time_entry", &[Accountant, Employee]).after("create_time_entry"),
        Row::new("update_time_entry", &[Accountant, Employee]).after("create_time_entry").with_body(json!({"jobId": "{create_job.id}", "hours": "3"})),
        Row::new("delete_time_entry", &[Accountant, Employee]).after("create_time_entry"),
        Row::new("get_timesheet", &[Accountant, Employee]).after("create_time_entry").with_query(json!({"date": "2026-06-22", "userId": "{user.employee}"})),
        Row::new("get_time_options", TIMEKEEPERS).after("create_job"),
        Row::new("copy_previous_week", &[Accountant, Employee]).after("create_time_entry").with_body(json!({"date": "2026-06-29", "userId": "{user.employee}", "entityIds": ["{entity}"]})),

        Row::new("list_cost_rates", &[Accountant]).after("set_cost_rate"),
        Row::new("set_cost_rate", &[Accountant]).with_body(json!({"userId": "{user.employee}", "costRate": "40"})),
    ]
}
