use proptest::prelude::*;
use rust_decimal::dec;

use super::*;
use crate::testing::create_proptest_config;

const NAMES: [&str; 3] = ["Revenue", "Cost of sales", "Budget"];

fn parse_text(text: &str) -> Result<Expression, FormulaError> {
    parse_formula(text, |name| NAMES.iter().position(|candidate| *candidate == name))
}

/// Revenue is 1,000, cost of sales is 600, and the budget has no value.
fn evaluate_text(text: &str) -> Option<Decimal> {
    parse_text(text).unwrap().evaluate(&[Some(dec!(1000)), Some(dec!(600)), None])
}

#[test]
fn multiplication_precedes_subtraction() {
    assert_eq!(evaluate_text("[Revenue] - [Cost of sales] * 0.5"), Some(dec!(700)));
}

#[test]
fn parentheses_precede_division() {
    assert_eq!(evaluate_text("( [Revenue] - [Cost of sales] ) / [Revenue]"), Some(dec!(0.4)));
}

#[test]
fn subtraction_is_left_associative() {
    assert_eq!(evaluate_text("[Revenue] - 300 - 200"), Some(dec!(500)));
}

#[test]
fn minus_negates_an_operand() {
    assert_eq!(evaluate_text("2 × −[Revenue]"), Some(dec!(-2000)));
}

#[test]
fn division_by_zero_has_no_value() {
    assert_eq!(evaluate_text("[Revenue] / ([Cost of sales] - 600)"), None);
}

#[test]
fn a_row_without_a_value_gives_no_value() {
    assert_eq!(evaluate_text("[Revenue] - [Budget]"), None);
}

#[test]
fn overflow_has_no_value() {
    assert_eq!(evaluate_text(&["[Revenue]"; 12].join("*")), None);
}

#[test]
fn each_fault_is_named() {
    let cases = [
        (" ", "Enter a formula, such as [Revenue] - [Costs]."),
        ("[Revenue] - [Rent]", "No row with figures is named “Rent”."),
        ("Cost of sales / 2", "Put a row's name in square brackets: [Cost of sales]."),
        ("2 * ([Revenue] - 1", "The “(” at position 5 is never closed."),
        ("[Revenue - [Budget]", "The “[” at position 1 is never closed."),
        ("[Revenue])", "The “)” at position 10 closes nothing."),
        ("[Revenue] ^ 2", "“^” at position 11 can't be used. Use + - * / and parentheses."),
        ("1,000 + 2", "“1,000” is not a number. Write one like 1250.5."),
        ("[Revenue] + * 2", "A row or a number is missing before “*” at position 13."),
        ("[Revenue] /", "A row or a number is missing at the end."),
        ("[Revenue] [Budget]", "One of + - * / is missing at position 11."),
        (&"(".repeat(501), "Use at most 500 characters."),
    ];
    for (text, expected) in cases {
        assert_eq!(parse_text(text).unwrap_err().to_string(), expected);
    }
}

#[test]
fn a_row_sorts_after_the_rows_that_it_uses() {
    assert_eq!(sort_by_dependency(&[Some(&Expression::Row(2)), Some(&Expression::Row(0)), None]), Ok(vec![2, 0, 1]));
}

#[test]
fn a_cycle_lists_only_its_own_rows() {
    let expressions = [Expression::Row(1), Expression::Row(2), Expression::Row(1)];
    assert_eq!(sort_by_dependency(&expressions.each_ref().map(Some)), Err(Cycle(vec![1, 2, 1])));
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn parentheses_around_any_valid_text_keep_its_value(
        text in r"(\[Revenue\]|\[Budget\]|[0-9]{1,30}|[-+*/(). \[\]]|[-+*/]|\PC){0,8}",
    ) {
        if parse_text(&text).is_ok() {
            prop_assert_eq!(evaluate_text(&format!("({text})")), evaluate_text(&text));
        }
    }

    #[test]
    fn a_sum_of_products_equals_integer_arithmetic(terms in prop::collection::vec((-999i64..999, -999i64..999), 1..20)) {
        let text = Vec::from_iter(terms.iter().map(|(left, right)| format!("{left} * {right}"))).join(" + ");
        let expected: i64 = terms.iter().map(|(left, right)| left * right).sum();
        prop_assert_eq!(evaluate_text(&text), Some(expected.into()));
    }
}
