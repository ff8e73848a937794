//! An insight's headline and sentence. No verb has a name as its subject in the present tense, because a name may be
//! singular or plural.

use rust_decimal::{Decimal, dec};

use super::{Breakdown, Contributor, Pattern, Subject, SubjectKind};
use crate::{
    calendar::{DateRange, Month},
    currency::{Currency, group_digits, round_decimal},
    percentage::calculate_change_percent,
    report_period::is_month_end,
};

const MAX_NAMED_DRIVER_COUNT: usize = 3;
/// Shares of the change: what a driver needs to be named, and what the named ones need to be "mainly" or all of it.
const MIN_NAMED_SHARE: Decimal = dec!(0.1);
const MAIN_SHARE: Decimal = dec!(0.5);
const WHOLE_SHARE: Decimal = dec!(0.95);
/// Smaller amounts keep their decimals.
const MIN_ROUNDED_AMOUNT: Decimal = dec!(100);

pub fn write_change_headline(account_name: &str, amount: Decimal, prior_amount: Decimal) -> String {
    let verb = if amount < prior_amount { "fell" } else { "rose" };
    match calculate_change_percent(amount, prior_amount) {
        _ if amount == prior_amount => format!("{account_name} did not change"),
        None => format!("{account_name} {verb} from zero"),
        Some(_) if amount.is_zero() => format!("{account_name} {verb} to zero"),
        Some(percent) => format!("{account_name} {verb} {}", format_percent(percent)),
    }
}

pub fn write_budget_headline(account_name: &str, amount: Decimal, budget: Decimal) -> String {
    let side = if amount < budget { "under" } else { "over" };
    match calculate_change_percent(amount, budget) {
        _ if amount == budget => format!("{account_name} ran on budget"),
        None => format!("{account_name} had no budget"),
        Some(percent) => format!("{account_name} ran {} {side} budget", format_percent(percent)),
    }
}

fn format_percent(percent: Decimal) -> String {
    format!("{}%", group_digits(round_decimal(percent.abs(), 0)))
}

/// Writes the sentences of one month, or of a month to date.
pub struct Wording {
    pub currency: Currency,
    pub range: DateRange,
}

/// A contributor or the currency effect, with its phrase.
struct Driver {
    change: Decimal,
    phrase: String,
}

impl Wording {
    /// As in "The rise comes mainly from Alder Clinics (+$15,000), partly offset by Corvo Logistics (−$2,100)."
    pub fn describe_change(&self, change: Decimal, breakdown: &Breakdown) -> String {
        if change.is_zero() {
            return "Both periods have the same total.".to_owned();
        }
        let noun = if change < Decimal::ZERO { "fall" } else { "rise" };
        let (mut leaders, offsets): (Vec<Driver>, Vec<Driver>) = (self.list_drivers(breakdown).into_iter())
            .filter(|driver| driver.change.abs() >= change.abs() * MIN_NAMED_SHARE)
            .partition(|driver| driver.change.is_sign_negative() == change.is_sign_negative());
        let offset = offsets.first();
        leaders.truncate(MAX_NAMED_DRIVER_COUNT - usize::from(offset.is_some()));

        let leading_change = leaders.iter().map(|driver| driver.change).sum::<Decimal>().abs();
        let names = join_phrases(leaders.into_iter().map(|driver| driver.phrase).collect());
        let clause = match leading_change {
            _ if names.is_empty() => return format!("No single customer, vendor, job or product explains the {noun}."),
            amount if amount >= change.abs() * WHOLE_SHARE => format!("The {noun} comes from {names}"),
            amount if amount >= change.abs() * MAIN_SHARE => format!("The {noun} comes mainly from {names}"),
            _ => format!("The {noun} is spread widely, led by {names}"),
        };
        match offset {
            Some(offset) => format!("{clause}, partly offset by {}.", offset.phrase),
            None => format!("{clause}."),
        }
    }

    /// `breakdown` is of `amount`. `budget` is the part of `month_budget` that falls in the range.
    pub fn describe_variance(
        &self,
        amount: Decimal,
        budget: Decimal,
        month_budget: Decimal,
        breakdown: &Breakdown,
    ) -> String {
        let booked = if amount.is_zero() { "Nothing".to_owned() } else { self.format_money(amount) };
        let plan = match (self.format_money(budget), self.format_money(month_budget)) {
            _ if budget.is_zero() => "with no budget".to_owned(),
            (budget, _) if is_month_end(self.range.to) => format!("against a budget of {budget}"),
            (budget, month_budget) => format!("against {budget} budgeted to date ({month_budget} for the month)"),
        };
        let is_named = |contributor: &&Contributor| contributor.amount.abs() >= amount.abs() * MIN_NAMED_SHARE;
        let phrases: Vec<String> = (breakdown.contributors.iter().filter(is_named).take(MAX_NAMED_DRIVER_COUNT - 1))
            .map(|contributor| self.describe_contributor(contributor, self.format_money(contributor.amount)))
            .collect();
        let is_whole = matches!(&breakdown.contributors[..], [only] if only.amount == amount);
        let sources = match join_phrases(phrases) {
            names if names.is_empty() || amount.is_zero() => String::new(),
            names if is_whole => format!(", all of it from {names}"),
            names => format!(", led by {names}"),
        };
        format!("{booked} was booked {plan}{sources}.")
    }

    /// The largest first.
    fn list_drivers(&self, breakdown: &Breakdown) -> Vec<Driver> {
        let mut drivers: Vec<Driver> = (breakdown.contributors.iter())
            .map(|contributor| {
                let change = contributor.get_change();
                Driver { change, phrase: self.describe_contributor(contributor, self.format_change(change)) }
            })
            .collect();
        let change = breakdown.currency_effect;
        drivers.push(Driver { change, phrase: format!("exchange rates ({})", self.format_change(change)) });
        drivers.sort_by_key(|driver| std::cmp::Reverse(driver.change.abs()));
        drivers
    }

    fn describe_contributor(&self, contributor: &Contributor, amount_text: String) -> String {
        let note = self.describe_pattern(contributor).or_else(|| contributor.focus.as_deref().map(describe_focus));
        let details: Vec<String> = [amount_text].into_iter().chain(note).collect();
        format!("{} ({})", name_subject(&contributor.subject), details.join(", "))
    }

    fn describe_pattern(&self, contributor: &Contributor) -> Option<String> {
        let month = Month::containing(self.range.to);
        let [name, prior_name] = [month, month.add_months(-1)].map(|month| month.first_day().format("%B").to_string());
        Some(match (contributor.pattern?, contributor.subject.kind) {
            (Pattern::New, SubjectKind::Customer) => "a new customer".to_owned(),
            (Pattern::New, SubjectKind::Vendor) => "a new vendor".to_owned(),
            (Pattern::New, _) => format!("new in {name}"),
            (Pattern::OneOff, _) if contributor.amount.is_zero() => format!("a one-off in {prior_name}"),
            (Pattern::OneOff, _) => "a one-off".to_owned(),
            (Pattern::Stopped, _) if is_month_end(self.range.to) => format!("nothing in {name}"),
            (Pattern::Stopped, _) => format!("nothing yet in {name}"),
            (Pattern::Resumed, _) => return None,
        })
    }

    fn format_change(&self, change: Decimal) -> String {
        format!("{}{}", if change > Decimal::ZERO { "+" } else { "" }, self.format_money(change))
    }

    fn format_money(&self, amount: Decimal) -> String {
        let is_rounded = amount.abs() >= MIN_ROUNDED_AMOUNT || amount.fract().is_zero();
        let digits = if is_rounded { round_decimal(amount.abs(), 0) } else { self.currency.round(amount.abs()) };
        let prefix = match self.currency.code() {
            "USD" => "$".to_owned(),
            "EUR" => "€".to_owned(),
            "GBP" => "£".to_owned(),
            "JPY" => "¥".to_owned(),
            code => format!("{code} "),
        };
        format!("{}{prefix}{}", if amount < Decimal::ZERO { "−" } else { "" }, group_digits(digits))
    }
}

fn name_subject(subject: &Subject) -> String {
    match subject.kind {
        SubjectKind::Job => format!("the {} job", subject.name),
        SubjectKind::Description => format!("“{}”", subject.name),
        _ => subject.name.clone(),
    }
}

fn describe_focus(focus: &Subject) -> String {
    format!("{} {}", if focus.kind == SubjectKind::Job { "on" } else { "mostly" }, name_subject(focus))
}

fn join_phrases(mut phrases: Vec<String>) -> String {
    let last = phrases.pop().unwrap_or_default();
    if phrases.is_empty() { last } else { format!("{} and {last}", phrases.join(", ")) }
}
