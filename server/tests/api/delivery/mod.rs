mod fixture;
mod mail_content;
mod mail_queue;
mod push;
mod push_tokens;
mod workers;

pub use fixture::AlertFixture;
