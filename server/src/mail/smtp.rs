use std::time::Duration;

use anyhow::{Context, Result};
use futures_util::future::BoxFuture;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};

use super::{Mail, Mailer};
use crate::config::Config;

/// Below the app's 15 s request timeout, so that sign-in can report a failed send.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: &Config) -> Result<Self> {
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str()).context("SMTP_URL is invalid")?;
        Ok(Self { transport: builder.build(), sender: config.mail_from.clone() })
    }
}

impl Mailer for SmtpMailer {
    fn send<'a>(&'a self, mail: &'a Mail) -> BoxFuture<'a, Result<()>> {
        Box::pin(async move {
            let message = Message::builder()
                .from(self.sender.clone())
                .to(Mailbox::new(None, mail.recipient.parse()?))
                .subject(mail.subject.replace(char::is_control, " "))
                .header(ContentType::TEXT_PLAIN)
                .body(mail.body.clone())?;
            tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await.context("SMTP send timed out")??;
            Ok(())
        })
    }
}
