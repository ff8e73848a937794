//! The 100,000 lines of a report.

use reqwest::Method;

use super::{CappedServer, DATE, build_csv};
use crate::support::books::{BANK, RENT};

/// Returns the server and the path of the rent account's ledger, which has `line_count` lines.
async fn start_with_ledger(line_count: usize) -> (CappedServer, String) {
    let mut server = CappedServer::start_uncapped().await;
    let entry = format!("{{n}},{DATE},{RENT},5,Rent of unit {{n}}\n{{n}},{DATE},{BANK},-5,");
    let file = build_csv("entry,date,account,amount,memo", &entry, line_count);
    let admin = &server.company.organization.admin;
    admin.send(Method::POST, &server.format_import_path("journals"), file.into()).await.expect_status(200);
    server.restart_with_cap().await;
    let path =
        format!("/reports/account-ledger?account={}&from={DATE}&to={DATE}", server.get_entity().account_ids[RENT]);
    (server, path)
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn report_at_the_limit_is_delivered_in_every_format() {
    let (mut server, path) = start_with_ledger(100_000).await;
    for format in ["json", "csv", "xlsx", "pdf"] {
        server.send_request(Method::GET, &format!("{path}&format={format}"), Vec::new()).await.expect_status(200);
        server.restart_with_cap().await;
    }
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn report_past_the_limit_is_refused_in_every_format() {
    let (server, path) = start_with_ledger(100_001).await;
    for format in ["json", "csv", "xlsx", "pdf"] {
        server
            .assert_refusal(Method::GET, &format!("{path}&format={format}"), Vec::new(), (413, "100,000 lines"))
            .await;
    }
}
