//! An insight's headline and sentence. No verb has a name as its subject in the present tense, because a name may be
//! singular or plural.

use rust_decimal::{Decimal, dec};

use super::{Breakdown, Contributor, Pattern, Subject, SubjectKind};
use crate::{
    account::AccountType,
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

/// Writes the sentences of one account for a month, or for a month to date.
pub struct Wording {
    pub account_type: AccountType,
    pub currency: Currency,
    pub range: DateRange,
}

/// A contributor or the currency effect, with its phrase.
struct Driver {
    change: Decimal,
    phrase: String,
}

impl Wording {
    /// As in "Mainly driven by Alder Clinics (up $15,000), partly offset by Corvo Logistics (down $2,100)."
    pub fn describe_change(&self, change: Decimal, breakdown: &Breakdown) -> String {
        if change.is_zero() {
            return "Both periods have the same total.".to_owned();
        }
        let (mut leaders, offsets): (Vec<Driver>, Vec<Driver>) = (self.list_drivers(breakdown).into_iter())
            .filter(|driver| driver.change.abs() >= change.abs() * MIN_NAMED_SHARE)
            .partition(|driver| driver.change.is_sign_negative() == change.is_sign_negative());
        let offset = offsets.first();
        leaders.truncate(MAX_NAMED_DRIVER_COUNT - usize::from(offset.is_some()));
        if leaders.is_empty() {
            return "No single customer, vendor, job or product explains it.".to_owned();
        }

        let opening = match leaders.iter().map(|driver| driver.change).sum::<Decimal>().abs() {
            amount if amount >= change.abs() * WHOLE_SHARE => "Driven by",
            amount if amount >= change.abs() * MAIN_SHARE => "Mainly driven by",
            _ => "Spread widely, led by",
        };
        let names = join_phrases(leaders.into_iter().map(|driver| driver.phrase).collect());
        match offset {
            Some(offset) => format!("{opening} {names}, partly offset by {}.", offset.phrase),
            None => format!("{opening} {names}."),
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
        let sources = match &breakdown.contributors[..] {
            _ if phrases.is_empty() || amount.is_zero() => String::new(),
            [only] if only.amount == amount && only.pattern == Some(Pattern::OneOff) => {
                format!(", all of it a one-off, {}", self.name_subject(&only.subject))
            }
            [only] if only.amount == amount => format!(", all of it from {}", self.name_subject(&only.subject)),
            _ => format!(", led by {}", join_phrases(phrases)),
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

    /// `figure` is what to say of a contributor that has no pattern of its own.
    fn describe_contributor(&self, contributor: &Contributor, figure: String) -> String {
        let month = Month::containing(self.range.to);
        let [name, prior_name] = [month, month.add_months(-1)].map(|month| month.first_day().format("%B").to_string());
        let (amount, prior_amount) =
            (self.format_money(contributor.amount), self.format_money(contributor.prior_amount));
        let details = match (contributor.pattern, contributor.subject.kind, &contributor.focus) {
            (Some(Pattern::New), SubjectKind::Customer, _) => format!("a new customer, {amount}"),
            (Some(Pattern::New), SubjectKind::Vendor, _) => format!("a new vendor, {amount}"),
            (Some(Pattern::New), ..) => format!("new in {name}, {amount}"),
            (Some(Pattern::OneOff), ..) if contributor.amount.is_zero() => {
                format!("a one-off of {prior_amount} in {prior_name}")
            }
            (Some(Pattern::OneOff), ..) => format!("a one-off of {amount}"),
            (Some(Pattern::Stopped), ..) if is_month_end(self.range.to) => format!("{figure}, nothing in {name}"),
            (Some(Pattern::Stopped), ..) => format!("{figure}, nothing yet in {name}"),
            (.., Some(focus)) if focus.kind == SubjectKind::Job => format!("{figure} on {}", self.name_subject(focus)),
            (.., Some(focus)) => format!("{figure}, mostly {}", focus.name),
            (.., None) => figure,
        };
        format!("{} ({details})", self.name_subject(&contributor.subject))
    }

    fn name_subject(&self, subject: &Subject) -> String {
        match subject.kind {
            SubjectKind::Customer if self.account_type == AccountType::Expense => format!("costs for {}", subject.name),
            SubjectKind::Job => format!("the {} job", subject.name),
            SubjectKind::Description => format!("“{}”", subject.name),
            _ => subject.name.clone(),
        }
    }

    fn format_change(&self, change: Decimal) -> String {
        format!("{} {}", if change < Decimal::ZERO { "down" } else { "up" }, self.format_money(change.abs()))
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

fn join_phrases(mut phrases: Vec<String>) -> String {
    let last = phrases.pop().unwrap_or_default();
    if phrases.is_empty() { last } else { format!("{} and {last}", phrases.join(", ")) }
}
