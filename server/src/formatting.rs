//! Formats values for the text that users read in the log.

use chrono::TimeDelta;

/// "11 min", "2 h 5 min" or "3 d 4 h".
pub fn format_duration(duration: TimeDelta) -> String {
    match (
        duration.num_days(),
        duration.num_hours() % 24,
        duration.num_minutes() % 60,
    ) {
        _ if duration < TimeDelta::minutes(1) => "under a minute".to_owned(),
        (0, 0, minutes) => format!("{minutes} min"),
        (0, hours, 0) => format!("{hours} h"),
        (0, hours, minutes) => format!("{hours} h {minutes} min"),
        (days, 0, _) => format!("{days} d"),
        (days, hours, _) => format!("{days} d {hours} h"),
    }
}

/// Returns `None` when no part is present.
pub fn join_present(
    parts: impl IntoIterator<Item = Option<String>>,
    separator: &str,
) -> Option<String> {
    let parts: Vec<_> = parts.into_iter().flatten().collect();
    (!parts.is_empty()).then(|| parts.join(separator))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn duration_uses_its_two_largest_units() {
        for (minutes, expected) in [
            (-3, "under a minute"),
            (11, "11 min"),
            (120, "2 h"),
            (125, "2 h 5 min"),
            (1_445, "1 d"),
            (1_560, "1 d 2 h"),
        ] {
            assert_eq!(format_duration(TimeDelta::minutes(minutes)), expected);
        }
    }
}
