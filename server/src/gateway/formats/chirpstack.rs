//! Events of ChirpStack v4's HTTP integration.

use serde::Deserialize;
use serde_json::value::RawValue;

use super::ParsedEvents;
use super::lorawan::{DeviceMessage, check_present, parse_message};
use crate::error::{ApiError, ApiResult};
use crate::gateway::model::EventKind;
use crate::http::FieldErrorCode;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Message {
    device_info: Option<DeviceInfo>,
    time: Option<Box<RawValue>>,
    object: Option<Box<RawValue>>,
    battery_level: Option<Box<RawValue>>,
    #[serde(default)]
    battery_level_unavailable: bool,
    #[serde(default)]
    external_power_source: bool,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DeviceInfo {
    dev_eui: Option<Box<RawValue>>,
}

/// `event_type` is the `event` query parameter, which ChirpStack appends to the URL.
pub fn parse_request(event_type: Option<&str>, body: &[u8]) -> ApiResult<ParsedEvents> {
    let message: Message = parse_message(body, "set the integration's payload encoding to JSON")?;
    let dev_eui = (
        "deviceInfo.devEui",
        message
            .device_info
            .as_ref()
            .and_then(|info| info.dev_eui.as_deref()),
    );
    check_present(
        dev_eui,
        "send the events of ChirpStack v4's HTTP integration unchanged",
    )?;

    let name = event_type.map(|name| name.trim().to_lowercase()).filter(|name| !name.is_empty()).ok_or_else(|| {
        let problem = "is missing from the query string; keep the ?event= that ChirpStack appends to the URL";
        ApiError::invalid_field("event", FieldErrorCode::Required, problem)
    })?;
    let kind = match name.as_str() {
        "up" | "join" => EventKind::Heartbeat,
        // Its own kind, because it shares its time with the `up` that carried it.
        "status" => EventKind::Battery,
        _ => return Ok(Vec::new()),
    };
    let has_battery_level = !message.battery_level_unavailable && !message.external_power_source;

    DeviceMessage {
        name: &name,
        is_join: name == "join",
        kind,
        dev_eui,
        time: ("time", message.time.as_deref()),
        decoded: ("object", message.object.as_deref()),
        battery_pct: (
            "batteryLevel",
            message
                .battery_level
                .as_deref()
                .filter(|_| has_battery_level),
        ),
        battery_time: None,
    }
    .into_events()
}
