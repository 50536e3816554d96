use std::fmt::Display;
use std::net::SocketAddr;

use anyhow::{Context, Result, anyhow, ensure};
use axum::http::HeaderValue;
use lettre::message::Mailbox;
use reqwest::Url;
use secrecy::SecretString;

const MIN_JWT_SECRET_BYTES: usize = 32;

#[derive(Debug)]
pub struct Config {
    pub database_url: SecretString,
    pub jwt_secret: SecretString,
    pub smtp_url: SecretString,
    pub mail_from: Mailbox,
    pub listen_address: SocketAddr,
    pub push_relay_url: Option<Url>,
    pub push_ios_bundle_id: String,
    pub signal_check_cron: String,
    pub cors_allowed_origins: Vec<HeaderValue>,
}

impl Config {
    pub fn from_environment() -> Result<Self> {
        Self::from_variables(|name| std::env::var(name).ok())
    }

    /// Reads each variable through `lookup`. A blank value counts as unset.
    pub fn from_variables(lookup: impl Fn(&str) -> Option<String>) -> Result<Self> {
        let get = |name: &str| {
            lookup(name)
                .map(|value| value.trim().to_owned())
                .filter(|value| !value.is_empty())
        };
        let require = |name: &str| get(name).with_context(|| format!("{name} is required"));
        let get_or = |name: &str, default: &str| get(name).unwrap_or_else(|| default.to_owned());

        let database_url = require("DATABASE_URL")?;
        let jwt_secret = require("JWT_SECRET")?;
        ensure!(
            jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_JWT_SECRET_BYTES} bytes, but has {}",
            jwt_secret.len()
        );
        Ok(Self {
            database_url: database_url.into(),
            jwt_secret: jwt_secret.into(),
            smtp_url: require("SMTP_URL")?.into(),
            mail_from: require("MAIL_FROM")?
                .parse()
                .map_err(name_variable("MAIL_FROM"))?,
            listen_address: get_or("LISTEN_ADDRESS", "127.0.0.1:8080")
                .parse()
                .map_err(name_variable("LISTEN_ADDRESS"))?,
            push_relay_url: get("PUSH_RELAY_URL")
                .map(|value| parse_http_url(&value))
                .transpose()
                .map_err(name_variable("PUSH_RELAY_URL"))?,
            push_ios_bundle_id: get_or("PUSH_IOS_BUNDLE_ID", "com.trapward.app"),
            signal_check_cron: get_or("SIGNAL_CHECK_CRON", "0 */5 * * * *"),
            cors_allowed_origins: parse_origins(&get_or("CORS_ALLOWED_ORIGINS", ""))
                .map_err(name_variable("CORS_ALLOWED_ORIGINS"))?,
        })
    }
}

fn name_variable<E: Display>(name: &str) -> impl Fn(E) -> anyhow::Error {
    move |cause| anyhow!("{name} is invalid: {cause}")
}

fn parse_http_url(value: &str) -> Result<Url> {
    Url::parse(value)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .context("expected a URL that starts with http:// or https://")
}

fn parse_origins(list: &str) -> Result<Vec<HeaderValue>> {
    list.split(',')
        .map(str::trim)
        .filter(|origin| !origin.is_empty())
        .map(|origin| {
            Ok(parse_http_url(origin)?
                .origin()
                .ascii_serialization()
                .parse()?)
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn load_with(name: &str, value: &str) -> Result<Config> {
        let variables = [
            (name, value),
            ("DATABASE_URL", "postgres://localhost/trapward"),
            ("JWT_SECRET", "0123456789abcdef0123456789abcdef"),
            ("SMTP_URL", "smtp://127.0.0.1:1025"),
            ("MAIL_FROM", "Trapward <alerts@example.com>"),
        ];
        Config::from_variables(|requested| {
            let (_, value) = variables.iter().find(|(name, _)| *name == requested)?;
            Some(value.to_string())
        })
    }

    #[test]
    fn error_names_the_missing_or_invalid_variable() {
        for (name, value) in [
            ("DATABASE_URL", " "),
            ("JWT_SECRET", "short"),
            ("MAIL_FROM", "nobody"),
            ("LISTEN_ADDRESS", "8080"),
            ("PUSH_RELAY_URL", "relay:8088"),
            ("CORS_ALLOWED_ORIGINS", "*"),
        ] {
            let message = load_with(name, value).unwrap_err().to_string();
            assert!(message.starts_with(name), "{message}");
        }
    }

    #[test]
    fn origins_are_normalized() {
        let config = load_with(
            "CORS_ALLOWED_ORIGINS",
            "http://localhost:8081/, HTTPS://Example.com",
        )
        .unwrap();
        assert_eq!(
            config.cors_allowed_origins,
            ["http://localhost:8081", "https://example.com"]
        );
    }
}
