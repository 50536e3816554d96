//! What a trap needs from the next visit. Nothing here is stored, so a voided visit or an edited
//! type takes effect at the next read.

mod consumable;
mod model;
mod needs;
mod queries;

pub use model::{
    ConsumableStatus, DueStatus, ServiceFacts, ServiceNeed, ServiceNeedKind, ServiceStatus,
};
pub use queries::load_service_statuses;
