use std::io;
use std::sync::{Arc, Mutex};

use sqlx::postgres::{PgConnectOptions, PgSslMode};
use sqlx::{ConnectOptions, PgPool};
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::{TcpListener, TcpStream};
use tokio_util::sync::CancellationToken;

/// A TCP proxy to the test's database, so that a fault affects no other client of PostgreSQL.
#[derive(Clone)]
pub struct DatabaseProxy {
    pub url: String,
    upstream: Arc<PgConnectOptions>,
    faults: Arc<Mutex<Faults>>,
}

#[derive(Default)]
struct Faults {
    outage: CancellationToken,
    listener_stall: CancellationToken,
}

impl DatabaseProxy {
    pub async fn start(pool: &PgPool) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let upstream = pool.connect_options();
        let options = PgConnectOptions::clone(&upstream)
            .host("127.0.0.1")
            .port(listener.local_addr().unwrap().port())
            .ssl_mode(PgSslMode::Disable);
        let proxy = Self {
            url: options.to_url_lossy().into(),
            upstream,
            faults: Arc::default(),
        };

        let acceptor = proxy.clone();
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let outage = acceptor.faults.lock().unwrap().outage.clone();
                let connection = acceptor.clone().forward_traffic(client);
                tokio::spawn(outage.run_until_cancelled_owned(connection));
            }
        });
        proxy
    }

    /// Closes every connection, and each new one until [`Self::end_outage`].
    pub fn begin_outage(&self) {
        self.faults.lock().unwrap().outage.cancel();
    }

    pub fn end_outage(&self) {
        self.faults.lock().unwrap().outage = CancellationToken::new();
    }

    /// Stops forwarding on the connections that have sent `LISTEN`, and leaves them open.
    pub fn stall_listeners(&self) {
        std::mem::take(&mut self.faults.lock().unwrap().listener_stall).cancel();
    }

    async fn forward_traffic(self, mut client: TcpStream) -> io::Result<()> {
        let address = (self.upstream.get_host(), self.upstream.get_port());
        let mut database = TcpStream::connect(address).await?;
        client.set_nodelay(true)?;
        database.set_nodelay(true)?;
        let (mut request, mut response) = (Vec::with_capacity(8_192), Vec::with_capacity(8_192));
        let mut stall = CancellationToken::new();
        loop {
            let byte_count = tokio::select! {
                biased;
                () = stall.cancelled() => std::future::pending().await,
                read = client.read_buf(&mut request) => read?,
                read = database.read_buf(&mut response) => read?,
            };
            if byte_count == 0 {
                return Ok(());
            }
            if String::from_utf8_lossy(&request).contains("LISTEN") {
                stall = self.faults.lock().unwrap().listener_stall.clone();
            }
            database.write_all(&request).await?;
            client.write_all(&response).await?;
            request.clear();
            response.clear();
        }
    }
}
