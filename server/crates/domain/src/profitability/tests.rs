use proptest::prelude::*;
use rust_decimal::dec;

use super::{
    allocation::allocate_pool,
    bridge::{BridgePeriod, Cause, Sales, Step, build_bridge},
    concentration::measure_concentration,
    *,
};
use crate::testing::create_proptest_config;

fn create_figures(revenue: i64, cost_of_sales: i64) -> Figures {
    Figures { revenue: revenue.into(), cost_of_sales: cost_of_sales.into(), ..Figures::default() }
}

/// `products` are quantities with unit prices.
fn create_period(products: &[(i64, i64)]) -> BridgePeriod {
    let sales: Vec<Sales> = (products.iter())
        .map(|(quantity, price)| Sales { quantity: (*quantity).into(), revenue: (quantity * price).into() })
        .collect();
    let revenue = sales.iter().map(|sales| sales.revenue).sum();
    let figures = Figures { revenue, ..Figures::default() };
    BridgePeriod { figures, sales, exchange_result: Decimal::ZERO, reported_margin: revenue, overhead: Vec::new() }
}

fn add_revenue(mut period: BridgePeriod, amount: Decimal) -> BridgePeriod {
    period.figures.revenue += amount;
    period.reported_margin += amount;
    period
}

fn list_causes(prior: &BridgePeriod, current: &BridgePeriod) -> Vec<(Cause, Decimal)> {
    let steps = build_bridge(prior, current, Currency::USD).into_iter();
    steps.filter(|step| !step.amount.is_zero()).map(|Step { cause, amount, .. }| (cause, amount)).collect()
}

fn allocate_amounts(amount: Decimal, values: &[Decimal]) -> Vec<(usize, Decimal)> {
    let shares = allocate_pool(amount, values.iter().copied().enumerate(), Currency::USD);
    shares.into_iter().map(|share| (share.key, share.amount)).collect()
}

#[test]
fn distributed_shares_use_up_every_source() {
    let shares = [dec!(0.01), dec!(0.01), dec!(0.01)];
    let parts = super::allocation::distribute_shares(&shares, vec![dec!(0.02), dec!(0.01)], Currency::USD);
    assert_eq!(parts, [[dec!(0.01), dec!(0)], [dec!(0.01), dec!(0)], [dec!(0), dec!(0.01)]]);
}

#[test]
fn margin_percent_of_a_total_comes_from_the_totals() {
    let total: Figures = [create_figures(100, 50), create_figures(900, 810)].into_iter().sum();
    assert_eq!(total.get_margin_percent(), Some(dec!(14)));
}

#[test]
fn a_return_reverses_its_revenue_with_its_cost() {
    let total: Figures = [create_figures(15_000, 12_000), create_figures(-1_000, -800)].into_iter().sum();
    assert_eq!(total.get_margin(), dec!(2800));
}

#[test]
fn records_with_the_same_code_share_a_row() {
    assert_eq!(merge_by_code([Some("A"), Some("B"), Some("A"), Some("C")]), [0, 1, 0, 2]);
}

#[test]
fn records_without_a_code_stay_apart() {
    assert_eq!(merge_by_code([None, None, Some(""), Some("")]), [0, 1, 2, 3]);
}

#[test]
fn rounding_takes_the_residue_from_the_part_that_gained_most() {
    let parts = round_parts(&[dec!(1.006), dec!(1.005), dec!(1.007)], dec!(0), Currency::USD);
    assert_eq!(parts, [dec!(1.01), dec!(1.00), dec!(1.01)]);
}

#[test]
fn rounding_leaves_a_zero_part_at_zero() {
    assert_eq!(round_parts(&[dec!(0), dec!(5)], dec!(0.02), Currency::USD), [dec!(0), dec!(5.02)]);
}

#[test]
fn allocation_follows_the_driver_values() {
    assert_eq!(allocate_amounts(dec!(1000), &[dec!(9000), dec!(3000)]), [(0, dec!(750)), (1, dec!(250))]);
}

#[test]
fn allocation_gives_the_odd_cent_to_the_first_equal_row() {
    let expected = [(0, dec!(33.34)), (1, dec!(33.33)), (2, dec!(33.33))];
    assert_eq!(allocate_amounts(dec!(100), &[dec!(1), dec!(1), dec!(1)]), expected);
}

#[test]
fn a_pool_whose_driver_totals_zero_stays_unassigned() {
    assert_eq!(allocate_amounts(dec!(1000), &[dec!(0), dec!(0)]), []);
}

#[test]
fn a_row_with_a_negative_driver_gets_no_overhead() {
    assert_eq!(allocate_amounts(dec!(1000), &[dec!(-200), dec!(500)]), [(1, dec!(1000))]);
}

#[test]
fn bridge_separates_the_effects_on_products_sold_in_both_periods() {
    let causes = list_causes(&create_period(&[(100, 10), (100, 20)]), &create_period(&[(150, 11), (90, 20)]));
    assert_eq!(causes, [(Cause::Volume, dec!(600)), (Cause::Price, dec!(150)), (Cause::Mix, dec!(-300))]);
}

#[test]
fn bridge_shows_products_of_one_period_apart() {
    let causes = list_causes(&create_period(&[(10, 10), (0, 0)]), &create_period(&[(0, 0), (5, 30)]));
    assert_eq!(causes, [(Cause::New, dec!(150)), (Cause::Lost, dec!(-100))]);
}

#[test]
fn bridge_shows_revenue_without_a_quantity_apart() {
    let current = add_revenue(create_period(&[(10, 10)]), dec!(-15));
    assert_eq!(list_causes(&create_period(&[(10, 10)]), &current), [(Cause::OtherRevenue, dec!(-15))]);
}

#[test]
fn bridge_puts_a_rate_change_under_currency() {
    let current = BridgePeriod { reported_margin: dec!(110), ..create_period(&[(10, 10)]) };
    assert_eq!(list_causes(&create_period(&[(10, 10)]), &current), [(Cause::Currency, dec!(10))]);
}

#[test]
fn bridge_puts_an_exchange_gain_under_currency() {
    let current = BridgePeriod { exchange_result: dec!(20), ..add_revenue(create_period(&[]), dec!(20)) };
    assert_eq!(list_causes(&create_period(&[]), &current), [(Cause::Currency, dec!(20))]);
}

#[test]
fn concentration_counts_the_rows_that_earn_four_fifths() {
    assert_eq!(measure_concentration(&[dec!(50), dec!(30), dec!(20), dec!(-40)]).core_count, 2);
}

#[test]
fn concentration_curve_falls_over_the_losses() {
    let concentration = measure_concentration(&[dec!(50), dec!(30), dec!(-40)]);
    assert_eq!(concentration.cumulative_margins, [dec!(50), dec!(80), dec!(40)]);
}

#[test]
fn concentration_without_profit_has_no_core() {
    assert_eq!(measure_concentration(&[dec!(0), dec!(-40)]).core_count, 0);
}

fn generate_period() -> impl Strategy<Value = BridgePeriod> {
    let generate_amount = || (-1_000_000i64..10_000_000).prop_map(|cents| Decimal::new(cents, 2));
    let sales = (-3i64..40, generate_amount()).prop_map(|(count, revenue)| Sales { quantity: count.into(), revenue });
    (prop::collection::vec(sales, 6), prop::collection::vec(generate_amount(), 5)).prop_map(|(sales, amounts)| {
        let figures =
            Figures { revenue: amounts[0], cost_of_sales: amounts[1], other_costs: amounts[2], ..Figures::default() };
        BridgePeriod { figures, sales, exchange_result: amounts[3], reported_margin: amounts[4], overhead: Vec::new() }
    })
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn bridge_sums_to_the_change(prior in generate_period(), current in generate_period()) {
        let change: Decimal = build_bridge(&prior, &current, Currency::USD).iter().map(|step| step.amount).sum();
        prop_assert_eq!(change, current.reported_margin - prior.reported_margin);
    }

    #[test]
    fn rounded_parts_sum_to_the_adjusted_total(
        units in prop::collection::vec(-1_000_000_000i64..1_000_000_000, 1..20),
        adjustment in -60_000i64..60_000,
    ) {
        let parts: Vec<Decimal> = units.iter().map(|count| Decimal::new(*count, 6)).collect();
        let expected = Currency::USD.round(Decimal::new(units.iter().sum::<i64>() + adjustment, 6));
        let rounded = round_parts(&parts, Decimal::new(adjustment, 6), Currency::USD);
        prop_assert_eq!(rounded.iter().sum::<Decimal>(), expected);
    }
}
