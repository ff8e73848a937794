use ledgerspan_domain::currency::Currency;
use rust_xlsxwriter::{ExcelDateTime, Format, Workbook, Worksheet};

use super::*;

const DATE: Field = Field::new("date", "Date", ValueType::Date, "");
const AMOUNT: Field = Field::new("amount", "Amount", ValueType::Amount, "").with_synonyms("net amount");
const FEE: Field = Field::new("fee", "Fee", ValueType::Amount, "");
const MEMO: Field = Field::new("memo", "Memo", ValueType::Text, "");
static SCHEMA: Schema =
    Schema { fields: &[DATE, AMOUNT, FEE, MEMO], required_sets: &[&[DATE, AMOUNT]], matrix_layout: None };

/// Reads each row as `date amount`.
fn read_with(bytes: impl AsRef<[u8]>, options: &ReadOptions) -> Result<Vec<String>, Refusal> {
    let mut table = Table::read(bytes.as_ref(), &SCHEMA, options)?;
    table.prepare(options)?;
    table.parse_rows(|row| {
        let date = row.require(&DATE, row.get_date(&DATE)?)?;
        let amount = row.require(&AMOUNT, row.get_amount(&AMOUNT, Currency::USD)?)?;
        Ok(format!("{date} {amount}"))
    })
}

fn read(bytes: impl AsRef<[u8]>) -> Vec<String> {
    read_with(bytes, &ReadOptions::default()).unwrap()
}

fn get_refusal(bytes: impl AsRef<[u8]>) -> Refusal {
    read_with(bytes, &ReadOptions::default()).unwrap_err()
}

fn get_question(bytes: impl AsRef<[u8]>) -> ImportQuestion {
    match get_refusal(bytes) {
        Refusal::Questions(mut questions) => questions.remove(0),
        other => panic!("expected a question, got {other:?}"),
    }
}

fn add_sheet<'a>(workbook: &'a mut Workbook, name: &str, amount: f64) -> &'a mut Worksheet {
    let sheet = workbook.add_worksheet().set_name(name).unwrap();
    let date_format = Format::new().set_num_format("dd/mm/yy");
    sheet.write_row(0, 0, ["Date", "Amount"]).unwrap();
    sheet.write_with_format(1, 0, ExcelDateTime::from_ymd(2026, 3, 4).unwrap(), &date_format).unwrap();
    sheet.write(1, 1, amount).unwrap()
}

#[test]
fn finds_the_header_below_title_rows() {
    assert_eq!(read("Payments\nDate,31 March 2026\n\nDATE,NetAmount\n2026-03-04,5\n"), ["2026-03-04 5"]);
}

#[test]
fn leaves_out_totals_repeated_headers_and_footers() {
    let text = "date,amount\n2026-03-04,5\nTotal March,5\ndate,amount\n2026-04-01,7\nGrand total,12\nPrinted by Ana\n";
    assert_eq!(read(text), ["2026-03-04 5", "2026-04-01 7"]);
}

#[test]
fn keeps_a_record_whose_text_starts_with_total() {
    assert_eq!(read("memo,date,amount\nTotal Fuel,2026-03-04,5\n"), ["2026-03-04 5"]);
}

#[test]
fn a_mapping_reads_a_file_without_a_header() {
    let options = ReadOptions { mapping: Some(vec![("amount".into(), 0), ("date".into(), 1)]), ..Default::default() };
    assert_eq!(read_with("5;2026-03-04\n7;2026-03-05\n", &options).unwrap(), ["2026-03-04 5", "2026-03-05 7"]);
}

#[test]
fn two_columns_of_one_name_need_a_mapping() {
    let refusal = get_refusal("date,amount,amount\n2026-03-04,5,7\n");
    assert!(matches!(refusal, Refusal::MissingColumns(fields) if fields[0].key == "amount"));
}

#[test]
fn reads_semicolons_with_decimal_commas() {
    assert_eq!(read("date;amount\n31.03.2026;1.234,50\n01.04.2026;7,25\n"), ["2026-03-31 1234.5", "2026-04-01 7.25"]);
}

#[test]
fn an_ambiguous_date_order_is_asked_with_each_reading() {
    let question = get_question("date,amount\n03/04/2026,5\n");
    let readings: Vec<&str> = question.options.iter().map(|option| option.readings[0].as_str()).collect();
    assert_eq!(readings, ["3 Apr 2026", "4 Mar 2026"]);
}

#[test]
fn an_ambiguous_decimal_separator_is_asked() {
    assert_eq!(get_question("date;amount\n2026-03-04;1.250\n").parameter, "decimalSeparator");
}

#[test]
fn an_ambiguous_column_follows_the_other_number_columns() {
    assert_eq!(read("date;amount;fee\n2026-03-04;1.250;0,50\n"), ["2026-03-04 1250"]);
}

#[test]
fn a_date_in_the_minority_order_is_refused() {
    let refusal = get_refusal("date,amount\n30/03/2026,5\n31/03/2026,5\n03/29/2026,5\n");
    assert_eq!(
        refusal.to_string(),
        "Row 4, column “date”: “03/29/2026” has its day and month in another order than the other dates."
    );
}

#[test]
fn an_unquoted_separator_is_refused() {
    let refusal = get_refusal("date,amount,memo\n2026-03-04,5.00,\n2026-03-04,7.00,\n2026-03-05,1,200.00,\n");
    assert!(refusal.to_string().starts_with("Row 4: This row has 4 values, but the file has 3 columns."), "{refusal}");
}

#[test]
fn a_column_named_for_another_currency_is_refused() {
    let refusal = get_refusal("date,Amount (EUR)\n2026-03-04,5\n");
    assert_eq!(refusal.to_string(), "Row 2, column “Amount (EUR)”: “5” is not an amount in USD.");
}

#[test]
fn more_rows_than_the_limit_are_refused() {
    let text = format!("date,amount\n{}", "1\n".repeat(MAX_ROW_COUNT + 1));
    assert!(matches!(get_refusal(text), Refusal::File(FileError::TooManyRows)));
}

#[test]
fn a_long_column_name_is_shortened() {
    let text = format!("date,amount,{}\n2026-03-04,5,x\n", "a".repeat(100_000));
    let table = Table::read(text.as_bytes(), &SCHEMA, &ReadOptions::default()).unwrap();
    assert!(table.columns()[2].name.chars().count() <= 201);
}

#[test]
fn typed_workbook_cells_need_no_question() {
    let mut workbook = Workbook::new();
    add_sheet(&mut workbook, "March", 1.25);
    assert_eq!(read(workbook.save_to_buffer().unwrap()), ["2026-03-04 1.25"]);
}

#[test]
fn takes_the_one_sheet_with_the_required_columns() {
    let mut workbook = Workbook::new();
    workbook.add_worksheet().write(0, 0, "Read me first").unwrap();
    add_sheet(&mut workbook, "March", 5.0);
    assert_eq!(read(workbook.save_to_buffer().unwrap()), ["2026-03-04 5"]);
}

#[test]
fn asks_between_two_sheets_with_the_required_columns() {
    let mut workbook = Workbook::new();
    add_sheet(&mut workbook, "March", 5.0);
    add_sheet(&mut workbook, "April", 7.0);
    assert_eq!(get_question(workbook.save_to_buffer().unwrap()).parameter, "sheet");
}
