//! A company, its members and invites, and the signed-in user's own settings.

mod company_routes;
pub mod invites;
mod member_routes;
pub mod model;
mod profile_routes;
mod queries;

use utoipa_axum::router::OpenApiRouter;

pub use queries::{create_company, get_company, get_user};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    company_routes::routes()
        .merge(member_routes::routes())
        .merge(profile_routes::routes())
        .merge(invites::routes())
}
