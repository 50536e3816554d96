use std::collections::{BTreeMap, BTreeSet, HashMap};
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::{Notify, broadcast};
use uuid::Uuid;

use super::model::{LiveResource, Signal};
use crate::http::pagination::MAX_IDS;

/// A socket that falls further behind is told to refresh everything, so a slow client holds no
/// growing queue.
const SIGNAL_BUFFER_SIZE: usize = 64;

/// Unsent signals, merged per company and resource, which bounds their size.
#[derive(Default)]
struct Outgoing {
    /// `None` stands for the whole resource.
    changes: BTreeMap<(Uuid, LiveResource), Option<BTreeSet<Uuid>>>,
    session_company_ids: BTreeSet<Uuid>,
}

#[derive(Default)]
pub struct LiveHub {
    outgoing: Mutex<Outgoing>,
    outgoing_changed: Notify,
    subscribers: Mutex<HashMap<Uuid, broadcast::Sender<Signal>>>,
}

fn lock<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}

impl LiveHub {
    /// Announces that rows of `resource` changed. Call it after the commit. Without IDs it does
    /// nothing.
    pub fn publish(
        &self,
        company_id: Uuid,
        resource: LiveResource,
        ids: impl IntoIterator<Item = Uuid>,
    ) {
        let mut ids = ids.into_iter().peekable();
        if ids.peek().is_none() {
            return;
        }
        let mut outgoing = lock(&self.outgoing);
        let change = outgoing
            .changes
            .entry((company_id, resource))
            .or_insert_with(|| Some(BTreeSet::new()));
        if let Some(changed_ids) = change {
            changed_ids.extend(ids);
        }
        change.take_if(|changed_ids| changed_ids.len() > MAX_IDS);
        self.outgoing_changed.notify_one();
    }

    /// Announces that any row of `resource` may have changed. Call it after the commit.
    pub fn publish_all(&self, company_id: Uuid, resource: LiveResource) {
        lock(&self.outgoing)
            .changes
            .insert((company_id, resource), None);
        self.outgoing_changed.notify_one();
    }

    /// Makes the company's WebSockets check their sessions. Call it after deleting a session or a
    /// user.
    pub fn revalidate_sessions(&self, company_id: Uuid) {
        lock(&self.outgoing).session_company_ids.insert(company_id);
        self.outgoing_changed.notify_one();
    }

    pub(super) async fn wait_for_outgoing(&self) {
        self.outgoing_changed.notified().await;
    }

    /// Session checks come first, so that a revoked socket closes before it hears of later changes.
    pub(super) fn take_outgoing(&self) -> Vec<(Uuid, Signal)> {
        let outgoing = std::mem::take(&mut *lock(&self.outgoing));
        let session_checks = outgoing
            .session_company_ids
            .into_iter()
            .map(|id| (id, Signal::SessionsChanged));
        let changes = outgoing
            .changes
            .into_iter()
            .map(|((company_id, resource), ids)| {
                (
                    company_id,
                    Signal::Changed {
                        resource,
                        ids: ids.map(Vec::from_iter),
                    },
                )
            });
        session_checks.chain(changes).collect()
    }

    pub(super) fn subscribe(&self, company_id: Uuid) -> broadcast::Receiver<Signal> {
        let mut subscribers = lock(&self.subscribers);
        subscribers.retain(|_, sender| sender.receiver_count() > 0);
        subscribers
            .entry(company_id)
            .or_insert_with(|| broadcast::Sender::new(SIGNAL_BUFFER_SIZE))
            .subscribe()
    }

    /// Hands `signal` to the company's sockets on this instance.
    pub(super) fn dispatch(&self, company_id: Uuid, signal: Signal) {
        let mut subscribers = lock(&self.subscribers);
        if subscribers
            .get(&company_id)
            .is_some_and(|sender| sender.send(signal).is_err())
        {
            subscribers.remove(&company_id);
        }
    }

    pub(super) fn dispatch_interruption(&self) {
        lock(&self.subscribers).retain(|_, sender| sender.send(Signal::Interrupted).is_ok());
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn publish_ids(batches: &[std::ops::Range<u128>]) -> Vec<Signal> {
        let hub = LiveHub::default();
        for batch in batches {
            hub.publish(
                Uuid::nil(),
                LiveResource::Traps,
                batch.clone().map(Uuid::from_u128),
            );
        }
        hub.take_outgoing()
            .into_iter()
            .map(|(_, signal)| signal)
            .collect()
    }

    #[test]
    fn changes_of_a_resource_are_merged() {
        let ids = Some((0..3).map(Uuid::from_u128).collect());
        assert_eq!(
            publish_ids(&[0..2, 1..3]),
            [Signal::Changed {
                resource: LiveResource::Traps,
                ids
            }]
        );
    }

    #[test]
    fn more_than_100_ids_become_the_whole_resource() {
        let expected = Signal::Changed {
            resource: LiveResource::Traps,
            ids: None,
        };
        assert_eq!(publish_ids(&[0..100, 100..101, 101..102]), [expected]);
    }
}
