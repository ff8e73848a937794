//! A change as the sum of its largest contributors, the effect of exchange rates and the rest.

use std::{
    cmp::Reverse,
    collections::{HashMap, HashSet},
    rc::Rc,
};

use rust_decimal::{Decimal, dec};
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    Posting, Subject,
    SubjectKind::{self, Customer, Description, Job, Product, Vendor},
};
use crate::{account::AccountType, currency::Currency};

const MAX_CONTRIBUTOR_COUNT: usize = 4;
/// A grouping is used when its contributors leave no more than this share of the change unexplained.
const MAX_UNEXPLAINED_SHARE: Decimal = dec!(0.5);
/// A job or product is a contributor's focus when it differs from the contributor's change by at most this share.
const MAX_FOCUS_DEVIATION: Decimal = dec!(0.3);

/// A grouping attributes each line to the first of its kinds that the line has. They are tried in order.
const INCOME_GROUPINGS: [&[SubjectKind]; 2] = [&[Customer, Job, Product, Description], &[Product]];
const EXPENSE_GROUPINGS: [&[SubjectKind]; 2] = [&[Vendor, Job, Customer, Product, Description], &[Product]];

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = InsightPattern)]
pub enum Pattern {
    /// Has no earlier postings to the account.
    New,
    /// Has earlier postings, but none in the prior period.
    Resumed,
    /// Has postings in the prior period only.
    Stopped,
    /// A single transaction with nothing like it before or since.
    OneOff,
}

/// A subject's postings to the account outside the one period in which it has an amount.
#[derive(Clone, Copy, Debug, Default)]
pub struct History {
    pub has_earlier_postings: bool,
    pub has_later_postings: bool,
    /// False in the first months of the books, when a recurring cost cannot be told from a one-off.
    pub has_earlier_books: bool,
}

#[derive(Debug)]
pub struct Contributor {
    pub subject: Rc<Subject>,
    pub amount: Decimal,
    /// At the period's exchange rates, so that the change has no currency effect.
    pub prior_amount: Decimal,
    pub transaction_count: usize,
    /// The job or product on which most of the change falls.
    pub focus: Option<Rc<Subject>>,
    /// Set by `classify`.
    pub pattern: Option<Pattern>,
}

impl Contributor {
    pub fn get_change(&self) -> Decimal {
        self.amount - self.prior_amount
    }

    /// Whether it has an amount in only one of the periods, and so needs `classify`.
    pub fn is_one_sided(&self) -> bool {
        self.amount.is_zero() || self.prior_amount.is_zero()
    }

    pub fn classify(&mut self, history: History) {
        let has_other_postings = history.has_earlier_postings || history.has_later_postings;
        let is_one_off = self.transaction_count == 1 && history.has_earlier_books && !has_other_postings;
        self.pattern = Some(match (self.amount.is_zero(), is_one_off) {
            (true, true) => Pattern::OneOff,
            (true, false) => Pattern::Stopped,
            // A first invoice or bill of a record may well be followed by more.
            (false, true) if self.subject.kind == Description => Pattern::OneOff,
            (false, _) if history.has_earlier_postings => Pattern::Resumed,
            (false, _) => Pattern::New,
        });
    }
}

#[derive(Debug)]
pub struct Breakdown {
    /// The largest change first.
    pub contributors: Vec<Contributor>,
    /// What the prior period's foreign amounts gain at the period's rates.
    pub currency_effect: Decimal,
    pub other: Decimal,
}

/// A posting with its amount at the period's rates.
type RestatedPosting<'a> = (&'a Posting, Decimal);

/// `change` is the statement's figure for `postings`. The result's parts sum to it; rounding falls on `other`.
pub fn break_down_change(
    account_type: AccountType,
    change: Decimal,
    postings: &[Posting],
    currency: Currency,
) -> Breakdown {
    let restated = restate_postings(postings, currency);
    let currency_effect = currency.round(restated.iter().map(|(posting, amount)| amount - posting.amount).sum());
    let build_breakdown = |kinds: &[SubjectKind]| {
        let contributors = list_contributors(&restated, kinds, currency);
        let other = change - currency_effect - contributors.iter().map(Contributor::get_change).sum::<Decimal>();
        Breakdown { contributors, currency_effect, other: currency.round(other) }
    };

    let [preferred, alternative] =
        if account_type == AccountType::Income { INCOME_GROUPINGS } else { EXPENSE_GROUPINGS };
    let breakdown = build_breakdown(preferred);
    if breakdown.other.abs() <= change.abs() * MAX_UNEXPLAINED_SHARE {
        return breakdown;
    }
    std::cmp::min_by_key(breakdown, build_breakdown(alternative), |breakdown| breakdown.other.abs())
}

/// Restates each prior posting in a foreign currency at the average rate of the period's postings in that currency.
fn restate_postings(postings: &[Posting], currency: Currency) -> Vec<RestatedPosting<'_>> {
    // A revaluation has no foreign amount, and so no rate.
    let is_foreign = |posting: &Posting| posting.currency != currency && !posting.currency_amount.is_zero();
    let mut totals: HashMap<Currency, (Decimal, Decimal)> = HashMap::new();
    for posting in postings.iter().filter(|posting| !posting.is_prior && is_foreign(posting)) {
        let (amount, currency_amount) = totals.entry(posting.currency).or_default();
        *amount += posting.amount.abs();
        *currency_amount += posting.currency_amount.abs();
    }
    let restate_amount = |posting: &Posting| {
        let (amount, currency_amount) =
            totals.get(&posting.currency).filter(|_| posting.is_prior && is_foreign(posting))?;
        posting.currency_amount.checked_mul(amount.checked_div(*currency_amount)?)
    };
    postings.iter().map(|posting| (posting, restate_amount(posting).unwrap_or(posting.amount))).collect()
}

type SubjectGroups<'a> = HashMap<&'a Rc<Subject>, Vec<RestatedPosting<'a>>>;

fn group_postings<'a>(postings: &[RestatedPosting<'a>], kinds: &[SubjectKind]) -> SubjectGroups<'a> {
    let mut groups = SubjectGroups::new();
    for &(posting, amount) in postings {
        if let Some(subject) = posting.find_subject(kinds) {
            groups.entry(subject).or_default().push((posting, amount));
        }
    }
    groups
}

fn sum_change(postings: &[RestatedPosting]) -> Decimal {
    postings.iter().map(|(posting, amount)| posting.to_change(*amount)).sum()
}

fn list_contributors(postings: &[RestatedPosting], kinds: &[SubjectKind], currency: Currency) -> Vec<Contributor> {
    let mut groups = Vec::from_iter(group_postings(postings, kinds));
    groups.sort_by_cached_key(|(subject, group)| (Reverse(sum_change(group).abs()), *subject));
    let build_contributor = |(subject, group): &(&Rc<Subject>, Vec<RestatedPosting>)| {
        let sum_period = |is_prior: bool| {
            let selected = group.iter().filter(|(posting, _)| posting.is_prior == is_prior);
            currency.round(selected.map(|(_, amount)| amount).sum())
        };
        Contributor {
            subject: Rc::clone(subject),
            amount: sum_period(false),
            prior_amount: sum_period(true),
            transaction_count: group.iter().map(|(posting, _)| posting.transaction_id).collect::<HashSet<_>>().len(),
            focus: find_focus(subject, group),
            pattern: None,
        }
    };
    let contributors = groups.iter().take(MAX_CONTRIBUTOR_COUNT).map(build_contributor);
    contributors.filter(|contributor| !contributor.get_change().is_zero()).collect()
}

fn find_focus(subject: &Subject, postings: &[RestatedPosting]) -> Option<Rc<Subject>> {
    if !matches!(subject.kind, Customer | Vendor) {
        return None;
    }
    let change = sum_change(postings);
    let groups = group_postings(postings, &[Job, Product]);
    let deviations = groups.iter().map(|(focus, group)| ((sum_change(group) - change).abs(), *focus));
    let (deviation, focus) = deviations.min()?;
    (deviation <= change.abs() * MAX_FOCUS_DEVIATION).then(|| Rc::clone(focus))
}
