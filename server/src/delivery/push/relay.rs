//! Client for a relay that speaks the protocol of gorush (<https://github.com/appleboy/gorush>).

use std::time::Duration;

use async_trait::async_trait;
use reqwest::{Client, Url};
use serde::Deserialize;
use serde_json::{Value, json};

use super::{PushData, PushFailure, PushPlatform, PushReport, PushSender, PushToken};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
/// The channel that the app creates.
const ANDROID_CHANNEL_ID: &str = "alerts";
/// How APNs and FCM word an unregistered token, in lower case. `BadDeviceToken` and
/// `INVALID_ARGUMENT` are absent because a misconfigured relay returns them for every token.
const UNREGISTERED_ERRORS: [&str; 4] = [
    "unregistered",
    "notregistered",
    "registration-token-not-registered",
    "requested entity was not found",
];

pub struct RelayPushSender {
    client: Client,
    endpoint: String,
    ios_bundle_id: String,
}

#[derive(Deserialize)]
struct RelayResponse {
    logs: Option<Vec<RelayLog>>,
}

#[derive(Deserialize, Default)]
#[serde(default)]
struct RelayLog {
    r#type: String,
    token: String,
    error: String,
}

impl RelayPushSender {
    pub fn new(base_url: &Url, ios_bundle_id: String) -> anyhow::Result<Self> {
        Ok(Self {
            client: Client::builder().timeout(REQUEST_TIMEOUT).build()?,
            endpoint: format!("{}/api/push", base_url.as_str().trim_end_matches('/')),
            ios_bundle_id,
        })
    }

    /// expo-notifications reads custom data from `body` only: an object on iOS, and a JSON string
    /// on Android.
    fn build_notification(
        &self,
        platform: PushPlatform,
        tokens: Vec<&str>,
        title: &str,
        body: &str,
        data: &PushData,
    ) -> Value {
        match platform {
            PushPlatform::Ios => json!({
                "tokens": tokens,
                "platform": 1,
                "title": title,
                "message": body,
                "topic": self.ios_bundle_id,
                "push_type": "alert",
                "priority": "high",
                "sound": "default",
                "data": { "body": data },
            }),
            PushPlatform::Android => json!({
                "tokens": tokens,
                "platform": 2,
                "title": title,
                "message": body,
                "android": {
                    "priority": "high",
                    "notification": { "channel_id": ANDROID_CHANNEL_ID },
                },
                "data": {
                    "title": title,
                    "message": body,
                    "body": json!(data).to_string(),
                    "channelId": ANDROID_CHANNEL_ID,
                },
            }),
        }
    }
}

#[async_trait]
impl PushSender for RelayPushSender {
    async fn send(
        &self,
        tokens: &[PushToken],
        title: &str,
        body: &str,
        data: &PushData,
    ) -> anyhow::Result<PushReport> {
        let mut notifications = Vec::new();
        for platform in [PushPlatform::Ios, PushPlatform::Android] {
            let platform_tokens: Vec<&str> = tokens
                .iter()
                .filter(|token| token.platform == platform)
                .map(|token| token.token.as_str())
                .collect();
            if !platform_tokens.is_empty() {
                notifications.push(self.build_notification(
                    platform,
                    platform_tokens,
                    title,
                    body,
                    data,
                ));
            }
        }
        let request = self
            .client
            .post(&self.endpoint)
            .json(&json!({ "notifications": notifications }));
        let exchange = async {
            request
                .send()
                .await?
                .error_for_status()?
                .json::<RelayResponse>()
                .await
        };
        // The URL can hold the relay's credentials, and the error is logged.
        let response = exchange.await.map_err(reqwest::Error::without_url)?;
        Ok(build_report(response.logs.unwrap_or_default(), tokens))
    }
}

fn build_report(logs: Vec<RelayLog>, tokens: &[PushToken]) -> PushReport {
    let mut report = PushReport::default();
    for log in logs.into_iter().filter(|log| log.r#type == "failed-push") {
        // A relay that hides tokens masks them, and then no refusal can be attributed.
        let is_known_token = tokens.iter().any(|sent| sent.token == log.token);
        if is_known_token && is_unregistered_error(&log.error) {
            report.refused_tokens.push(log.token);
        } else {
            // An APNs transport error quotes its URL, which ends with the token.
            let error = tokens.iter().fold(log.error, |error, sent| {
                error.replace(&sent.token, "<token>")
            });
            report.failures.push(PushFailure {
                token: log.token,
                error,
            });
        }
    }
    report
}

fn is_unregistered_error(error: &str) -> bool {
    let error = error.to_lowercase();
    UNREGISTERED_ERRORS
        .iter()
        .any(|wording| error.contains(wording))
}
