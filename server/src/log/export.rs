//! The log as CSV. It is read in keyset batches, so a slow download holds one batch and no
//! connection.

use axum::body::Body;
use chrono::{DateTime, SecondsFormat, Utc};
use chrono_tz::Tz;
use csv::{Terminator, WriterBuilder};
use futures_util::{StreamExt, TryStreamExt, stream};
use sqlx::PgPool;

use super::filter::LogFilter;
use super::model::LogEntry;
use super::queries::{LogKey, list_entries};

const BATCH_SIZE: usize = 1_000;
/// Starts with a byte order mark, without which spreadsheets misread UTF-8.
const HEADER: &str = "\u{FEFF}time,kind,trap,text,customer,user,site,recorded,voided\r\n";
/// Spreadsheets evaluate a cell that starts with one of these.
const FORMULA_PREFIXES: [char; 6] = ['=', '+', '-', '@', '\t', '\r'];

/// Reads the first batch before it returns, so that an early failure gets an error status. A later
/// failure aborts the response, which a client cannot mistake for its end.
pub async fn stream_csv(pool: PgPool, filter: LogFilter) -> anyhow::Result<Body> {
    let (first_chunk, next_key) = read_chunk(&pool, &filter, None).await?;
    let later_chunks = stream::try_unfold((pool, filter, next_key), async |(pool, filter, key)| {
        if key.is_none() {
            return anyhow::Ok(None);
        }
        let (chunk, next_key) = read_chunk(&pool, &filter, key).await?;
        Ok(Some((chunk, (pool, filter, next_key))))
    })
    .inspect_err(|error| tracing::warn!("log export aborted: {error:#}"));
    Ok(Body::from_stream(
        stream::iter([Ok(HEADER.into()), Ok(first_chunk)]).chain(later_chunks),
    ))
}

/// Returns the rows of one batch, and its last key if another batch may follow.
async fn read_chunk(
    pool: &PgPool,
    filter: &LogFilter,
    before: Option<LogKey>,
) -> anyhow::Result<(Vec<u8>, Option<LogKey>)> {
    let entries = list_entries(pool, filter, before, BATCH_SIZE as i64).await?;
    let next_key = entries
        .get(BATCH_SIZE - 1)
        .map(|entry| (entry.at, entry.id));
    let mut writer = WriterBuilder::new()
        .has_headers(false)
        .terminator(Terminator::CRLF)
        .from_writer(Vec::new());
    for entry in entries {
        write_row(&mut writer, entry, filter.time_zone)?;
    }
    Ok((writer.into_inner()?, next_key))
}

fn write_row(writer: &mut csv::Writer<Vec<u8>>, entry: LogEntry, time_zone: Tz) -> csv::Result<()> {
    let format_time = |time: DateTime<Utc>| {
        time.with_timezone(&time_zone)
            .to_rfc3339_opts(SecondsFormat::Secs, false)
    };
    writer.serialize((
        format_time(entry.at),
        entry.kind,
        entry.trap_label.map(escape_formula),
        escape_formula(entry.text),
        entry.customer_name.map(escape_formula),
        entry.user_name.map(escape_formula),
        entry.site_name.map(escape_formula),
        format_time(entry.recorded_at),
        entry.voided.then_some("yes"),
    ))
}

fn escape_formula(cell: String) -> String {
    if cell.starts_with(FORMULA_PREFIXES) {
        format!("'{cell}")
    } else {
        cell
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_formula_prefix_is_escaped() {
        for cell in ["=1+1", "+45 1234", "-3", "@SUM(A1)", "\tx", "\rx"] {
            assert_eq!(escape_formula(cell.to_owned()), format!("'{cell}"));
        }
    }

    #[test]
    fn operator_inside_a_cell_is_not_escaped() {
        assert_eq!(escape_formula("T-01".to_owned()), "T-01");
    }
}
