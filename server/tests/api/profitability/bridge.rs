use super::*;

const APRIL_ON_MARCH: &str = "from=2026-04-01&to=2026-04-30&compare=prior_period";

/// A 100 × 10 and B 100 × 20 become A 150 × 11 and B 90 × 20. Returns the ID of A.
async fn post_product_sales(books: &TestBooks) -> String {
    let first_id = books.create("/products", json!({"name": "A"})).await;
    let second_id = books.create("/products", json!({"name": "B"})).await;
    let sales = [
        ("2026-03-10", &first_id, "100", "1000"),
        ("2026-03-10", &second_id, "100", "2000"),
        ("2026-04-10", &first_id, "150", "1650"),
        ("2026-04-10", &second_id, "90", "1800"),
    ];
    for (date, product_id, quantity, amount) in sales {
        post_income(books, date, amount, json!({"productId": product_id, "quantity": quantity})).await;
    }
    first_id
}

fn list_steps(report: &Value) -> Vec<(&str, &str)> {
    let steps = list_values(report, "amount").into_iter();
    steps.filter(|(label, amount)| *amount != "0.00" && !["A", "B", "Mar 2026", "Apr 2026"].contains(label)).collect()
}

#[tokio::test]
async fn headline_names_the_largest_causes() {
    let (_app, organization) = TestApp::start_with_organization().await;
    post_product_sales(&organization.get_books()).await;
    let expected = "Net income rose by USD 450.00 against Mar 2026, mainly because of volume (USD 600.00) and price \
                    (USD 150.00), partly offset by mix (USD 300.00).";
    assert_eq!(get_view(&organization.get_books(), "/bridge", APRIL_ON_MARCH).await["headline"], expected);
}

#[tokio::test]
async fn revenue_without_a_quantity_does_not_change_the_price() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let books = organization.get_books();
    let product_id = post_product_sales(&books).await;
    post_income(&books, "2026-04-11", "70", json!({"productId": product_id})).await;
    let expected = [("Volume", "600.00"), ("Price", "150.00"), ("Mix", "-300.00"), ("Other revenue", "70.00")];
    assert_eq!(list_steps(&get_view(&books, "/bridge", APRIL_ON_MARCH).await), expected);
}

#[tokio::test]
async fn a_rate_change_shows_as_currency() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let books = organization.create_books("Berlin", "EUR").await;
    post_product_sales(&books).await;
    books.save_rate("2026-03-01", "EUR", "USD", "1.10").await;
    books.save_rate("2026-04-01", "EUR", "USD", "1.20").await;
    let expected = [("Volume", "660.00"), ("Price", "165.00"), ("Mix", "-330.00"), ("Currency", "345.00")];
    assert_eq!(list_steps(&get_consolidated_view(&books, "/bridge", APRIL_ON_MARCH).await), expected);
}

#[tokio::test]
async fn allocated_overhead_is_a_step_with_the_rows_that_carry_it() {
    let fixture = Fixture::start().await;
    fixture.create_rent_pool(json!({"driver": "revenue"})).await;
    let bridge = get_view(&fixture.books, "/bridge", &format!("{MARCH}&allocate=true")).await;
    let expected =
        [("Other revenue", "12000.00"), ("Allocated overhead", "-1000.00"), ("Alder", "-750.00"), ("Birch", "-250.00")];
    assert_eq!(list_steps(&bridge), expected);
}
