mod codes;
mod passwords;
mod route_guards;
mod secrets;
mod sessions;
mod signup;
