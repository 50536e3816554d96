mod consumables;
mod editing;
