//! What the LoRaWAN networks' formats have in common.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::json;
use serde_json::value::RawValue;

use super::values::{
    check_payload, read_battery_pct, read_json, require_hardware_id, require_time,
};
use super::{ParsedEvent, ParsedEvents};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::gateway::decoded_fields::DecodedFields;
use crate::gateway::model::{EventKind, IncomingEvent};
use crate::http::extract::parse_json;
use crate::http::{FieldErrorCode, Validator};
use crate::traps::hardware_id::normalize_hardware_id;

/// A value of a network's message with its path, which error messages name.
pub type Field<'a> = (&'static str, Option<&'a RawValue>);

/// A message that the trap itself sent.
pub struct DeviceMessage<'a> {
    /// The network's name for the message type.
    pub name: &'a str,
    pub is_join: bool,
    pub kind: EventKind,
    pub dev_eui: Field<'a>,
    pub time: Field<'a>,
    pub decoded: Field<'a>,
    pub battery_pct: Field<'a>,
    pub battery_time: Option<DateTime<Utc>>,
}

/// `json_setting` tells the sender where to switch from Protobuf to JSON.
pub fn parse_message<'a, T: Deserialize<'a>>(body: &'a [u8], json_setting: &str) -> ApiResult<T> {
    let is_json_object =
        serde_json::from_slice::<&RawValue>(body).is_ok_and(|json| json.get().starts_with('{'));
    if !is_json_object {
        let message = format!(
            "the request body is not a JSON object, and Protobuf is not supported; {json_setting}"
        );
        return Err(ApiError::new(ErrorCode::Invalid, message));
    }
    parse_json(body)
}

/// `remedy` tells the sender how to get the field into its messages.
pub fn check_present((path, value): Field, remedy: &str) -> ApiResult<()> {
    match value {
        Some(_) => Ok(()),
        None => Err(ApiError::invalid_field(
            path,
            FieldErrorCode::Required,
            &format!("is missing; {remedy}"),
        )),
    }
}

impl DeviceMessage<'_> {
    pub fn into_events(self) -> ApiResult<ParsedEvents> {
        let mut validator = Validator::default();
        let hardware_id = require_hardware_id(&mut validator, self.dev_eui.0, self.dev_eui.1);
        let device_time = require_time(&mut validator, self.time.0, self.time.1);
        validator.finish()?;

        let mut warnings = Vec::new();
        let decoded = read_json(self.decoded.0, self.decoded.1, &mut warnings);
        // Read before the payload check, so that fields which cannot be stored still reveal an
        // activation.
        let uplink = decoded
            .as_ref()
            .map(DecodedFields::from_json)
            .unwrap_or_default();
        let mut payload = json!({ "message": self.name });
        if let Some(decoded) =
            decoded.and_then(|decoded| check_payload(self.decoded.0, decoded, &mut warnings))
        {
            payload["decoded"] = decoded;
        }
        let event = IncomingEvent {
            hardware_key: normalize_hardware_id(&hardware_id),
            hardware_id,
            kind: self.kind,
            device_time,
            battery_pct: read_battery_pct(self.battery_pct.0, self.battery_pct.1, &mut warnings),
            battery_time: self.battery_time,
            payload: Some(payload),
            uplink: Some(uplink),
            is_join: self.is_join,
        };
        Ok(vec![Ok(ParsedEvent { event, warnings })])
    }
}
