use std::time::Duration;

use anyhow::{Context, Result, anyhow};
use futures_util::future::BoxFuture;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Attachment, Mailbox, MultiPart, SinglePart, header::ContentType},
    transport::smtp,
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
            let message = build_message(self.sender.clone(), mail)?;
            let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
                .await
                .context("SMTP send timed out")?;
            result.map_err(redact_error)?;
            Ok(())
        })
    }
}

/// The text of a mail server's refusal often quotes the recipient, who must stay out of the log.
fn redact_error(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(status) => anyhow!("SMTP server refused the message: status={status}"),
        None => error.into(),
    }
}

fn build_message(sender: Mailbox, mail: &Mail) -> Result<Message> {
    let mut builder = Message::builder()
        .from(sender)
        .to(Mailbox::new(None, mail.recipient.parse()?))
        .subject(mail.subject.replace(char::is_control, " "));
    if let Some(reply_to) = &mail.reply_to {
        builder = builder.reply_to(Mailbox::new(None, reply_to.parse()?));
    }
    let Some(attachment) = &mail.attachment else {
        return Ok(builder.header(ContentType::TEXT_PLAIN).body(mail.body.clone())?);
    };
    let file = Attachment::new(attachment.file_name.clone())
        .body(attachment.content.clone(), ContentType::parse(&attachment.content_type)?);
    Ok(builder.multipart(MultiPart::mixed().singlepart(SinglePart::plain(mail.body.clone())).singlepart(file))?)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::mail::MailAttachment;

    const INJECTED_TEXT: &str = "Alder \"A\"\r\nBcc: spy@example.com";

    fn format_mail(mail: Mail) -> String {
        let mail = Mail { recipient: "payables@alder.example".to_owned(), ..mail };
        String::from_utf8(build_message("books@example.com".parse().unwrap(), &mail).unwrap().formatted()).unwrap()
    }

    #[test]
    fn line_break_in_a_subject_adds_no_header() {
        let text = format_mail(Mail { subject: INJECTED_TEXT.to_owned(), ..Mail::default() });
        assert!(!text.contains("\nBcc:"), "{text}");
    }

    #[test]
    fn line_break_in_a_file_name_adds_no_header() {
        let (file_name, content_type) = (INJECTED_TEXT.to_owned(), "application/pdf".to_owned());
        let attachment = Some(MailAttachment { file_name, content_type, content: Vec::new() });
        let text = format_mail(Mail { attachment, ..Mail::default() });
        assert!(!text.contains("\nBcc:"), "{text}");
    }

    #[test]
    fn markup_is_sent_as_plain_text() {
        let text = format_mail(Mail { body: "<b>Alder</b>".to_owned(), ..Mail::default() });
        assert!(text.contains("Content-Type: text/plain") && text.ends_with("<b>Alder</b>"), "{text}");
    }
}
