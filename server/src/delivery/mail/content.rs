//! The content of a mail, and its text and HTML renderings.

use askama::Template;

#[derive(Default)]
pub struct Mail {
    pub subject: String,
    pub badge: Option<Badge>,
    pub heading: String,
    pub introduction: String,
    pub code: Option<String>,
    pub rows: Vec<Row>,
    pub instruction: String,
    pub footer: &'static str,
}

pub struct Badge {
    pub label: &'static str,
    pub text_color: &'static str,
    pub fill_color: &'static str,
}

pub struct Row {
    label: String,
    value: String,
}

impl Row {
    pub fn new(label: &str, value: &str) -> Self {
        Self {
            label: join_lines(label),
            value: join_lines(value),
        }
    }
}

/// Puts a user's text on one line, so that it cannot pass for a header or another row.
pub fn join_lines(text: &str) -> String {
    text.split(char::is_control)
        .filter(|line| !line.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

#[derive(Template)]
#[template(path = "mail/message.txt")]
struct TextBody<'a> {
    mail: &'a Mail,
}

#[derive(Template)]
#[template(path = "mail/message.html")]
struct HtmlBody<'a> {
    mail: &'a Mail,
}

impl Mail {
    pub fn render_text(&self) -> askama::Result<String> {
        TextBody { mail: self }.render()
    }

    pub fn render_html(&self) -> askama::Result<String> {
        HtmlBody { mail: self }.render()
    }
}
