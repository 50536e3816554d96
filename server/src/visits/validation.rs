use std::collections::HashSet;
use std::ops::RangeInclusive;

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::model::{CreateVisitRequest, VisitTrapRequest};
use crate::calendar::parse_instant;
use crate::clock::truncate_to_microseconds;
use crate::error::ApiResult;
use crate::http::{FieldErrorCode, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH, Validator};

const TRAP_COUNT: RangeInclusive<u32> = 0..=1_000;
const CATCH_COUNT: RangeInclusive<i32> = 0..=100_000;
const BAIT_AMOUNT_GRAMS: RangeInclusive<f64> = 0.0..=100_000.0;
const MAX_CLOCK_DRIFT: TimeDelta = TimeDelta::minutes(5);

/// A valid request with normalized fields.
pub struct NewVisit {
    pub client_id: String,
    pub customer_id: Uuid,
    pub at: DateTime<Utc>,
    pub note: Option<String>,
    pub traps: Vec<VisitTrapRequest>,
}

/// The app stops retrying a visit that is refused, so only content that cannot be stored is.
pub fn validate_visit(request: CreateVisitRequest, now: DateTime<Utc>) -> ApiResult<NewVisit> {
    Validator::check_item_count("traps", request.traps.len(), TRAP_COUNT)?;
    let mut validator = Validator::default();
    let mut trap_ids = HashSet::new();
    let mut traps = Vec::new();
    for (index, trap) in request.traps.into_iter().enumerate() {
        let path = format!("traps[{index}]");
        if !trap_ids.insert(trap.trap_id) {
            validator.reject(
                &format!("{path}.trapId"),
                FieldErrorCode::Duplicate,
                "is already listed",
            );
        }
        traps.push(check_trap(&mut validator, &path, trap));
    }

    let visit = NewVisit {
        client_id: validator.require_text("clientId", &request.client_id, MAX_TEXT_LENGTH),
        customer_id: request.customer_id,
        at: check_time(&mut validator, &request.at, now),
        note: validator.check_text("note", request.note.as_deref(), MAX_NOTE_LENGTH),
        traps,
    };
    if visit.note.is_none() && visit.traps.is_empty() {
        validator.reject(
            "note",
            FieldErrorCode::Required,
            "is required when traps is empty",
        );
    }
    validator.finish().map(|()| visit)
}

fn check_time(validator: &mut Validator, text: &str, now: DateTime<Utc>) -> DateTime<Utc> {
    let Some(at) = parse_instant(text) else {
        validator.reject(
            "at",
            FieldErrorCode::Invalid,
            "must be an RFC 3339 time with an offset, from 1970 on",
        );
        return now;
    };
    if at > now + MAX_CLOCK_DRIFT {
        let message = format!(
            "must be at most {} minutes after the server time {now}",
            MAX_CLOCK_DRIFT.num_minutes()
        );
        validator.reject("at", FieldErrorCode::InFuture, &message);
    }
    truncate_to_microseconds(at).min(now)
}

fn check_trap(
    validator: &mut Validator,
    path: &str,
    mut trap: VisitTrapRequest,
) -> VisitTrapRequest {
    trap.actions.sort_unstable();
    trap.actions.dedup();
    if let Some(count) = trap.catch_count {
        validator.check_range(&format!("{path}.catchCount"), count, CATCH_COUNT);
    }
    if let Some(grams) = trap.bait_amount_grams {
        validator.check_range(&format!("{path}.baitAmountGrams"), grams, BAIT_AMOUNT_GRAMS);
    }
    VisitTrapRequest {
        note: validator.check_text(
            &format!("{path}.note"),
            trap.note.as_deref(),
            MAX_NOTE_LENGTH,
        ),
        species: validator.check_text(
            &format!("{path}.species"),
            trap.species.as_deref(),
            MAX_TEXT_LENGTH,
        ),
        bait_product: validator.check_text(
            &format!("{path}.baitProduct"),
            trap.bait_product.as_deref(),
            MAX_TEXT_LENGTH,
        ),
        ..trap
    }
}
