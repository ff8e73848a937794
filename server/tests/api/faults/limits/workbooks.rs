//! Workbooks that are small as files and built to exhaust the server.

use std::io::{Cursor, Write};

use base64::{Engine, prelude::BASE64_STANDARD};
use rand::{Rng, SeedableRng, rngs::StdRng};
use zip::{ZipWriter, write::SimpleFileOptions};

use super::{CappedServer, assert_too_large};

const SHEET_PATH: &str = "xl/worksheets/sheet1.xml";
const STRINGS_PATH: &str = "xl/sharedStrings.xml";
const RELATIONSHIP_TYPES: &str = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/// A workbook with one sheet at `sheet_path`, whose `sheetData` holds `rows`. `other_parts` add or replace parts.
fn build_workbook(sheet_path: &str, rows: &str, other_parts: &[(&str, String)]) -> Vec<u8> {
    let build_relationships = |kind: &str, path: &str| {
        format!(
            r#"<Relationships><Relationship Id="r1" Type="{RELATIONSHIP_TYPES}/{kind}" Target="/{path}"/></Relationships>"#
        )
    };
    let parts = [
        ("[Content_Types].xml", "<Types/>".to_owned()),
        ("_rels/.rels", build_relationships("officeDocument", "xl/workbook.xml")),
        ("xl/workbook.xml", r#"<workbook><sheets><sheet name="Journal" id="r1"/></sheets></workbook>"#.to_owned()),
        ("xl/_rels/workbook.xml.rels", build_relationships("worksheet", sheet_path)),
        (sheet_path, format!("<worksheet><sheetData>{rows}</sheetData></worksheet>")),
    ];
    let is_replaced = |path: &str| other_parts.iter().any(|(other_path, _)| *other_path == path);
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    for (path, content) in parts.iter().filter(|(path, _)| !is_replaced(path)).chain(other_parts) {
        archive.start_file(path, SimpleFileOptions::default().compression_level(Some(1))).unwrap();
        archive.write_all(content.as_bytes()).unwrap();
    }
    archive.finish().unwrap().into_inner()
}

fn build_text_row(text: &str) -> String {
    format!(r#"<row><c t="inlineStr"><is><t>{text}</t></is></c></row>"#)
}

fn build_rows(cell: &str, column_count: usize, row_count: usize) -> String {
    format!("<row>{}</row>", cell.repeat(column_count)).repeat(row_count)
}

/// Empty rows that add about `megabytes` to the packed file.
fn build_incompressible_rows(megabytes: usize) -> String {
    // The fastest compression level leaves Base64 at its length, which is 4/3 of these bytes.
    let mut bytes = vec![0; megabytes * 750_000];
    StdRng::seed_from_u64(1).fill_bytes(&mut bytes);
    bytes.chunks(300_000).map(|chunk| format!(r#"<row spans="{}"/>"#, BASE64_STANDARD.encode(chunk))).collect()
}

fn build_strings(content: &str, count: usize) -> (&'static str, String) {
    (STRINGS_PATH, format!("<sst>{}</sst>", format!("<si>{content}</si>").repeat(count)))
}

/// `count` records of each kind. Each cell format copies the longest number format and font name.
fn build_styles(count: usize) -> (&'static str, String) {
    let number_format = format!(r#"<numFmt numFmtId="164" formatCode="{}"/>"#, "0".repeat(750));
    let fonts = format!(r#"<font><name val="{}"/></font>{}"#, "a".repeat(180), "<font/>".repeat(count - 1));
    let [fills, borders, formats] =
        ["<fill/>", "<border/>", r#"<xf numFmtId="164" fontId="0"/>"#].map(|tag| tag.repeat(count));
    let styles = format!(
        "<styleSheet><numFmts>{number_format}</numFmts><fonts>{fonts}</fonts><fills>{fills}</fills>\
         <borders>{borders}</borders><cellXfs>{formats}</cellXfs></styleSheet>"
    );
    ("xl/styles.xml", styles)
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn workbook_past_the_unpacked_size_is_refused() {
    assert_too_large("journals", build_workbook(SHEET_PATH, &"<row/>".repeat(50_000_001), &[])).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_text_in_a_sheet_named_like_a_picture_is_refused() {
    let rows = build_text_row(&"a".repeat(290_000_000));
    assert_too_large("journals", build_workbook("xl/media/image1.png", &rows, &[])).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_cdata_section_is_refused() {
    let rows = build_text_row(&format!("<![CDATA[{}]]>", "<a/>".repeat(70_000_000)));
    assert_too_large("journals", build_workbook(SHEET_PATH, &rows, &[])).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_shared_strings_are_refused() {
    let strings = format!("<sst>{}</sst>", "<si/>".repeat(50_000_000));
    assert_too_large("journals", build_workbook(SHEET_PATH, "", &[(STRINGS_PATH, strings)])).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn shared_string_repeated_past_the_text_limit_is_refused() {
    let strings = format!("<sst><si><t>{}</t></si></sst>", "a".repeat(100_000));
    let rows = format!("<row>{}</row>", r#"<c t="s"><v>0</v></c>"#.repeat(200)).repeat(1_000);
    assert_too_large("journals", build_workbook(SHEET_PATH, &rows, &[(STRINGS_PATH, strings)])).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_font_name_shared_by_many_formats_is_refused() {
    let fonts = format!(r#"<fonts><font><name val="{}"/></font></fonts>"#, "a".repeat(900_000));
    let styles = format!("<styleSheet>{fonts}<cellXfs>{}</cellXfs></styleSheet>", r#"<xf fontId="0"/>"#.repeat(1_000));
    assert_too_large("journals", build_workbook(SHEET_PATH, "", &[("xl/styles.xml", styles)])).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn one_long_shared_string_is_refused() {
    let strings = format!("<sst><si><t>{}</t></si></sst>", ("a".repeat(999_000) + "&amp;").repeat(99));
    assert_too_large("journals", build_workbook(SHEET_PATH, "", &[(STRINGS_PATH, strings)])).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn workbook_with_too_many_parts_is_refused() {
    let paths: Vec<String> = (0..400_000).map(|index| index.to_string()).collect();
    let parts: Vec<(&str, String)> = paths.iter().map(|path| (path.as_str(), String::new())).collect();
    assert_too_large("journals", build_workbook(SHEET_PATH, "", &parts)).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_part_names_are_refused() {
    let paths: Vec<String> = (0..9_900).map(|index| format!("{index:02500}")).collect();
    let parts: Vec<(&str, String)> = paths.iter().map(|path| (path.as_str(), String::new())).collect();
    assert_too_large("journals", build_workbook(SHEET_PATH, "", &parts)).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_sheet_names_are_refused() {
    let sheets = format!(r#"<sheet name="{}" id="r1"/>"#, "a".repeat(490_000)).repeat(200);
    let workbook = ("xl/workbook.xml", format!("<workbook><sheets>{sheets}</sheets></workbook>"));
    assert_too_large("journals", build_workbook(SHEET_PATH, "", &[workbook])).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn blank_shared_string_repeated_past_the_text_limit_is_refused() {
    let strings = build_strings(&format!(r#"<t xml:space="preserve">{}</t>"#, " ".repeat(131_000)), 1);
    let rows = build_rows(r#"<c t="s"><v>0</v></c>"#, 200, 1_000);
    assert_too_large("journals", build_workbook(SHEET_PATH, &rows, &[strings])).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn many_cells_at_one_position_are_refused() {
    assert_too_large("journals", build_workbook(SHEET_PATH, &build_rows(r#"<c r="A1"><v>1</v></c>"#, 300_000, 1), &[]))
        .await;
}

/// Unpacking its 275 MB takes longer than a quick refusal.
#[tokio::test]
#[ignore = "needs Linux"]
async fn workbook_just_under_every_limit_is_refused() {
    let rows = build_incompressible_rows(40) + &build_rows("<c><v>1e9</v></c>", 16, 499_000);
    let parts = [build_strings(&format!("<t>{}</t>", "a".repeat(38)), 1_600_000), build_styles(131_000)];
    let server = CappedServer::start().await;
    server.import_file("journals", build_workbook(SHEET_PATH, &rows, &parts)).await.expect_error(413, "too_large");
}

/// The other parts fit, so calamine holds them while the cells take the rest of the budget.
#[tokio::test]
#[ignore = "needs Linux"]
async fn cells_past_the_memory_budget_are_refused() {
    let rows = build_incompressible_rows(20) + &build_rows("<c><v>1e9</v></c>", 20, 499_000);
    let joined_text = format!("<t>{}</t><t>b</t>", "a".repeat(1_000));
    let parts = [build_strings(&joined_text, 30_000), build_styles(10_000)];
    let server = CappedServer::start().await;
    server.import_file("journals", build_workbook(SHEET_PATH, &rows, &parts)).await.expect_error(413, "too_large");
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn ordinary_workbook_of_500_000_rows_is_read() {
    let memos: String = (0..500_000).map(|index| format!("<si><t>Monthly rent, invoice {index:08}</t></si>")).collect();
    let numbers = "<c><v>46083</v></c><c><v>1234.56</v></c>".repeat(4);
    let rows: String =
        (0..500_000).map(|index| format!(r#"<row><c t="s"><v>{index}</v></c>{numbers}</row>"#)).collect();
    let parts = [(STRINGS_PATH, format!("<sst>{memos}</sst>"))];
    let file = build_workbook(SHEET_PATH, &(build_incompressible_rows(20) + &rows), &parts);
    let error =
        CappedServer::start().await.import_file("journals", file).await.expect_error(422, "import_columns_missing");
    assert_eq!(error["details"]["layout"]["rowCount"], 500_000);
}
