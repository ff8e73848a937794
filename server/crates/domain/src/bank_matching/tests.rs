use std::collections::HashSet;

use proptest::prelude::*;

use super::{
    MatchKind::{Document, Ledger},
    MatchReason::{Amount, Name, NearDate, OtherAmount, Reference},
    *,
};

fn build_date(day: u32) -> NaiveDate {
    NaiveDate::from_ymd_opt(2026, 3, day).unwrap()
}

fn build_line(day: u32, amount: i64, text: &str) -> MatchLine<'_> {
    MatchLine { date: build_date(day), amount: amount.into(), text }
}

fn build_candidate(kind: MatchKind, day: u32, amount: i64, reference: &str, name: &str) -> MatchCandidate {
    let (date, keys) = (build_date(day), CandidateKeys::new([reference], name));
    MatchCandidate { kind, date, amount: amount.into(), is_foreign: false, keys, party_id: None }
}

fn suggest_best(line: MatchLine, candidates: &[MatchCandidate]) -> Suggestion {
    suggest_matches(&[line], candidates).remove(0).remove(0)
}

#[test]
fn the_only_ledger_line_of_a_near_date_is_unambiguous() {
    let best = suggest_best(build_line(12, -90, "POS 8812"), &[build_candidate(Ledger, 10, -90, "", "Fuel")]);
    assert_eq!((best.reasons, best.is_unambiguous), (vec![Amount, NearDate], true));
}

#[test]
fn two_ledger_lines_that_differ_only_in_date_are_ambiguous() {
    let candidates = [build_candidate(Ledger, 12, -90, "", ""), build_candidate(Ledger, 10, -90, "", "")];
    assert!(!suggest_best(build_line(12, -90, "POS"), &candidates).is_unambiguous);
}

#[test]
fn two_lines_that_claim_one_record_are_ambiguous() {
    let lines = [build_line(12, -90, "POS"), build_line(13, -90, "POS")];
    let suggestions = suggest_matches(&lines, &[build_candidate(Ledger, 12, -90, "", "")]);
    assert!(!suggestions[0][0].is_unambiguous && !suggestions[1][0].is_unambiguous);
}

#[test]
fn a_reference_decides_among_many_equal_invoices() {
    let numbers: Vec<String> = (1000..1030).map(|number| format!("INV-{number}")).collect();
    let candidates: Vec<_> = numbers.iter().map(|number| build_candidate(Document, 1, 500, number, "Alder")).collect();
    let best = suggest_best(build_line(20, 500, "ALDER inv 1003"), &candidates);
    assert_eq!((best.candidate_indexes, best.is_unambiguous), (vec![3], true));
}

#[test]
fn an_invoice_that_shares_only_the_amount_is_ambiguous() {
    let candidates = [build_candidate(Document, 1, 500, "INV-1001", "Alder Clinics")];
    assert!(!suggest_best(build_line(20, 500, "BIRCH CLINICS"), &candidates).is_unambiguous);
}

#[test]
fn a_truncated_name_is_recognized() {
    let candidates = [build_candidate(Document, 1, 500, "INV-1001", "The Alder Clinics Inc.")];
    assert_eq!(suggest_best(build_line(20, 500, "ACH ALDER CLIN"), &candidates).reasons, [Amount, Name]);
}

#[test]
fn an_invoice_is_ambiguous_while_the_ledger_may_have_the_payment() {
    let candidates = [build_candidate(Document, 1, 500, "INV-1001", ""), build_candidate(Ledger, 20, 500, "", "")];
    assert!(!suggest_best(build_line(20, 500, "INV-1001"), &candidates).is_unambiguous);
}

#[test]
fn an_invoice_is_ambiguous_while_an_older_ledger_line_has_its_amount() {
    let candidates = [build_candidate(Document, 1, 500, "INV-1001", ""), build_candidate(Ledger, 2, 500, "", "")];
    assert!(!suggest_best(build_line(28, 500, "INV-1001"), &candidates).is_unambiguous);
}

#[test]
fn an_invoice_dated_after_the_line_is_not_suggested() {
    let candidates = [build_candidate(Document, 21, 500, "INV-1001", "")];
    assert_eq!(suggest_matches(&[build_line(20, 500, "INV-1001")], &candidates), [[]]);
}

#[test]
fn a_part_payment_is_found_by_its_reference() {
    let best = suggest_best(build_line(20, 200, "INV-1001"), &[build_candidate(Document, 1, 500, "INV-1001", "")]);
    assert_eq!((best.reasons, best.is_unambiguous), (vec![OtherAmount, Reference], false));
}

#[test]
fn one_line_pays_the_invoices_that_it_names() {
    let candidates =
        [build_candidate(Document, 1, 500, "INV-1001", ""), build_candidate(Document, 1, 70, "INV-1002", "")];
    let best = suggest_best(build_line(20, 570, "INV-1001, INV-1002"), &candidates);
    assert_eq!((best.candidate_indexes, best.is_unambiguous), (vec![0, 1], true));
}

#[test]
fn one_deposit_covers_several_ledger_lines() {
    let candidates = [300, 45, 120].map(|amount| build_candidate(Ledger, 19, amount, "", ""));
    let best = suggest_best(build_line(20, 420, "DEPOSIT"), &candidates);
    assert_eq!((best.candidate_indexes, best.is_unambiguous), (vec![0, 2], false));
}

#[test]
fn a_late_check_covers_the_ledger_lines_that_it_names() {
    let candidates = [300, 120].map(|amount| build_candidate(Ledger, 1, amount, "1042", ""));
    let line = MatchLine { date: build_date(1) + chrono::Days::new(120), ..build_line(1, 420, "CHECK 1042") };
    assert_eq!(suggest_best(line, &candidates).candidate_indexes, [0, 1]);
}

#[test]
fn several_lines_cover_one_ledger_line() {
    let lines = [build_line(20, -80, "ANA"), build_line(20, -15, "FEE"), build_line(21, -220, "BEN")];
    let suggestions = suggest_matches(&lines, &[build_candidate(Ledger, 20, -300, "RB-0001", "")]);
    assert_eq!(suggestions[0][0].other_line_indexes, [2]);
}

#[test]
fn a_phrase_must_start_a_word() {
    assert!(!contains_phrase("current account fee", "rent"));
}

proptest! {
    #![proptest_config(crate::testing::create_proptest_config())]

    #[test]
    fn unambiguous_suggestions_never_share_a_record(
        line_values in prop::collection::vec((1_u32..28, 1_i64..6, 0_usize..4), 0..25),
        candidate_values in prop::collection::vec((1_u32..28, 1_i64..6, 0_usize..4, any::<bool>()), 0..25),
    ) {
        const TEXTS: [&str; 4] = ["", "Alder", "INV-1001", "INV-1002"];
        let lines: Vec<_> = line_values.iter().map(|(day, amount, text)| build_line(*day, *amount, TEXTS[*text])).collect();
        let candidates: Vec<_> = (candidate_values.iter())
            .map(|(day, amount, text, is_ledger)| {
                build_candidate(if *is_ledger { Ledger } else { Document }, *day, *amount, TEXTS[*text], TEXTS[*text])
            })
            .collect();
        let mut used_indexes = HashSet::new();
        for suggestion in suggest_matches(&lines, &candidates).iter().flatten().filter(|found| found.is_unambiguous) {
            prop_assert!(suggestion.candidate_indexes.iter().all(|index| used_indexes.insert(*index)));
        }
    }
}
