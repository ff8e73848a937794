use std::rc::Rc;

use proptest::prelude::*;
use uuid::Uuid;

use super::{SubjectKind::*, *};
use crate::{calendar::DateRange, currency::Currency, testing::create_proptest_config};

const NO_OTHER_POSTINGS: History =
    History { has_earlier_postings: false, has_later_postings: false, has_earlier_books: true };

fn create_subject(kind: SubjectKind, name: &str) -> Rc<Subject> {
    Rc::new(Subject { kind, name: name.to_owned(), record_ids: Vec::new() })
}

fn create_posting(kind: SubjectKind, name: &str, amount: Decimal) -> Posting {
    Posting {
        transaction_id: Uuid::now_v7(),
        is_prior: false,
        currency: Currency::USD,
        currency_amount: amount,
        amount,
        subjects: vec![create_subject(kind, name)],
    }
}

fn create_prior_posting(kind: SubjectKind, name: &str, amount: Decimal) -> Posting {
    Posting { is_prior: true, ..create_posting(kind, name, amount) }
}

fn add_subject(mut posting: Posting, kind: SubjectKind, name: &str) -> Posting {
    posting.subjects.push(create_subject(kind, name));
    posting
}

fn sum_change<'a>(postings: impl IntoIterator<Item = &'a Posting>) -> Decimal {
    postings.into_iter().map(|posting| if posting.is_prior { -posting.amount } else { posting.amount }).sum()
}

fn create_wording(account_type: AccountType, last_day: &str) -> Wording {
    let range = DateRange { from: "2026-06-01".parse().unwrap(), to: last_day.parse().unwrap() };
    Wording { account_type, currency: Currency::USD, range }
}

fn analyze_postings(account_type: AccountType, postings: &[Posting], history: History) -> Breakdown {
    let mut breakdown = break_down_change(account_type, sum_change(postings), postings, Currency::USD);
    for contributor in breakdown.contributors.iter_mut().filter(|contributor| contributor.is_one_sided()) {
        contributor.classify(history);
    }
    breakdown
}

fn write_sentence(account_type: AccountType, postings: &[Posting], history: History) -> String {
    let breakdown = analyze_postings(account_type, postings, history);
    create_wording(account_type, "2026-06-30").describe_change(sum_change(postings), &breakdown)
}

#[test]
fn a_change_of_exactly_ten_percent_is_not_significant() {
    assert!(!is_significant(dec!(11000), dec!(10000), dec!(500)));
}

#[test]
fn a_change_of_exactly_the_minimum_is_not_significant() {
    assert!(!is_significant(dec!(600), dec!(100), dec!(500)));
}

#[test]
fn a_change_above_both_thresholds_is_significant() {
    assert!(is_significant(dec!(5500.01), dec!(5000), dec!(500)));
}

#[test]
fn a_rise_in_an_expense_is_unfavorable() {
    assert_eq!(calculate_income_effect(AccountType::Expense, dec!(70)), dec!(-70));
}

#[test]
fn minus_100_to_minus_50_is_a_rise_of_50_percent() {
    assert_eq!(write_change_headline("Discounts", dec!(-50), dec!(-100)), "Discounts rose 50%");
}

#[test]
fn memos_that_differ_by_month_are_one_subject() {
    let names = ["Office rent, May", "June office rent", "Office rent for Jul 2026"]
        .map(|memo| Subject::from_memo(memo).unwrap().name);
    assert_eq!(names, ["Office rent", "office rent", "Office rent"]);
}

#[test]
fn a_sentence_names_the_leaders_before_the_offset() {
    let postings = [
        create_prior_posting(Customer, "Alder Clinics", dec!(1000)),
        create_prior_posting(Customer, "Corvo Logistics", dec!(3100)),
        create_posting(Customer, "Alder Clinics", dec!(16000)),
        create_posting(Customer, "Corvo Logistics", dec!(1000)),
        create_posting(Customer, "Juniper Schools", dec!(6500)),
    ];
    assert_eq!(
        write_sentence(AccountType::Income, &postings, NO_OTHER_POSTINGS),
        "Driven by Alder Clinics (up $15,000) and Juniper Schools (a new customer, $6,500), partly offset by \
         Corvo Logistics (down $2,100)."
    );
}

#[test]
fn a_vendor_is_named_with_the_job_that_it_worked_on() {
    let postings = [
        create_prior_posting(Vendor, "Harbor Freightways", dec!(900)),
        create_posting(Vendor, "Harbor Freightways", dec!(900)),
        add_subject(create_posting(Vendor, "Harbor Freightways", dec!(6300)), Job, "Lakeside"),
    ];
    assert_eq!(
        write_sentence(AccountType::Expense, &postings, NO_OTHER_POSTINGS),
        "Driven by Harbor Freightways (up $6,300 on the Lakeside job)."
    );
}

#[test]
fn a_single_prior_transaction_without_history_is_a_one_off() {
    let postings = [create_prior_posting(Description, "Trade show", dec!(11000))];
    assert_eq!(
        write_sentence(AccountType::Expense, &postings, NO_OTHER_POSTINGS),
        "Driven by “Trade show” (a one-off of $11,000 in May)."
    );
}

#[test]
fn a_regular_customer_without_postings_has_stopped() {
    let postings = [create_prior_posting(Customer, "Tallis Retail", dec!(4000))];
    assert_eq!(
        write_sentence(AccountType::Income, &postings, History { has_earlier_postings: true, ..NO_OTHER_POSTINGS }),
        "Driven by Tallis Retail (down $4,000, nothing in June)."
    );
}

#[test]
fn the_first_month_of_the_books_has_no_one_off() {
    let breakdown =
        analyze_postings(AccountType::Expense, &[create_posting(Description, "Rent", dec!(900))], History::default());
    assert_eq!(breakdown.contributors[0].pattern, Some(Pattern::New));
}

#[test]
fn a_change_across_many_customers_is_attributed_to_its_product() {
    let postings: Vec<Posting> = (0..20)
        .map(|index| add_subject(create_posting(Customer, &format!("Customer {index}"), dec!(100)), Product, "Panel"))
        .collect();
    assert_eq!(
        analyze_postings(AccountType::Income, &postings, NO_OTHER_POSTINGS).contributors[0].subject.name,
        "Panel"
    );
}

#[test]
fn the_same_foreign_amount_at_a_higher_rate_is_a_currency_effect() {
    let postings = [create_prior_posting(Vendor, "Studio", dec!(1100)), create_posting(Vendor, "Studio", dec!(1300))]
        .map(|posting| Posting { currency: Currency::EUR, currency_amount: dec!(1000), ..posting });
    assert_eq!(
        write_sentence(AccountType::Expense, &postings, NO_OTHER_POSTINGS),
        "Driven by exchange rates (up $200)."
    );
}

#[test]
fn a_variance_to_date_states_the_budget_of_the_whole_month() {
    let breakdown = analyze_postings(
        AccountType::Expense,
        &[create_posting(Description, "Renewal", dec!(2400))],
        NO_OTHER_POSTINGS,
    );
    assert_eq!(
        create_wording(AccountType::Expense, "2026-06-10").describe_variance(
            dec!(2400),
            dec!(1000),
            dec!(3000),
            &breakdown
        ),
        "$2,400 was booked against $1,000 budgeted to date ($3,000 for the month), all of it a one-off, “Renewal”."
    );
}

#[test]
fn top_transactions_leave_out_a_charge_that_both_periods_have() {
    let postings = [
        create_prior_posting(Description, "Rent", dec!(7500)),
        create_posting(Description, "Rent", dec!(7500)),
        create_posting(Description, "Repairs", dec!(900)),
    ];
    let expected = [TransactionEffect { posting_index: 2, change: dec!(900) }];
    assert_eq!(list_top_transactions(&postings, Currency::USD), expected);
}

/// Lines of twelve customers, a third of them in euros at rates that differ by line.
fn generate_postings() -> impl Strategy<Value = Vec<Posting>> {
    let fields = (0..12, any::<bool>(), -500_000i64..5_000_000, prop::option::weighted(0.3, 9_000i64..14_000));
    let build_posting = |(customer_index, is_prior, cents, rate): (i32, bool, i64, Option<i64>)| {
        let posting = create_posting(Customer, &format!("Customer {customer_index}"), Decimal::new(cents, 2));
        let amount = Currency::USD.round(posting.amount * rate.map_or(Decimal::ONE, |rate| Decimal::new(rate, 4)));
        Posting { is_prior, amount, currency: rate.map_or(Currency::USD, |_| Currency::EUR), ..posting }
    };
    prop::collection::vec(fields.prop_map(build_posting), 0..40)
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn the_parts_sum_to_the_change(postings in generate_postings()) {
        let breakdown = analyze_postings(AccountType::Income, &postings, NO_OTHER_POSTINGS);
        let explained: Decimal = breakdown.contributors.iter().map(Contributor::get_change).sum();
        prop_assert_eq!(explained + breakdown.currency_effect + breakdown.other, sum_change(&postings));
    }

    #[test]
    fn other_is_the_change_of_the_subjects_that_are_not_listed(mut postings in generate_postings()) {
        postings.retain(|posting| posting.currency == Currency::USD);
        let breakdown = analyze_postings(AccountType::Income, &postings, NO_OTHER_POSTINGS);
        let is_listed =
            |posting: &Posting| breakdown.contributors.iter().any(|listed| listed.subject == posting.subjects[0]);
        prop_assert_eq!(breakdown.other, sum_change(postings.iter().filter(|posting| !is_listed(posting))));
    }
}
