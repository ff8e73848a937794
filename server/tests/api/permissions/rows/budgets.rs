use serde_json::json;

use crate::permissions::row::{Actor::*, *};

#[rustfmt::skip]
pub fn list_rows() -> Vec<Row> {
    let cell = json!({"accountId": "{account.6310}", "month": "2026-06", "amount": "1000"});
    vec![
        Row::new("get_budget", &[Accountant, Viewer]).after("update_budget"),
        Row::new("get_budget_report", &[Accountant, Viewer]).after("update_budget"),
        Row::new("get_budget_variance", &[Accountant, Viewer]).after("update_budget"),
        Row::new("get_forecast", &[Accountant, Viewer]).after("update_budget"),
        Row::new("get_budget_trend", &[Accountant, Viewer]).after("update_budget"),
        Row::new("update_budget", &[Accountant]).with_body(json!({"year": 2026, "cells": [cell]})),
        Row::new("preview_budget_spread", &[Accountant]).with_body(json!({"amount": "1200"})).without_event(),
        Row::new("preview_budget_copy", &[Accountant]).with_body(json!({"year": 2026})).without_event(),
    ]
}
