//! Compresses files on a blocking thread. Its input and output are bounded channels, so a slow download slows the reads.

use std::{
    fs::File,
    io::{self, BufReader, BufWriter, Write},
    mem::take,
    time::Duration,
};

use actix_web::web::Bytes;
use anyhow::{Result, anyhow};
use chrono::{DateTime, Datelike, Timelike, Utc};
use tokio::{
    runtime::Handle,
    sync::mpsc::{Receiver, Sender, channel},
    task::{JoinHandle, spawn_blocking},
};
use zip::{CompressionMethod, ZipArchive, ZipWriter, write::SimpleFileOptions};

const CHUNK_BYTE_COUNT: usize = 64 * 1024;
const BUFFERED_CHUNK_COUNT: usize = 8;
const COMPRESSION_LEVEL: i64 = 2;
/// A download that reads nothing for this long is ended, which releases its snapshot.
const STALL_TIMEOUT: Duration = Duration::from_secs(60);

enum Command {
    StartFile(String),
    Write(Vec<u8>),
    CopyFiles(File),
}

pub struct Archive {
    commands: Sender<Command>,
    pending_bytes: Vec<u8>,
    compressor: JoinHandle<Result<()>>,
}

impl Archive {
    pub fn start(writer: impl Write + Send + 'static, modified_at: DateTime<Utc>) -> Self {
        let (commands, command_receiver) = channel(BUFFERED_CHUNK_COUNT);
        let compressor = spawn_blocking(move || compress_files(command_receiver, writer, modified_at));
        Self { commands, pending_bytes: Vec::new(), compressor }
    }

    /// Also returns the receiver of the archive's bytes.
    pub fn start_download(modified_at: DateTime<Utc>) -> (Self, Receiver<Bytes>) {
        let (sender, output) = channel(BUFFERED_CHUNK_COUNT);
        (Self::start(ChannelWriter { sender: Some(sender), runtime: Handle::current() }, modified_at), output)
    }

    /// Adds the files of the finished archive `source` without compressing them again.
    pub async fn copy_files(&mut self, source: File) -> Result<()> {
        self.send_pending_bytes().await?;
        self.send_command(Command::CopyFiles(source)).await
    }

    pub async fn start_file(&mut self, path: &str) -> Result<()> {
        self.send_pending_bytes().await?;
        self.send_command(Command::StartFile(path.to_owned())).await
    }

    pub async fn write_bytes(&mut self, bytes: &[u8]) -> Result<()> {
        for chunk in bytes.chunks(CHUNK_BYTE_COUNT) {
            self.pending_bytes.extend_from_slice(chunk);
            if self.pending_bytes.len() >= CHUNK_BYTE_COUNT {
                self.send_pending_bytes().await?;
            }
        }
        Ok(())
    }

    pub async fn add_file(&mut self, path: &str, content: &[u8]) -> Result<()> {
        self.start_file(path).await?;
        self.write_bytes(content).await
    }

    pub async fn finish(mut self) -> Result<()> {
        let sent = self.send_pending_bytes().await;
        drop(self.commands);
        self.compressor.await?.and(sent)
    }

    async fn send_pending_bytes(&mut self) -> Result<()> {
        if self.pending_bytes.is_empty() {
            return Ok(());
        }
        let bytes = take(&mut self.pending_bytes);
        self.send_command(Command::Write(bytes)).await
    }

    async fn send_command(&self, command: Command) -> Result<()> {
        self.commands.send(command).await.map_err(|_| anyhow!("archive compressor has stopped"))
    }
}

fn compress_files(mut commands: Receiver<Command>, writer: impl Write, modified_at: DateTime<Utc>) -> Result<()> {
    let options = SimpleFileOptions::default()
        .compression_method(CompressionMethod::Deflated)
        .compression_level(Some(COMPRESSION_LEVEL))
        .last_modified_time(convert_time(modified_at).unwrap_or_default())
        // A file's size is unknown when it starts, and a table can exceed 4 GB.
        .large_file(true);
    let mut zip = ZipWriter::new_stream(BufWriter::with_capacity(CHUNK_BYTE_COUNT, writer));
    while let Some(command) = commands.blocking_recv() {
        match command {
            Command::StartFile(path) => zip.start_file(path, options)?,
            Command::Write(bytes) => zip.write_all(&bytes)?,
            Command::CopyFiles(source) => {
                let mut source = ZipArchive::new(BufReader::with_capacity(CHUNK_BYTE_COUNT, source))?;
                for index in 0..source.len() {
                    zip.raw_copy_file(source.by_index_raw(index)?)?;
                }
            }
        }
    }
    Ok(zip.finish()?.into_inner().flush()?)
}

fn convert_time(time: DateTime<Utc>) -> Option<zip::DateTime> {
    let [month, day, hour, minute] = [time.month(), time.day(), time.hour(), time.minute()].map(|part| part as u8);
    zip::DateTime::from_date_and_time(time.year().try_into().ok()?, month, day, hour, minute, 0).ok()
}

struct ChannelWriter {
    /// Absent once the download has ended early.
    sender: Option<Sender<Bytes>>,
    runtime: Handle,
}

impl Write for ChannelWriter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        // The failure was reported once. `ZipWriter` still writes when it is dropped, and would print a second one.
        let Some(sender) = self.sender.take() else { return Ok(bytes.len()) };
        let sent = self.runtime.block_on(sender.send_timeout(Bytes::copy_from_slice(bytes), STALL_TIMEOUT));
        sent.map_err(|error| io::Error::other(format!("download was closed or stalled: {error}")))?;
        self.sender = Some(sender);
        Ok(bytes.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}
