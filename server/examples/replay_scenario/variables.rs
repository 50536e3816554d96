use std::collections::HashMap;

use anyhow::{Context, Result};
use serde_json::Value;

/// The results of earlier steps, which a later step refers to as `{{name/key/key}}`.
#[derive(Default)]
pub struct Variables(HashMap<String, Value>);

impl Variables {
    pub fn insert(&mut self, name: String, value: Value) {
        self.0.insert(name, value);
    }

    /// Replaces the reference in each string of `value`. A string holds at most one.
    pub fn substitute(&self, value: &mut Value) -> Result<()> {
        match value {
            Value::Array(items) => items
                .iter_mut()
                .try_for_each(|item| self.substitute(item))?,
            Value::Object(fields) => fields
                .values_mut()
                .try_for_each(|field| self.substitute(field))?,
            Value::String(text) => {
                if let Some((prefix, remainder)) = text.split_once("{{")
                    && let Some((reference, suffix)) = remainder.split_once("}}")
                {
                    let replacement = self
                        .resolve_reference(reference)
                        .with_context(|| format!("{reference} is not defined"))?;
                    *text = format!("{prefix}{replacement}{suffix}");
                }
            }
            _ => {}
        }
        Ok(())
    }

    fn resolve_reference(&self, reference: &str) -> Option<&str> {
        let mut keys = reference.split('/');
        let variable = self.0.get(keys.next()?)?;
        keys.try_fold(variable, get_child)?.as_str()
    }
}

/// In an array, `key` is an index or the `name` of an element.
fn get_child<'a>(parent: &'a Value, key: &str) -> Option<&'a Value> {
    match (parent, key.parse::<usize>()) {
        (Value::Array(items), Ok(index)) => items.get(index),
        (Value::Array(items), Err(_)) => items.iter().find(|item| item["name"] == key),
        _ => parent.get(key),
    }
}
