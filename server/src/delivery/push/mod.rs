//! The server's half of push. The app's half registers the device token.

mod queued;
mod relay;
mod tokens;

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub(super) use queued::send_queued_push;
pub use relay::RelayPushSender;
pub use tokens::register_token;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "push_platform", rename_all = "snake_case")]
pub enum PushPlatform {
    Ios,
    Android,
}

pub struct PushToken {
    pub token: String,
    pub platform: PushPlatform,
}

/// Tells the app which screen a tap opens.
#[derive(Serialize)]
#[serde(
    tag = "kind",
    rename_all = "snake_case",
    rename_all_fields = "camelCase"
)]
pub enum PushData {
    Activation {
        notification_id: Uuid,
        trap_id: Uuid,
    },
    SignalLost {
        notification_id: Uuid,
        trap_id: Uuid,
    },
    Summary,
    Test,
}

/// Tokens in neither list were accepted.
#[derive(Default)]
pub struct PushReport {
    /// Apple or Google no longer knows these tokens.
    pub refused_tokens: Vec<String>,
    pub failures: Vec<PushFailure>,
}

/// A failure that does not prove the token invalid, so the token is kept and retried.
pub struct PushFailure {
    pub token: String,
    pub error: String,
}

#[async_trait]
pub trait PushSender: Send + Sync {
    /// An error means that the outcome is unknown for every token.
    async fn send(
        &self,
        tokens: &[PushToken],
        title: &str,
        body: &str,
        data: &PushData,
    ) -> anyhow::Result<PushReport>;
}
