use chrono::TimeDelta;

use super::*;

/// Moves the clock from 30 June to 10 July, and signs in again.
async fn advance_to_july_10(app: &TestApp, organization: &TestOrganization) -> TestClient {
    app.clock.advance(TimeDelta::days(10));
    app.sign_in_to(organization, "owner@example.com").await
}

async fn set_rent_budget(books: &TestBooks, month: &str, amount: &str) {
    let cell = json!({"accountId": books.get_account_id(RENT).await, "month": month, "amount": amount});
    let body = json!({"entityId": books.entity_id, "year": 2026, "cells": [cell]});
    books.client.patch("/budgets", body).await.expect_status(200);
}

#[tokio::test]
async fn insights_are_ranked_by_the_size_of_their_change() {
    let (_app, _, books) = start_with_rent_rise().await;
    books.post_amount("2026-05-05", BANK, SALES, "20000").await;
    books.post_amount("2026-06-05", BANK, SALES, "16000").await;
    let headlines = collect_field(&list_insights(&books.client, "").await["items"], "headline");
    assert_eq!(headlines, json!(["Product sales fell 20%", "Rent rose 60%"]));
}

#[tokio::test]
async fn favorable_follows_the_account_type() {
    let (_app, _, books) = start_with_rent_rise().await;
    books.post_amount("2026-06-05", BANK, SALES, "900").await;
    let page = list_insights(&books.client, "").await;
    let expected = [json!({"count": 1, "effect": "900.00"}), json!({"count": 1, "effect": "-3000.00"})];
    assert_eq!([&page["favorable"], &page["unfavorable"]], [&expected[0], &expected[1]]);
}

#[tokio::test]
async fn a_zero_prior_has_no_percentage() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-06-01", RENT, BANK, "900").await;
    let insight = &list_insights(&books.client, "").await["items"][0];
    assert_eq!(json!([insight["headline"], insight["changePercent"]]), json!(["Rent rose from zero", null]));
}

#[tokio::test]
async fn a_change_is_divided_by_the_absolute_prior_value() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-05-01", SALES, BANK, "100").await;
    books.post_amount("2026-06-01", SALES, BANK, "50").await;
    assert_eq!(get_insight(&books.client, "revenue:4010", "").await["insight"]["changePercent"], "50.0");
}

#[tokio::test]
async fn month_to_date_is_compared_with_the_same_days() {
    let (app, organization, books) = start_with_rent_rise().await;
    books.post_amount("2026-06-25", RENT, BANK, "40000").await;
    books.post_amount("2026-07-01", RENT, BANK, "9000").await;
    let admin = advance_to_july_10(&app, &organization).await;
    assert_eq!(list_insights(&admin, "").await["items"][0]["change"], "1000.00");
}

#[tokio::test]
async fn the_minimum_leaves_out_a_smaller_change() {
    let (_app, _, books) = start_with_rent_rise().await;
    books.client.patch("/insight-settings", json!({"minimumAmount": "3000", "version": 0})).await.expect_status(200);
    assert_eq!(list_insights(&books.client, "").await["items"], json!([]));
}

#[tokio::test]
async fn the_minimum_is_converted_for_a_foreign_entity() {
    let (_app, organization, books) = start_books().await;
    let subsidiary = organization.create_books("Northgate GmbH", "EUR").await;
    books.save_rate("2026-06-01", "EUR", "USD", "1.25").await;
    subsidiary.post_amount("2026-06-01", RENT, BANK, "450").await;
    let page = list_insights(&books.client, &format!("entity={}", subsidiary.entity_id)).await;
    assert_eq!([&page["minimumAmount"], &page["items"][0]["change"]], ["400.00", "450.00"]);
}

#[tokio::test]
async fn the_next_page_continues_the_ranking() {
    let (_app, _, books) = start_with_rent_rise().await;
    books.post_amount("2026-06-05", BANK, SALES, "3000").await;
    let first_page = list_insights(&books.client, "limit=1").await;
    let query = format!("limit=1&cursor={}", first_page["nextCursor"].as_str().unwrap());
    assert_eq!(collect_field(&list_insights(&books.client, &query).await["items"], "line"), json!([RENT_LINE]));
}

#[tokio::test]
async fn a_month_that_has_not_started_is_refused() {
    let (_app, _, books) = start_books().await;
    books.client.get("/insights?month=2026-07").await.expect_field_error("month");
}

#[tokio::test]
async fn the_budget_is_a_part_of_a_variance() {
    let (_app, _, books) = start_with_rent_rise().await;
    set_rent_budget(&books, "2026-06", "6400").await;
    let detail = get_insight(&books.client, RENT_LINE, "basis=budget").await;
    assert_eq!(detail["insight"]["headline"], "Rent ran 25% over budget");
    assert_eq!(summarize_parts(&detail["transactions"]), json!([["JE-0002", "8000.00"], ["Less budget", "-6400.00"]]));
}

#[tokio::test]
async fn the_budget_of_the_current_month_is_prorated() {
    let (app, organization, books) = start_books().await;
    set_rent_budget(&books, "2026-07", "6200").await;
    let admin = advance_to_july_10(&app, &organization).await;
    assert_eq!(list_insights(&admin, "basis=budget").await["items"][0]["baseAmount"], "2000.00");
}

#[tokio::test]
async fn a_month_without_a_budget_has_no_variances() {
    let (_app, _, books) = start_with_rent_rise().await;
    let page = list_insights(&books.client, "basis=budget").await;
    assert_eq!(json!([page["hasBase"], page["items"]]), json!([false, []]));
}

#[tokio::test]
async fn a_viewer_has_no_labor_insight_for_a_part_of_a_month() {
    let (app, organization, books) = start_books().await;
    let job_id = books.create("/jobs", json!({"name": "Lakeside"})).await;
    let entry = json!({"jobId": job_id, "date": "2026-06-22", "hours": "8", "costRate": "400"});
    books.client.post("/time", entry).await.expect_status(201);
    app.add_member(&organization, "viewer").await;
    app.clock.advance(TimeDelta::days(10));
    let viewer = app.sign_in_to(&organization, "viewer@example.com").await;
    assert_eq!(list_insights(&viewer, "").await["items"], json!([]));
}
