//! Replays a scenario file against the router with a clock that follows its steps, so that demo
//! history obeys the real rules. `dev/demo` writes the file and runs this example.
//!
//! Usage: `replay_scenario <scenario.json>`, with the server's variables and `MAIL_INBOX_URL`.

mod variables;

use std::sync::{Arc, Mutex};
use std::time::Duration;

use anyhow::{Context, Result, bail, ensure};
use axum::Router;
use axum::body::{Body, to_bytes};
use axum::http::{Request, header};
use chrono::{DateTime, Utc};
use secrecy::ExposeSecret;
use serde::Deserialize;
use serde_json::Value;
use tower::ServiceExt;
use trapward_server::clock::Clock;
use trapward_server::config::Config;
use trapward_server::router::build_router;
use trapward_server::state::AppState;
use trapward_server::{database, jobs};

use crate::variables::Variables;

const MAIL_POLL_INTERVAL: Duration = Duration::from_millis(100);
const MAIL_POLL_COUNT: u32 = 300;
const CODE_LENGTH: usize = 6;

/// Mirrors `Step` in `dev/demo/steps.ts`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Step {
    at: DateTime<Utc>,
    save_as: Option<String>,
    #[serde(flatten)]
    action: Action,
}

#[derive(Deserialize)]
#[serde(tag = "kind", rename_all = "camelCase")]
enum Action {
    Request {
        method: String,
        path: String,
        token: Option<String>,
        body: Option<Value>,
    },
    ReadCode {
        recipient: String,
    },
    SignalCheck,
}

#[derive(Default)]
struct ScenarioClock(Mutex<DateTime<Utc>>);

impl Clock for ScenarioClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().expect("the clock's lock is poisoned")
    }
}

#[tokio::main]
async fn main() -> Result<()> {
    let scenario_path = std::env::args()
        .nth(1)
        .context("usage: replay_scenario <scenario.json>")?;
    let config = Config::from_environment()?;
    let pool = database::connect(config.database_url.expose_secret()).await?;
    if sqlx::query_scalar("SELECT EXISTS (SELECT FROM companies)")
        .fetch_one(&pool)
        .await?
    {
        return Ok(());
    }

    let steps: Vec<Value> = serde_json::from_slice(&std::fs::read(&scenario_path)?)?;
    println!("Loading the demo company ({} steps)", steps.len());
    let clock = Arc::new(ScenarioClock::default());
    let state = AppState::new(config, pool, clock.clone())?;
    replay_steps(&state, &clock, steps)
        .await
        .context("the demo is incomplete; drop the database to load it again")
}

async fn replay_steps(state: &AppState, clock: &ScenarioClock, steps: Vec<Value>) -> Result<()> {
    let router = build_router(state.clone());
    let mut variables = Variables::default();
    for mut step in steps {
        variables.substitute(&mut step)?;
        let Step {
            at,
            save_as,
            action,
        } = serde_json::from_value(step)?;
        *clock.0.lock().expect("the clock's lock is poisoned") = at;

        let result = match action {
            Action::Request {
                method,
                path,
                token,
                body,
            } => send_request(&router, &method, &path, token, body).await?,
            Action::ReadCode { recipient } => wait_for_code(&recipient).await?.into(),
            Action::SignalCheck => jobs::check_signals(state).await.map(|_| Value::Null)?,
        };
        if let Some(name) = save_as {
            variables.insert(name, result);
        }
    }
    Ok(())
}

async fn send_request(
    router: &Router,
    method: &str,
    path: &str,
    token: Option<String>,
    body: Option<Value>,
) -> Result<Value> {
    let mut request = Request::builder()
        .method(method)
        .uri(path)
        .header(header::CONTENT_TYPE, "application/json");
    if let Some(token) = token {
        request = request.header(header::AUTHORIZATION, format!("Bearer {token}"));
    }
    let request = request.body(body.map_or_else(Body::empty, |body| body.to_string().into()))?;

    let response = router.clone().oneshot(request).await?;
    let status = response.status();
    let bytes = to_bytes(response.into_body(), usize::MAX).await?;
    ensure!(
        status.is_success(),
        "{method} {path} returned {status}: {}",
        String::from_utf8_lossy(&bytes)
    );
    Ok(if bytes.is_empty() {
        Value::Null
    } else {
        serde_json::from_slice(&bytes)?
    })
}

/// A message in MailDev's inbox.
#[derive(Deserialize)]
struct Mail {
    to: Vec<Mailbox>,
    text: String,
}

#[derive(Deserialize)]
struct Mailbox {
    address: String,
}

impl Mail {
    fn find_code(&self, recipient: &str) -> Option<&str> {
        self.to
            .iter()
            .find(|mailbox| mailbox.address == recipient)?;
        self.text
            .split(|character: char| !character.is_ascii_digit())
            .find(|digits| digits.len() == CODE_LENGTH)
    }
}

async fn wait_for_code(recipient: &str) -> Result<String> {
    let inbox_url = std::env::var("MAIL_INBOX_URL").context("MAIL_INBOX_URL is required")?;
    for _ in 0..MAIL_POLL_COUNT {
        let inbox: Vec<Mail> = reqwest::get(format!("{inbox_url}/api/email"))
            .await?
            .json()
            .await?;
        if let Some(code) = inbox.iter().find_map(|mail| mail.find_code(recipient)) {
            return Ok(code.to_owned());
        }
        tokio::time::sleep(MAIL_POLL_INTERVAL).await;
    }
    bail!("no one-time code for {recipient} reached {inbox_url}")
}
