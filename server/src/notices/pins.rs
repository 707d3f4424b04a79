//! The three pin slots of a building. Callers hold the building's lock.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const MAX_PINS: i32 = 3;

/// A notice that is already pinned keeps its position.
pub(super) async fn pin_notice(
    connection: &mut PgConnection,
    building_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE notices SET
             pin_slot = coalesce(pin_slot, free_slot),
             pinned_at = coalesce(pinned_at, clock_timestamp())
         FROM (
             SELECT generate_series(1, $3) AS free_slot
             EXCEPT SELECT pin_slot FROM notices
             WHERE building_id = $1 AND pin_slot IS NOT NULL AND id <> $2
             LIMIT 1
         ) AS slots
         WHERE id = $2
         RETURNING id",
        building_id,
        id,
        MAX_PINS,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::conflict(
            "pin_limit_reached",
            format!("Only {MAX_PINS} notices can be pinned. Unpin one first."),
            format!(
                "공지는 {MAX_PINS}개까지 고정할 수 있습니다. 다른 공지의 고정을 먼저 해제해 주세요."
            ),
        )
    })?;
    Ok(())
}

pub(super) async fn unpin_notice(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notices SET pin_slot = NULL, pinned_at = NULL WHERE id = $1 AND pin_slot IS NOT NULL",
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
