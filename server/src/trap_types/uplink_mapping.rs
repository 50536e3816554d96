//! How an [`UplinkMapping`] interprets decoded values.

use super::model::UplinkMapping;

impl UplinkMapping {
    /// The path of the field that reveals activations.
    pub fn get_detection_field(&self) -> Option<&str> {
        self.state_field
            .as_deref()
            .or(self.counter_field.as_deref())
    }

    /// Returns whether `state` means triggered, or `None` if it means neither triggered nor armed.
    pub fn read_level(&self, state: &str) -> Option<bool> {
        let is_triggered = contains_state(&self.triggered_values, state);
        let is_armed = self.armed_values.is_empty() || contains_state(&self.armed_values, state);
        (is_triggered || is_armed).then_some(is_triggered)
    }

    /// Whether every uplink that is triggered under this mapping is also triggered under `other`.
    pub fn has_triggers_within(&self, other: &Self) -> bool {
        self.state_field == other.state_field
            && self
                .triggered_values
                .iter()
                .all(|state| contains_state(&other.triggered_values, state))
    }
}

pub fn contains_state(states: &[String], state: &str) -> bool {
    let state = normalize_state(state);
    states.iter().any(|listed| normalize_state(listed) == state)
}

/// Makes "Trapped" equal "trapped", and `true` and "1.0" equal "1".
fn normalize_state(state: &str) -> String {
    match state.trim().to_lowercase().as_str() {
        "true" => "1".to_owned(),
        "false" => "0".to_owned(),
        text => text
            .parse::<f64>()
            .map_or_else(|_| text.to_owned(), |number| number.to_string()),
    }
}
