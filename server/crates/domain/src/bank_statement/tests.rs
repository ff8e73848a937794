use proptest::prelude::*;
use rust_decimal::dec;

use super::*;
use crate::testing::create_proptest_config;

fn build_ofx(transactions: &str) -> String {
    format!(
        "OFXHEADER:100\nDATA:OFXSGML\n\n<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>USD\n\
         <BANKACCTFROM><ACCTID>4410</BANKACCTFROM><BANKTRANLIST>\n{transactions}</BANKTRANLIST>\n\
         <LEDGERBAL><BALAMT>80.25<DTASOF>20260331120000[-5:EST]</LEDGERBAL></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>"
    )
}

fn build_camt(statements: &[String]) -> String {
    format!("<?xml version=\"1.0\"?><Document><BkToCstmrStmt>{}</BkToCstmrStmt></Document>", statements.concat())
}

fn build_camt_statement(iban: &str, content: &str) -> String {
    format!("<Stmt><Id>1</Id><Acct><Id><IBAN>{iban}</IBAN></Id></Acct>{content}</Stmt>")
}

fn build_camt_balance(code: &str, amount: &str, date: &str) -> String {
    format!(
        "<Bal><Tp><CdOrPrtry><Cd>{code}</Cd></CdOrPrtry></Tp><Amt Ccy=\"EUR\">{amount}</Amt>\
         <CdtDbtInd>CRDT</CdtDbtInd><Dt><Dt>{date}</Dt></Dt></Bal>"
    )
}

const CAMT_DEBIT: &str = "<Ntry><Amt Ccy=\"EUR\">42.10</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts><Cd>BOOK</Cd></Sts>\
    <BookgDt><DtTm>2026-03-04T23:30:00-08:00</DtTm></BookgDt><NtryDtls><TxDtls><Amt Ccy=\"SEK\">480</Amt>\
    <RltdPties><Dbtr><Nm>Northgate</Nm></Dbtr><Cdtr><Pty><Nm>Vogel &amp; Sohn</Nm></Pty></Cdtr></RltdPties>\
    <RmtInf><Ustrd>Rechnung 88</Ustrd></RmtInf></TxDtls></NtryDtls></Ntry>";

/// Each entry of the first statement as `date amount description`.
fn read_entries(text: &str) -> Vec<String> {
    let entries = parse_statements(text).unwrap().remove(0).entries;
    entries
        .iter()
        .map(|entry| format!("{} {} {}", entry.line.date, entry.line.amount, entry.line.description))
        .collect()
}

fn build_line(day: u32, amount: Decimal, description: &str) -> StatementLine {
    let date = NaiveDate::from_ymd_opt(2026, 3, day).unwrap();
    StatementLine { date, amount, description: description.to_owned(), ..StatementLine::default() }
}

#[test]
fn ofx_reads_values_without_end_tags() {
    let text = build_ofx("<STMTTRN><DTPOSTED>20260304120000\n<TRNAMT>-19.75\n<MEMO>\n<NAME>AT&T Mobility\n</STMTTRN>");
    assert_eq!(read_entries(&text), ["2026-03-04 -19.75 AT&T Mobility"]);
}

#[test]
fn ofx_reads_character_data() {
    let text = build_ofx(
        "<STMTTRN><DTPOSTED>20260304</DTPOSTED><TRNAMT>5</TRNAMT><NAME><![CDATA[A <B>]]></NAME>\
         <MEMO>Caf&#233;</MEMO></STMTTRN>",
    );
    assert_eq!(read_entries(&text), ["2026-03-04 5 A <B> Café"]);
}

#[test]
fn ofx_with_a_value_past_the_limit_is_too_large() {
    let text = build_ofx(&format!("<MEMO>{}", "a".repeat(1_000_001)));
    assert_eq!(parse_statements(&text).err(), Some(StatementError::TooLarge));
}

#[test]
fn ofx_with_too_many_accounts_is_too_large() {
    let statements: String = (0..201).map(|number| format!("<STMTRS><ACCTID>{number}</STMTRS>")).collect();
    assert_eq!(parse_statements(&format!("<OFX>{statements}</OFX>")).err(), Some(StatementError::TooLarge));
}

#[test]
fn ofx_reads_a_decimal_comma() {
    let text = build_ofx("<STMTTRN><DTPOSTED>20260304<TRNAMT>-1234,5<NAME>Loyer</STMTTRN>");
    assert_eq!(read_entries(&text), ["2026-03-04 -1234.5 Loyer"]);
}

#[test]
fn ofx_without_signs_takes_the_direction_from_the_type() {
    let text = build_ofx("<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20260304<TRNAMT>7<NAME>Fuel</STMTTRN>");
    assert_eq!(read_entries(&text), ["2026-03-04 -7 Fuel"]);
}

#[test]
fn ofx_states_its_ledger_balance() {
    let balance = parse_statements(&build_ofx("")).unwrap()[0].balance.unwrap();
    assert_eq!((balance.date.to_string().as_str(), balance.closing), ("2026-03-31", dec!(80.25)));
}

#[test]
fn ofx_refusal_names_the_transaction() {
    let error = parse_statements(&build_ofx("<STMTTRN><DTPOSTED>20260304<NAME>Fuel</STMTTRN>")).unwrap_err();
    assert_eq!(error.to_string(), "Transaction 1, at line 6 of the file, has no valid amount.");
}

#[test]
fn ofx_rejects_more_than_a_million_elements() {
    assert_eq!(parse_statements(&build_ofx(&"<A>1".repeat(1_000_000))), Err(StatementError::TooLarge));
}

#[test]
fn ofx_rejects_a_value_that_swallows_the_next_tag() {
    let text = build_ofx("<STMTTRN><DTPOSTED>20260304<TRNAMT>5<NAME>A <B\n</STMTTRN>");
    assert_eq!(parse_statements(&text), Err(StatementError::Malformed { line_number: 6 }));
}

#[test]
fn a_truncated_file_is_rejected() {
    let text = build_ofx("<STMTTRN><DTPOSTED>20260304<TRNAMT>5</STMTTRN>");
    assert_eq!(parse_statements(&text[..text.find("</BANKTRANLIST>").unwrap()]), Err(StatementError::Truncated));
}

#[test]
fn other_xml_is_rejected() {
    assert_eq!(parse_statements("<html><body>Sign in</body></html>"), Err(StatementError::NoStatement));
}

#[test]
fn camt_describes_a_debit_by_its_creditor() {
    let text = build_camt(&[build_camt_statement("DE01", CAMT_DEBIT)]);
    assert_eq!(read_entries(&text), ["2026-03-04 -42.1 Vogel & Sohn Rechnung 88"]);
}

#[test]
fn camt_marks_a_pending_entry() {
    let text = build_camt(&[build_camt_statement("DE01", &CAMT_DEBIT.replace("BOOK", "PDNG"))]);
    assert!(!parse_statements(&text).unwrap()[0].entries[0].is_booked);
}

#[test]
fn camt_joins_the_daily_statements_of_one_account() {
    let build_day = |opening, closing, date| {
        let balances = build_camt_balance("OPBD", opening, date) + &build_camt_balance("CLBD", closing, date);
        build_camt_statement("DE01", &(balances + CAMT_DEBIT))
    };
    let text = build_camt(&[build_day("100", "57.90", "2026-03-04"), build_day("57.90", "15.80", "2026-03-05")]);
    let balance = parse_statements(&text).unwrap()[0].balance.unwrap();
    assert_eq!((balance.opening, balance.closing), (Some(dec!(100)), dec!(15.80)));
}

#[test]
fn camt_keeps_two_accounts_apart() {
    let text = build_camt(&[build_camt_statement("DE01", CAMT_DEBIT), build_camt_statement("DE02", CAMT_DEBIT)]);
    assert_eq!(parse_statements(&text).unwrap().len(), 2);
}

#[test]
fn description_drops_a_name_that_the_details_repeat() {
    assert_eq!(join_description(["HARBOR FUEL", "Harbor Fuel, pump 4"]), "Harbor Fuel, pump 4");
}

#[test]
fn running_balances_are_read_newest_first_within_one_day() {
    let lines = [build_line(4, dec!(-10), ""), build_line(4, dec!(50), "")];
    let balance = derive_stated_balance(&lines, &[Some(dec!(140)), Some(dec!(150))]).unwrap();
    assert_eq!((balance.opening, balance.closing), (Some(dec!(100)), dec!(140)));
}

#[test]
fn running_balances_that_disagree_keep_their_stated_closing() {
    let lines = [build_line(4, dec!(50), ""), build_line(5, dec!(-10), "")];
    let balance = derive_stated_balance(&lines, &[Some(dec!(150)), Some(dec!(135))]).unwrap();
    assert_eq!((balance.opening, balance.closing), (Some(dec!(100)), dec!(135)));
}

#[test]
fn indicators_are_read_in_five_languages() {
    for text in ["DR", "Soll", "Débit", "Cargo", "Af", "−"] {
        assert_eq!(parse_direction(text), Some(Direction::Out), "{text}");
    }
}

#[test]
fn a_column_of_mostly_negative_debits_has_a_negative_sign() {
    assert_eq!(find_column_sign([dec!(-5), dec!(-7), dec!(2), dec!(0)].into_iter()), dec!(-1));
}

#[test]
fn duplicates_are_counted_by_occurrence() {
    let line = build_line(4, dec!(5.00), "Coffee");
    assert_eq!(mark_new_lines(std::slice::from_ref(&line), &[line.clone(), line.clone()]), [false, true]);
}

#[test]
fn another_description_makes_a_new_line() {
    assert_eq!(mark_new_lines(&[build_line(4, dec!(5), "Coffee")], &[build_line(4, dec!(5), "Parking")]), [true]);
}

#[test]
fn the_same_identifier_makes_a_duplicate_despite_its_description() {
    let build_identified = |text| StatementLine { external_id: Some("77".into()), ..build_line(4, dec!(5), text) };
    assert_eq!(mark_new_lines(&[build_identified("POS 1234")], &[build_identified("Coffee")]), [false]);
}

#[test]
fn another_reference_makes_a_new_line() {
    let build_check =
        |number: &str| StatementLine { reference: Some(number.into()), ..build_line(4, dec!(-500), "CHECK") };
    assert_eq!(mark_new_lines(&[build_check("1001")], &[build_check("1002"), build_check("1001")]), [true, false]);
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn damaged_statement_never_gains_a_line(
        is_ofx: bool,
        start: prop::sample::Index,
        removed_count in 0_usize..40,
        inserted in r"[<>/&;#0-9,.\-\[\]!?é€\PC]{0,12}",
    ) {
        let text = if is_ofx {
            build_ofx("<STMTTRN><DTPOSTED>20260304<TRNAMT>-42.10<FITID>1<NAME>Vogel</STMTTRN>")
        } else {
            build_camt(&[build_camt_statement("DE89", CAMT_DEBIT)])
        };
        let start = start.index(text.len());
        let damaged = format!("{}{inserted}{}", &text[..start], text.get(start + removed_count..).unwrap_or_default());
        let line_count: usize = parse_statements(&damaged).iter().flatten().map(|statement| statement.entries.len()).sum();
        prop_assert!(line_count <= 1);
    }
}
