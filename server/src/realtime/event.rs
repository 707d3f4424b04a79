//! Events that a transaction publishes. They carry no bodies, because NOTIFY holds 8,000 bytes.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::push::PushDelivery;

use crate::messages::ReadUpdate;

pub const CHANNEL: &str = "madang_events";
pub const MAX_IDS_PER_EVENT: usize = 100;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Resource {
    Building,
    CalendarEvent,
    Comment,
    Company,
    Conversation,
    Listing,
    Membership,
    Notice,
    Post,
    Report,
    Unit,
    Vote,
}

/// Payload of the socket event `resource:changed`.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResourceChange {
    pub building_id: Uuid,
    pub resource: Resource,
    pub id: Uuid,
}

/// Which approved members of the building receive an event.
#[derive(Debug, Serialize, Deserialize)]
pub enum Audience {
    Members,
    Managers,
    Users(Vec<Uuid>),
}

#[derive(Debug, Serialize, Deserialize)]
pub enum Event {
    ResourceChanged { change: ResourceChange, audience: Audience },
    MembershipsChanged { building_id: Uuid, membership_ids: Vec<Uuid> },
    VoteProgressed { vote_id: Uuid },
    SessionsEnded { user_id: Uuid },
    PushSent(PushDelivery),
    MessageSent { message_id: Uuid },
    MessagesRead { update: ReadUpdate, peer_id: Option<Uuid> },
}

/// Delivers `event` to every instance when the caller's transaction commits.
pub async fn publish(connection: &mut PgConnection, event: &Event) -> sqlx::Result<()> {
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, serde_json::json!(event).to_string())
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn publish_change(
    connection: &mut PgConnection,
    building_id: Uuid,
    resource: Resource,
    id: Uuid,
    audience: Audience,
) -> sqlx::Result<()> {
    publish(
        connection,
        &Event::ResourceChanged { change: ResourceChange { building_id, resource, id }, audience },
    )
    .await
}

/// Applies a changed status or role to open sockets, and tells those members and the managers.
pub async fn publish_membership_changes(
    connection: &mut PgConnection,
    building_id: Uuid,
    membership_ids: &[Uuid],
) -> sqlx::Result<()> {
    for chunk in membership_ids.chunks(MAX_IDS_PER_EVENT) {
        publish(
            connection,
            &Event::MembershipsChanged { building_id, membership_ids: chunk.to_vec() },
        )
        .await?;
    }
    Ok(())
}
