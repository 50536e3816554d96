use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::lock_row;
use super::snapshot::load_snapshot;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{FieldErrorCode, MAX_TEXT_LENGTH, Validator};
use crate::log::model::LogDetails;
use crate::log::{NewLogEntry, append_entries};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CounterResetRequest {
    client_id: String,
    reason: String,
}

/// Sets the counter to 0 and logs its value under the trap's lock, so that the counter plus the
/// logged values equals the number of activations. A repeated `clientId` changes nothing.
pub async fn reset_counter(
    connection: &mut PgConnection,
    user: &CurrentUser,
    trap_id: Uuid,
    request: CounterResetRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let mut validator = Validator::default();
    let client_id = validator.require_text("clientId", &request.client_id, MAX_TEXT_LENGTH);
    let reason = validator.require_text("reason", &request.reason, MAX_TEXT_LENGTH);
    validator.finish()?;

    let previous_value = lock_row(connection, user.company_id, trap_id)
        .await?
        .counter;
    if !register_client_id(connection, user.company_id, &client_id, trap_id).await? {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE traps SET counter = 0, counter_since = $2 WHERE id = $1",
        trap_id,
        now
    )
    .execute(&mut *connection)
    .await?;

    let trap = load_snapshot(connection, trap_id).await?;
    let details = LogDetails::CounterReset {
        previous_value,
        reason: reason.clone(),
    };
    let entry = NewLogEntry::for_trap(
        &trap,
        now,
        details,
        &format!("counter reset from {previous_value}"),
    );
    Ok(append_entries(
        connection,
        &[entry.with_detail(reason).with_user(user)],
        now,
    )
    .await?)
}

/// Returns whether `client_id` is new.
async fn register_client_id(
    connection: &mut PgConnection,
    company_id: Uuid,
    client_id: &str,
    trap_id: Uuid,
) -> ApiResult<bool> {
    let insertion = sqlx::query!(
        "INSERT INTO counter_resets (company_id, client_id, trap_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        company_id,
        client_id,
        trap_id,
    )
    .execute(&mut *connection)
    .await?;
    let registered_trap_id = sqlx::query_scalar!(
        "SELECT trap_id FROM counter_resets WHERE company_id = $1 AND client_id = $2",
        company_id,
        client_id,
    )
    .fetch_one(connection)
    .await?;
    if registered_trap_id != trap_id {
        return Err(ApiError::invalid_field(
            "clientId",
            FieldErrorCode::Duplicate,
            "was used to reset another trap",
        ));
    }
    Ok(insertion.rows_affected() == 1)
}
