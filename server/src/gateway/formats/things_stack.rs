//! Webhook messages of The Things Stack v3.

use serde::Deserialize;
use serde::de::IgnoredAny;
use serde_json::value::RawValue;

use super::ParsedEvents;
use super::lorawan::{DeviceMessage, check_present, parse_message};
use super::values::read_time;
use crate::error::ApiResult;
use crate::gateway::model::EventKind;

#[derive(Deserialize)]
struct Message {
    end_device_ids: Option<DeviceIds>,
    received_at: Option<Box<RawValue>>,
    uplink_message: Option<Uplink>,
    join_accept: Option<IgnoredAny>,
}

#[derive(Deserialize)]
struct DeviceIds {
    dev_eui: Option<Box<RawValue>>,
}

#[derive(Default, Deserialize)]
struct Uplink {
    received_at: Option<Box<RawValue>>,
    decoded_payload: Option<Box<RawValue>>,
    last_battery_percentage: Option<BatteryStatus>,
}

/// The network repeats its last reading in every uplink, so the reading has a time of its own.
#[derive(Default, Deserialize)]
struct BatteryStatus {
    value: Option<Box<RawValue>>,
    received_at: Option<Box<RawValue>>,
}

pub fn parse_request(body: &[u8]) -> ApiResult<ParsedEvents> {
    let message: Message = parse_message(body, "set the webhook format to JSON")?;
    let dev_eui = (
        "end_device_ids.dev_eui",
        message
            .end_device_ids
            .as_ref()
            .and_then(|ids| ids.dev_eui.as_deref()),
    );
    check_present(
        dev_eui,
        "remove the webhook's event data filter, and give the end device a DevEUI",
    )?;

    let name = match (&message.uplink_message, &message.join_accept) {
        (Some(_), _) => "uplink_message",
        (None, Some(_)) => "join_accept",
        (None, None) => return Ok(Vec::new()),
    };
    let uplink = message.uplink_message.unwrap_or_default();
    let battery = uplink.last_battery_percentage.unwrap_or_default();
    let time = (
        "received_at",
        message
            .received_at
            .as_deref()
            .or(uplink.received_at.as_deref()),
    );
    check_present(time, "remove the webhook's event data filter")?;

    DeviceMessage {
        name,
        is_join: name == "join_accept",
        kind: EventKind::Heartbeat,
        dev_eui,
        time,
        decoded: (
            "uplink_message.decoded_payload",
            uplink.decoded_payload.as_deref(),
        ),
        battery_pct: (
            "uplink_message.last_battery_percentage.value",
            battery.value.as_deref(),
        ),
        battery_time: battery.received_at.as_deref().and_then(read_time),
    }
    .into_events()
}
