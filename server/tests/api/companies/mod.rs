mod invites;
mod joining;
mod members;
mod settings;
