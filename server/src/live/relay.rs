//! Carries signals between server instances through `LISTEN` and `NOTIFY`.

use std::time::Duration;

use sqlx::postgres::PgListener;
use tokio::time::sleep;
use uuid::Uuid;

use super::model::Signal;
use crate::state::AppState;

const CHANNEL: &str = "trapward_live";
/// The pause after each send, during which further changes merge. The first change after a pause is not delayed.
const COALESCING_INTERVAL: Duration = Duration::from_millis(25);
const RETRY_DELAY: Duration = Duration::from_millis(500);

/// Starts sending and receiving signals, until shutdown.
pub async fn start(state: &AppState) -> sqlx::Result<()> {
    let listener = listen(state).await?;
    state.tasks.spawn(
        state
            .shutdown
            .clone()
            .run_until_cancelled_owned(receive_signals(state.clone(), listener)),
    );
    state.tasks.spawn(
        state
            .shutdown
            .clone()
            .run_until_cancelled_owned(send_signals(state.clone())),
    );
    Ok(())
}

async fn send_signals(state: AppState) {
    loop {
        state.live.wait_for_outgoing().await;
        let signals = state.live.take_outgoing();
        let payloads: Vec<_> = signals
            .iter()
            .map(|signal| serde_json::json!(signal).to_string())
            .collect();
        while let Err(error) = sqlx::query!(
            "SELECT FROM unnest($2::text[]) payload, pg_notify($1, payload)",
            CHANNEL,
            &payloads
        )
        .execute(&state.pool)
        .await
        {
            tracing::warn!(%error, "cannot send live updates");
            sleep(RETRY_DELAY).await;
        }
        sleep(COALESCING_INTERVAL).await;
    }
}

async fn listen(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    // A silent reconnection would hide that notifications were lost in the gap.
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn receive_signals(state: AppState, mut listener: PgListener) {
    loop {
        while let Ok(Some(notification)) = listener.try_recv().await {
            match serde_json::from_str::<(Uuid, Signal)>(notification.payload()) {
                Ok((company_id, signal)) => state.live.dispatch(company_id, signal),
                Err(error) => tracing::warn!(%error, "cannot read a live update"),
            }
        }
        tracing::warn!("the connection for live updates was lost");
        listener = loop {
            sleep(RETRY_DELAY).await;
            match listen(&state).await {
                Ok(listener) => break listener,
                Err(error) => tracing::warn!(%error, "cannot listen for live updates"),
            }
        };
        state.live.dispatch_interruption();
    }
}
