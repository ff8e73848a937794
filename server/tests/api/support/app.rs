use std::{net::TcpListener, sync::Arc};

use actix_web::dev::ServerHandle;
use argon2::{Argon2, Params, password_hash::PasswordHasher};
use base64::{Engine, prelude::BASE64_STANDARD};
use ledgerspan_platform::{
    clock::Clock,
    config::{Config, Environment},
    database::connect_pool,
    state::AppState,
};
use ledgerspan_server::application::{run_frequent_tasks, run_hourly_tasks, start_server};
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::sync::Notify;

use super::{
    TestClient,
    database::TestDatabase,
    stand_ins::{TestClock, TestMailer},
};

pub struct TestApp {
    pub base_url: String,
    pub clock: Arc<TestClock>,
    pub mailer: Arc<TestMailer>,
    /// For looking behind the API, or tampering with its data.
    pub pool: PgPool,
    pub state: Arc<AppState>,
    _server: TestServer,
    _database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        tracing_subscriber::fmt().with_env_filter("ledgerspan=error").with_test_writer().try_init().ok();
        let database = TestDatabase::create().await;
        let (clock, mailer) = (Arc::new(TestClock::new()), Arc::new(TestMailer::default()));
        let config =
            Config { database: database.get_options(), ..Config::load(&Environment(&get_test_setting)).unwrap() };
        let pool = connect_pool(config.database.clone()).await.unwrap();
        let state = Arc::new(AppState { config, pool: pool.clone(), clock: clock.clone(), mailer: mailer.clone() });

        let server = TestServer::start(&state);
        Self { base_url: server.base_url.clone(), clock, mailer, pool, state, _server: server, _database: database }
    }

    /// Another server that shares only the database, the clock and the mailer.
    pub async fn start_second_instance(&self) -> TestServer {
        self.start_instance_with(|_| {}).await
    }

    pub async fn start_instance_with(&self, change_config: impl FnOnce(&mut Config)) -> TestServer {
        let mut config = self.state.config.clone();
        change_config(&mut config);
        let pool = connect_pool(config.database.clone()).await.unwrap();
        TestServer::start(&Arc::new(AppState { config, pool, clock: self.clock.clone(), mailer: self.mailer.clone() }))
    }

    /// A client that is not signed in.
    pub fn create_client(&self) -> TestClient {
        TestClient::new(&self.base_url)
    }

    /// Requests a sign-in code and reads it from the mail.
    pub async fn request_code(&self, email: &str) -> String {
        self.create_client().post("/auth/code", json!({"email": email})).await.expect_status(204);
        let mail = self.mailer.list_mail(email).pop().unwrap();
        mail.body.chars().filter(char::is_ascii_digit).take(6).collect()
    }

    pub async fn request_tokens(&self, email: &str) -> Value {
        let code = self.request_code(email).await;
        self.create_client().post("/auth/verify", json!({"email": email, "code": code})).await.expect_status(200)
    }

    /// Stores a code with a cheap hash instead of requesting one. At its real cost, hashing takes a fifth of the suite's time.
    pub async fn sign_in(&self, email: &str) -> TestClient {
        let (code, hasher) = ("123456", Argon2::from(Params::new(Params::MIN_M_COST, 1, 1, None).unwrap()));
        let sql = "INSERT INTO sign_in_codes (email, code_hash, expires_at, day_started_at)
                   VALUES (lower($1), $2, $3 + interval '1 minute', $3)
                   ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at";
        let code_hash = hasher.hash_password(code.as_bytes()).unwrap().to_string();
        sqlx::query(sql).bind(email).bind(code_hash).bind(self.clock.now()).execute(&self.pool).await.unwrap();

        let client = self.create_client();
        client.with_tokens(&client.post("/auth/verify", json!({"email": email, "code": code})).await.expect_status(200))
    }

    /// Does what the scheduler would have done by now, such as sending queued mail.
    pub async fn run_scheduled_tasks(&self) {
        run_hourly_tasks(Arc::clone(&self.state)).await.unwrap();
        run_frequent_tasks(Arc::clone(&self.state)).await.unwrap();
    }
}

pub struct TestServer {
    pub base_url: String,
    pub state: Arc<AppState>,
    handle: ServerHandle,
    shutdown_signal: Arc<Notify>,
}

impl TestServer {
    fn start(state: &Arc<AppState>) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let scheme = if state.config.tls.is_some() { "https" } else { "http" };
        let base_url = format!("{scheme}://{}", listener.local_addr().unwrap());
        let shutdown_signal = Arc::new(Notify::new());
        let server =
            start_server(Arc::clone(state), listener, 1, Arc::clone(&shutdown_signal).notified_owned()).unwrap();
        let handle = server.handle();
        // On its own thread, so that it can still stop its worker after the test's runtime has ended.
        std::thread::spawn(move || actix_web::rt::System::new().block_on(server));
        Self { base_url, state: Arc::clone(state), handle, shutdown_signal }
    }

    /// The same user and path as `client`, on this server.
    pub fn adopt_client(&self, client: &TestClient) -> TestClient {
        let mut adopted = client.clone();
        adopted.base_url = client.base_url.replace(&client.with_root().base_url, &self.base_url);
        adopted
    }

    /// Does what SIGTERM does to the binary.
    pub fn begin_shutdown(&self) {
        self.shutdown_signal.notify_one();
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        // The command is sent at once; the future only reports completion.
        drop(self.handle.stop(false));
    }
}

pub fn get_test_setting(name: &str) -> Option<String> {
    match name {
        "DATABASE_URL" => Some("postgres://localhost".to_owned()),
        "JWT_SECRET" => Some("s".repeat(32)),
        "ENCRYPTION_KEY" => Some(BASE64_STANDARD.encode([7; 32])),
        "SMTP_URL" => Some("smtp://127.0.0.1".to_owned()),
        "MAIL_FROM" => Some("ledgerspan@example.com".to_owned()),
        _ => None,
    }
}
