//! Requests beyond what an instance runs at a time. The counters belong to the process, so each test starts its own.

use futures_util::future::join_all;
use reqwest::Method;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};
use url::Url;

use super::{company::Company, deployment::Deployment};
use crate::support::{TestClient, TestDatabase};

/// Announces a body and sends none of it.
pub async fn send_request_head(client: &TestClient, path: &str, content_length: usize) -> TcpStream {
    let url = Url::parse(&client.base_url).unwrap();
    let mut stream = TcpStream::connect(url.authority()).await.unwrap();
    let (prefix, authorization) = (url.path(), client.headers["authorization"].to_str().unwrap());
    let head = format!(
        "POST {prefix}{path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: {authorization}\r\n\
         Content-Length: {content_length}\r\nExpect: 100-continue\r\n\r\n"
    );
    stream.write_all(head.as_bytes()).await.unwrap();
    stream
}

/// Returns once the server has taken the request for a 50 MB file.
async fn start_stalled_upload(client: &TestClient, path: &str) -> TcpStream {
    let mut stream = send_request_head(client, path, 50 << 20).await;
    stream.read_u8().await.unwrap();
    stream
}

#[tokio::test]
async fn upload_is_refused_while_others_hold_the_memory() {
    let database = TestDatabase::create().await;
    let deployment = Deployment::start(database.get_options()).await;
    let books = Company::create(&deployment).await.entities[0].books.clone();
    let path = format!("/imports/journals?entity={}", books.entity_id);
    let _uploads = join_all([(); 2].map(|()| start_stalled_upload(&books.client, &path))).await;

    books.client.send(Method::POST, &path, "entry,date".into()).await.expect_error(429, "rate_limited");
}
