use super::*;

/// Alder also buys panels for 2,000 and lamps for 1,000, and Birch lamps for 1,000. Returns the panels' ID.
async fn post_product_sales(fixture: &Fixture) -> String {
    let books = &fixture.books;
    let panel_id = books.create("/products", json!({"name": "Panel"})).await;
    let lamp_id = books.create("/products", json!({"name": "Lamp"})).await;
    let sales = [
        (&fixture.alder_id, &panel_id, "2000"),
        (&fixture.alder_id, &lamp_id, "1000"),
        (&fixture.birch_id, &lamp_id, "1000"),
    ];
    for (customer_id, product_id, amount) in sales {
        post_income(books, "2026-03-12", amount, json!({"customerId": customer_id, "productId": product_id})).await;
    }
    fixture.create_rent_pool(json!({"driver": "revenue"})).await;
    panel_id
}

#[tokio::test]
async fn a_rows_overhead_is_spread_over_its_columns() {
    let fixture = Fixture::start().await;
    let panel_id = post_product_sales(&fixture).await;
    let query = format!("{MARCH}&across=product&measure=costs&allocate=true");
    let pivot = get_view(&fixture.books, "/pivot", &query).await;
    assert_eq!(list_values(&pivot, &panel_id), [("Alder", "125.00"), ("Total", "125.00")]);
}

#[tokio::test]
async fn a_cells_statement_has_the_cells_overhead() {
    let fixture = Fixture::start().await;
    let panel_id = post_product_sales(&fixture).await;
    let query = format!("{MARCH}&row={}&product={panel_id}&pivotAcross=product&allocate=true", fixture.alder_id);
    assert_eq!(get_view(&fixture.books, "/statement", &query).await["totals"]["margin"], "1875.00");
}

#[tokio::test]
async fn allocated_overhead_stays_in_the_column_that_it_was_posted_to() {
    let fixture = Fixture::start().await;
    let class_id = fixture.books.create("/classes", json!({"name": "Retail"})).await;
    post_cost(&fixture.books, "2026-03-12", RENT, "400", json!({"classId": class_id})).await;
    fixture.create_rent_pool(json!({"driver": "revenue"})).await;
    let pivot = get_view(&fixture.books, "/pivot", &format!("{MARCH}&across=class&measure=costs&allocate=true")).await;
    let expected = [("Alder", "300.00"), ("Birch", "100.00"), ("Unassigned", "0.00"), ("Total", "400.00")];
    assert_eq!(list_values(&pivot, &class_id), expected);
}

#[tokio::test]
async fn others_filter_leaves_out_the_named_rows_and_unassigned() {
    let fixture = Fixture::start().await;
    let statement =
        get_view(&fixture.books, "/statement", &format!("{MARCH}&customer=others:{}", fixture.alder_id)).await;
    assert_eq!(statement["totals"]["margin"], "3000.00");
}
