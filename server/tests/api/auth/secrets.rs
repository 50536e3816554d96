use std::io;
use std::sync::{Arc, Mutex};

use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[derive(Clone, Default)]
struct LogBuffer(Arc<Mutex<Vec<u8>>>);

impl io::Write for LogBuffer {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        self.0.lock().unwrap().write(bytes)
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}

#[sqlx::test]
async fn trace_log_holds_no_password_code_token_or_key(pool: PgPool) {
    let buffer = LogBuffer::default();
    let writer = buffer.clone();
    let subscriber = tracing_subscriber::fmt()
        .with_max_level(tracing::Level::TRACE)
        .with_writer(move || writer.clone());
    // While only one dispatcher exists, tracing lets another test's thread disable a callsite for
    // all threads.
    let _second_dispatcher = tracing::Dispatch::new(tracing::subscriber::NoSubscriber::default());
    let _guard = tracing::subscriber::set_default(subscriber.without_time().finish());
    let (app, sink) = TestApp::with_smtp_sink(pool).await;

    app.sign_up("mara@example.com").await.expect_status(201);
    let code = app.request_code(&sink, "mara@example.com").await;
    let owner = app.open_session(
        &app.verify_code("mara@example.com", &code)
            .await
            .expect_status(200),
    );
    let created = owner
        .post("/company/gateway-key", json!({}))
        .await
        .expect_status(201);
    let gateway_key = created["key"].as_str().unwrap();
    app.create_client(gateway_key)
        .post("/gateway/events", json!({}))
        .await
        .expect_status(422);

    let log = String::from_utf8(buffer.0.lock().unwrap().clone()).unwrap();
    assert!(
        log.contains("/auth/code/verify"),
        "the requests were not logged"
    );
    for secret in [PASSWORD, owner.token.as_deref().unwrap(), gateway_key] {
        assert!(!log.contains(secret));
    }
    // A duration such as 0.000123456 may contain the code's digits by chance.
    assert!(
        log.split(|character: char| !character.is_ascii_digit() && character != '.')
            .all(|number| number != code)
    );
}
