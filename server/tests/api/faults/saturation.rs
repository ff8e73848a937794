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

/// Announces a 50 MB file and sends none of it. Returns once the server has taken the request.
async fn start_stalled_upload(client: &TestClient, path: &str) -> TcpStream {
    let url = Url::parse(&client.base_url).unwrap();
    let mut stream = TcpStream::connect(url.authority()).await.unwrap();
    let (prefix, authorization) = (url.path(), client.headers["authorization"].to_str().unwrap());
    let head = format!(
        "POST {prefix}{path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: {authorization}\r\n\
         Content-Length: 52428800\r\nExpect: 100-continue\r\n\r\n"
    );
    stream.write_all(head.as_bytes()).await.unwrap();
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
