//! Files that are built to exhaust the server. Each is refused quickly, by a new process whose peak memory is then read.

use std::{
    io::{Cursor, Write},
    time::{Duration, Instant},
};

use reqwest::Method;
use zip::{ZipWriter, write::SimpleFileOptions};

use super::{company::Company, deployment::Deployment};
use crate::support::TestDatabase;

const MAX_REFUSAL_TIME: Duration = Duration::from_secs(3);
const MAX_PEAK_MEGABYTES: u64 = 300;
const HEADER: &str = "entry,date,account,debit,credit\n";
const SHEET_PATH: &str = "xl/worksheets/sheet1.xml";
const RELATIONSHIP_TYPES: &str = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

async fn assert_quick_refusal(kind: &str, file: impl Into<Vec<u8>>) {
    let database = TestDatabase::create().await;
    let deployment = Deployment::start(database.get_options()).await;
    let company = Company::create(&deployment).await;
    let entity = &company.entities[0];
    let path = format!("/imports/{kind}?entity={}&bankAccount={}", entity.books.entity_id, entity.bank_account_id);

    let (file, start) = (file.into(), Instant::now());
    entity.books.client.send(Method::POST, &path, file).await.expect_error(413, "too_large");

    let (duration, peak_megabytes) = (start.elapsed(), deployment.read_peak_megabytes());
    println!("duration={duration:?} peak_megabytes={peak_megabytes}");
    assert!(duration < MAX_REFUSAL_TIME && peak_megabytes <= MAX_PEAK_MEGABYTES);
}

/// A workbook with one sheet at `sheet_path`, whose `sheetData` holds `rows`.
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
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    for (path, content) in parts.iter().chain(other_parts) {
        archive.start_file(path, SimpleFileOptions::default().compression_level(Some(1))).unwrap();
        archive.write_all(content.as_bytes()).unwrap();
    }
    archive.finish().unwrap().into_inner()
}

fn build_text_row(text: &str) -> String {
    format!(r#"<row><c t="inlineStr"><is><t>{text}</t></is></c></row>"#)
}

#[tokio::test]
#[ignore = "long run"]
async fn csv_with_too_many_rows_is_refused() {
    assert_quick_refusal("journals", HEADER.to_owned() + &"1,2026-03-02,6110,5,\n".repeat(2_400_000)).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn csv_with_one_row_of_separators_is_refused() {
    assert_quick_refusal("journals", HEADER.to_owned() + &",".repeat(50_000_000)).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn csv_with_too_many_cells_is_refused() {
    assert_quick_refusal("journals", HEADER.to_owned() + &("1,".repeat(250) + "\n").repeat(99_000)).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn statement_with_too_many_elements_is_refused() {
    let elements = "<STMTTRN></STMTTRN>".repeat(2_500_000);
    assert_quick_refusal("bank-statement", format!("OFXHEADER:100\n\n<OFX>{elements}</OFX>")).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn workbook_past_the_unpacked_size_is_refused() {
    assert_quick_refusal("journals", build_workbook(SHEET_PATH, &"<row/>".repeat(50_000_001), &[])).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn long_text_in_a_sheet_named_like_a_picture_is_refused() {
    let rows = build_text_row(&"a".repeat(290_000_000));
    assert_quick_refusal("journals", build_workbook("xl/media/image1.png", &rows, &[])).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn long_cdata_section_is_refused() {
    let rows = build_text_row(&format!("<![CDATA[{}]]>", "<a/>".repeat(70_000_000)));
    assert_quick_refusal("journals", build_workbook(SHEET_PATH, &rows, &[])).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn too_many_shared_strings_are_refused() {
    let strings = format!("<sst>{}</sst>", "<si/>".repeat(50_000_000));
    assert_quick_refusal("journals", build_workbook(SHEET_PATH, "", &[("xl/sharedStrings.xml", strings)])).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn shared_string_repeated_past_the_text_limit_is_refused() {
    let strings = format!("<sst><si><t>{}</t></si></sst>", "a".repeat(100_000));
    let rows = format!("<row>{}</row>", r#"<c t="s"><v>0</v></c>"#.repeat(200)).repeat(1_000);
    assert_quick_refusal("journals", build_workbook(SHEET_PATH, &rows, &[("xl/sharedStrings.xml", strings)])).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn long_font_name_shared_by_many_formats_is_refused() {
    let fonts = format!(r#"<fonts><font><name val="{}"/></font></fonts>"#, "a".repeat(900_000));
    let styles = format!("<styleSheet>{fonts}<cellXfs>{}</cellXfs></styleSheet>", r#"<xf fontId="0"/>"#.repeat(1_000));
    assert_quick_refusal("journals", build_workbook(SHEET_PATH, "", &[("xl/styles.xml", styles)])).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn one_long_shared_string_is_refused() {
    let strings = format!("<sst><si><t>{}</t></si></sst>", ("a".repeat(999_000) + "&amp;").repeat(99));
    assert_quick_refusal("journals", build_workbook(SHEET_PATH, "", &[("xl/sharedStrings.xml", strings)])).await;
}

#[tokio::test]
#[ignore = "long run"]
async fn workbook_with_too_many_parts_is_refused() {
    let paths: Vec<String> = (0..400_000).map(|index| index.to_string()).collect();
    let parts: Vec<(&str, String)> = paths.iter().map(|path| (path.as_str(), String::new())).collect();
    assert_quick_refusal("journals", build_workbook(SHEET_PATH, "", &parts)).await;
}
