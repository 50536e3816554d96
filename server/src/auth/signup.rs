//! Creating an account, as the owner of a new company or as an invited technician.

use chrono::{DateTime, Utc};
use secrecy::{ExposeSecret, SecretString};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Role, Session, SignInMethod, SignupRequest};
use super::password::{check_new_password, hash_password};
use super::sessions::start_session;
use super::signup_token::verify_signup_token;
use crate::companies::create_company;
use crate::companies::invites::model::InviteStatus;
use crate::companies::invites::{accept_invite, list_invite_offers};
use crate::database::violates_constraint;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{FieldErrorCode, MAX_TEXT_LENGTH, Validator};
use crate::live::LiveResource;
use crate::state::AppState;

struct NewUser {
    name: String,
    email: String,
    /// `Code` when the address is proven.
    method: SignInMethod,
    password: Option<SecretString>,
}

enum Membership {
    NewCompany { name: String },
    Invite { id: Uuid },
}

pub async fn create_account(state: &AppState, request: SignupRequest) -> ApiResult<Session> {
    let (mut user, membership) = validate_request(state, request)?;
    if user.method == SignInMethod::Password {
        reject_invited_address(state, &user.email).await?;
    }
    let password_hash = match user.password.take() {
        Some(password) => Some(hash_password(password).await?),
        None => None,
    };

    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let (company_id, role) = match membership {
        Membership::NewCompany { name } => (
            create_company(&mut transaction, &name, now).await?,
            Role::Owner,
        ),
        Membership::Invite { id } => (
            accept_invite(&mut transaction, id, &user.email, now).await?,
            Role::Technician,
        ),
    };
    let user_id = insert_user(
        &mut transaction,
        &user,
        password_hash,
        company_id,
        role,
        now,
    )
    .await?;
    let session = start_session(state, &mut transaction, user_id, user.method).await?;
    transaction.commit().await?;

    state.live.publish_all(company_id, LiveResource::Members);
    state.live.publish_all(company_id, LiveResource::Invites);
    Ok(session)
}

fn validate_request(state: &AppState, request: SignupRequest) -> ApiResult<(NewUser, Membership)> {
    let mut validator = Validator::default();
    let name = validator.require_text("name", &request.name, MAX_TEXT_LENGTH);
    let (email, method, password) = match &request.signup_token {
        Some(token) => (
            verify_signup_token(state, token.expose_secret())?,
            SignInMethod::Code,
            request.password,
        ),
        None => {
            let email = validator.require_email("email", &request.email.unwrap_or_default());
            (
                email,
                SignInMethod::Password,
                Some(request.password.unwrap_or_default()),
            )
        }
    };
    if let Some(password) = &password {
        check_new_password(&mut validator, "password", password);
    }
    let membership = match request.invite_id {
        Some(id) => {
            if method != SignInMethod::Code {
                validator.reject(
                    "signupToken",
                    FieldErrorCode::Required,
                    "is required with inviteId",
                );
            }
            Membership::Invite { id }
        }
        None => {
            let name = request.company_name.unwrap_or_default();
            Membership::NewCompany {
                name: validator.require_text("companyName", &name, MAX_TEXT_LENGTH),
            }
        }
    };
    validator.finish()?;
    Ok((
        NewUser {
            name,
            email,
            method,
            password,
        },
        membership,
    ))
}

/// An invited person who signed up by password would found a second company by mistake.
async fn reject_invited_address(state: &AppState, email: &str) -> ApiResult<()> {
    let offers = list_invite_offers(&state.pool, email, state.clock.now()).await?;
    if offers
        .iter()
        .any(|offer| offer.status == InviteStatus::Pending)
    {
        return Err(ApiError::new(
            ErrorCode::InvitePending,
            "email has a pending invite; prove it with a one-time code",
        ));
    }
    Ok(())
}

async fn insert_user(
    connection: &mut PgConnection,
    user: &NewUser,
    password_hash: Option<String>,
    company_id: Uuid,
    role: Role,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let id = Uuid::now_v7();
    let inserted = sqlx::query!(
        "INSERT INTO users (id, company_id, role, name, email, alert_email, email_verified_at, password_hash, created_at)
         VALUES ($1, $2, $3, $4, $5, $5, $6, $7, $8)",
        id,
        company_id,
        role as Role,
        user.name,
        user.email,
        (user.method == SignInMethod::Code).then_some(now),
        password_hash,
        now,
    )
    .execute(connection)
    .await;
    match inserted {
        Ok(_) => Ok(id),
        Err(error) if violates_constraint(&error, "users_email_key") => Err(ApiError::new(
            ErrorCode::EmailTaken,
            "email already has an account",
        )
        .with_field("email", FieldErrorCode::Taken)),
        Err(error) => Err(error.into()),
    }
}
