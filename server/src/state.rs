//! What handlers, sockets and jobs share.

use std::{ops::Deref, sync::Arc};

use anyhow::Context;
use object_store::ObjectStore;
use sqlx::PgPool;

use crate::{
    assistant::AnswerModel,
    auth::PasswordHasher,
    config::Config,
    database,
    mail::Mailer,
    push::{AcknowledgementBuffer, PushSender},
    realtime::Hub,
    storage,
    votes::ProgressScheduler,
};

const DELIVERY_POOL_SIZE: u32 = 4;

#[derive(Clone)]
pub struct AppState(Arc<Resources>);

pub struct Resources {
    pub config: Config,
    pub pool: PgPool,
    /// Reserved for delivering events and pushes, which must not queue behind the requests that
    /// an earlier event caused.
    pub delivery_pool: PgPool,
    pub storage: Arc<dyn ObjectStore>,
    pub mailer: Option<Mailer>,
    pub assistant_model: Option<AnswerModel>,
    pub password_hasher: PasswordHasher,
    pub hub: Hub,
    pub vote_progress: ProgressScheduler,
    pub push_sender: Arc<dyn PushSender>,
    pub push_acknowledgements: AcknowledgementBuffer,
}

impl AppState {
    pub fn new(config: Config, push_sender: Arc<dyn PushSender>) -> anyhow::Result<Self> {
        config.validate()?;
        Ok(Self(Arc::new(Resources {
            pool: database::create_pool(&config.database_url, config.database_pool_size)?,
            delivery_pool: database::create_pool(&config.database_url, DELIVERY_POOL_SIZE)?,
            storage: storage::open_store(config.storage_url.as_ref())
                .context("STORAGE_URL is not usable")?,
            mailer: Mailer::from_config(&config)?,
            assistant_model: AnswerModel::from_config(&config),
            password_hasher: PasswordHasher::default(),
            hub: Hub::default(),
            vote_progress: ProgressScheduler::default(),
            push_sender,
            push_acknowledgements: AcknowledgementBuffer::default(),
            config,
        })))
    }
}

impl Deref for AppState {
    type Target = Resources;

    fn deref(&self) -> &Resources {
        &self.0
    }
}
