mod create;
mod emptying;
mod validation;
mod void;
