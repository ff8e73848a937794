//! Text files, pictures and bodies that are built to exhaust the server.

use std::{io::Cursor, time::Duration};

use futures_util::future::join_all;
use image::{ExtendedColorType, ImageEncoder, codecs::png::PngEncoder};
use reqwest::Method;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    net::TcpStream,
    time::timeout,
};
use uuid::Uuid;

use super::{CappedServer, MAX_REFUSAL_TIME, assert_too_large};
use crate::faults::{company::Entity, saturation::send_request_head};

const HEADER: &str = "entry,date,account,debit,credit\n";
/// Exif data whose only field says to turn the picture by 90 degrees.
const ROTATION_EXIF: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";

fn build_ofx(content: &str) -> String {
    format!("OFXHEADER:100\r\n\r\n<OFX>{content}</OFX>")
}

fn build_rotated_png(width: u32, height: u32, color_type: ExtendedColorType) -> Vec<u8> {
    let pixels = vec![0; (width * height) as usize * usize::from(color_type.bits_per_pixel() / 8)];
    let mut file = Vec::new();
    let mut encoder = PngEncoder::new(Cursor::new(&mut file));
    encoder.set_exif_metadata(ROTATION_EXIF.to_vec()).unwrap();
    encoder.write_image(&pixels, width, height, color_type).unwrap();
    file
}

fn format_logo_path(entity: &Entity) -> String {
    format!("/entities/{}/invoice-logo?fileName=logo.png", entity.books.entity_id)
}

/// Skips the interim response.
async fn read_status_line(stream: TcpStream) -> String {
    let mut lines = BufReader::new(stream).lines();
    loop {
        let line = lines.next_line().await.unwrap().unwrap();
        if !line.is_empty() && line != "HTTP/1.1 100 Continue" {
            return line;
        }
    }
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn csv_with_too_many_rows_is_refused() {
    assert_too_large("journals", HEADER.to_owned() + &"1,2026-03-02,6110,5,\n".repeat(2_400_000)).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn csv_with_one_row_of_separators_is_refused() {
    assert_too_large("journals", HEADER.to_owned() + &",".repeat(50_000_000)).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn csv_with_too_many_cells_is_refused() {
    assert_too_large("journals", HEADER.to_owned() + &("1,".repeat(250) + "\n").repeat(99_000)).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn statement_with_too_many_elements_is_refused() {
    let elements = "<STMTTRN></STMTTRN>".repeat(2_500_000);
    assert_too_large("bank-statement", build_ofx(&elements)).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn csv_with_257_columns_is_refused() {
    assert_too_large("journals", HEADER.to_owned() + &"1,".repeat(257)).await;
}

/// The euro sign is one byte in Windows-1252 and three in UTF-8.
#[tokio::test]
#[ignore = "needs Linux"]
async fn csv_that_triples_when_it_is_decoded_is_refused() {
    let row = [b"Preis, \"".as_slice(), &[0x80; 240], b"\"\r\n"].concat();
    let server = CappedServer::start().await;
    server.import_file("journals", row.repeat(200_000)).await.expect_error(413, "too_large");
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn csv_just_under_every_limit_is_read() {
    let file = ("1234,".repeat(19) + "1234\r\n").repeat(499_000);
    CappedServer::start().await.import_file("journals", file).await.expect_error(422, "import_columns_missing");
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn deeply_nested_statement_is_refused() {
    CappedServer::start()
        .await
        .assert_file_refusal("bank-statement", build_ofx(&"<A>".repeat(65)), (422, "not valid OFX"))
        .await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn statement_of_nested_elements_just_under_the_limit_is_read() {
    let file = build_ofx(&("<A>".repeat(50) + &"</A>".repeat(50)).repeat(18_000));
    CappedServer::start()
        .await
        .assert_file_refusal("bank-statement", file, (422, "holds no bank or card statement"))
        .await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn statement_of_many_long_values_is_refused() {
    let element = format!("<A Ccy=\"a\">{}\r\n", "x".repeat(38));
    assert_too_large("bank-statement", build_ofx(&element.repeat(999_000))).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn statement_with_one_long_value_is_refused() {
    let transaction = format!("<STMTTRN><DTPOSTED>20260304<TRNAMT>5<MEMO>{}</STMTTRN>", "a ".repeat(25_000_000));
    assert_too_large("bank-statement", build_ofx(&format!("<STMTRS>{transaction}</STMTRS>"))).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn statement_of_too_many_accounts_is_refused() {
    let statements: String = (0..300_000).map(|index| format!("<STMTRS><ACCTID>{index}</STMTRS>")).collect();
    assert_too_large("bank-statement", build_ofx(&statements)).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn logo_of_too_many_pixels_is_refused() {
    let server = CappedServer::start().await;
    let file = build_rotated_png(6_001, 1, ExtendedColorType::L8);
    server.assert_refusal(Method::POST, &format_logo_path(server.get_entity()), file, (422, "6,000 pixels")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn logo_past_the_decoded_size_is_refused() {
    let server = CappedServer::start().await;
    let file = build_rotated_png(6_000, 3_200, ExtendedColorType::Rgba16);
    server.assert_refusal(Method::POST, &format_logo_path(server.get_entity()), file, (422, "6,000 pixels")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn largest_logos_are_accepted_at_once() {
    let server = CappedServer::start().await;
    let file = build_rotated_png(6_000, 6_000, ExtendedColorType::Rgba8);
    let paths = server.company.entities.each_ref().map(format_logo_path);
    for response in join_all(paths.iter().map(|path| server.send_request(Method::POST, path, file.clone()))).await {
        response.expect_status(200);
    }
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn body_past_the_limit_of_its_route_is_refused_unread() {
    let server = CappedServer::start().await;
    let attachment_path = format!("/attachments?recordType=journal_entry&recordId={}&fileName=a.pdf", Uuid::nil());
    let limits = [
        ("/journals".to_owned(), 1),
        (format_logo_path(server.get_entity()), 5),
        (attachment_path, 15),
        (server.format_import_path("journals"), 50),
    ];
    for (path, megabytes) in limits {
        let stream = send_request_head(&server.company.organization.admin, &path, (megabytes << 20) + 1).await;
        let status_line = timeout(MAX_REFUSAL_TIME, read_status_line(stream)).await.unwrap();
        assert!(status_line.starts_with("HTTP/1.1 413"), "path={path} status_line={status_line}");
    }
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn body_that_pauses_is_refused() {
    let server = CappedServer::start().await;
    let stream =
        send_request_head(&server.company.organization.admin, &server.format_import_path("journals"), 100).await;
    let status_line = timeout(Duration::from_secs(30) + MAX_REFUSAL_TIME, read_status_line(stream)).await.unwrap();
    assert!(status_line.starts_with("HTTP/1.1 422"), "status_line={status_line}");
}
