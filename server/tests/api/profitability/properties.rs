use rust_decimal::Decimal;

use super::{
    random_books::{LINE_DIMENSIONS, RandomBooks},
    *,
};

const DIMENSIONS: [&str; 6] = ["customer", "job", "project", "product", "class", "entity"];

fn parse_amount(value: &Value) -> Decimal {
    value.as_str().unwrap_or_else(|| panic!("not an amount: value={value}")).parse().unwrap()
}

fn list_detail_rows(report: &Value) -> impl Iterator<Item = &Value> {
    report["rows"].as_array().unwrap().iter().filter(|row| row["kind"] == "detail")
}

/// The sum of the rows of every dimension's ranking, with allocation on and off.
async fn list_ranking_totals(books: &TestBooks, query: &str) -> Vec<Decimal> {
    let mut totals = Vec::new();
    for dimension in DIMENSIONS {
        for allocate in [false, true] {
            let report =
                get_consolidated_view(books, "", &format!("{query}&dimension={dimension}&allocate={allocate}")).await;
            totals.push(list_detail_rows(&report).map(|row| parse_amount(&row["values"]["margin"])).sum());
        }
    }
    totals
}

#[tokio::test]
async fn every_dimension_totals_consolidated_net_income() {
    let mut books = RandomBooks::generate(1).await;
    for _ in 0..6 {
        let query = books.choose_selection(0, 0).format_query();
        let statement = books.entities[0].client.get(&format!("/reports/profit-and-loss?{query}")).await;
        let net_income = parse_amount(&statement.expect_status(200)["totals"]["netIncome"]);
        assert_eq!(list_ranking_totals(&books.entities[0], &query).await, [net_income; 12], "query={query}");
    }
}

#[tokio::test]
async fn every_dimension_has_the_same_filtered_total() {
    let mut books = RandomBooks::generate(2).await;
    for round in 0..6 {
        let query = books.choose_selection(round % 3, 1 + round % 2).format_query();
        let totals = list_ranking_totals(&books.entities[0], &query).await;
        assert_eq!(totals, [totals[0]; 12], "query={query}");
    }
}

#[tokio::test]
async fn every_row_equals_the_naive_sum_of_its_lines() {
    let mut books = RandomBooks::generate(3).await;
    for round in 0..18 {
        let entity_index = round % 3;
        let selection = books.choose_selection(entity_index, round / 6);
        let lines = books.lines.iter().filter(|line| line.entity_index == entity_index && selection.contains(line));
        for (index, dimension) in LINE_DIMENSIONS.iter().enumerate() {
            let query = format!("{}&dimension={dimension}", selection.format_query());
            let report = get_view(&books.entities[entity_index], "", &query).await;
            for row in report["rows"].as_array().unwrap() {
                let row_lines = lines.clone().filter(|line| {
                    row["key"] == "total" || row["key"] == line.value_ids[index].as_deref().unwrap_or("unassigned")
                });
                let expected: Decimal = row_lines.map(|line| line.margin).sum();
                assert_eq!(parse_amount(&row["values"]["margin"]), expected, "query={query} row={}", row["label"]);
            }
        }
    }
}

#[tokio::test]
async fn bridge_sums_to_the_change_in_the_ranking() {
    let mut books = RandomBooks::generate(4).await;
    for round in 0..18 {
        let selection = books.choose_selection(round % 3, round / 6).format_query();
        let query = format!("{selection}&compare=prior_period&allocate={}", round % 2 == 0);
        let bridge = get_consolidated_view(&books.entities[0], "/bridge", &query).await;
        let steps = list_detail_rows(&bridge).filter(|row| row["level"] == 0);
        let ranking = get_consolidated_view(&books.entities[0], "", &query).await;
        let expected = parse_amount(&ranking["rows"].as_array().unwrap().last().unwrap()["values"]["change"]);
        assert_eq!(steps.map(|row| parse_amount(&row["values"]["amount"])).sum::<Decimal>(), expected, "query={query}");
    }
}

#[tokio::test]
async fn the_lines_of_a_statement_add_up_to_its_row_in_the_ranking() {
    let mut books = RandomBooks::generate(5).await;
    for (round, dimension) in DIMENSIONS.iter().enumerate() {
        let query =
            format!("{}&dimension={dimension}&allocate=true", books.choose_selection(0, round % 2).format_query());
        for row in list_detail_rows(&get_consolidated_view(&books.entities[0], "", &query).await) {
            let row_query = format!("{query}&row={}", row["key"].as_str().unwrap());
            let statement = get_consolidated_view(&books.entities[0], "/statement", &row_query).await;
            let amounts = list_detail_rows(&statement).map(|line| {
                let key = line["key"].as_str().unwrap();
                let is_income = key.contains("revenue") || key.contains("other-income");
                parse_amount(&line["values"]["amount"]) * Decimal::from(if is_income { 1 } else { -1 })
            });
            assert_eq!(amounts.sum::<Decimal>(), parse_amount(&row["values"]["margin"]), "query={row_query}");
        }
    }
}

#[tokio::test]
async fn pivot_rows_total_the_allocated_ranking() {
    let mut books = RandomBooks::generate(6).await;
    for (round, dimension) in DIMENSIONS.iter().enumerate() {
        let (selection, entity) = (books.choose_selection(round % 3, round % 2), &books.entities[round % 3]);
        let query = format!("{}&dimension={dimension}&allocate=true", selection.format_query());
        let pivot = get_view(entity, "/pivot", &format!("{query}&across={}", DIMENSIONS[(round + 3) % 6])).await;
        let ranking = get_view(entity, "", &query).await;
        let [totals, margins] = [(&pivot, "total"), (&ranking, "margin")].map(|(report, key)| {
            Vec::from_iter(list_values(report, key).into_iter().filter(|(_, amount)| *amount != "0.00"))
        });
        assert_eq!(totals, margins, "query={query}");
    }
}
