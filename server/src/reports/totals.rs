//! What a period's visits used and caught.

use std::collections::BTreeMap;

use super::model::{BaitUse, ConsumableUse, SpeciesCount};
use super::records::TrapResult;
use crate::trap_types::model::ConsumableKind;

pub fn sum_catches<'a>(results: impl IntoIterator<Item = &'a TrapResult>) -> i64 {
    results.into_iter().map(|result| result.catch_count).sum()
}

/// Omits the consumables that were not changed.
pub fn list_consumable_uses(results: &[TrapResult]) -> Vec<ConsumableUse> {
    [
        ConsumableKind::Bait,
        ConsumableKind::Battery,
        ConsumableKind::Gas,
    ]
    .into_iter()
    .map(|kind| ConsumableUse {
        kind,
        change_count: filter_changes(results, kind).count(),
    })
    .filter(|consumable| consumable.change_count > 0)
    .collect()
}

/// Most used first.
pub fn list_bait_uses(results: &[TrapResult]) -> Vec<BaitUse> {
    let mut baits: Vec<_> =
        group_by_name(filter_changes(results, ConsumableKind::Bait), |result| {
            &result.bait_product
        })
        .map(|changes| {
            let amount_grams: f64 = changes.iter().map(|change| change.bait_amount_grams).sum();
            BaitUse {
                product: changes[0].bait_product.clone(),
                change_count: changes.len(),
                // Rounds to milligrams, which removes the error of a floating-point sum.
                amount_grams: (amount_grams * 1_000.0).round() / 1_000.0,
            }
        })
        .collect();
    baits.sort_by_key(|bait| std::cmp::Reverse(bait.change_count));
    baits
}

/// Most caught first.
pub fn list_species_counts(results: &[TrapResult]) -> Vec<SpeciesCount> {
    let catches = results.iter().filter(|result| result.catch_count > 0);
    let mut counts: Vec<_> = group_by_name(catches, |result| &result.species)
        .map(|catches| SpeciesCount {
            species: catches[0].species.clone(),
            catch_count: sum_catches(catches),
        })
        .collect();
    counts.sort_by_key(|count| std::cmp::Reverse(count.catch_count));
    counts
}

fn filter_changes(
    results: &[TrapResult],
    kind: ConsumableKind,
) -> impl Iterator<Item = &TrapResult> {
    results
        .iter()
        .filter(move |result| result.actions.contains(&kind.into()))
}

/// Names are typed freely, so letter case and repeated spaces do not separate groups.
fn group_by_name<'a>(
    results: impl Iterator<Item = &'a TrapResult>,
    get_name: impl Fn(&TrapResult) -> &Option<String>,
) -> impl Iterator<Item = Vec<&'a TrapResult>> {
    let mut groups = BTreeMap::<Vec<String>, Vec<&TrapResult>>::new();
    for result in results {
        let words = get_name(result)
            .as_deref()
            .unwrap_or_default()
            .split_whitespace();
        groups
            .entry(words.map(str::to_lowercase).collect())
            .or_default()
            .push(result);
    }
    groups.into_values()
}
