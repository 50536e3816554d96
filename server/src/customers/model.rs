use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::http::{MAX_NOTE_LENGTH, MAX_TEXT_LENGTH, Validator, deserialize_patch};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Customer {
    pub id: Uuid,
    pub company_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub contact_name: Option<String>,
    #[schema(required)]
    pub phone: Option<String>,
    #[schema(required)]
    pub email: Option<String>,
    #[schema(required)]
    pub address_text: Option<String>,
    #[schema(required)]
    pub notes: Option<String>,
    pub deleted: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CustomerListParams {
    /// Lists the deleted customers in place of the current ones.
    #[serde(default)]
    pub deleted: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateCustomerRequest {
    pub name: String,
    pub contact_name: Option<String>,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub address_text: Option<String>,
    pub notes: Option<String>,
}

impl CreateCustomerRequest {
    /// Returns the request with normalized fields.
    pub fn validate(self) -> ApiResult<Self> {
        let mut validator = Validator::default();
        let email = validator.check_text("email", self.email.as_deref(), MAX_TEXT_LENGTH);
        let request = Self {
            name: validator.require_text("name", &self.name, MAX_TEXT_LENGTH),
            contact_name: validator.check_text(
                "contactName",
                self.contact_name.as_deref(),
                MAX_TEXT_LENGTH,
            ),
            phone: validator.check_text("phone", self.phone.as_deref(), MAX_TEXT_LENGTH),
            email: email.map(|email| validator.require_email("email", &email)),
            address_text: validator.check_text(
                "addressText",
                self.address_text.as_deref(),
                MAX_TEXT_LENGTH,
            ),
            notes: validator.check_text("notes", self.notes.as_deref(), MAX_NOTE_LENGTH),
        };
        validator.finish().map(|()| request)
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCustomerRequest {
    #[schema(nullable = false)]
    name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    contact_name: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    phone: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    email: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    address_text: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_patch")]
    notes: Option<Option<String>>,
}

impl UpdateCustomerRequest {
    pub fn merge_with(self, current: Customer) -> CreateCustomerRequest {
        CreateCustomerRequest {
            name: self.name.unwrap_or(current.name),
            contact_name: self.contact_name.unwrap_or(current.contact_name),
            phone: self.phone.unwrap_or(current.phone),
            email: self.email.unwrap_or(current.email),
            address_text: self.address_text.unwrap_or(current.address_text),
            notes: self.notes.unwrap_or(current.notes),
        }
    }
}
