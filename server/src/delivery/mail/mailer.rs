use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::address::Envelope;
use lettre::message::header::{HeaderName, HeaderValue};
use lettre::message::{Mailbox, MultiPart};
use lettre::transport::smtp;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;
use uuid::Uuid;

use super::content::{Mail, join_lines};
use crate::config::Config;

/// SMTP replies: bad syntax, mailbox unavailable, user not local, and mailbox name not allowed.
const RECIPIENT_REFUSAL_CODES: [u16; 4] = [501, 550, 551, 553];

#[derive(Debug, thiserror::Error)]
pub enum MailError {
    #[error("the SMTP server refused the recipient: {0}")]
    RecipientRefused(smtp::Error),
    #[error("{0:#}")]
    NotSent(#[from] anyhow::Error),
}

/// Opens a connection per mail. lettre's `pool` feature stays off, because its pool would reuse a
/// connection that a timeout left in the middle of a transaction.
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret());
        Ok(Self {
            transport: builder.context("SMTP_URL is invalid")?.build(),
            sender: config.mail_from.clone(),
        })
    }

    pub async fn send(
        &self,
        recipient: &str,
        mail: &Mail,
        timeout: Duration,
    ) -> Result<(), MailError> {
        let message = self.build_message(recipient, mail)?;
        // lettre's own timeout does not end a send to a server that accepts the connection and
        // stays silent.
        match tokio::time::timeout(timeout, self.transport.send(message)).await {
            Ok(Ok(_)) => Ok(()),
            Ok(Err(error)) if is_recipient_refusal(&error, recipient) => {
                Err(MailError::RecipientRefused(error))
            }
            Ok(Err(error)) => Err(anyhow!("SMTP failed: {error}").into()),
            Err(_) => Err(anyhow!(
                "the SMTP server did not finish within {} seconds",
                timeout.as_secs()
            )
            .into()),
        }
    }

    fn build_message(&self, recipient: &str, mail: &Mail) -> anyhow::Result<Message> {
        let recipient: Address = recipient.parse()?;
        let message = Message::builder()
            .envelope(Envelope::new(
                Some(self.sender.email.clone()),
                vec![recipient.clone()],
            )?)
            .from(self.sender.clone())
            .to(recipient.into())
            .subject(join_lines(&mail.subject))
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                self.sender.email.domain()
            )))
            // Keeps out-of-office replies away (RFC 3834).
            .raw_header(HeaderValue::new(
                HeaderName::new_from_ascii_str("Auto-Submitted"),
                "auto-generated".to_owned(),
            ))
            .multipart(MultiPart::alternative_plain_html(
                mail.render_text()?,
                mail.render_html()?,
            ))?;
        Ok(message)
    }
}

fn is_recipient_refusal(error: &smtp::Error, recipient: &str) -> bool {
    // lettre itself refuses a non-ASCII address when the server lacks SMTPUTF8.
    let is_unsupported_address = error.is_client() && !recipient.is_ascii();
    is_unsupported_address
        || error
            .status()
            .is_some_and(|code| RECIPIENT_REFUSAL_CODES.contains(&code.into()))
}
