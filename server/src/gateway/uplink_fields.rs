//! The decoded fields that a type's traps have sent, from which the owner picks an uplink mapping.

use std::collections::BTreeMap;

use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::decoded_fields::DecodedFields;
use crate::error::{ApiError, ApiResult};
use crate::http::MAX_TEXT_LENGTH;

const SAMPLED_TRAP_COUNT: i64 = 20;
const SAMPLED_EVENTS_PER_TRAP: i64 = 100;
const MAX_FIELDS: usize = 200;
const MAX_SAMPLE_VALUES: usize = 10;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UplinkField {
    path: String,
    /// Distinct values, newest first.
    sample_values: Vec<String>,
}

pub async fn load_uplink_fields(
    pool: &PgPool,
    company_id: Uuid,
    type_id: Uuid,
) -> ApiResult<Vec<UplinkField>> {
    sqlx::query!(
        "SELECT id FROM trap_types WHERE company_id = $1 AND id = $2",
        company_id,
        type_id
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| ApiError::not_found("trap type", type_id))?;

    let payloads = sqlx::query_scalar!(
        r#"SELECT e.decoded AS "decoded!"
           FROM (
               SELECT id FROM traps
               WHERE company_id = $1 AND type_id = $2 AND deleted_at IS NULL AND uplink_paths <> '{}'
               ORDER BY last_seen_at DESC LIMIT $3
           ) t, LATERAL (
               SELECT id, payload -> 'decoded' AS decoded FROM trap_events
               WHERE trap_id = t.id AND kind <> 'activation' ORDER BY id DESC LIMIT $4
           ) e
           WHERE e.decoded IS NOT NULL ORDER BY e.id DESC"#,
        company_id,
        type_id,
        SAMPLED_TRAP_COUNT,
        SAMPLED_EVENTS_PER_TRAP,
    )
    .fetch_all(pool)
    .await?;

    let mut values_by_path = BTreeMap::<String, Vec<String>>::new();
    for fields in payloads.iter().map(DecodedFields::from_json) {
        for (path, value) in fields.iter() {
            let values = values_by_path.entry(path.to_owned()).or_default();
            let is_new = !values.iter().any(|known| known == value);
            if is_new
                && values.len() < MAX_SAMPLE_VALUES
                && value.chars().count() <= MAX_TEXT_LENGTH as usize
            {
                values.push(value.to_owned());
            }
        }
    }
    Ok(values_by_path
        .into_iter()
        .take(MAX_FIELDS)
        .map(|(path, sample_values)| UplinkField {
            path,
            sample_values,
        })
        .collect())
}
