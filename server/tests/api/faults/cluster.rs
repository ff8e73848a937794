//! A PostgreSQL cluster of the test's own, run with the programs of the server at `DATABASE_URL`.

use std::{
    net::TcpListener,
    os::unix::{fs::MetadataExt, process::CommandExt},
    path::PathBuf,
    process::{Command, Stdio},
};

use sqlx::{Connection, PgConnection, postgres::PgConnectOptions};
use uuid::Uuid;

const NOBODY_USER_ID: u32 = 65534;

pub struct TestCluster {
    program_directory: PathBuf,
    data_directory: PathBuf,
    port: u16,
}

pub async fn find_program_directory(database: &PgConnectOptions) -> PathBuf {
    let query = sqlx::query_scalar::<_, String>("SELECT setting FROM pg_config WHERE name = 'BINDIR'");
    query.fetch_one(&mut PgConnection::connect_with(database).await.unwrap()).await.unwrap().into()
}

impl TestCluster {
    pub fn start(program_directory: PathBuf) -> Self {
        let data_directory = std::env::temp_dir().join(format!("ledgerspan_cluster_{}", Uuid::now_v7()));
        let port = TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap().port();
        let cluster = Self { program_directory, data_directory, port };
        cluster.run_program("initdb", &["--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-sync"]);
        let settings = format!("-p {port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''");
        cluster.run_program("pg_ctl", &["start", "--options", &settings]);
        cluster
    }

    pub fn get_options(&self) -> PgConnectOptions {
        format!("postgres://postgres@127.0.0.1:{}/postgres", self.port).parse().unwrap()
    }

    /// `mode` is `fast` for a clean shutdown, or `immediate` for a crash with recovery.
    pub fn restart(&self, mode: &str) {
        self.run_program("pg_ctl", &["restart", "--mode", mode]);
    }

    fn run_program(&self, name: &str, arguments: &[&str]) {
        let mut command = Command::new(self.program_directory.join(name));
        command.args(arguments).env("PGDATA", &self.data_directory).current_dir(std::env::temp_dir());
        // PostgreSQL refuses to run as root. The test's executable belongs to the user who built it.
        if std::env::current_exe().unwrap().metadata().unwrap().uid() == 0 {
            command.uid(NOBODY_USER_ID);
        }
        let status = command.stdout(Stdio::null()).status().unwrap();
        assert!(status.success(), "program={name} arguments={arguments:?} {status}");
    }
}

impl Drop for TestCluster {
    fn drop(&mut self) {
        self.run_program("pg_ctl", &["stop", "--mode", "immediate"]);
        std::fs::remove_dir_all(&self.data_directory).unwrap();
    }
}
