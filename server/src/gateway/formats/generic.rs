//! Trapward's own event format.

use serde::Deserialize;
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::values::{
    check_payload, read_battery_pct, read_json, require_hardware_id, require_scalar, require_time,
};
use super::{ParsedEvent, ParsedEvents};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::gateway::model::{EventKind, IncomingEvent, MAX_EVENTS};
use crate::http::extract::parse_json;
use crate::http::{FieldErrorCode, Validator};
use crate::traps::hardware_id::normalize_hardware_id;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GatewayEvent {
    /// Matched regardless of letter case, spaces, `:` and `-`.
    #[schema(value_type = String, required)]
    hardware_id: Option<Box<RawValue>>,
    #[schema(value_type = EventKind, required)]
    kind: Option<Box<RawValue>>,
    /// RFC 3339 with an offset, or Unix seconds as a string or a number.
    #[schema(value_type = String, required, example = "2026-03-02T09:30:00Z")]
    device_time: Option<Box<RawValue>>,
    /// From 0 to 100.
    #[schema(value_type = Option<f64>)]
    battery_pct: Option<Box<RawValue>>,
    /// Any JSON of up to 4,096 bytes.
    #[schema(value_type = Option<Object>)]
    payload: Option<Box<RawValue>>,
}

/// Describes the body of `POST /gateway/events` in the OpenAPI document.
#[derive(Deserialize, ToSchema)]
#[serde(untagged)]
pub enum GatewayEvents {
    One(GatewayEvent),
    Many(Vec<GatewayEvent>),
}

/// Parses one event, which must be valid, or an array, whose elements succeed or fail separately.
pub fn parse_request(body: &[u8]) -> ApiResult<ParsedEvents> {
    if !body.trim_ascii_start().starts_with(b"[") {
        return Ok(vec![Ok(parse_event(parse_json(body)?)?)]);
    }
    let elements: Vec<&RawValue> = parse_json(body)?;
    if elements.len() > MAX_EVENTS {
        let message = format!(
            "the request has {} events, which exceeds the limit of {MAX_EVENTS}",
            elements.len()
        );
        return Err(ApiError::new(ErrorCode::TooLarge, message));
    }
    Ok(elements.into_iter().map(parse_event).collect())
}

fn parse_event(json: &RawValue) -> ApiResult<ParsedEvent> {
    if !json.get().starts_with('{') {
        let message = "an event must be a JSON object with hardwareId, kind and deviceTime";
        return Err(ApiError::new(ErrorCode::Invalid, message));
    }
    let raw: GatewayEvent = parse_json(json.get().as_bytes())?;
    let mut validator = Validator::default();
    let hardware_id = require_hardware_id(&mut validator, "hardwareId", raw.hardware_id.as_deref());
    let kind = require_kind(&mut validator, raw.kind.as_deref());
    let device_time = require_time(&mut validator, "deviceTime", raw.device_time.as_deref());
    validator.finish()?;

    let mut warnings = Vec::new();
    let event = IncomingEvent {
        hardware_key: normalize_hardware_id(&hardware_id),
        hardware_id,
        kind,
        device_time,
        battery_pct: read_battery_pct("batteryPct", raw.battery_pct.as_deref(), &mut warnings),
        battery_time: None,
        payload: read_json("payload", raw.payload.as_deref(), &mut warnings)
            .and_then(|payload| check_payload("payload", payload, &mut warnings)),
        uplink: None,
        is_join: false,
    };
    Ok(ParsedEvent { event, warnings })
}

fn require_kind(validator: &mut Validator, raw: Option<&RawValue>) -> EventKind {
    let text = require_scalar(validator, "kind", raw);
    match text.to_lowercase().as_str() {
        "activation" => EventKind::Activation,
        "heartbeat" => EventKind::Heartbeat,
        "battery" => EventKind::Battery,
        _ => {
            let message = format!("{text:?} must be activation, heartbeat or battery");
            validator.reject("kind", FieldErrorCode::Invalid, &message);
            EventKind::Heartbeat
        }
    }
}
