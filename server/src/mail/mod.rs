//! Outgoing mail. Writes queue it in the outbox; only sign-in codes are sent directly.

pub mod outbox;
mod smtp;

use futures_util::future::BoxFuture;
pub use smtp::SmtpMailer;

/// A plain-text message, so that users' text in it cannot become markup.
#[derive(Clone, Debug)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

pub trait Mailer: Send + Sync {
    fn send<'a>(&'a self, mail: &'a Mail) -> BoxFuture<'a, anyhow::Result<()>>;
}
