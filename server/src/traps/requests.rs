//! Request bodies and their validation.

use std::collections::HashSet;

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::hardware_id::check_hardware_id;
use super::model::{Position, TrapFields};
use crate::error::ApiResult;
use crate::http::{FieldErrorCode, MAX_TEXT_LENGTH, Validator, deserialize_patch};

const MAX_BATCH_SIZE: u32 = 200;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateTrapRequest {
    customer_id: Uuid,
    label: String,
    type_id: Uuid,
    hardware_id: Option<String>,
    site_id: Option<Uuid>,
    lat: Option<f64>,
    lng: Option<f64>,
    location_note: Option<String>,
    /// Takes `hardwareId` from the trap that holds it.
    #[serde(default)]
    pub move_hardware_id: bool,
}

impl CreateTrapRequest {
    pub fn validate(self) -> ApiResult<TrapFields> {
        let request = UpdateTrapRequest {
            customer_id: Some(self.customer_id),
            label: Some(self.label),
            type_id: Some(self.type_id),
            hardware_id: Some(self.hardware_id),
            site_id: Some(self.site_id),
            lat: Some(self.lat),
            lng: Some(self.lng),
            location_note: Some(self.location_note),
            move_hardware_id: self.move_hardware_id,
        };
        Ok(request.validate()?.apply_to(TrapFields::default()))
    }
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(default, rename_all = "camelCase")]
pub struct UpdateTrapRequest {
    /// A change without `siteId` clears the site.
    #[schema(nullable = false)]
    customer_id: Option<Uuid>,
    #[schema(nullable = false)]
    label: Option<String>,
    #[schema(nullable = false)]
    type_id: Option<Uuid>,
    #[serde(deserialize_with = "deserialize_patch")]
    hardware_id: Option<Option<String>>,
    #[serde(deserialize_with = "deserialize_patch")]
    site_id: Option<Option<Uuid>>,
    #[serde(deserialize_with = "deserialize_patch")]
    lat: Option<Option<f64>>,
    #[serde(deserialize_with = "deserialize_patch")]
    lng: Option<Option<f64>>,
    #[serde(deserialize_with = "deserialize_patch")]
    location_note: Option<Option<String>>,
    /// Takes `hardwareId` from the trap that holds it.
    move_hardware_id: bool,
}

impl From<Position> for UpdateTrapRequest {
    fn from(position: Position) -> Self {
        Self {
            lat: Some(Some(position.lat)),
            lng: Some(Some(position.lng)),
            ..Self::default()
        }
    }
}

impl UpdateTrapRequest {
    pub fn validate(self) -> ApiResult<TrapPatch> {
        let mut validator = Validator::default();
        let patch = TrapPatch {
            customer_id: self.customer_id,
            site_id: self.site_id,
            type_id: self.type_id,
            label: self
                .label
                .map(|label| validator.require_text("label", &label, MAX_TEXT_LENGTH)),
            hardware_id: self
                .hardware_id
                .map(|id| check_hardware_id(&mut validator, "hardwareId", id.as_deref())),
            position: check_position(&mut validator, self.lat, self.lng),
            location_note: self
                .location_note
                .map(|note| validator.check_text("locationNote", note.as_deref(), MAX_TEXT_LENGTH)),
            move_hardware_id: self.move_hardware_id,
        };
        validator.finish()?;
        Ok(patch)
    }
}

fn check_position(
    validator: &mut Validator,
    lat: Option<Option<f64>>,
    lng: Option<Option<f64>>,
) -> Option<Option<Position>> {
    let checked_lat = lat
        .flatten()
        .map(|lat| validator.check_range("lat", lat, -90.0..=90.0));
    let checked_lng = lng
        .flatten()
        .map(|lng| validator.check_range("lng", lng, -180.0..=180.0));
    match (lat, lng) {
        (None, None) => return None,
        (Some(Some(_)), Some(Some(_))) | (Some(None), Some(None)) => {}
        (Some(Some(_)), _) | (Some(None), None) => {
            validator.reject("lng", FieldErrorCode::Required, "is required with lat");
        }
        _ => {
            validator.reject("lat", FieldErrorCode::Required, "is required with lng");
        }
    }
    Some(Position::from_coordinates(checked_lat, checked_lng))
}

/// A validated change. `None` leaves a field as it is.
#[derive(Clone)]
pub struct TrapPatch {
    pub customer_id: Option<Uuid>,
    pub site_id: Option<Option<Uuid>>,
    pub type_id: Option<Uuid>,
    pub label: Option<String>,
    pub hardware_id: Option<Option<String>>,
    pub position: Option<Option<Position>>,
    pub location_note: Option<Option<String>>,
    pub move_hardware_id: bool,
}

impl TrapPatch {
    pub fn apply_to(self, current: TrapFields) -> TrapFields {
        let customer_id = self.customer_id.unwrap_or(current.customer_id);
        let retained_site_id = current
            .site_id
            .filter(|_| customer_id == current.customer_id);
        TrapFields {
            customer_id,
            site_id: self.site_id.unwrap_or(retained_site_id),
            type_id: self.type_id.unwrap_or(current.type_id),
            label: self.label.unwrap_or(current.label),
            hardware_id: self.hardware_id.unwrap_or(current.hardware_id),
            position: self.position.unwrap_or(current.position),
            location_note: self.location_note.unwrap_or(current.location_note),
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateTrapBatchRequest {
    customer_id: Uuid,
    type_id: Uuid,
    site_id: Option<Uuid>,
    #[schema(min_items = 1, max_items = 200)]
    labels: Vec<String>,
}

impl CreateTrapBatchRequest {
    pub fn validate(self) -> ApiResult<Vec<TrapFields>> {
        Validator::check_item_count("labels", self.labels.len(), 1..=MAX_BATCH_SIZE)?;
        let mut validator = Validator::default();
        let mut seen_labels = HashSet::new();
        let mut traps = Vec::new();
        for (index, label) in self.labels.iter().enumerate() {
            let field = format!("labels[{index}]");
            let label = validator.require_text(&field, label, MAX_TEXT_LENGTH);
            if !seen_labels.insert(label.to_lowercase()) {
                validator.reject(
                    &field,
                    FieldErrorCode::Duplicate,
                    "repeats an earlier label",
                );
            }
            traps.push(TrapFields {
                customer_id: self.customer_id,
                site_id: self.site_id,
                type_id: self.type_id,
                label,
                ..TrapFields::default()
            });
        }
        validator.finish()?;
        Ok(traps)
    }
}
