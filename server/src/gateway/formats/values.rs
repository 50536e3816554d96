//! Reads the values that every format has. They arrive as raw JSON, so that one unreadable value
//! does not make the rest of a request unreadable.

use chrono::{DateTime, Datelike, FixedOffset, NaiveDateTime, Utc};
use serde_json::Value;
use serde_json::value::RawValue;

use crate::clock::truncate_to_microseconds;
use crate::http::{FieldErrorCode, MAX_TEXT_LENGTH, Validator};
use crate::traps::hardware_id::check_hardware_id;

const MAX_PAYLOAD_BYTES: usize = 4_096;
/// Bounds the memory of a parsed value. It exceeds `MAX_PAYLOAD_BYTES` to allow for indentation.
const MAX_RAW_VALUE_BYTES: usize = 65_536;
/// As seconds these would lie beyond the year 30,000; as milliseconds they are the years 2001 to
/// 2286.
const UNIX_MILLISECONDS: std::ops::Range<f64> = 1e12..1e13;

/// Returns the trimmed text of a string, or a number as it was written.
fn read_scalar(raw: &RawValue) -> Option<String> {
    let json = raw.get();
    if json.starts_with(|c: char| c == '-' || c.is_ascii_digit()) {
        return Some(json.to_owned());
    }
    serde_json::from_str::<String>(json)
        .ok()
        .map(|text| text.trim().to_owned())
}

pub fn require_scalar(validator: &mut Validator, field: &str, raw: Option<&RawValue>) -> String {
    let text = raw.map(read_scalar).unwrap_or(Some(String::new()));
    if text.is_none() {
        validator.reject(field, FieldErrorCode::Invalid, "must be a string");
    }
    validator.require_text(field, &text.unwrap_or_default(), MAX_TEXT_LENGTH)
}

pub fn require_hardware_id(
    validator: &mut Validator,
    field: &str,
    raw: Option<&RawValue>,
) -> String {
    let text = require_scalar(validator, field, raw);
    check_hardware_id(validator, field, Some(&text)).unwrap_or_default()
}

pub fn require_time(
    validator: &mut Validator,
    field: &str,
    raw: Option<&RawValue>,
) -> DateTime<Utc> {
    let text = require_scalar(validator, field, raw);
    parse_time(&text).unwrap_or_else(|| {
        let lacks_offset = text.replacen(' ', "T", 1).parse::<NaiveDateTime>().is_ok();
        let problem = if lacks_offset {
            "is ambiguous without an offset; append Z or one such as +01:00"
        } else {
            "must be RFC 3339, such as 2026-03-02T09:30:00Z, or Unix seconds, within the years 1 to 9999"
        };
        validator.reject(field, FieldErrorCode::Invalid, &format!("{text:?} {problem}"));
        DateTime::default()
    })
}

pub fn read_time(raw: &RawValue) -> Option<DateTime<Utc>> {
    parse_time(&read_scalar(raw)?)
}

fn parse_time(text: &str) -> Option<DateTime<Utc>> {
    let time = match text.parse::<f64>() {
        Ok(number) if !number.is_finite() => return None,
        Ok(number) => {
            let microseconds_per_unit = if UNIX_MILLISECONDS.contains(&number) {
                1e3
            } else {
                1e6
            };
            DateTime::from_timestamp_micros((number * microseconds_per_unit).round() as i64)?
        }
        Err(_) => text.parse::<DateTime<FixedOffset>>().ok()?.to_utc(),
    };
    (1..=9999)
        .contains(&time.year())
        .then(|| truncate_to_microseconds(time))
}

/// Reads "87", "87.4", "87,4" or "87 %" as 87.
pub fn parse_battery_pct(text: &str) -> Option<i32> {
    let number: f64 = text
        .trim()
        .trim_end_matches('%')
        .trim_end()
        .replace(',', ".")
        .parse()
        .ok()?;
    (0.0..=100.0)
        .contains(&number)
        .then(|| number.round() as i32)
}

pub fn read_battery_pct(
    field: &str,
    raw: Option<&RawValue>,
    warnings: &mut Vec<String>,
) -> Option<i32> {
    let text = read_scalar(raw?);
    let battery_pct = text.as_deref().and_then(parse_battery_pct);
    if battery_pct.is_none() && text.as_deref() != Some("") {
        warnings.push(format!(
            "{field} was dropped: it must be a number from 0 to 100"
        ));
    }
    battery_pct
}

pub fn read_json(field: &str, raw: Option<&RawValue>, warnings: &mut Vec<String>) -> Option<Value> {
    let json = raw?.get();
    if json.len() > MAX_RAW_VALUE_BYTES {
        warnings.push(describe_oversized_payload(field));
        return None;
    }
    serde_json::from_str(json)
        .map_err(|error| warnings.push(format!("{field} was dropped: {error}")))
        .ok()
}

/// Returns `payload` if it is small enough and `jsonb` can hold it.
pub fn check_payload(field: &str, payload: Value, warnings: &mut Vec<String>) -> Option<Value> {
    if payload.to_string().len() > MAX_PAYLOAD_BYTES {
        warnings.push(describe_oversized_payload(field));
    } else if contains_nul(&payload) {
        warnings.push(format!("{field} was dropped: it contains U+0000"));
    } else {
        return Some(payload);
    }
    None
}

fn describe_oversized_payload(field: &str) -> String {
    format!("{field} was dropped: it exceeds {MAX_PAYLOAD_BYTES} bytes")
}

fn contains_nul(value: &Value) -> bool {
    match value {
        Value::String(text) => text.contains('\0'),
        Value::Array(items) => items.iter().any(contains_nul),
        Value::Object(members) => members
            .iter()
            .any(|(key, value)| key.contains('\0') || contains_nul(value)),
        _ => false,
    }
}
