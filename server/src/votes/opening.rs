//! Opening a vote, which freezes its electorate.

use std::collections::HashSet;

use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    counting::electorate::{
        Elector, RegisteredShare, RegisteredUnit, Standing, build_area_electorate,
        build_resolution_electorate, compute_denominators,
    },
    model::VoteKind,
    notifications,
};
use crate::{
    audit::{AuditAction, AuditEntry},
    auth::Manager,
    error::{ApiError, ApiResult},
    jobs::{self, Job},
};

/// Opens the draft `vote_id`, which the caller's transaction has locked.
pub async fn open_vote(
    connection: &mut PgConnection,
    manager: &Manager,
    vote_id: Uuid,
) -> ApiResult<()> {
    let vote = sqlx::query!(
        r#"SELECT kind AS "kind: VoteKind", title, deadline FROM votes WHERE id = $1 AND deadline > clock_timestamp()"#,
        vote_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::invalid("deadline_passed", "Choose a time in the future.", "현재 이후의 시각을 선택해 주세요.").on_field("deadline"))?;
    let exclusions = sqlx::query!(
        r#"SELECT owner_id, name, reason, EXISTS (SELECT FROM ownerships WHERE owner_id = owners.id) AS "has_unit!"
           FROM vote_exclusions JOIN owners ON owners.id = owner_id WHERE vote_id = $1"#,
        vote_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    // After a sale or an import, the interested person can hold the area under another record.
    if let Some(exclusion) = exclusions.iter().find(|exclusion| !exclusion.has_unit) {
        let name = &exclusion.name;
        return Err(ApiError::conflict(
            "excluded_owner_has_no_unit",
            format!("{name} no longer holds a unit under this record. Check the excluded owners."),
            format!("{name} 님의 명부 기록에 호실이 없습니다. 제외할 소유자를 다시 확인해 주세요."),
        ));
    }

    let excluded_owner_ids = exclusions.iter().map(|exclusion| exclusion.owner_id).collect();
    let electors =
        build_electorate(connection, manager.building_id, vote.kind, &excluded_owner_ids).await?;
    insert_electors(connection, manager.building_id, vote_id, &electors).await?;
    let denominators = compute_denominators(&electors);
    sqlx::query!(
        "UPDATE votes SET status = 'open', opened_at = now(), total_area_numerator = $2::text::numeric,
             total_area_denominator = $3::text::numeric, owner_count = $4, voter_count = $5
         WHERE id = $1",
        vote_id,
        denominators.total_area.numer().to_string(),
        denominators.total_area.denom().to_string(),
        denominators.owner_count,
        denominators.voter_count,
    )
    .execute(&mut *connection)
    .await?;

    for exclusion in &exclusions {
        let details = json!({ "voteTitle": vote.title, "reason": exclusion.reason });
        AuditEntry { details, ..AuditEntry::new(AuditAction::OwnerExcluded, &exclusion.name) }
            .record(connection, manager)
            .await?;
    }
    AuditEntry::new(AuditAction::VoteOpened, &vote.title).record(connection, manager).await?;
    jobs::schedule(
        connection,
        Job::CloseVote { building_id: manager.building_id, vote_id },
        vote.deadline,
    )
    .await?;
    Ok(notifications::announce_opening(connection, manager, vote_id).await?)
}

/// Builds the electorate that a vote of `kind` would have if it opened now.
pub async fn build_electorate(
    connection: &mut PgConnection,
    building_id: Uuid,
    kind: VoteKind,
    excluded_owner_ids: &HashSet<Uuid>,
) -> sqlx::Result<Vec<Elector>> {
    let units = load_register(connection, building_id).await?;
    Ok(match kind {
        VoteKind::Area => build_area_electorate(&units),
        VoteKind::Resolution => build_resolution_electorate(&units, excluded_owner_ids),
    })
}

/// Reads the register in one statement, so that a concurrent sale is seen whole or not at all.
async fn load_register(
    connection: &mut PgConnection,
    building_id: Uuid,
) -> sqlx::Result<Vec<RegisteredUnit>> {
    let rows = sqlx::query!(
        r#"SELECT id, concat_ws(' ', nullif(wing, ''), number) AS "label!", exclusive_area, representative_owner_id, (
               SELECT coalesce(json_agg(share ORDER BY owner_name, owner_id), '[]') FROM (
                   SELECT owner_id, name AS owner_name, share_numerator AS numerator, share_denominator AS denominator
                   FROM ownerships JOIN owners ON owners.id = owner_id WHERE unit_id = units.id
               ) AS share
           ) AS "shares!: sqlx::types::Json<Vec<RegisteredShare>>"
           FROM units WHERE building_id = $1 ORDER BY wing, floor, length(number), number"#,
        building_id,
    )
    .fetch_all(connection)
    .await?;
    let units = rows.into_iter().map(|row| RegisteredUnit {
        id: row.id,
        label: row.label,
        exclusive_area: row.exclusive_area,
        representative_owner_id: row.representative_owner_id,
        shares: row.shares.0,
    });
    Ok(units.collect())
}

async fn insert_electors(
    connection: &mut PgConnection,
    building_id: Uuid,
    vote_id: Uuid,
    electors: &[Elector],
) -> sqlx::Result<()> {
    fn collect_column<T>(electors: &[Elector], get_value: fn(&Elector) -> T) -> Vec<T> {
        electors.iter().map(get_value).collect()
    }
    sqlx::query!(
        "INSERT INTO electors (building_id, vote_id, owner_id, name, standing, weight_numerator, weight_denominator,
             owner_count, holdings, position)
         SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::elector_standing[], $6::text[]::numeric[],
             $7::text[]::numeric[], $8::integer[], $9::jsonb[]) WITH ORDINALITY",
        building_id,
        vote_id,
        &collect_column(electors, |elector| elector.owner_id) as &[Option<Uuid>],
        &collect_column(electors, |elector| elector.name.clone()),
        &collect_column(electors, |elector| elector.standing) as &[Standing],
        &collect_column(electors, |elector| elector.weight.numer().to_string()),
        &collect_column(electors, |elector| elector.weight.denom().to_string()),
        &collect_column(electors, |elector| elector.owner_count),
        &collect_column(electors, |elector| json!(elector.holdings)),
    )
    .execute(connection)
    .await?;
    Ok(())
}
