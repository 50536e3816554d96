//! Response times: from the receipt of an activation to its confirmation and to its emptying.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::model::DurationSummary;
use super::records::Activation;

pub fn summarize_confirmations(activations: &[Activation]) -> DurationSummary {
    summarize_durations(activations.iter().map(|activation| {
        activation
            .confirmed_at
            .map(|confirmed_at| confirmed_at - activation.received_at)
    }))
}

/// `emptying_times` holds each trap's times in ascending order.
pub fn summarize_emptyings(
    activations: &[Activation],
    emptying_times: &HashMap<Uuid, Vec<DateTime<Utc>>>,
) -> DurationSummary {
    summarize_durations(
        activations
            .iter()
            .filter(|activation| activation.requires_emptying)
            .map(|activation| {
                let times = emptying_times.get(&activation.trap_id)?;
                let next_index = times.partition_point(|time| *time < activation.received_at);
                times
                    .get(next_index)
                    .map(|emptied_at| *emptied_at - activation.received_at)
            }),
    )
}

/// `None` stands for an interval that has not ended.
fn summarize_durations(durations: impl Iterator<Item = Option<TimeDelta>>) -> DurationSummary {
    let durations: Vec<Option<TimeDelta>> = durations.collect();
    let mut completed: Vec<TimeDelta> = durations.iter().flatten().copied().collect();
    completed.sort_unstable();
    let count = completed.len();
    let median = (count > 0).then(|| (completed[(count - 1) / 2] + completed[count / 2]) / 2);
    DurationSummary {
        count,
        median_minutes: median.map(|median| median.num_minutes()),
        max_minutes: completed.last().map(TimeDelta::num_minutes),
        open_count: durations.len() - count,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn summarize_minutes(minutes: &[Option<i64>]) -> DurationSummary {
        summarize_durations(
            minutes
                .iter()
                .map(|minutes| minutes.map(TimeDelta::minutes)),
        )
    }

    #[test]
    fn median_of_an_odd_count_is_the_middle_duration() {
        assert_eq!(
            summarize_minutes(&[Some(90), Some(1), Some(4)]).median_minutes,
            Some(4)
        );
    }

    #[test]
    fn median_of_an_even_count_is_the_mean_of_the_middle_durations() {
        assert_eq!(
            summarize_minutes(&[Some(90), Some(1), Some(4), Some(10)]).median_minutes,
            Some(7)
        );
    }

    #[test]
    fn open_intervals_have_no_duration() {
        assert_eq!(
            summarize_minutes(&[None, None]),
            DurationSummary {
                count: 0,
                median_minutes: None,
                max_minutes: None,
                open_count: 2
            }
        );
    }
}
