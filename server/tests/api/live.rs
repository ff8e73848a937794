use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::json;
use tokio::net::TcpStream;
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async,
    tungstenite::{Error, Message, client::IntoClientRequest},
};

use crate::support::{TestApp, TestClient};

type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

const CHANGED: &str = r#"{"type":"changed"}"#;

async fn open_socket(member: &TestClient) -> Result<Socket, Error> {
    let token = member.headers["authorization"].to_str().unwrap().trim_start_matches("Bearer ");
    let mut request = format!("{}/live", member.base_url.replace("http:", "ws:")).into_client_request()?;
    request.headers_mut().insert("sec-websocket-protocol", format!("ledgerspan, {token}").parse().unwrap());
    Ok(connect_async(request).await?.0)
}

async fn receive_message(socket: &mut Socket) -> Message {
    tokio::time::timeout(Duration::from_secs(20), socket.next()).await.unwrap().unwrap().unwrap()
}

async fn rename_entity(admin: &TestClient, entity_id: &str) {
    admin.patch(&format!("/entities/{entity_id}"), json!({"version": 1, "name": "Renamed"})).await.expect_status(200);
}

async fn revoke_member(admin: &TestClient, member: &TestClient) {
    admin.delete(&format!("/members/{}", member.get_user_id().await)).await.expect_status(204);
}

#[tokio::test]
async fn socket_announces_a_change_in_the_members_entity() {
    let (app, organization) = TestApp::start_with_organization().await;
    let mut socket = open_socket(&app.add_member(&organization, "viewer").await).await.unwrap();
    rename_entity(&organization.admin, &organization.entity_id).await;
    assert_eq!(receive_message(&mut socket).await, Message::text(CHANGED));
}

#[tokio::test]
async fn socket_closes_when_access_is_revoked() {
    let (app, organization) = TestApp::start_with_organization().await;
    let viewer = app.add_member(&organization, "viewer").await;
    let mut socket = open_socket(&viewer).await.unwrap();
    revoke_member(&organization.admin, &viewer).await;
    assert!(receive_message(&mut socket).await.is_close());
}

#[tokio::test]
async fn socket_omits_a_change_in_another_entity() {
    let (app, organization) = TestApp::start_with_organization().await;
    let other_entity_id = organization.create_entity("Northgate GmbH", "EUR").await;
    let viewer = app.add_member(&organization, "viewer").await;
    let mut socket = open_socket(&viewer).await.unwrap();
    rename_entity(&organization.admin, &other_entity_id).await;
    // Changes arrive in commit order, so a message about the rename would precede the close.
    revoke_member(&organization.admin, &viewer).await;
    assert!(receive_message(&mut socket).await.is_close());
}

#[tokio::test]
async fn socket_rejects_an_outsider() {
    let (app, organization) = TestApp::start_with_organization().await;
    let result = open_socket(&app.sign_in_to(&organization, "outsider@example.com").await).await;
    assert!(matches!(result, Err(Error::Http(response)) if response.status() == 404));
}

#[tokio::test]
async fn socket_announces_a_change_made_through_another_instance() {
    let (app, organization) = TestApp::start_with_organization().await;
    let second_instance = app.start_second_instance().await;
    let mut socket = open_socket(&second_instance.adopt_client(&organization.admin)).await.unwrap();
    rename_entity(&organization.admin, &organization.entity_id).await;
    assert_eq!(receive_message(&mut socket).await, Message::text(CHANGED));
}

#[tokio::test]
async fn socket_closes_when_its_instance_stops() {
    let (app, organization) = TestApp::start_with_organization().await;
    let instance = app.start_second_instance().await;
    let mut socket = open_socket(&instance.adopt_client(&organization.admin)).await.unwrap();
    instance.begin_shutdown();
    assert!(receive_message(&mut socket).await.is_close());
}

#[tokio::test]
async fn socket_closes_on_a_frame_past_the_limit() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let mut socket = open_socket(&organization.admin).await.unwrap();
    socket.send(Message::text("a".repeat(1025))).await.unwrap();
    assert!(receive_message(&mut socket).await.is_close());
}
