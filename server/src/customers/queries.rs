use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{CreateCustomerRequest, Customer};
use crate::error::{ApiError, ApiResult};
use crate::http::PageRequest;

pub async fn list_customers(
    connection: &mut PgConnection,
    company_id: Uuid,
    deleted: bool,
    ids: Option<&[Uuid]>,
    page: &PageRequest<(String, Uuid)>,
) -> sqlx::Result<Vec<Customer>> {
    let (after_name, after_id) = page.after.clone().unwrap_or_default();
    sqlx::query_as!(
        Customer,
        r#"SELECT id, company_id, name, contact_name, phone, email, address_text, notes, created_at,
                  deleted_at IS NOT NULL AS "deleted!"
           FROM customers
           WHERE company_id = $1 AND (deleted_at IS NOT NULL) = $2 AND ($3::uuid[] IS NULL OR id = ANY($3))
             AND (name, id) > ($4, $5)
           ORDER BY name, id LIMIT $6"#,
        company_id,
        deleted,
        ids,
        after_name,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(connection)
    .await
}

/// Returns a deleted customer too, because its records stay readable.
pub async fn find_customer(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Customer>> {
    sqlx::query_as!(
        Customer,
        r#"SELECT id, company_id, name, contact_name, phone, email, address_text, notes, created_at,
                  deleted_at IS NOT NULL AS "deleted!"
           FROM customers WHERE company_id = $1 AND id = $2"#,
        company_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

/// Like [`find_customer`], with a 404 for an unknown ID.
pub async fn require_customer(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Customer> {
    find_customer(connection, company_id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("customer", id))
}

/// Locks a customer that is not deleted until the transaction ends. Returns whether there is one.
pub async fn lock_customer(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> sqlx::Result<bool> {
    let locked_id = sqlx::query_scalar!(
        "SELECT id FROM customers WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL FOR NO KEY UPDATE",
        company_id,
        id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(locked_id.is_some())
}

/// Inserts the customer, or replaces the fields of the one with this `id`.
pub async fn save_customer(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
    fields: &CreateCustomerRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<Customer> {
    sqlx::query_as!(
        Customer,
        r#"INSERT INTO customers (company_id, id, name, contact_name, phone, email, address_text, notes, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
           ON CONFLICT (id) DO UPDATE
           SET (name, contact_name, phone, email, address_text, notes) = ($3, $4, $5, $6, $7, $8)
           RETURNING id, company_id, name, contact_name, phone, email, address_text, notes, created_at,
                     deleted_at IS NOT NULL AS "deleted!""#,
        company_id,
        id,
        fields.name,
        fields.contact_name,
        fields.phone,
        fields.email,
        fields.address_text,
        fields.notes,
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn count_traps(connection: &mut PgConnection, customer_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM traps WHERE customer_id = $1 AND deleted_at IS NULL"#,
        customer_id,
    )
    .fetch_one(connection)
    .await
}

/// Marks the customer and its sites as deleted, and returns the IDs of those sites.
pub async fn delete_customer(
    connection: &mut PgConnection,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH customer AS (UPDATE customers SET deleted_at = $2 WHERE id = $1)
         UPDATE sites SET deleted_at = $2 WHERE customer_id = $1 AND deleted_at IS NULL RETURNING id",
        id,
        now,
    )
    .fetch_all(connection)
    .await
}
