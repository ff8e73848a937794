//! Writes the CSV files from several connections at once.
//!
//! A ZIP archive takes one file at a time. So one connection streams into it, and the others meanwhile compress into
//! unnamed temporary files, which are copied in later.

use std::{
    cell::{Cell, RefCell},
    cmp::Reverse,
    collections::BTreeMap,
    fs::File,
};

use actix_web::web::Bytes;
use anyhow::Result;
use futures_util::{TryStreamExt, stream::BoxStream};
use ledgerspan_platform::{progress::Progress, transaction::ReadTransaction};
use tokio::sync::Mutex;

use super::archive::Archive;

/// Spreadsheets need it to read a CSV file as UTF-8.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const PROGRESS_ROW_INTERVAL: usize = 1_000;

pub struct Dataset {
    pub name: String,
    /// `COPY` takes no parameters, so the organization's ID is in the text.
    pub query: String,
}

struct TableWriter<'a> {
    archive: Mutex<&'a mut Archive>,
    temporary_files: RefCell<Vec<File>>,
    /// Stops the other connections.
    has_failed: Cell<bool>,
    progress: &'a Progress,
    written_row_count: Cell<usize>,
    total_row_count: usize,
}

/// `row_counts` has each dataset's by its name.
pub async fn write_tables(
    tx: &mut ReadTransaction,
    archive: &mut Archive,
    datasets: &[Dataset],
    row_counts: &BTreeMap<&str, usize>,
    progress: &Progress,
) -> Result<()> {
    // The largest start first, so that the connections finish at about the same time.
    let mut queue: Vec<&Dataset> = datasets.iter().collect();
    queue.sort_by_key(|dataset| Reverse(row_counts[dataset.name.as_str()]));
    let writer = TableWriter {
        archive: Mutex::new(archive),
        temporary_files: RefCell::default(),
        has_failed: Cell::new(false),
        progress,
        written_row_count: Cell::new(0),
        total_row_count: row_counts.values().sum(),
    };
    // A closed download is no server error, so the outcomes do not pass through `ApiError`.
    let add_dataset = async |tx: &mut ReadTransaction, dataset: &&Dataset| {
        Ok(writer.add_dataset(tx, dataset).await.inspect_err(|_| writer.has_failed.set(true)))
    };
    tx.read_each(&queue, add_dataset).await?.into_iter().collect::<Result<()>>()?;

    let archive = writer.archive.into_inner();
    for file in writer.temporary_files.into_inner() {
        archive.copy_files(file).await?;
    }
    Ok(())
}

impl TableWriter<'_> {
    async fn add_dataset(&self, tx: &mut ReadTransaction, dataset: &Dataset) -> Result<()> {
        if self.has_failed.get() {
            return Ok(());
        }
        if let Ok(mut archive) = self.archive.try_lock() {
            return self.write_dataset(tx, &mut archive, dataset).await;
        }
        let file = tempfile::tempfile()?;
        let mut temporary_archive = Archive::start(file.try_clone()?, tx.now());
        let written = self.write_dataset(tx, &mut temporary_archive, dataset).await;
        temporary_archive.finish().await.and(written)?;
        self.temporary_files.borrow_mut().push(file);
        Ok(())
    }

    /// SQLx does not recover from a `COPY` that failed to start or was not read to its end: the connection's next user
    /// would receive its messages. So a failure ends the connection, and a closed download reads the rest.
    async fn write_dataset(&self, tx: &mut ReadTransaction, archive: &mut Archive, dataset: &Dataset) -> Result<()> {
        archive.add_file(&format!("records/{}.csv", dataset.name), BYTE_ORDER_MARK.as_bytes()).await?;
        let statement = format!("COPY ({}) TO STDOUT (FORMAT csv, HEADER)", dataset.query);
        let start_error = match tx.db().copy_out_raw(&statement).await {
            Ok(mut rows) => {
                let written = self.write_rows(&mut rows, archive).await.inspect_err(|_| self.has_failed.set(true));
                while let Ok(Some(_)) = rows.try_next().await {}
                return written;
            }
            Err(error) => error,
        };
        // The pool discards a connection that has ended. Its answer to this statement may be a stale one.
        sqlx::raw_sql("ROLLBACK; SELECT pg_terminate_backend(pg_backend_pid())").execute(tx.db()).await.ok();
        Err(start_error.into())
    }

    async fn write_rows(&self, rows: &mut BoxStream<'_, sqlx::Result<Bytes>>, archive: &mut Archive) -> Result<()> {
        while let Some(row) = rows.try_next().await?
            && !self.has_failed.get()
        {
            archive.write_bytes(&row).await?;
            let row_count = self.written_row_count.get();
            if row_count.is_multiple_of(PROGRESS_ROW_INTERVAL) {
                self.progress.report("Exporting records", row_count, self.total_row_count);
            }
            self.written_row_count.set(row_count + 1);
        }
        Ok(())
    }
}
