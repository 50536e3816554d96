use serde_json::Value;

use crate::http::MAX_TEXT_LENGTH;

/// The scalar values of an uplink's decoded payload as text, keyed by dotted path.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct DecodedFields(Vec<(String, String)>);

impl DecodedFields {
    pub fn from_json(decoded: &Value) -> Self {
        let mut fields = Self::default();
        fields.collect("", decoded);
        fields
    }

    /// Ignores the letter case of `path`.
    pub fn get(&self, path: &str) -> Option<&str> {
        self.iter()
            .find(|(candidate, _)| candidate.eq_ignore_ascii_case(path))
            .map(|(_, value)| value)
    }

    pub fn iter(&self) -> impl Iterator<Item = (&str, &str)> {
        self.0
            .iter()
            .map(|(path, value)| (path.as_str(), value.as_str()))
    }

    fn collect(&mut self, path: &str, value: &Value) {
        // A mapping cannot name such a path.
        if path.contains('\0') || path.chars().count() > MAX_TEXT_LENGTH as usize {
            return;
        }
        let join = |key: &str| {
            if path.is_empty() {
                key.to_owned()
            } else {
                format!("{path}.{key}")
            }
        };
        let text = match value {
            Value::Object(members) => {
                return members
                    .iter()
                    .for_each(|(key, value)| self.collect(&join(key), value));
            }
            Value::Array(items) => {
                return items
                    .iter()
                    .enumerate()
                    .for_each(|(index, item)| self.collect(&join(&index.to_string()), item));
            }
            Value::Null => return,
            Value::Bool(flag) => flag.to_string(),
            // ChirpStack writes every number as a float; `f64` prints 1.0 as 1.
            Value::Number(number) => number.as_f64().unwrap_or_default().to_string(),
            Value::String(text) => text.clone(),
        };
        if !path.is_empty() {
            self.0.push((path.to_owned(), text));
        }
    }
}
