use std::net::SocketAddr;
use std::process::Stdio;

use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::time::timeout;

use crate::support::*;

/// The server binary on a free loopback port. Dropping it kills the process.
pub struct ServerProcess {
    pub address: SocketAddr,
    pub child: Child,
}

impl ServerProcess {
    pub async fn start(pool: &PgPool) -> Self {
        Self::start_with(pool, &[]).await
    }

    /// `variables` replace the defaults, which point at the database of `pool`.
    pub async fn start_with(pool: &PgPool, variables: &[(&str, &str)]) -> Self {
        let mut child = Command::new(env!("CARGO_BIN_EXE_trapward-server"))
            .envs(REQUIRED_VARIABLES)
            .env(
                "DATABASE_URL",
                pool.connect_options().to_url_lossy().as_str(),
            )
            .env("LISTEN_ADDRESS", "127.0.0.1:0")
            .env("RUST_LOG", "warn,trapward_server=info")
            .envs(variables.iter().copied())
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();

        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let address = loop {
            let line = timeout(WAIT_TIMEOUT, lines.next_line())
                .await
                .unwrap()
                .unwrap();
            let line = line.expect("the server exited before it listened");
            if let Some((_, address)) = line.split_once("listening address=") {
                break address.parse().unwrap();
            }
        };
        // A full pipe would block the server. The test harness shows these lines after a failure.
        tokio::spawn(async move {
            while let Ok(Some(line)) = lines.next_line().await {
                println!("{address}: {line}");
            }
        });
        Self { address, child }
    }

    /// Returns a client that sends the bearer token of `credentials` to this process.
    pub fn create_client(&self, credentials: &Client) -> HttpClient {
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        HttpClient {
            client: builder.timeout(WAIT_TIMEOUT).build().unwrap(),
            address: self.address,
            token: credentials.token.clone().unwrap(),
        }
    }

    /// Sends SIGTERM and returns when the server has closed its port.
    #[cfg(unix)]
    pub async fn begin_shutdown(&self) {
        let command = format!("kill -TERM {}", self.child.id().unwrap());
        let status = Command::new("sh").args(["-c", &command]).status().await;
        assert!(status.unwrap().success());
        let is_closed = async || tokio::net::TcpStream::connect(self.address).await.is_err();
        wait_until("the port is closed", is_closed).await;
    }
}

pub struct HttpClient {
    client: reqwest::Client,
    address: SocketAddr,
    token: String,
}

impl HttpClient {
    pub async fn get(&self, path: &str) -> TestResponse {
        let url = format!("http://{}{path}", self.address);
        self.send(self.client.get(url)).await.unwrap()
    }

    /// Fails when no response arrives.
    pub async fn post(&self, path: &str, body: String) -> reqwest::Result<TestResponse> {
        let url = format!("http://{}{path}", self.address);
        self.send(self.client.post(url).body(body)).await
    }

    pub async fn post_event(&self, event: Value) -> reqwest::Result<TestResponse> {
        self.post("/gateway/events", event.to_string()).await
    }

    async fn send(&self, request: reqwest::RequestBuilder) -> reqwest::Result<TestResponse> {
        let response = request.bearer_auth(&self.token).send().await?;
        let (status, headers) = (response.status(), response.headers().clone());
        Ok(TestResponse::new(status, headers, response.text().await?))
    }
}
