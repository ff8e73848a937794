use super::*;

fn build_formula_row(label: &str, formula: &str) -> Value {
    build_row(label, json!({"kind": "formula", "formula": formula}))
}

async fn preview_rows(fixture: &Fixture, rows: Value) -> Value {
    fixture.preview_report(rows, json!([build_actual_column(None)])).await
}

async fn try_preview_rows(fixture: &Fixture, rows: Value) -> TestResponse {
    fixture.try_preview(json!({"rows": rows, "columns": [build_actual_column(None)]})).await
}

#[tokio::test]
async fn an_account_in_several_selectors_counts_once() {
    let fixture = Fixture::start().await;
    let selectors = json!({"codes": [SALES], "subtypes": ["revenue"], "ranges": [{"from": "4000", "to": "4999"}]});
    let report = preview_rows(&fixture, json!([build_row("Sales", selectors)])).await;
    assert_eq!(list_column(&report, "actual"), [("Sales", "1000.00")]);
}

#[tokio::test]
async fn a_range_of_income_and_expenses_is_a_profit() {
    let fixture = Fixture::start().await;
    let report =
        preview_rows(&fixture, json!([build_row("Profit", json!({"ranges": [{"from": "4000", "to": "9999"}]}))])).await;
    assert_eq!(list_column(&report, "actual"), [("Profit", "750.00")]);
}

#[tokio::test]
async fn subtotal_subtracts_costs_from_income() {
    let fixture = Fixture::start().await;
    let rows = json!([build_revenue_row(), build_rent_row(), build_row("Profit", json!({"kind": "subtotal"}))]);
    assert_eq!(preview_rows(&fixture, rows).await["totals"]["Profit"], "750.00");
}

#[tokio::test]
async fn a_percentage_formula_uses_a_hidden_row_below_it() {
    let fixture = Fixture::start().await;
    let share = build_row("Share", json!({"kind": "formula", "formula": "[rent] / [Revenue]", "format": "percent"}));
    let rent = build_row("Rent", json!({"codes": [RENT], "isHidden": true}));
    let report = preview_rows(&fixture, json!([build_revenue_row(), share, rent])).await;
    assert_eq!(list_column(&report, "actual"), [("Revenue", "1000.00"), ("Share", "25.0")]);
}

#[tokio::test]
async fn a_bad_formula_is_an_error_on_its_field() {
    let fixture = Fixture::start().await;
    let response =
        try_preview_rows(&fixture, json!([build_revenue_row(), build_formula_row("Profit", "[Revenue] - [Rnt]")]))
            .await;
    assert_eq!(response.expect_field_error("definition.rows.1.formula"), "No row with figures is named “Rnt”.");
}

#[tokio::test]
async fn circular_formulas_are_named() {
    let fixture = Fixture::start().await;
    let response =
        try_preview_rows(&fixture, json!([build_formula_row("A", "[B]"), build_formula_row("B", "[A] * 2")])).await;
    let expected = "This formula depends on itself: [A] uses [B] uses [A].";
    assert_eq!(response.expect_field_error("definition.rows.0.formula"), expected);
}

#[tokio::test]
async fn a_report_past_the_row_limit_is_refused() {
    let fixture = Fixture::start().await;
    let rows = (0..201).map(|index| build_formula_row(&index.to_string(), "1")).collect();
    try_preview_rows(&fixture, rows).await.expect_field_error("definition.rows");
}

#[tokio::test]
async fn equity_equals_that_of_the_consolidated_balance_sheet() {
    let fixture = Fixture::start().await;
    fixture.add_foreign_entity().await.save_rate("2026-03-31", "EUR", "USD", "1.30").await;
    let equity = build_row("Equity", json!({"subtypes": ["capital", "retained_earnings", "other_equity"]}));
    let report = preview_rows(&fixture, json!([build_row("Cash", json!({"subtypes": ["cash"]})), equity])).await;
    assert_eq!(list_column(&report, "actual"), [("Cash", "2850.00"), ("Equity", "2850.00")]);
}

#[tokio::test]
async fn a_row_by_customer_adds_up_those_past_its_limit() {
    let fixture = Fixture::start().await;
    post_customer_sale(&fixture.books, "Birch", "40").await;
    post_customer_sale(&fixture.books, "Cedar", "20").await;
    let row = build_row("Revenue", json!({"subtypes": ["revenue"], "splitBy": "customer", "limit": 1}));
    let expected = [
        ("Alder", "900.00"),
        ("Others (2 customers)", "60.00"),
        ("Unassigned", "100.00"),
        ("Revenue total", "1060.00"),
    ];
    assert_eq!(list_column(&preview_rows(&fixture, json!([row])).await, "actual"), expected);
}

#[tokio::test]
async fn columns_by_customer_end_with_unassigned_and_the_total() {
    let fixture = Fixture::start().await;
    let report =
        fixture.preview_report(json!([build_revenue_row()]), json!([build_actual_column(Some("customer"))])).await;
    assert_eq!(list_row(&report, 0), [("Alder", "900.00"), ("Unassigned", "100.00"), ("Total", "1000.00")]);
}

#[tokio::test]
async fn columns_by_entity_are_in_the_group_currency() {
    let fixture = Fixture::start().await;
    fixture.add_foreign_entity().await;
    let report =
        fixture.preview_report(json!([build_revenue_row()]), json!([build_actual_column(Some("entity"))])).await;
    assert_eq!(list_row(&report, 0), [("Northgate Inc.", "1000.00"), ("Berlin", "1100.00"), ("Total", "2100.00")]);
}

#[tokio::test]
async fn a_balance_by_month_is_that_of_each_months_end() {
    let fixture = Fixture::start().await;
    let column = json!({"key": "actual", "kind": "actual", "period": "year_to_date", "splitBy": "month"});
    let report = fixture.preview_report(json!([build_row("Bank", json!({"codes": [BANK]}))]), json!([column])).await;
    let expected = [("Jan 2026", "0.00"), ("Feb 2026", "800.00"), ("Mar 2026", "1550.00"), ("Total", "1550.00")];
    assert_eq!(list_row(&report, 0), expected);
}

#[tokio::test]
async fn variance_compares_actual_with_budget() {
    let fixture = Fixture::start().await;
    let cell = json!({"accountId": fixture.books.get_account_id(SALES).await, "month": "2026-03", "amount": "1250"});
    let budget = json!({"entityId": fixture.books.entity_id, "year": 2026, "cells": [cell]});
    fixture.books.client.patch("/budgets", budget).await.expect_status(200);
    let columns = json!([
        build_actual_column(None),
        {"key": "budget", "kind": "budget"},
        {"key": "variance", "kind": "variance", "columnKey": "actual", "againstKey": "budget"},
        {"key": "percent", "kind": "variance_percent", "columnKey": "actual", "againstKey": "budget"},
    ]);
    let report = fixture.preview_report(json!([build_revenue_row()]), columns).await;
    let expected =
        [("Mar 2026", "1000.00"), ("Budget: Mar 2026", "1250.00"), ("Variance", "-250.00"), ("Variance %", "-20.0")];
    assert_eq!(list_row(&report, 0), expected);
}

#[tokio::test]
async fn a_percentage_column_divides_by_its_base_row() {
    let fixture = Fixture::start().await;
    let share = json!({"key": "share", "kind": "percent_of_row", "columnKey": "actual", "rowKey": "Revenue"});
    let report = fixture
        .preview_report(json!([build_revenue_row(), build_rent_row()]), json!([build_actual_column(None), share]))
        .await;
    assert_eq!(list_column(&report, "share"), [("Revenue", "100.0"), ("Rent", "25.0")]);
}

#[tokio::test]
async fn a_filter_leaves_a_balance_without_a_figure() {
    let fixture = Fixture::start().await;
    let definition = json!({
        "rows": [build_revenue_row(), build_row("Bank", json!({"codes": [BANK]}))],
        "columns": [build_actual_column(None)],
        "filters": [{"dimension": "customer", "id": fixture.alder_id}],
    });
    assert_eq!(
        list_column(&fixture.try_preview(definition).await.expect_status(200), "actual"),
        [("Revenue", "900.00")]
    );
}

#[tokio::test]
async fn subtotal_keeps_its_sign_when_its_first_row_has_no_account() {
    let fixture = Fixture::start().await;
    let absent_row = build_row("Absent", json!({"codes": ["6999"]}));
    let rows = json!([absent_row, build_rent_row(), build_row("Costs", json!({"kind": "subtotal"}))]);
    assert_eq!(preview_rows(&fixture, rows).await["totals"]["Costs"], "250.00");
}

#[tokio::test]
async fn consolidated_budget_eliminates_intercompany_accounts() {
    let fixture = Fixture::start().await;
    fixture.add_foreign_entity().await;
    let cell = json!({"accountId": fixture.books.get_account_id("4800").await, "month": "2026-03", "amount": "1000"});
    let budget = json!({"entityId": fixture.books.entity_id, "year": 2026, "cells": [cell]});
    fixture.books.client.patch("/budgets", budget).await.expect_status(200);
    let rows = json!([build_row("Fees", json!({"codes": ["4800"]}))]);
    let report = fixture.preview_report(rows, json!([{"key": "budget", "kind": "budget"}])).await;
    assert_eq!(list_column(&report, "budget"), [("Fees", "0.00")]);
}
