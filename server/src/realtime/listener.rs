//! Receives published events in commit order and delivers them to this instance's sockets.

use std::{convert::Infallible, time::Duration};

use anyhow::Context;
use sqlx::{PgPool, postgres::PgListener};
use tokio::time::{Instant, timeout_at};
use uuid::Uuid;

use super::{
    Audience, Event, Resource, ResourceChange, codec, event::CHANNEL,
    subscriptions::revalidate_users,
};
use crate::{database, messages, push, state::AppState, votes};

const RECONNECT_DELAY: Duration = Duration::from_millis(500);
/// How often expired sessions are disconnected and a silently dead connection is detected.
const REVALIDATION_INTERVAL: Duration = Duration::from_secs(60);
const PING_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Listener {
    state: AppState,
    pool: PgPool,
    notifications: PgListener,
}

impl Listener {
    pub async fn connect(state: &AppState) -> anyhow::Result<Self> {
        // The second connection replaces a failed one that has not closed yet.
        let pool = database::create_pool(&state.config.database_url, 2)?;
        Ok(Self { notifications: listen(&pool).await?, pool, state: state.clone() })
    }

    pub async fn run(mut self) {
        loop {
            let Err(error) = self.deliver_events().await;
            tracing::warn!(error = format!("{error:#}"), "event delivery was interrupted");
            while let Err(error) = self.resume().await {
                tracing::warn!(%error, "cannot resume event delivery");
                tokio::time::sleep(RECONNECT_DELAY).await;
            }
        }
    }

    async fn deliver_events(&mut self) -> anyhow::Result<Infallible> {
        loop {
            let revalidate_at = Instant::now() + REVALIDATION_INTERVAL;
            // Unlike `recv`, `try_recv` reports a lost connection.
            while let Ok(received) = timeout_at(revalidate_at, self.notifications.try_recv()).await
            {
                let notification = received?.context("the LISTEN connection was lost")?;
                deliver_event(&self.state, serde_json::from_str(notification.payload())?).await?;
            }
            tokio::time::timeout(
                PING_TIMEOUT,
                sqlx::raw_sql("SELECT 1").execute(&mut self.notifications),
            )
            .await??;
            revalidate_users(&self.state, &self.state.hub.list_user_ids()).await?;
        }
    }

    /// Events were missed, so access is reloaded and every client is told to fetch again.
    async fn resume(&mut self) -> sqlx::Result<()> {
        self.notifications = listen(&self.pool).await?;
        let user_ids = self.state.hub.list_user_ids();
        revalidate_users(&self.state, &user_ids).await?;
        let frame = codec::encode_event("resync", ());
        for user_id in &user_ids {
            self.state.hub.send_to_user(*user_id, &frame);
        }
        push::emit_pending(&self.state, &user_ids).await
    }
}

async fn listen(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn deliver_event(state: &AppState, event: Event) -> sqlx::Result<()> {
    match event {
        Event::ResourceChanged { change, audience } => {
            state.hub.send(
                change.building_id,
                &audience,
                &codec::encode_event("resource:changed", &change),
            );
            Ok(())
        }
        Event::MembershipsChanged { building_id, membership_ids } => {
            deliver_membership_changes(state, building_id, &membership_ids).await
        }
        Event::VoteProgressed { vote_id } => votes::emit_progress(state, vote_id).await,
        Event::SessionsEnded { user_id } => revalidate_users(state, &[user_id]).await,
        Event::PushSent(delivery) => {
            push::emit_delivery(state, delivery);
            Ok(())
        }
        Event::MessageSent { message_id } => messages::emit_new_message(state, message_id).await,
        Event::MessagesRead { update, peer_id } => {
            messages::emit_read_update(state, &update, peer_id);
            Ok(())
        }
    }
}

async fn deliver_membership_changes(
    state: &AppState,
    building_id: Uuid,
    membership_ids: &[Uuid],
) -> sqlx::Result<()> {
    let memberships =
        sqlx::query!("SELECT id, user_id FROM memberships WHERE id = ANY($1)", membership_ids)
            .fetch_all(&state.delivery_pool)
            .await?;
    let user_ids: Vec<Uuid> = memberships.iter().map(|membership| membership.user_id).collect();
    revalidate_users(state, &user_ids).await?;

    let encode_change = |id| {
        codec::encode_event(
            "resource:changed",
            ResourceChange { building_id, resource: Resource::Membership, id },
        )
    };
    for membership in &memberships {
        state.hub.send_to_user(membership.user_id, &encode_change(membership.id));
    }
    // One event makes a manager's app reload the whole list.
    if let Some(membership) = memberships.first() {
        state.hub.send(building_id, &Audience::Managers, &encode_change(membership.id));
    }
    Ok(())
}
