//! Every mail is a [`content::Mail`], rendered as text and HTML by the templates in
//! `templates/mail`.

mod account_mails;
mod alert_mails;
mod content;
mod mailer;
mod queued;

pub use account_mails::build_code_mail;
pub use mailer::{MailError, Mailer};
pub(super) use queued::send_queued_mail;
