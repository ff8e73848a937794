//! The binary as a process: its log and its shutdown.

use std::{
    io::{BufRead, BufReader, Lines, Write},
    net::{TcpListener, TcpStream},
    process::{Child, ChildStderr, Command, Stdio},
    thread,
    time::{Duration, Instant},
};

use serde_json::{Value, json};
use sqlx::ConnectOptions;

use crate::support::{TestApp, TestClient, get_test_setting};

const EMAIL: &str = "ada@example.com";

struct ServerProcess {
    child: Child,
    log_lines: Lines<BufReader<ChildStderr>>,
}

impl ServerProcess {
    /// Also returns a client of the process, whose mail server refuses every recipient.
    fn start(app: &TestApp) -> (Self, TestClient) {
        let settings =
            ["JWT_SECRET", "ENCRYPTION_KEY", "MAIL_FROM"].map(|name| (name, get_test_setting(name).unwrap()));
        let mut child = Command::new(env!("CARGO_BIN_EXE_ledgerspan-server"))
            .arg("serve")
            .env_remove("RUST_LOG")
            .envs(settings)
            .env("DATABASE_URL", app.state.config.database.to_url_lossy().as_str())
            .env("SMTP_URL", start_refusing_mail_server())
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("TRUSTED_PROXY", "127.0.0.1")
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let mut process = Self { log_lines: BufReader::new(child.stderr.take().unwrap()).lines(), child };
        let address = process.read_log_until("listening").pop().unwrap()["address"].as_str().unwrap().to_owned();
        (process, TestClient::new(&format!("http://{address}")))
    }

    /// The entries up to and including the next one with `message`. Each line must be JSON.
    fn read_log_until(&mut self, message: &str) -> Vec<Value> {
        let mut entries: Vec<Value> = Vec::new();
        while entries.last().is_none_or(|entry| entry["message"] != message) {
            let line = self.log_lines.next().unwrap_or_else(|| panic!("log ended before message={message}")).unwrap();
            entries.push(serde_json::from_str(&line).unwrap_or_else(|_| panic!("log line is not JSON: {line}")));
        }
        entries
    }

    fn send_sigterm(&self) {
        let command = format!("kill -TERM {}", self.child.id());
        assert!(Command::new("sh").args(["-c", &command]).status().unwrap().success());
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().ok();
        self.child.wait().ok();
    }
}

/// Returns its URL. Like a real server, it quotes the recipient in its refusal.
fn start_refusing_mail_server() -> String {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    let serve = |stream: TcpStream| -> std::io::Result<()> {
        write!(&stream, "220 ready\r\n")?;
        for line in BufReader::new(&stream).lines() {
            match line?.strip_prefix("RCPT TO:") {
                Some(recipient) => write!(&stream, "550 {recipient} is unknown\r\n")?,
                None => write!(&stream, "250 ok\r\n")?,
            }
        }
        Ok(())
    };
    thread::spawn(move || serve(listener.accept()?.0));
    url
}

#[tokio::test]
async fn request_is_logged_by_route_without_its_values() {
    let app = TestApp::start().await;
    let (mut process, client) = ServerProcess::start(&app);
    let client =
        client.with_header("authorization", "Bearer secret-token").with_header("x-forwarded-for", "203.0.113.7");
    client.get("/orgs/019a0000-0000-7000-8000-000000000000/parties?search=Lovelace").await.expect_status(401);
    let entries = process.read_log_until("request finished");
    let entry = entries.last().unwrap();
    assert_eq!((&entry["span"]["route"], &entry["status"]), (&json!("/orgs/{orgId}/parties"), &json!(401)));
    let log = json!(entries).to_string();
    assert!(["secret-token", "203.0.113.7", "Lovelace"].iter().all(|text| !log.contains(text)), "log={log}");
}

#[tokio::test]
async fn refused_mail_is_logged_without_its_recipient() {
    let app = TestApp::start().await;
    let (mut process, client) = ServerProcess::start(&app);
    client.post("/auth/code", json!({"email": EMAIL})).await.expect_status(503);
    let log = json!(process.read_log_until("request finished")).to_string();
    assert!(log.contains("status=550") && !log.contains(EMAIL), "log={log}");
}

#[tokio::test]
async fn sigterm_lets_a_running_request_finish() {
    let app = TestApp::start().await;
    let (mut process, client) = ServerProcess::start(&app);
    let mut blocker = app.pool.begin().await.unwrap();
    sqlx::raw_sql("LOCK sign_in_codes").execute(&mut *blocker).await.unwrap();
    let request = client.post("/auth/verify", json!({"email": EMAIL, "code": "000000"}));
    let stop_during_request = async {
        wait_until_blocked(&app).await;
        process.send_sigterm();
        process.read_log_until("stopping");
        blocker.rollback().await.unwrap();
    };
    tokio::join!(request, stop_during_request).0.expect_error(401, "invalid_code");
    process.read_log_until("stopped");
    assert!(process.child.wait().unwrap().success());
}

async fn wait_until_blocked(app: &TestApp) {
    let sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let deadline = Instant::now() + Duration::from_secs(60);
    while sqlx::query(sql).fetch_optional(&app.pool).await.unwrap().is_none() {
        assert!(Instant::now() < deadline, "no request waits for the lock");
        tokio::time::sleep(Duration::from_millis(10)).await;
    }
}
