use uuid::Uuid;

use super::LiveResource;

#[derive(Default)]
pub struct LiveHub {}

impl LiveHub {
    /// Announces that rows of `resource` changed. Call it after the commit. Without IDs it does nothing.
    pub fn publish(&self, _company_id: Uuid, _resource: LiveResource, _ids: impl IntoIterator<Item = Uuid>) {}

    /// Announces that any row of `resource` may have changed. Call it after the commit.
    pub fn publish_all(&self, _company_id: Uuid, _resource: LiveResource) {}

    /// Makes the company's WebSockets check their sessions. Call it after deleting a session or a user.
    pub fn revalidate_sessions(&self, _company_id: Uuid) {}
}
