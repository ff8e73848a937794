use super::*;

#[tokio::test]
async fn ranking_lists_rows_by_margin_then_unassigned() {
    let fixture = Fixture::start().await;
    let report = get_view(&fixture.books, "", MARCH).await;
    let expected = [("Alder", "9000.00"), ("Birch", "3000.00"), ("Unassigned", "-1000.00"), ("Total", "11000.00")];
    assert_eq!(list_values(&report, "margin"), expected);
}

#[tokio::test]
async fn ranking_of_empty_books_has_the_unassigned_row() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let report = get_view(&organization.get_books(), "", MARCH).await;
    assert_eq!(list_values(&report, "margin"), [("Unassigned", "0.00"), ("Total", "0.00")]);
}

#[tokio::test]
async fn absorbed_labor_moves_payroll_from_unassigned_to_jobs() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let books = organization.get_books();
    post_cost(&books, "2026-03-31", SALARIES, "6000", json!({})).await;
    for (name, revenue, hours, cost) in [("A", "9000", "100", "4000"), ("B", "3000", "40", "1600")] {
        let job_id = books.create("/jobs", json!({"name": name})).await;
        post_income(&books, "2026-03-10", revenue, json!({"jobId": job_id})).await;
        post_labor(&books, "2026-03-10", &job_id, hours, cost).await;
    }
    let report = get_view(&books, "", &format!("{MARCH}&dimension=job")).await;
    let expected = [("A", "5000.00"), ("B", "1400.00"), ("Unassigned", "-400.00"), ("Total", "6000.00")];
    assert_eq!(list_values(&report, "margin"), expected);
}

#[tokio::test]
async fn project_rolls_up_its_jobs() {
    let (app, organization) = TestApp::start_with_organization().await;
    let books = organization.get_books();
    for (name, amount) in [("Harbor east", "700"), ("Harbor west", "200"), ("Depot", "50")] {
        let job_id = books.create("/jobs", json!({"name": name})).await;
        post_income(&books, "2026-03-10", amount, json!({"jobId": job_id})).await;
    }
    let sql = "WITH project AS (
                   INSERT INTO projects (id, organization_id, entity_id, name)
                   SELECT gen_random_uuid(), organization_id, id, 'Harbor' FROM entities RETURNING id
               )
               UPDATE jobs SET project_id = (SELECT id FROM project) WHERE name LIKE 'Harbor%'";
    sqlx::query(sql).execute(&app.pool).await.unwrap();
    let report = get_view(&books, "", &format!("{MARCH}&dimension=project")).await;
    assert_eq!(list_values(&report, "margin"), [("Harbor", "900.00"), ("Unassigned", "50.00"), ("Total", "950.00")]);
}

#[tokio::test]
async fn comparison_keeps_a_row_that_has_only_prior_figures() {
    let fixture = Fixture::start().await;
    let report = get_view(&fixture.books, "", "from=2026-04-01&to=2026-04-30&compare=prior_period").await;
    assert_eq!(list_values(&report, "change")[..2], [("Alder", "-9000.00"), ("Birch", "-3000.00")]);
}

#[tokio::test]
async fn consolidation_merges_only_records_with_the_same_code() {
    let Fixture { app: _app, organization, books, .. } = Fixture::start().await;
    let euro_books = organization.create_books("Berlin", "EUR").await;
    books.save_rate("2026-03-01", "EUR", "USD", "1.10").await;
    for (name, code) in [("Alder GmbH", Some("C1")), ("Birch", None)] {
        let customer_id = create_customer(&euro_books, name, code).await;
        post_income(&euro_books, "2026-03-10", "100", json!({"customerId": customer_id})).await;
    }
    let report = get_consolidated_view(&books, "", MARCH).await;
    let rows = list_values(&report, "revenue");
    assert_eq!([rows[0], rows[2]], [("Alder", "9110.00"), ("Birch (Berlin)", "110.00")]);
}

#[tokio::test]
async fn consolidation_without_a_rate_is_refused() {
    let fixture = Fixture::start().await;
    post_income(&fixture.organization.create_books("Berlin", "EUR").await, "2026-03-10", "100", json!({})).await;
    fixture.books.client.get(&format!("/reports/profitability?{MARCH}")).await.expect_error(422, "rate_missing");
}

#[tokio::test]
async fn reconciliation_reports_a_summary_that_differs_from_the_accounts() {
    let fixture = Fixture::start().await;
    let sql = "UPDATE dimension_period_totals SET revenue = revenue + 0.01 WHERE value_id = $1::uuid";
    sqlx::query(sql).bind(&fixture.alder_id).execute(&fixture.app.pool).await.unwrap();
    let report = get_view(&fixture.books, "", MARCH).await;
    assert_eq!(report["reconciliation"], json!({"netIncome": "11000.00", "difference": "0.01"}));
}

#[tokio::test]
async fn ranking_agrees_with_profit_and_loss_while_entries_are_posted() {
    let Fixture { books, app: _app, .. } = Fixture::start().await;
    let post_sales = async {
        for _ in 0..20 {
            post_income(&books, "2026-03-10", "100", json!({})).await;
        }
    };
    let check_rankings = async {
        for _ in 0..20 {
            assert_eq!(get_consolidated_view(&books, "", MARCH).await["reconciliation"]["difference"], "0.00");
        }
    };
    tokio::join!(post_sales, check_rankings);
}

#[tokio::test]
async fn trend_has_a_column_for_each_month() {
    let fixture = Fixture::start().await;
    post_income(&fixture.books, "2026-04-02", "500", json!({"customerId": fixture.alder_id})).await;
    let report = get_view(&fixture.books, "/trend", "from=2026-03-01&to=2026-04-15&measure=revenue").await;
    assert_eq!(report["rows"][0]["values"], json!({"2026-03": "9000.00", "2026-04": "500.00", "total": "9500.00"}));
}

#[tokio::test]
async fn pivot_splits_a_row_by_the_second_dimension() {
    let fixture = Fixture::start().await;
    let class_id = fixture.books.create("/classes", json!({"name": "Repairs"})).await;
    post_income(&fixture.books, "2026-03-11", "250", json!({"customerId": fixture.alder_id, "classId": class_id}))
        .await;
    let report = get_view(&fixture.books, "/pivot", &format!("{MARCH}&across=class")).await;
    assert_eq!(report["rows"][0]["values"], json!({class_id: "250.00", "unassigned": "9000.00", "total": "9250.00"}));
}

#[tokio::test]
async fn curve_states_the_concentration() {
    let fixture = Fixture::start().await;
    post_cost(&fixture.books, "2026-03-21", MATERIALS, "3400", json!({"customerId": fixture.birch_id})).await;
    let report = get_view(&fixture.books, "/curve", MARCH).await;
    let expected = "1 of 2 customers earns 100.0% of the USD 9,000.00 profit. 1 customer loses USD 400.00.";
    assert_eq!(report["headline"], expected);
}

#[tokio::test]
async fn every_view_exports_in_each_format() {
    let fixture = Fixture::start().await;
    for view in ["", "/trend", "/pivot", "/curve", "/bridge", "/statement", "/lines"] {
        for (format, signature) in [("csv", "\u{feff}"), ("xlsx", "PK"), ("pdf", "%PDF")] {
            let path = format!("/reports/profitability{view}?{MARCH}&across=job&measure=margin&format={format}");
            let response = fixture.books.client.get(&path).await;
            assert!(response.bytes.starts_with(signature.as_bytes()), "view={view} format={format}");
        }
    }
}

#[tokio::test]
async fn search_adds_up_the_rows_that_it_leaves_out() {
    let fixture = Fixture::start().await;
    let report = get_view(&fixture.books, "", &format!("{MARCH}&search=BIR")).await;
    let expected = [
        ("Birch", "3000.00"),
        ("Not listed (1 customer)", "9000.00"),
        ("Unassigned", "-1000.00"),
        ("Total", "11000.00"),
    ];
    assert_eq!(list_values(&report, "margin"), expected);
}

#[tokio::test]
async fn losses_only_lists_the_rows_with_a_negative_margin() {
    let fixture = Fixture::start().await;
    post_cost(&fixture.books, "2026-03-12", MATERIALS, "9500", json!({"customerId": fixture.alder_id})).await;
    let report = get_view(&fixture.books, "", &format!("{MARCH}&lossesOnly=true")).await;
    assert_eq!(list_values(&report, "margin")[..2], [("Alder", "-500.00"), ("Not listed (1 customer)", "3000.00")]);
}
