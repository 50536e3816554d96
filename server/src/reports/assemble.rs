use std::collections::HashMap;

use uuid::Uuid;

use super::durations::{summarize_confirmations, summarize_emptyings};
use super::model::{
    CustomerReport, ReportMonth, ReportSummary, ReportTrap, ReportTrapNote, ReportVisit,
};
use super::records::{Activation, AssignedTrap, ReportRecords, TrapResult, VisitRecord};
use super::scope::ReportScope;
use super::totals::{list_bait_uses, list_consumable_uses, list_species_counts, sum_catches};
use crate::customers::model::Customer;
use crate::sites::model::Site;

pub fn assemble_report(
    company_name: String,
    customer: Customer,
    site: Option<Site>,
    scope: &ReportScope,
    records: ReportRecords,
) -> CustomerReport {
    let ReportRecords {
        activations,
        trap_results,
        outages,
        ..
    } = records;
    let traps = list_traps(records.traps, &activations, &trap_results);
    CustomerReport {
        company_name,
        customer,
        site,
        from: scope.first_day,
        to: scope.last_day,
        time_zone: scope.time_zone.name().to_owned(),
        summary: ReportSummary {
            trap_count: traps.len(),
            activation_count: activations.len(),
            catch_count: sum_catches(&trap_results),
            finding_count: trap_results
                .iter()
                .filter(|result| result.has_finding())
                .count(),
            visit_count: records.visits.len(),
            outage_count: outages.len(),
        },
        months: list_months(scope, &activations, &trap_results),
        traps,
        time_to_confirmation: summarize_confirmations(&activations),
        time_to_emptying: summarize_emptyings(&activations, &records.emptying_times),
        outages,
        visits: list_visits(records.visits, &trap_results),
        consumables: list_consumable_uses(&trap_results),
        baits: list_bait_uses(&trap_results),
        species: list_species_counts(&trap_results),
    }
}

fn list_months(
    scope: &ReportScope,
    activations: &[Activation],
    results: &[TrapResult],
) -> Vec<ReportMonth> {
    let months = scope.list_months().map(|(first_day, range)| {
        let month_results = results.iter().filter(|result| range.contains(result.at));
        ReportMonth {
            month: first_day.format("%Y-%m").to_string(),
            activation_count: activations
                .iter()
                .filter(|activation| range.contains(activation.occurred_at))
                .count(),
            catch_count: sum_catches(month_results.clone()),
            finding_count: month_results.filter(|result| result.has_finding()).count(),
        }
    });
    months.collect()
}

/// A visit or an activation may predate its trap's record, so a record in the period also lists the
/// trap.
fn list_traps(
    traps: Vec<AssignedTrap>,
    activations: &[Activation],
    results: &[TrapResult],
) -> Vec<ReportTrap> {
    let mut activations_by_trap_id = group_by_id(activations, |activation| activation.trap_id);
    let mut results_by_trap_id = group_by_id(results, |result| result.trap_id);
    let report_traps = traps.into_iter().filter_map(|trap| {
        let activation_count = activations_by_trap_id
            .remove(&trap.trap_id)
            .unwrap_or_default()
            .len();
        let results = results_by_trap_id.remove(&trap.trap_id).unwrap_or_default();
        (trap.is_assigned_in_period || activation_count > 0 || !results.is_empty()).then(|| {
            ReportTrap {
                trap_id: trap.trap_id,
                label: trap.label,
                type_name: trap.type_name,
                site_name: trap.site_name,
                location_note: trap.location_note,
                lat: trap.lat,
                lng: trap.lng,
                activation_count,
                catch_count: sum_catches(results),
                last_service_at: trap.last_service_at,
                removed: !trap.is_assigned_now,
            }
        })
    });
    report_traps.collect()
}

fn list_visits(visits: Vec<VisitRecord>, results: &[TrapResult]) -> Vec<ReportVisit> {
    let mut results_by_visit_id = group_by_id(results, |result| result.visit_id);
    let report_visits = visits.into_iter().map(|visit| {
        let results = results_by_visit_id.remove(&visit.id).unwrap_or_default();
        let trap_notes = results
            .iter()
            .filter(|result| result.note.is_some() || result.has_finding())
            .map(|result| ReportTrapNote {
                trap_label: result.trap_label.clone(),
                finding: result.finding,
                note: result.note.clone(),
            });
        ReportVisit {
            id: visit.id,
            at: visit.at,
            user_name: visit.user_name,
            note: visit.note,
            trap_count: results.len(),
            trap_notes: trap_notes.collect(),
            catch_count: sum_catches(results),
        }
    });
    report_visits.collect()
}

fn group_by_id<Row>(rows: &[Row], get_id: impl Fn(&Row) -> Uuid) -> HashMap<Uuid, Vec<&Row>> {
    let mut groups = HashMap::<Uuid, Vec<&Row>>::new();
    for row in rows {
        groups.entry(get_id(row)).or_default().push(row);
    }
    groups
}
