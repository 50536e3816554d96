use secrecy::SecretString;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::companies::invites::model::InviteOffer;
use crate::companies::model::{Company, User};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum Role {
    Owner,
    Technician,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "sign_in_method", rename_all = "snake_case")]
pub enum SignInMethod {
    Password,
    Code,
}

#[derive(Serialize, ToSchema)]
pub struct Session {
    pub token: String,
    pub user: User,
    pub company: Company,
}

/// Takes `email` and `password`, or `signupToken`; and `companyName`, or `inviteId` with a
/// `signupToken`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignupRequest {
    pub name: String,
    #[schema(nullable = false)]
    pub email: Option<String>,
    #[schema(value_type = Option<String>, nullable = false)]
    pub password: Option<SecretString>,
    #[schema(value_type = Option<String>, nullable = false)]
    pub signup_token: Option<SecretString>,
    #[schema(nullable = false)]
    pub company_name: Option<String>,
    #[schema(nullable = false)]
    pub invite_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
pub struct LoginRequest {
    pub email: String,
    #[schema(value_type = String)]
    pub password: SecretString,
}

#[derive(Deserialize, ToSchema)]
pub struct CodeRequest {
    pub email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyCodeRequest {
    pub email: String,
    #[schema(value_type = String)]
    pub code: SecretString,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeSession {
    pub token: String,
    pub user: User,
    pub company: Company,
    /// The address was proven for the first time, which removed its password.
    pub password_reset: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignupGrant {
    pub signup_token: String,
    pub invites: Vec<InviteOffer>,
}

/// A session when the address has an account, otherwise the grant to create one.
#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum CodeVerification {
    Session(Box<CodeSession>),
    Signup(SignupGrant),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetPasswordRequest {
    /// Required unless the user has no password or the session began by code in the last 15
    /// minutes.
    #[schema(value_type = Option<String>, nullable = false)]
    pub current_password: Option<SecretString>,
    #[schema(value_type = String)]
    pub new_password: SecretString,
}
