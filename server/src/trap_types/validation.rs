use std::ops::RangeInclusive;

use super::model::{ConsumableRule, CreateTrapTypeRequest, UplinkMapping};
use super::uplink_mapping::contains_state;
use crate::error::ApiResult;
use crate::http::{FieldErrorCode, MAX_TEXT_LENGTH, Validator};

const INTERVAL_DAYS: RangeInclusive<i32> = 1..=3_650;
const ACTIVATION_CAPACITY: RangeInclusive<i32> = 1..=100_000;
const SIGNAL_TIMEOUT_MIN: RangeInclusive<i32> = 15..=10_080;
const CONSUMABLE_COUNT: RangeInclusive<u32> = 0..=3;
const STATE_VALUE_COUNT: RangeInclusive<u32> = 0..=50;

/// Returns the request with normalized fields.
pub fn validate_trap_type(request: CreateTrapTypeRequest) -> ApiResult<CreateTrapTypeRequest> {
    Validator::check_item_count("consumables", request.consumables.len(), CONSUMABLE_COUNT)?;
    let mut validator = Validator::default();
    check_consumables(&mut validator, &request.consumables);
    if let Some(days) = request.inspection_interval_days {
        validator.check_range("inspectionIntervalDays", days, INTERVAL_DAYS);
    }
    if let Some(minutes) = request.signal_timeout_min {
        validator.check_range("signalTimeoutMin", minutes, SIGNAL_TIMEOUT_MIN);
    }
    let name = validator.require_text("name", &request.name, MAX_TEXT_LENGTH);
    let uplink_mapping = request
        .uplink_mapping
        .map(|mapping| check_mapping(&mut validator, &mapping))
        .transpose()?;
    validator.finish()?;
    Ok(CreateTrapTypeRequest {
        name,
        uplink_mapping,
        ..request
    })
}

fn check_consumables(validator: &mut Validator, rules: &[ConsumableRule]) {
    for (index, rule) in rules.iter().enumerate() {
        let path = format!("consumables[{index}]");
        if rules[..index]
            .iter()
            .any(|earlier| earlier.kind == rule.kind)
        {
            validator.reject(
                &format!("{path}.kind"),
                FieldErrorCode::Duplicate,
                "is already listed",
            );
        }
        if let Some(days) = rule.interval_days {
            validator.check_range(&format!("{path}.intervalDays"), days, INTERVAL_DAYS);
        }
        if let Some(capacity) = rule.activation_capacity {
            validator.check_range(
                &format!("{path}.activationCapacity"),
                capacity,
                ACTIVATION_CAPACITY,
            );
        }
    }
}

fn check_mapping(validator: &mut Validator, mapping: &UplinkMapping) -> ApiResult<UplinkMapping> {
    let mut checked = UplinkMapping {
        state_field: check_path(
            validator,
            "uplinkMapping.stateField",
            mapping.state_field.as_deref(),
        ),
        counter_field: check_path(
            validator,
            "uplinkMapping.counterField",
            mapping.counter_field.as_deref(),
        ),
        battery_pct_field: check_path(
            validator,
            "uplinkMapping.batteryPctField",
            mapping.battery_pct_field.as_deref(),
        ),
        ..UplinkMapping::default()
    };
    match (&checked.state_field, &checked.counter_field) {
        (None, None) => {
            validator.reject(
                "uplinkMapping.stateField",
                FieldErrorCode::Required,
                "or counterField is required",
            );
        }
        (Some(_), Some(_)) => {
            validator.reject(
                "uplinkMapping.counterField",
                FieldErrorCode::Invalid,
                "cannot be combined with stateField",
            );
        }
        (Some(_), None) => {
            (checked.triggered_values, checked.armed_values) =
                check_state_values(validator, mapping)?
        }
        (None, Some(_)) => {}
    }
    Ok(checked)
}

/// Returns the triggered values and the armed values.
fn check_state_values(
    validator: &mut Validator,
    mapping: &UplinkMapping,
) -> ApiResult<(Vec<String>, Vec<String>)> {
    const TRIGGERED_FIELD: &str = "uplinkMapping.triggeredValues";
    const ARMED_FIELD: &str = "uplinkMapping.armedValues";

    let triggered_values = check_values(validator, TRIGGERED_FIELD, &mapping.triggered_values)?;
    let armed_values = check_values(validator, ARMED_FIELD, &mapping.armed_values)?;
    if triggered_values.is_empty() {
        validator.reject(
            TRIGGERED_FIELD,
            FieldErrorCode::Required,
            "is required with stateField",
        );
    }
    if let Some(value) = armed_values
        .iter()
        .find(|value| contains_state(&triggered_values, value))
    {
        let message = format!("must not contain {value:?}, which is in triggeredValues");
        validator.reject(ARMED_FIELD, FieldErrorCode::Duplicate, &message);
    }
    Ok((triggered_values, armed_values))
}

/// Returns the trimmed values, without blank and repeated ones.
fn check_values(
    validator: &mut Validator,
    field: &str,
    values: &[String],
) -> ApiResult<Vec<String>> {
    Validator::check_item_count(field, values.len(), STATE_VALUE_COUNT)?;
    let mut distinct_values = Vec::new();
    for value in values
        .iter()
        .filter_map(|value| validator.check_text(field, Some(value), MAX_TEXT_LENGTH))
    {
        if !contains_state(&distinct_values, &value) {
            distinct_values.push(value);
        }
    }
    Ok(distinct_values)
}

fn check_path(validator: &mut Validator, field: &str, path: Option<&str>) -> Option<String> {
    let path = validator.check_text(field, path, MAX_TEXT_LENGTH)?;
    let segments: Vec<_> = path.split('.').map(str::trim).collect();
    if segments.contains(&"") {
        validator.reject(
            field,
            FieldErrorCode::Invalid,
            "must be a dotted path without empty segments",
        );
    }
    Some(segments.join("."))
}
