//! Why a margin changed between two periods, in parts that sum to the change exactly.

use rust_decimal::Decimal;

use super::Figures;
use crate::currency::Currency;

/// One product's revenue lines that have a quantity.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Sales {
    pub quantity: Decimal,
    pub revenue: Decimal,
}

impl Sales {
    /// Returns that equal or exceed the sales leave no meaningful unit price.
    fn is_sold(self) -> bool {
        self.quantity > Decimal::ZERO
    }

    /// What `quantity` units earn at this average price, or `None` on overflow.
    fn price_quantity(self, quantity: Decimal, currency: Currency) -> Option<Decimal> {
        Some(currency.round(self.revenue.checked_mul(quantity)?.checked_div(self.quantity)?))
    }
}

/// One period. All but `reported_margin` are translated at rates that are the same for both periods.
#[derive(Debug)]
pub struct BridgePeriod {
    pub figures: Figures,
    /// By product index, with as many elements in both periods.
    pub sales: Vec<Sales>,
    /// Exchange gains less losses, which are part of `figures.revenue`.
    pub exchange_result: Decimal,
    /// The margin at the period's own rates.
    pub reported_margin: Decimal,
    /// The parts of `figures.overhead` by row index, with as many elements in both periods. Empty without allocation.
    pub overhead: Vec<Decimal>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Cause {
    Volume,
    Price,
    Mix,
    New,
    Lost,
    OtherRevenue,
    CostOfSales,
    OtherCosts,
    Overhead,
    Currency,
}

#[derive(Debug, PartialEq)]
pub struct Step {
    pub cause: Cause,
    /// Positive when it raised the margin.
    pub amount: Decimal,
    /// Product indexes, or row indexes for overhead, with their part of `amount`, largest first.
    pub contributors: Vec<(usize, Decimal)>,
}

impl Step {
    fn new(cause: Cause, amount: Decimal) -> Self {
        Self { cause, amount, contributors: Vec::new() }
    }

    fn from_contributors(cause: Cause, mut contributors: Vec<(usize, Decimal)>) -> Self {
        contributors.retain(|(_, amount)| !amount.is_zero());
        contributors.sort_by_key(|(_, amount)| -amount.abs());
        Self { cause, amount: contributors.iter().map(|(_, amount)| amount).sum(), contributors }
    }
}

/// One step for each `Cause`, in order. `Cause::Overhead` is left out without allocation.
pub fn build_bridge(prior: &BridgePeriod, current: &BridgePeriod, currency: Currency) -> Vec<Step> {
    let mut steps = build_product_steps(&prior.sales, &current.sales, currency);
    let product_change: Decimal = steps.iter().map(|step| step.amount).sum();
    let exchange_change = current.exchange_result - prior.exchange_result;
    let revenue_change = current.figures.revenue - prior.figures.revenue;
    let get_rate_effect = |period: &BridgePeriod| period.reported_margin - period.figures.get_margin();
    steps.extend([
        Step::new(Cause::OtherRevenue, revenue_change - product_change - exchange_change),
        Step::new(Cause::CostOfSales, prior.figures.cost_of_sales - current.figures.cost_of_sales),
        Step::new(Cause::OtherCosts, prior.figures.other_costs - current.figures.other_costs),
    ]);
    if !current.overhead.is_empty() {
        let savings = prior.overhead.iter().zip(&current.overhead).map(|(before, after)| before - after);
        steps.push(Step::from_contributors(Cause::Overhead, savings.enumerate().collect()));
    }
    steps.push(Step::new(Cause::Currency, get_rate_effect(current) - get_rate_effect(prior) + exchange_change));
    steps
}

fn build_product_steps(prior: &[Sales], current: &[Sales], currency: Currency) -> Vec<Step> {
    let (mut prices, mut new, mut lost) = (Vec::new(), Vec::new(), Vec::new());
    let (mut prior_total, mut current_total) = (Sales::default(), Sales::default());
    for (index, (before, after)) in prior.iter().zip(current).enumerate() {
        match (before.is_sold(), after.is_sold()) {
            (true, true) => {
                let at_prior_price = before.price_quantity(after.quantity, currency).unwrap_or(after.revenue);
                prices.push((index, after.revenue - at_prior_price));
                for (total, sales) in [(&mut prior_total, before), (&mut current_total, after)] {
                    total.quantity += sales.quantity;
                    total.revenue += sales.revenue;
                }
            }
            (false, true) => new.push((index, after.revenue)),
            (true, false) => lost.push((index, -before.revenue)),
            (false, false) => {}
        }
    }
    let price = Step::from_contributors(Cause::Price, prices);
    let volume =
        prior_total.price_quantity(current_total.quantity - prior_total.quantity, currency).unwrap_or_default();
    let mix = current_total.revenue - prior_total.revenue - price.amount - volume;
    vec![
        Step::new(Cause::Volume, volume),
        price,
        Step::new(Cause::Mix, mix),
        Step::from_contributors(Cause::New, new),
        Step::from_contributors(Cause::Lost, lost),
    ]
}
