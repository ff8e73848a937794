use serde_json::{Value, json};

use super::fixture::TestBank;
use crate::support::{
    books::{RENT, collect_field},
    get_id,
};

const HEADERLESS_FILE: &str = "25.03.2026;Rent;120,00\n26.03.2026;Refund;-7,50\n";
const HEADERLESS_MAPPING: &str = "&mapping=date:0,description:1,amount:2";

fn build_ofx(currency: &str, date: &str, closing_balance: &str) -> String {
    format!(
        "OFXHEADER:100\n\n<OFX><STMTRS><CURDEF>{currency}<BANKTRANLIST><STMTTRN><DTPOSTED>{date}<TRNAMT>-19.75\
         <FITID>{date}<NAME>Fuel</STMTTRN></BANKTRANLIST><LEDGERBAL><BALAMT>{closing_balance}<DTASOF>{date}\
         </LEDGERBAL></STMTRS></OFX>"
    )
}

/// Each line as `date amount description`.
async fn describe_lines(bank: &TestBank) -> Vec<String> {
    let describe_line =
        |line: &Value| ["date", "amount", "description"].map(|key| line[key].as_str().unwrap()).join(" ");
    bank.list_lines().await.iter().map(describe_line).collect()
}

async fn list_section_titles(bank: &TestBank, file: &str) -> Value {
    collect_field(&bank.import_file("&dryRun=true", file).await.expect_status(200)["preview"]["sections"], "title")
}

#[tokio::test]
async fn every_usual_layout_gives_the_same_lines() {
    let files = [
        "Date,Details,Withdrawals,Deposits\n25/03/2026,Rent,\"1,200.50\",\n26/03/2026,Refund,,7.5\n",
        "Date,Description,Debit,Credit\n03/25/2026,Rent,-1200.50,0.00\n03/26/2026,Refund,0.00,7.50\n",
        "Buchungstag;Verwendungszweck;Umsatz;Soll/Haben\n25.03.2026;Rent;1.200,50;S\n26.03.2026;Refund;7,50;H\n",
        "Date opération;Libellé;Débit;Crédit\n25/03/2026;Rent;1 200,50;\n26/03/2026;Refund;;7,50\n",
        "Fecha;Fecha valor;Concepto;Importe\n25/03/2026;27/03/2026;Rent;-1.200,50\n26/03/2026;27/03/2026;Refund;7,50\n",
        "Datum;Naam / Omschrijving;Af Bij;Bedrag (USD)\n20260325;Rent;Af;1200,50\n20260326;Refund;Bij;7,50\n",
        "Date,Description,Amount,Type\n2026-03-25,Rent,1200.50,debit\n2026-03-26,Refund,7.50,credit\n",
        "Date,Description,Amount,Status\n2026-03-25,Rent,-1200.5,Posted\n2026-03-26,Refund,7.5,Posted\n2026-03-27,Fuel,-9,Pending\n",
        "Date,Description,Amount\n2026-03-01,Beginning balance as of 1 March,\n2026-03-25,Rent,-1200.5\n2026-03-26,Refund,7.5\n",
        "Date,Description,Amount\n2026-03-01,Opening balance,50\n2026-03-25,Rent,-1200.5\n2026-03-26,Refund,7.5\n\
         2026-03-31,Closing balance,-1143\n",
    ];
    let (_app, first_bank) = TestBank::start().await;
    for file in files {
        let bank = TestBank::create_in(&first_bank.books, "USD").await;
        bank.import_file("", file).await.expect_status(200);
        assert_eq!(describe_lines(&bank).await, ["2026-03-25 -1200.50 Rent", "2026-03-26 7.50 Refund"], "{file}");
    }
}

#[tokio::test]
async fn row_without_date_or_amount_continues_the_description() {
    let (_app, bank) = TestBank::start().await;
    bank.import_rows(&["2026-03-25,-6.40,CARD PURCHASE", ",,Harbor Cafe"]).await;
    assert_eq!(describe_lines(&bank).await, ["2026-03-25 -6.40 CARD PURCHASE Harbor Cafe"]);
}

#[tokio::test]
async fn german_column_names_settle_an_ambiguous_date() {
    let (_app, bank) = TestBank::start().await;
    bank.import_file("", "Buchungstag;Buchungstext;Betrag\n04.05.2026;Miete;-9,50\n").await.expect_status(200);
    assert_eq!(describe_lines(&bank).await, ["2026-05-04 -9.50 Miete"]);
}

#[tokio::test]
async fn identical_rows_import_as_two_lines_once() {
    let (_app, bank) = TestBank::start().await;
    let rows = ["2026-03-04,5.00,Coffee", "2026-03-04,5.00,Coffee"];
    bank.import_rows(&rows).await;
    assert_eq!(bank.import_rows(&rows).await.len(), 2);
}

#[tokio::test]
async fn overlapping_file_adds_only_its_new_lines() {
    let (_app, bank) = TestBank::start().await;
    bank.import_rows(&["2026-03-04,5,Coffee"]).await;
    let result = bank.import_file("", "date,amount,description\n2026-03-04,5.00,COFFEE\n2026-03-05,9,Tea\n").await;
    assert_eq!(result.expect_status(200), json!({"importedCount": 1, "skippedCount": 1}));
}

#[tokio::test]
async fn mapping_and_flipped_signs_are_remembered() {
    let (_app, bank) = TestBank::start().await;
    bank.import_file(&format!("{HEADERLESS_MAPPING}&flipSigns=true"), HEADERLESS_FILE).await.expect_status(200);
    bank.import_file("", "27.03.2026;Fuel;30,00\n28.03.2026;Toll;2,00\n").await.expect_status(200);
    assert_eq!(describe_lines(&bank).await[2], "2026-03-27 -30.00 Fuel");
}

#[tokio::test]
async fn remembered_settings_do_not_apply_to_other_columns() {
    let (_app, bank) = TestBank::start().await;
    bank.import_file(&format!("{HEADERLESS_MAPPING}&flipSigns=true"), HEADERLESS_FILE).await.expect_status(200);
    assert_eq!(bank.import_line("2026-03-27,30,Sale").await["amount"], "30.00");
}

#[tokio::test]
async fn file_in_another_currency_is_refused() {
    let (_app, bank) = TestBank::start().await;
    let refusal =
        bank.import_file("", build_ofx("EUR", "20260304", "80.25")).await.expect_error(422, "import_rows_invalid");
    assert_eq!(refusal["message"], "Row 1, column “Currency”: This line is in EUR, but the account is in USD.");
}

#[tokio::test]
async fn stated_balance_becomes_the_statement_balance() {
    let (_app, bank) = TestBank::start().await;
    bank.import_file("", build_ofx("USD", "20260304", "80.25")).await.expect_status(200);
    assert_eq!(bank.get("").await["statementBalance"], "80.25");
}

#[tokio::test]
async fn balance_that_disagrees_with_earlier_statements_is_not_adopted() {
    let (_app, bank) = TestBank::start().await;
    bank.import_file("", build_ofx("USD", "20260304", "80.25")).await.expect_status(200);
    bank.import_file("", build_ofx("USD", "20260305", "999")).await.expect_status(200);
    assert_eq!(bank.get("").await["statementBalance"], "60.50");
}

#[tokio::test]
async fn preview_shows_a_balance_that_disagrees_with_the_lines() {
    let (_app, bank) = TestBank::start().await;
    let file = "date,amount,description,balance\n2026-03-04,50,Sale,150\n2026-03-05,-10,Fee,135\n";
    assert_eq!(list_section_titles(&bank, file).await, json!(["The closing balance disagrees with the lines"]));
}

#[tokio::test]
async fn undo_removes_the_lines_of_an_import() {
    let (_app, bank) = TestBank::start().await;
    bank.import_line("2026-03-04,-5,Coffee").await;
    let path = format!("/bank-statements/{}", get_id(&bank.get("/statements").await["items"][0]));
    bank.books.client.delete(&path).await.expect_status(204);
    assert!(bank.list_lines().await.is_empty());
}

#[tokio::test]
async fn undo_rejects_an_import_with_a_matched_line() {
    let (_app, bank) = TestBank::start().await;
    bank.categorize(&bank.import_line("2026-03-04,-5,Coffee").await, &[(RENT, "5")]).await.expect_status(200);
    let path = format!("/bank-statements/{}", get_id(&bank.get("/statements").await["items"][0]));
    bank.books.client.delete(&path).await.expect_error(409, "statement_matched");
}

#[tokio::test]
async fn balance_brought_forward_is_not_a_deposit() {
    let (_app, bank) = TestBank::start().await;
    bank.import_rows(&["2026-03-01,5000.00,Balance brought forward", "2026-03-04,-5,Coffee"]).await;
    assert_eq!(describe_lines(&bank).await, ["2026-03-04 -5.00 Coffee"]);
}

#[tokio::test]
async fn another_currency_is_refused_under_an_ambiguous_column_name() {
    let (_app, bank) = TestBank::start().await;
    let files = [
        "Buchung;Verwendungszweck;Saldo;Währung;Betrag;Währung\n25.03.2026;Miete;90,00;EUR;-10,00;EUR\n",
        "Datum;Omschrijving;Valuta;Bedrag\n25-03-2026;Huur;EUR;-10,00\n",
    ];
    for file in files {
        bank.import_file("", file).await.expect_error(422, "import_rows_invalid");
    }
}
