mod counter_reset;
mod create;
mod emptying;
mod hardware_id;
mod list;
mod update;
