//! Merges a company's concurrent requests into one transaction, because networks post one event per
//! request and a transaction's round trips cost more than its rows. A request waits only while all
//! of its company's workers are busy, so an idle server adds no delay.

use std::collections::{HashMap, VecDeque};
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::oneshot;
use uuid::Uuid;

use super::ingest::ingest_events;
use super::model::{EventStatus, IncomingEvent, MAX_EVENTS};
use crate::database::retry_once;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Also bounds the database connections that one company's gateways can occupy.
const MAX_WORKERS_PER_COMPANY: usize = 3;
const MAX_QUEUED_EVENTS_PER_COMPANY: usize = 50_000;

type Reply = oneshot::Sender<ApiResult<Vec<EventStatus>>>;

#[derive(Default)]
struct CompanyQueue {
    requests: VecDeque<(Vec<IncomingEvent>, Reply)>,
    event_count: usize,
    worker_count: usize,
}

#[derive(Default)]
pub struct IngestBatcher {
    queues: Mutex<HashMap<Uuid, CompanyQueue>>,
}

impl IngestBatcher {
    fn lock_queues(&self) -> MutexGuard<'_, HashMap<Uuid, CompanyQueue>> {
        self.queues.lock().unwrap_or_else(PoisonError::into_inner)
    }

    /// Returns whether the caller must start a worker.
    fn enqueue(
        &self,
        company_id: Uuid,
        events: Vec<IncomingEvent>,
        reply: Reply,
    ) -> ApiResult<bool> {
        let mut queues = self.lock_queues();
        let queue = queues.entry(company_id).or_default();
        if queue.event_count + events.len() > MAX_QUEUED_EVENTS_PER_COMPANY {
            return Err(ApiError::new(
                ErrorCode::Unavailable,
                "too many events are waiting; retry the request",
            ));
        }
        queue.event_count += events.len();
        queue.requests.push_back((events, reply));
        let needs_worker = queue.worker_count < MAX_WORKERS_PER_COMPANY;
        queue.worker_count += usize::from(needs_worker);
        Ok(needs_worker)
    }

    /// Takes whole requests of up to [`MAX_EVENTS`] events in total. `None` retires the calling
    /// worker.
    fn take_batch(&self, company_id: Uuid) -> Option<(Vec<Vec<IncomingEvent>>, Vec<Reply>)> {
        let mut queues = self.lock_queues();
        let queue = queues.get_mut(&company_id)?;
        if queue.requests.is_empty() {
            queue.worker_count -= 1;
            if queue.worker_count == 0 {
                queues.remove(&company_id);
            }
            return None;
        }
        let (mut requests, mut replies, mut event_count) = (Vec::new(), Vec::new(), 0);
        while let Some((events, reply)) = queue
            .requests
            .pop_front_if(|(events, _)| event_count + events.len() <= MAX_EVENTS)
        {
            event_count += events.len();
            requests.push(events);
            replies.push(reply);
        }
        queue.event_count -= event_count;
        Some((requests, replies))
    }
}

/// Returns the statuses of at most [`MAX_EVENTS`] events after their commit. LoRaWAN networks do
/// not retry, so ingestion continues if the sender disconnects, and retries a transient error.
pub async fn submit_events(
    state: &AppState,
    company_id: Uuid,
    events: Vec<IncomingEvent>,
) -> ApiResult<Vec<EventStatus>> {
    let (reply, response) = oneshot::channel();
    if state.ingest_batcher.enqueue(company_id, events, reply)? {
        state.tasks.spawn(run_worker(state.clone(), company_id));
    }
    response
        .await
        .map_err(|_| anyhow::anyhow!("the ingestion task ended without a result"))?
}

async fn run_worker(state: AppState, company_id: Uuid) {
    while let Some((requests, replies)) = state.ingest_batcher.take_batch(company_id) {
        // A task of its own, so that a panic fails one batch and leaves the worker running.
        let state = state.clone();
        let batch = tokio::spawn(async move {
            let outcome = retry_once(|| ingest_events(&state, company_id, &requests)).await;
            let results = match outcome {
                Ok(statuses) => statuses.into_iter().map(Ok).collect(),
                Err(error) => vec![Err(ApiError::from(error)); replies.len()],
            };
            for (reply, result) in replies.into_iter().zip(results) {
                // Fails only when the sender has disconnected.
                let _ = reply.send(result);
            }
        });
        if let Err(error) = batch.await {
            tracing::error!(%error, %company_id, "ingestion failed");
        }
    }
}
