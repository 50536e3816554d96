//! The log entries of a visit, in the words that technicians and auditors read.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::model::{Finding, ServiceActionKind, Visit, VisitTrap};
use crate::auth::CurrentUser;
use crate::formatting::join_present;
use crate::log::NewLogEntry;
use crate::log::model::LogDetails;

/// Keyed by trap ID and action.
pub type ServiceActionIds = HashMap<(Uuid, ServiceActionKind), Uuid>;

/// Returns the entries oldest first. Newest first, they read: the note, each trap in label order,
/// the visit.
pub fn build_visit_entries(
    visit: &Visit,
    action_ids: &ServiceActionIds,
    user: &CurrentUser,
) -> Vec<NewLogEntry> {
    let mut entries = Vec::new();
    if let Some(note) = &visit.header.note {
        entries
            .push(build_entry(visit, LogDetails::Note, "Note", user).with_detail(quote_note(note)));
    }
    for trap in &visit.traps {
        for &action in &trap.actions {
            let (predicate, detail) = describe_action(trap, action);
            let entry =
                build_trap_entry(visit, trap, LogDetails::Service { action }, predicate, user);
            entries.push(
                entry
                    .with_ref_id(action_ids[&(trap.trap_id, action)])
                    .with_detail(detail),
            );
        }
        let notes = [
            describe_values_without_action(trap),
            trap.note.as_deref().map(quote_note),
        ];
        for note in notes.into_iter().flatten() {
            entries.push(
                build_trap_entry(visit, trap, LogDetails::Note, "note", user).with_detail(note),
            );
        }
    }
    entries.push(
        build_entry(visit, LogDetails::Visit, "Visit", user)
            .with_detail(describe_trap_count(visit)),
    );
    entries.reverse();
    entries
}

pub fn build_void_entry(visit: &Visit, user: &CurrentUser, now: DateTime<Utc>) -> NewLogEntry {
    let entry = build_entry(visit, LogDetails::VisitVoided, "Visit voided", user);
    NewLogEntry { at: now, ..entry }.with_detail(visit.header.void_reason.clone())
}

/// An entry about the whole visit. It names a site only if every trap stood there.
fn build_entry(visit: &Visit, details: LogDetails, title: &str, user: &CurrentUser) -> NewLogEntry {
    let site_source = visit
        .traps
        .first()
        .filter(|first| visit.traps.iter().all(|trap| trap.site_id == first.site_id));
    NewLogEntry {
        site_id: site_source.and_then(|trap| trap.site_id),
        site_name: site_source.and_then(|trap| trap.site_name.clone()),
        ..build_customer_entry(visit, details, title.to_owned(), user)
    }
}

fn build_trap_entry(
    visit: &Visit,
    trap: &VisitTrap,
    details: LogDetails,
    predicate: &str,
    user: &CurrentUser,
) -> NewLogEntry {
    NewLogEntry {
        trap_id: Some(trap.trap_id),
        trap_label: Some(trap.trap_label.clone()),
        site_id: trap.site_id,
        site_name: trap.site_name.clone(),
        ..build_customer_entry(
            visit,
            details,
            format!("{} {predicate}", trap.trap_label),
            user,
        )
    }
}

fn build_customer_entry(
    visit: &Visit,
    details: LogDetails,
    title: String,
    user: &CurrentUser,
) -> NewLogEntry {
    let header = &visit.header;
    NewLogEntry {
        customer_id: Some(header.customer_id),
        customer_name: Some(header.customer_name.clone()),
        visit_id: Some(header.id),
        ..NewLogEntry::new(header.company_id, header.at, header.id, details, title).with_user(user)
    }
}

fn quote_note(note: &str) -> String {
    format!("“{note}”")
}

fn describe_trap_count(visit: &Visit) -> String {
    match visit.traps.len() {
        0 => "No traps serviced".to_owned(),
        1 => "1 trap serviced".to_owned(),
        trap_count => format!("{trap_count} traps serviced"),
    }
}

/// Returns the title's predicate and the detail.
fn describe_action(trap: &VisitTrap, action: ServiceActionKind) -> (&'static str, Option<String>) {
    match action {
        ServiceActionKind::Inspection => (
            "inspected",
            trap.finding
                .map(|finding| describe_finding(finding).to_owned()),
        ),
        ServiceActionKind::BaitChanged => {
            let amount = trap.bait_amount_grams.map(|grams| format!("{grams} g"));
            (
                "bait changed",
                join_present([trap.bait_product.clone(), amount], ", "),
            )
        }
        ServiceActionKind::BatteryChanged => ("battery changed", None),
        ServiceActionKind::GasChanged => ("gas canister changed", None),
        ServiceActionKind::Emptied => (
            "emptied",
            join_present(
                [
                    trap.catch_count.map(describe_catch_count),
                    trap.species.clone(),
                ],
                ", ",
            ),
        ),
    }
}

/// Reports count these values, so the log must account for them.
fn describe_values_without_action(trap: &VisitTrap) -> Option<String> {
    use ServiceActionKind::{BaitChanged, Emptied, Inspection};
    let details = [Inspection, BaitChanged, Emptied]
        .into_iter()
        .filter(|action| !trap.actions.contains(action))
        .map(|action| describe_action(trap, action).1);
    join_present(details, "; ")
}

fn describe_catch_count(catch_count: i32) -> String {
    match catch_count {
        0 => "No catch (false trigger)".to_owned(),
        1 => "1 catch".to_owned(),
        _ => format!("{catch_count} catches"),
    }
}

fn describe_finding(finding: Finding) -> &'static str {
    match finding {
        Finding::NoActivity => "No activity",
        Finding::Activity => "Signs of activity",
        Finding::BaitConsumed => "Bait consumed",
        Finding::Damaged => "Trap damaged",
        Finding::Missing => "Trap missing",
        Finding::Inaccessible => "Trap inaccessible",
    }
}
