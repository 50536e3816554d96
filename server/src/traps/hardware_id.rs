use crate::http::{FieldErrorCode, MAX_TEXT_LENGTH, Validator};

/// Returns the key that hardware IDs are matched on: upper case, without spaces, colons and dashes.
pub fn normalize_hardware_id(hardware_id: &str) -> String {
    // U+2010 to U+2015 are the dashes that word processors and phone keyboards substitute for `-`.
    let is_separator =
        |c: char| c.is_whitespace() || matches!(c, ':' | '-' | '\u{2010}'..='\u{2015}');
    hardware_id
        .chars()
        .filter(|&c| !is_separator(c))
        .flat_map(char::to_uppercase)
        .collect()
}

/// Returns the trimmed hardware ID, or `None` if it is absent or blank.
pub fn check_hardware_id(
    validator: &mut Validator,
    field: &str,
    value: Option<&str>,
) -> Option<String> {
    let hardware_id = validator.check_text(field, value, MAX_TEXT_LENGTH)?;
    if normalize_hardware_id(&hardware_id).is_empty() {
        validator.reject(
            field,
            FieldErrorCode::Invalid,
            "must contain more than separators",
        );
    }
    Some(hardware_id)
}
