mod export;
mod filters;
mod permanence;
