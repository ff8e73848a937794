use std::{net::TcpListener, sync::Arc};

use actix_web::dev::ServerHandle;
use base64::{Engine, prelude::BASE64_STANDARD};
use ledgerspan_platform::{
    config::{Config, Environment},
    database::connect_pool,
    state::AppState,
};
use ledgerspan_server::application::{run_frequent_tasks, run_hourly_tasks, start_server};
use serde_json::{Value, json};
use sqlx::PgPool;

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
        let config = Config { database: database.get_options(), ..load_test_config() };
        let pool = connect_pool(config.database.clone()).await.unwrap();
        let state = Arc::new(AppState { config, pool: pool.clone(), clock: clock.clone(), mailer: mailer.clone() });

        let server = TestServer::start(&state);
        Self { base_url: server.base_url.clone(), clock, mailer, pool, state, _server: server, _database: database }
    }

    /// Another server on the same database.
    pub fn start_second_instance(&self) -> TestServer {
        TestServer::start(&self.state)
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

    pub async fn sign_in(&self, email: &str) -> TestClient {
        self.create_client().with_tokens(&self.request_tokens(email).await)
    }

    /// Does what the scheduler would have done by now, such as sending queued mail.
    pub async fn run_scheduled_tasks(&self) {
        run_hourly_tasks(Arc::clone(&self.state)).await.unwrap();
        run_frequent_tasks(Arc::clone(&self.state)).await.unwrap();
    }
}

pub struct TestServer {
    pub base_url: String,
    handle: ServerHandle,
}

impl TestServer {
    fn start(state: &Arc<AppState>) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let server = start_server(Arc::clone(state), listener, 1).unwrap();
        let handle = server.handle();
        // On its own thread, so that it can still stop its worker after the test's runtime has ended.
        std::thread::spawn(move || actix_web::rt::System::new().block_on(server));
        Self { base_url, handle }
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        // The command is sent at once; the future only reports completion.
        drop(self.handle.stop(false));
    }
}

fn load_test_config() -> Config {
    let environment = Environment(&|name| match name {
        "DATABASE_URL" => Some("postgres://localhost".to_owned()),
        "JWT_SECRET" => Some("s".repeat(32)),
        "ENCRYPTION_KEY" => Some(BASE64_STANDARD.encode([7; 32])),
        "SMTP_URL" => Some("smtp://127.0.0.1".to_owned()),
        "MAIL_FROM" => Some("ledgerspan@example.com".to_owned()),
        _ => None,
    });
    Config::load(&environment).unwrap()
}
