//! Lets concurrent callers share one read without seeing stale data: a caller takes only the result
//! of a read that started after it arrived.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, PoisonError};
use std::time::Instant;

/// When the latest read of a key started, and its result. Locked while a read is running.
type Slot<Value> = Arc<tokio::sync::Mutex<Option<(Instant, Value)>>>;

pub struct SharedReads<Value> {
    slots: Mutex<HashMap<Vec<u8>, Slot<Value>>>,
}

impl<Value> Default for SharedReads<Value> {
    fn default() -> Self {
        Self {
            slots: Mutex::default(),
        }
    }
}

impl<Value: Clone> SharedReads<Value> {
    /// Returns the result of `read`, or of another caller's read of `key`.
    pub async fn read_value(&self, key: &[u8], read: impl Future<Output = Value>) -> Value {
        let arrived_at = Instant::now();
        let slot = self.get_slot(key);
        let mut latest = slot.lock().await;
        if let Some((started_at, value)) = &*latest
            && *started_at > arrived_at
        {
            return value.clone();
        }
        let started_at = Instant::now();
        let value = read.await;
        *latest = Some((started_at, value.clone()));
        value
    }

    /// Also drops the slots that no caller holds, which bounds the map by the open requests.
    fn get_slot(&self, key: &[u8]) -> Slot<Value> {
        let mut slots = self.slots.lock().unwrap_or_else(PoisonError::into_inner);
        slots.retain(|_, slot| Arc::strong_count(slot) > 1);
        slots.entry(key.to_vec()).or_default().clone()
    }
}

#[cfg(test)]
mod tests {
    use std::time::Duration;

    use futures_util::future::join_all;

    use super::*;

    /// Each caller's own read would return its index.
    async fn read_concurrently(keys: &[&str]) -> Vec<usize> {
        let reads = SharedReads::default();
        join_all(keys.iter().enumerate().map(|(index, key)| {
            reads.read_value(key.as_bytes(), async move {
                tokio::time::sleep(Duration::from_millis(1)).await;
                index
            })
        }))
        .await
    }

    #[tokio::test]
    async fn callers_that_arrive_during_a_read_share_the_next_one() {
        assert_eq!(read_concurrently(&["a", "a", "a", "a"]).await, [0, 1, 1, 1]);
    }

    #[tokio::test]
    async fn different_keys_share_no_read() {
        assert_eq!(read_concurrently(&["a", "a", "b"]).await, [0, 1, 2]);
    }
}
