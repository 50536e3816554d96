use std::collections::HashMap;
use std::net::SocketAddr;
use std::sync::Arc;

use axum::Router;
use chrono::{DateTime, Utc};
use sqlx::PgPool;
use tokio::net::TcpListener;
use trapward_server::clock::Clock;
use trapward_server::config::Config;
use trapward_server::router::build_router;
use trapward_server::state::AppState;

use super::{Client, FakeClock};

pub const REQUIRED_VARIABLES: [(&str, &str); 4] = [
    ("DATABASE_URL", "postgres://unused.invalid"),
    ("JWT_SECRET", "a-test-secret-of-at-least-32-bytes"),
    ("SMTP_URL", "smtp://unused.invalid"),
    ("MAIL_FROM", "Trapward <alerts@example.com>"),
];

/// The application without background tasks. A test starts those that it needs.
pub struct TestApp {
    pub state: AppState,
    pub clock: Arc<FakeClock>,
    router: Router,
}

pub struct TestAppBuilder {
    pool: PgPool,
    variables: HashMap<&'static str, String>,
}

impl TestAppBuilder {
    pub fn with_variable(mut self, name: &'static str, value: impl Into<String>) -> Self {
        self.variables.insert(name, value.into());
        self
    }

    pub fn build(self) -> TestApp {
        let config = Config::from_variables(|name| self.variables.get(name).cloned()).unwrap();
        let clock = Arc::new(FakeClock::default());
        let state = AppState::new(config, self.pool, clock.clone()).unwrap();
        TestApp {
            router: build_router(state.clone()),
            state,
            clock,
        }
    }
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::builder(pool).build()
    }

    pub fn builder(pool: PgPool) -> TestAppBuilder {
        let variables = REQUIRED_VARIABLES
            .map(|(name, value)| (name, value.to_owned()))
            .into();
        TestAppBuilder { pool, variables }
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now()
    }

    pub fn create_anonymous_client(&self) -> Client {
        Client::new(self.router.clone(), None)
    }

    /// A client that sends `token`, a session token or a gateway key, as its bearer token.
    pub fn create_client(&self, token: &str) -> Client {
        Client::new(self.router.clone(), Some(token.to_owned()))
    }

    /// Starts live updates and serves on a free loopback port, for WebSocket clients.
    pub async fn listen(&self) -> SocketAddr {
        trapward_server::live::start(&self.state).await.unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        tokio::spawn(axum::serve(listener, self.router.clone()).into_future());
        address
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
