//! Reads and writes a whole register in a fixed number of statements.

use std::collections::{HashMap, HashSet};

use sqlx::PgConnection;
use uuid::Uuid;

use super::plan::{ImportPlan, OwnershipState, StoredRegister, UnitState};
use crate::register::{
    ownerships::{OwnershipRow, replace_rows},
    share::Share,
};

/// Joins the three tables in memory, because the planner has no statistics for a new building.
pub async fn load_register(
    connection: &mut PgConnection,
    building_id: Uuid,
) -> sqlx::Result<StoredRegister> {
    let owners = sqlx::query!(
        "SELECT id, name, membership_id FROM owners WHERE building_id = $1",
        building_id
    )
    .fetch_all(&mut *connection)
    .await?;
    let names_by_id: HashMap<Uuid, &str> =
        owners.iter().map(|owner| (owner.id, owner.name.as_str())).collect();

    let ownerships = sqlx::query!(
        "SELECT unit_id, owner_id, share_numerator, share_denominator FROM ownerships WHERE building_id = $1 ORDER BY owner_id",
        building_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut ownerships_by_unit: HashMap<Uuid, Vec<OwnershipState>> = HashMap::new();
    for row in ownerships {
        ownerships_by_unit.entry(row.unit_id).or_default().push(OwnershipState {
            owner_id: row.owner_id,
            name: names_by_id[&row.owner_id].to_owned(),
            share: Share { numerator: row.share_numerator, denominator: row.share_denominator },
        });
    }

    let units = sqlx::query!("SELECT id, nullif(wing, '') AS wing, number, floor, exclusive_area FROM units WHERE building_id = $1", building_id)
        .map(|row| UnitState {
            id: row.id,
            wing: row.wing,
            number: row.number,
            floor: row.floor,
            exclusive_area: row.exclusive_area,
            ownerships: ownerships_by_unit.remove(&row.id).unwrap_or_default(),
        })
        .fetch_all(connection)
        .await?;
    let linked_owner_ids =
        owners.iter().filter(|owner| owner.membership_id.is_some()).map(|owner| owner.id).collect();
    Ok(StoredRegister { units, linked_owner_ids })
}

pub async fn apply_plan(
    connection: &mut PgConnection,
    building_id: Uuid,
    plan: &ImportPlan<'_>,
    register: &StoredRegister,
) -> sqlx::Result<()> {
    let units: Vec<&UnitState> = plan
        .units
        .iter()
        .filter(|unit| unit.has_changed_details())
        .map(|unit| &unit.after)
        .collect();
    upsert_units(connection, building_id, &units).await?;

    let units: Vec<&UnitState> = plan
        .units
        .iter()
        .filter(|unit| unit.has_changed_ownerships())
        .map(|unit| &unit.after)
        .collect();
    insert_new_owners(connection, building_id, &units, register).await?;
    let unit_ids: Vec<Uuid> = units.iter().map(|unit| unit.id).collect();
    let rows: Vec<OwnershipRow> = units
        .iter()
        .flat_map(|unit| {
            unit.ownerships.iter().map(|ownership| OwnershipRow {
                unit_id: unit.id,
                owner_id: ownership.owner_id,
                share: ownership.share,
            })
        })
        .collect();
    replace_rows(connection, building_id, &unit_ids, &rows).await
}

async fn upsert_units(
    connection: &mut PgConnection,
    building_id: Uuid,
    units: &[&UnitState],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO units (building_id, id, wing, number, floor, exclusive_area)
         SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::text[], $5::integer[], $6::numeric[])
         ON CONFLICT (id) DO UPDATE SET floor = excluded.floor, exclusive_area = excluded.exclusive_area",
        building_id,
        &units.iter().map(|unit| unit.id).collect::<Vec<_>>(),
        &units.iter().map(|unit| unit.wing.clone().unwrap_or_default()).collect::<Vec<_>>(),
        &units.iter().map(|unit| unit.number.clone()).collect::<Vec<_>>(),
        &units.iter().map(|unit| unit.floor).collect::<Vec<_>>(),
        &units.iter().map(|unit| unit.exclusive_area).collect::<Vec<_>>(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_new_owners(
    connection: &mut PgConnection,
    building_id: Uuid,
    units: &[&UnitState],
    register: &StoredRegister,
) -> sqlx::Result<()> {
    let mut known_ids: HashSet<Uuid> = register
        .units
        .iter()
        .flat_map(|unit| &unit.ownerships)
        .map(|ownership| ownership.owner_id)
        .collect();
    let (ids, names): (Vec<Uuid>, Vec<String>) = units
        .iter()
        .flat_map(|unit| &unit.ownerships)
        .filter(|ownership| known_ids.insert(ownership.owner_id))
        .map(|ownership| (ownership.owner_id, ownership.name.clone()))
        .unzip();
    sqlx::query!("INSERT INTO owners (building_id, id, name) SELECT $1, * FROM unnest($2::uuid[], $3::text[])", building_id, &ids, &names)
        .execute(connection)
        .await?;
    Ok(())
}
