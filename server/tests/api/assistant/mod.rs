mod answers;
mod fixture;
mod model;
mod model_server;
mod privacy;
mod turns;
