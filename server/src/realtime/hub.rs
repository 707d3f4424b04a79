//! The sockets of this instance, and the buildings that their users may hear from.

use std::collections::HashMap;

use axum::extract::ws::Utf8Bytes;
use parking_lot::Mutex;
use tokio::sync::{RwLock, mpsc};
use uuid::Uuid;

use super::{Audience, codec};
use crate::auth::{Role, Session};

/// A client that falls this many frames behind is disconnected, and catches up over HTTP.
const OUTBOUND_QUEUE_CAPACITY: usize = 256;
const MAX_SOCKETS_PER_USER: usize = 16;

#[derive(Default)]
pub struct Hub {
    registry: Mutex<Registry>,
    /// Orders loading and storing a user's roles against revalidation, so stale roles never win.
    pub(super) revalidation_lock: RwLock<()>,
}

#[derive(Default)]
struct Registry {
    sockets_by_user: HashMap<Uuid, Vec<Socket>>,
    roles_by_building: HashMap<Uuid, HashMap<Uuid, Role>>,
}

/// Dropping a socket closes its channel, which ends its connection.
struct Socket {
    id: Uuid,
    session_id: Uuid,
    sender: mpsc::Sender<Utf8Bytes>,
}

pub(super) struct BuildingRole {
    pub user_id: Uuid,
    pub building_id: Uuid,
    pub role: Role,
}

impl Hub {
    /// Sends `frame` to the approved members of the building that are in `audience`.
    pub fn send(&self, building_id: Uuid, audience: &Audience, frame: &Utf8Bytes) {
        let Registry { sockets_by_user, roles_by_building } = &mut *self.registry.lock();
        let Some(roles) = roles_by_building.get(&building_id) else {
            return;
        };
        let send_to = |user_id| enqueue_frame(sockets_by_user.get_mut(user_id), frame);
        match audience {
            Audience::Members => roles.keys().for_each(send_to),
            Audience::Managers => roles
                .iter()
                .filter(|(_, role)| **role == Role::Manager)
                .map(|(user_id, _)| user_id)
                .for_each(send_to),
            Audience::Users(user_ids) => {
                user_ids.iter().filter(|user_id| roles.contains_key(user_id)).for_each(send_to)
            }
        }
    }

    /// Sends `frame` regardless of membership, so it must hold nothing of a building's content.
    pub(super) fn send_to_user(&self, user_id: Uuid, frame: &Utf8Bytes) {
        enqueue_frame(self.registry.lock().sockets_by_user.get_mut(&user_id), frame);
    }

    pub fn is_connected(&self, user_id: Uuid) -> bool {
        self.registry.lock().sockets_by_user.contains_key(&user_id)
    }

    pub fn close_all(&self) {
        *self.registry.lock() = Registry::default();
    }

    pub(super) fn list_user_ids(&self) -> Vec<Uuid> {
        self.registry.lock().sockets_by_user.keys().copied().collect()
    }

    pub(super) fn add_socket(
        &self,
        id: Uuid,
        session: Session,
        roles: &[BuildingRole],
    ) -> mpsc::Receiver<Utf8Bytes> {
        let (sender, receiver) = mpsc::channel(OUTBOUND_QUEUE_CAPACITY);
        let mut registry = self.registry.lock();
        let sockets = registry.sockets_by_user.entry(session.user_id).or_default();
        if sockets.len() == MAX_SOCKETS_PER_USER {
            sockets.remove(0);
        }
        sockets.push(Socket { id, session_id: session.id, sender });
        registry.add_roles(roles);
        receiver
    }

    pub(super) fn remove_socket(&self, id: Uuid, user_id: Uuid) {
        let mut registry = self.registry.lock();
        let Some(sockets) = registry.sockets_by_user.get_mut(&user_id) else {
            return;
        };
        sockets.retain(|socket| socket.id != id);
        if sockets.is_empty() {
            registry.sockets_by_user.remove(&user_id);
            registry.remove_roles(user_id);
        }
    }

    /// Replaces the roles of `user_ids`, and disconnects their sockets whose session has ended.
    pub(super) fn replace_access(
        &self,
        user_ids: &[Uuid],
        is_session_active: impl Fn(Uuid) -> bool,
        roles: &[BuildingRole],
    ) {
        let mut registry = self.registry.lock();
        for user_id in user_ids {
            registry.remove_roles(*user_id);
            let Some(sockets) = registry.sockets_by_user.get_mut(user_id) else {
                continue;
            };
            for socket in sockets.extract_if(.., |socket| !is_session_active(socket.session_id)) {
                // With a full queue the transport closes instead, and the reconnection is refused.
                let _ = socket.sender.try_send(codec::DISCONNECT);
            }
        }
        registry.add_roles(roles);
    }
}

impl Registry {
    fn add_roles(&mut self, roles: &[BuildingRole]) {
        for entry in roles.iter().filter(|entry| self.sockets_by_user.contains_key(&entry.user_id))
        {
            self.roles_by_building
                .entry(entry.building_id)
                .or_default()
                .insert(entry.user_id, entry.role);
        }
    }

    fn remove_roles(&mut self, user_id: Uuid) {
        for roles in self.roles_by_building.values_mut() {
            roles.remove(&user_id);
        }
    }
}

fn enqueue_frame(sockets: Option<&mut Vec<Socket>>, frame: &Utf8Bytes) {
    if let Some(sockets) = sockets {
        sockets.retain(|socket| socket.sender.try_send(frame.clone()).is_ok());
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn connect_member(hub: &Hub, building_id: Uuid) -> mpsc::Receiver<Utf8Bytes> {
        let session = Session { id: Uuid::new_v4(), user_id: Uuid::new_v4() };
        hub.add_socket(
            Uuid::new_v4(),
            session,
            &[BuildingRole { user_id: session.user_id, building_id, role: Role::Tenant }],
        )
    }

    #[test]
    fn a_client_that_stops_reading_is_dropped_without_affecting_others() {
        let (hub, building_id) = (Hub::default(), Uuid::new_v4());
        let stalled = connect_member(&hub, building_id);
        let mut reading = connect_member(&hub, building_id);

        for _ in 0..OUTBOUND_QUEUE_CAPACITY * 2 {
            hub.send(building_id, &Audience::Members, &codec::PING);
            assert_eq!(reading.try_recv(), Ok(codec::PING));
        }

        assert!(stalled.is_closed());
    }
}
