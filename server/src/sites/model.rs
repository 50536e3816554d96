use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::http::{MAX_NOTE_LENGTH, MAX_TEXT_LENGTH, Validator, deserialize_patch};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Site {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub address_text: Option<String>,
    #[schema(required)]
    pub access_notes: Option<String>,
    pub deleted: bool,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SiteListParams {
    pub customer_id: Option<Uuid>,
    /// Lists the deleted sites in place of the current ones.
    #[serde(default)]
    pub deleted: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateSiteRequest {
    pub customer_id: Uuid,
    pub name: String,
    pub address_text: Option<String>,
    pub access_notes: Option<String>,
}

impl CreateSiteRequest {
    /// Returns the request with normalized fields.
    pub fn validate(self) -> ApiResult<Self> {
        let mut validator = Validator::default();
        let request = Self {
            customer_id: self.customer_id,
            name: validator.require_text("name", &self.name, MAX_TEXT_LENGTH),
            address_text: validator.check_text(
                "addressText",
                self.address_text.as_deref(),
                MAX_TEXT_LENGTH,
            ),
            access_notes: validator.check_text(
                "accessNotes",
                self.access_notes.as_deref(),
                MAX_NOTE_LENGTH,
            ),
        };
        validator.finish().map(|()| request)
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateSiteRequest {
    #[schema(nullable = false)]
    name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    address_text: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    access_notes: Option<Option<String>>,
}

impl UpdateSiteRequest {
    pub fn merge_with(self, current: Site) -> CreateSiteRequest {
        CreateSiteRequest {
            customer_id: current.customer_id,
            name: self.name.unwrap_or(current.name),
            address_text: self.address_text.unwrap_or(current.address_text),
            access_notes: self.access_notes.unwrap_or(current.access_notes),
        }
    }
}
