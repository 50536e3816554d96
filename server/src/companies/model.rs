use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::model::Role;
use crate::calendar::require_time_zone;
use crate::error::ApiResult;
use crate::http::{MAX_TEXT_LENGTH, Validator, deserialize_patch};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Company {
    pub id: Uuid,
    pub name: String,
    pub signal_timeout_min: i32,
    pub created_at: DateTime<Utc>,
    /// Without a relay, a closed app gets no push.
    pub push_relay_configured: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub company_id: Uuid,
    pub role: Role,
    pub name: String,
    pub email: String,
    pub email_alerts: bool,
    pub alert_email: String,
    pub push_enabled: bool,
    pub push_tokens: Vec<String>,
    pub has_password: bool,
}

/// A user as their colleagues see them.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    pub role: Role,
    pub name: String,
    pub email: String,
    pub email_alerts: bool,
    pub alert_email: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCompanyRequest {
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[schema(nullable = false, minimum = 15, maximum = 1440)]
    pub signal_timeout_min: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferOwnershipRequest {
    pub user_id: Uuid,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateUserRequest {
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[schema(nullable = false)]
    pub email_alerts: Option<bool>,
    /// Blank restores the sign-in address.
    #[serde(default, deserialize_with = "deserialize_patch")]
    #[schema(value_type = Option<String>, nullable = false)]
    pub alert_email: Option<Option<String>>,
    #[schema(nullable = false)]
    pub push_enabled: Option<bool>,
    /// The IANA time zone of times in the user's alert e-mails.
    #[schema(nullable = false)]
    pub time_zone: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateMemberRequest {
    #[schema(nullable = false)]
    pub email_alerts: Option<bool>,
    /// Blank restores the sign-in address.
    #[serde(default, deserialize_with = "deserialize_patch")]
    #[schema(value_type = Option<String>, nullable = false)]
    pub alert_email: Option<Option<String>>,
}

impl From<UpdateMemberRequest> for UpdateUserRequest {
    fn from(request: UpdateMemberRequest) -> Self {
        Self {
            email_alerts: request.email_alerts,
            alert_email: request.alert_email,
            ..Self::default()
        }
    }
}

impl UpdateUserRequest {
    pub fn normalize(self) -> ApiResult<Self> {
        let mut validator = Validator::default();
        let name = self
            .name
            .map(|name| validator.require_text("name", &name, MAX_TEXT_LENGTH));
        let alert_email = self.alert_email.map(|address| {
            let address = address.filter(|address| !address.trim().is_empty())?;
            Some(validator.require_email("alertEmail", &address))
        });
        let time_zone = self
            .time_zone
            .map(|name| require_time_zone(&mut validator, &name).name().to_owned());
        validator.finish()?;
        Ok(Self {
            name,
            alert_email,
            time_zone,
            ..self
        })
    }
}
