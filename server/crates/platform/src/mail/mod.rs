//! Outgoing mail. Writes queue it in the outbox; only sign-in codes are sent directly.

pub mod outbox;
mod smtp;

use futures_util::future::BoxFuture;
pub use smtp::SmtpMailer;

/// A plain-text message, so that users' text in it cannot become markup.
#[derive(Clone, Debug, Default)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
    pub reply_to: Option<String>,
    pub attachment: Option<MailAttachment>,
}

#[derive(Clone, Debug)]
pub struct MailAttachment {
    pub file_name: String,
    pub content_type: String,
    pub content: Vec<u8>,
}

pub trait Mailer: Send + Sync {
    fn send<'a>(&'a self, mail: &'a Mail) -> BoxFuture<'a, anyhow::Result<()>>;
}
