//! A database per test, cloned from a migrated template, which is several times faster than migrating each one.

use std::hash::{DefaultHasher, Hash, Hasher};

use ledgerspan_server::application::MIGRATOR;
use sqlx::{AssertSqlSafe, Connection, PgConnection, postgres::PgConnectOptions};
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/postgres";

pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let mut admin = connect_admin().await;
        let template_name = ensure_template(&mut admin).await;
        let name = format!("ledgerspan_test_{}", Uuid::now_v7().simple());
        execute_sql(&mut admin, format!("CREATE DATABASE {name} TEMPLATE {template_name}")).await;
        Self { name }
    }

    pub fn get_options(&self) -> PgConnectOptions {
        get_server_options().database(&self.name).options([("synchronous_commit", "off")])
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // Drop cannot await, and the test's own runtime cannot be blocked on.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
            runtime.block_on(async { execute_sql(&mut connect_admin().await, sql).await });
        });
        thread.join().ok();
    }
}

fn get_server_options() -> PgConnectOptions {
    std::env::var("DATABASE_URL").as_deref().unwrap_or(DEFAULT_DATABASE_URL).parse().expect("DATABASE_URL is valid")
}

async fn connect_admin() -> PgConnection {
    let options = get_server_options().database("postgres");
    PgConnection::connect_with(&options).await.expect("PostgreSQL answers at DATABASE_URL")
}

async fn execute_sql(db: &mut PgConnection, sql: String) {
    sqlx::raw_sql(AssertSqlSafe(sql)).execute(db).await.unwrap();
}

/// The template is named after the migrations' checksums, so a changed schema gets a new one.
async fn ensure_template(admin: &mut PgConnection) -> String {
    let mut hasher = DefaultHasher::new();
    MIGRATOR.iter().for_each(|migration| migration.checksum.hash(&mut hasher));
    let lock_key = hasher.finish() >> 1;
    let name = format!("ledgerspan_template_{lock_key:x}");

    execute_sql(admin, format!("SELECT pg_advisory_lock({lock_key})")).await;
    let query = sqlx::query("SELECT FROM pg_database WHERE datname = $1").bind(&name);
    if query.fetch_optional(&mut *admin).await.unwrap().is_none() {
        // It gets its final name only when it is complete.
        let draft_name = format!("{name}_draft");
        execute_sql(admin, format!("DROP DATABASE IF EXISTS {draft_name} WITH (FORCE)")).await;
        execute_sql(admin, format!("CREATE DATABASE {draft_name}")).await;
        let mut draft = PgConnection::connect_with(&get_server_options().database(&draft_name)).await.unwrap();
        MIGRATOR.run(&mut draft).await.unwrap();
        draft.close().await.unwrap();
        execute_sql(admin, format!("ALTER DATABASE {draft_name} RENAME TO {name}")).await;
    }
    execute_sql(admin, format!("SELECT pg_advisory_unlock({lock_key})")).await;
    name
}
