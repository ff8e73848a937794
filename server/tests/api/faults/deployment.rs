//! The server as a child process on loopback, so that a test can kill it.

use std::{
    net::{SocketAddr, TcpListener},
    process::{Child, Command},
    time::Duration,
};

use base64::{Engine, prelude::BASE64_STANDARD};
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{EncodingKey, Header};
use reqwest::Method;
use serde_json::json;
use sqlx::{ConnectOptions, Connection, PgConnection, postgres::PgConnectOptions};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use crate::support::TestClient;

const JWT_SECRET: &str = "a-secret-of-the-fault-tests-only";
const START_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

pub struct Deployment {
    pub database: PgConnectOptions,
    command: Command,
    process: Child,
    address: SocketAddr,
    /// Reserves the port of `SMTP_URL` and never answers, so all work runs with mail down.
    _smtp_listener: TcpListener,
}

impl Deployment {
    /// Runs `SERVER_BINARY`, or else the binary that Cargo built for the tests.
    pub async fn start(database: PgConnectOptions) -> Self {
        let smtp_listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let address = TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap();
        let binary = std::env::var("SERVER_BINARY").unwrap_or(env!("CARGO_BIN_EXE_ledgerspan-server").to_owned());
        let mut command = Command::new(binary);
        command
            .arg("serve")
            .env("DATABASE_URL", database.to_url_lossy().as_str())
            .env("BIND_ADDRESS", address.to_string())
            .env("JWT_SECRET", JWT_SECRET)
            .env("ENCRYPTION_KEY", BASE64_STANDARD.encode([7; 32]))
            .env("SMTP_URL", format!("smtp://{}", smtp_listener.local_addr().unwrap()))
            .env("MAIL_FROM", "ledgerspan@example.com")
            .env("RUST_LOG", "error");
        let process = command.spawn().unwrap();
        let deployment = Self { database, command, process, address, _smtp_listener: smtp_listener };
        deployment.wait_until_healthy().await;
        deployment
    }

    pub async fn kill_and_restart(&mut self) {
        self.kill_process();
        self.process = self.command.spawn().unwrap();
        self.wait_until_healthy().await;
    }

    pub async fn wait_until_healthy(&self) {
        let client = self.create_client();
        let poll = async {
            while !client.try_send(Method::GET, "/health", Vec::new()).await.is_ok_and(|health| health.status == 200) {
                sleep(POLL_INTERVAL).await;
            }
        };
        timeout(START_TIMEOUT, poll).await.expect("the server becomes healthy");
    }

    pub async fn connect(&self) -> PgConnection {
        PgConnection::connect_with(&self.database).await.unwrap()
    }

    /// Signing in needs mail, so the user and a session with the same ID are written in SQL.
    pub async fn create_user(&self, email: &str) -> TestClient {
        let sql = "WITH users AS (INSERT INTO users (id, email, name, created_at) VALUES ($1, $2, $2, now()))
                   INSERT INTO sessions (id, user_id, client, user_agent, client_address, created_at, last_used_at)
                   VALUES ($1, $1, 'web', 'Test', '127.0.0.1', now(), now())";
        let id = Uuid::now_v7();
        sqlx::query(sql).bind(id).bind(email).execute(&mut self.connect().await).await.unwrap();

        let claims = json!({"sub": id, "sid": id, "exp": (Utc::now() + TimeDelta::days(1)).timestamp()});
        let key = EncodingKey::from_secret(JWT_SECRET.as_bytes()).unwrap();
        let access_token = jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap();
        self.create_client().with_tokens(&json!({"accessToken": access_token}))
    }

    pub fn create_client(&self) -> TestClient {
        TestClient::new(&format!("http://{}", self.address))
    }

    pub fn read_resident_megabytes(&self) -> u64 {
        let output = Command::new("ps").args(["-o", "rss=", "-p", &self.process.id().to_string()]).output().unwrap();
        String::from_utf8(output.stdout).unwrap().trim().parse::<u64>().unwrap() / 1024
    }

    /// The highest resident memory since the start. It needs Linux.
    pub fn read_peak_megabytes(&self) -> u64 {
        self.read_status_megabytes("VmHWM:")
    }

    /// Makes allocations fail once they exceed the current ones by `megabytes`, resident or not. The cap is relative
    /// because it counts thread stacks, whose number follows the processors. It needs Linux.
    pub fn cap_memory(&self, megabytes: u64) {
        let limit = format!("--data={}", (self.read_status_megabytes("VmData:") + megabytes) << 20);
        let status =
            Command::new("prlimit").args(["--pid", &self.process.id().to_string(), &limit, "--core=0"]).status();
        assert!(status.expect("prlimit is on PATH").success());
    }

    fn read_status_megabytes(&self, label: &str) -> u64 {
        let status = std::fs::read_to_string(format!("/proc/{}/status", self.process.id())).unwrap();
        let kilobytes = status.lines().find_map(|line| line.strip_prefix(label)?.strip_suffix("kB")).unwrap();
        kilobytes.trim().parse::<u64>().unwrap() / 1024
    }

    fn kill_process(&mut self) {
        self.process.kill().unwrap();
        self.process.wait().unwrap();
    }
}

impl Drop for Deployment {
    fn drop(&mut self) {
        self.kill_process();
    }
}
