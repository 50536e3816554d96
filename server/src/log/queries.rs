//! Reads a page of the log in a time that depends on neither its depth nor the log's size.
//!
//! The statement is built per request, because a generic plan of `$1 IS NULL OR ...` scans. It is a
//! union of branches that each follow one index in order and stop at the page's limit.

use chrono::{DateTime, Utc};
use sqlx::{PgPool, Postgres, QueryBuilder};
use uuid::Uuid;

use super::filter::LogFilter;
use super::model::{LogEntry, LogKind};

pub type LogKey = (DateTime<Utc>, Uuid);

struct PageQuery<'a> {
    builder: QueryBuilder<Postgres>,
    filter: &'a LogFilter,
    before: Option<LogKey>,
    limit: i64,
}

/// Returns up to `limit` entries that are older than `before`, newest first.
pub async fn list_entries(
    pool: &PgPool,
    filter: &LogFilter,
    before: Option<LogKey>,
    limit: i64,
) -> sqlx::Result<Vec<LogEntry>> {
    let builder = QueryBuilder::new(
        "SELECT e.*, concat_ws(': ', e.title, e.detail) AS text,
                e.kind <> 'visit_voided'
                    AND coalesce((SELECT voided_at IS NOT NULL FROM visits WHERE id = e.visit_id), false) AS voided,
                (SELECT email_status FROM notifications
                 WHERE e.kind = 'notification' AND company_id = e.company_id AND id = e.ref_id) AS email_status
         FROM (SELECT * FROM (",
    );
    let mut query = PageQuery {
        builder,
        filter,
        before,
        limit,
    };
    query.push_branches();
    query
        .builder
        .push(") branches ORDER BY at DESC, id DESC LIMIT ")
        .push_bind(limit)
        .push(") e ORDER BY at DESC, id DESC");
    // An unnamed statement is planned with its values, so the rarer of two filters chooses the
    // index.
    query
        .builder
        .build_query_as()
        .persistent(false)
        .fetch_all(pool)
        .await
}

impl PageQuery<'_> {
    fn push_branches(&mut self) {
        // An index yields `kind = ANY(...)` out of order, so each kind has its own branch.
        self.push_entry_branch(self.filter.kinds.first().copied());
        for &kind in self.filter.kinds.iter().skip(1) {
            self.builder.push(" UNION ALL ");
            self.push_entry_branch(Some(kind));
        }
        if let Some(subject_id) = self.filter.trap_id.or(self.filter.site_id) {
            self.builder.push(" UNION ALL ");
            self.push_subject_branch(subject_id);
        }
    }

    /// Entries whose own columns match the filter.
    fn push_entry_branch(&mut self, kind: Option<LogKind>) {
        self.builder.push("(SELECT e.* FROM log_entries e WHERE ");
        self.push_owner_conditions();
        if let Some(kind) = kind {
            self.builder.push(" AND e.kind = ").push_bind(kind);
        }
        if let Some(site_id) = self.filter.site_id {
            self.builder.push(" AND e.site_id = ").push_bind(site_id);
        }
        if let Some(trap_id) = self.filter.trap_id {
            self.builder.push(" AND e.trap_id = ").push_bind(trap_id);
        }
        self.push_keyset("e");
    }

    /// Visit-level entries that are linked to the filter's trap or site.
    fn push_subject_branch(&mut self, subject_id: Uuid) {
        self.builder
            .push("(SELECT e.* FROM log_entry_subjects s JOIN log_entries e USING (at, id) WHERE ")
            .push("s.subject_id = ")
            .push_bind(subject_id)
            .push(" AND ");
        self.push_owner_conditions();
        if !self.filter.kinds.is_empty() {
            self.builder
                .push(" AND s.kind = ANY(")
                .push_bind(self.filter.kinds.clone())
                .push(")");
        }
        if let Some(site_id) = self.filter.site_id {
            self.builder.push(" AND s.site_id = ").push_bind(site_id);
        }
        self.push_keyset("s");
    }

    fn push_owner_conditions(&mut self) {
        self.builder
            .push("e.company_id = ")
            .push_bind(self.filter.company_id);
        if let Some(customer_id) = self.filter.customer_id {
            self.builder
                .push(" AND e.customer_id = ")
                .push_bind(customer_id);
        }
    }

    /// Ends a branch with the time range, cursor, order and limit, on the columns of the table
    /// `alias`.
    fn push_keyset(&mut self, alias: &'static str) {
        if let Some(start) = self.filter.start {
            self.builder
                .push(format!(" AND {alias}.at >= "))
                .push_bind(start);
        }
        // With two upper bounds, an index scan may start at the higher one and skip every earlier
        // page.
        let end_key = self.filter.end.map(|end| (end, Uuid::nil()));
        if let Some((at, id)) = [self.before, end_key].into_iter().flatten().min() {
            self.builder
                .push(format!(" AND ({alias}.at, {alias}.id) < ("))
                .push_bind(at)
                .push(", ")
                .push_bind(id)
                .push(")");
        }
        self.builder
            .push(format!(" ORDER BY {alias}.at DESC, {alias}.id DESC LIMIT "))
            .push_bind(self.limit)
            .push(")");
    }
}
