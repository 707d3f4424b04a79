//! Limits that the unit editor and the file import both enforce.

use rust_decimal::Decimal;

pub const MAX_OWNER_NAME_LENGTH: usize = 100;
pub const MAX_OWNERS_PER_UNIT: usize = 100;
pub const AREA_SCALE: u32 = 4;
const MAX_AREA: i64 = 1_000_000;

/// Basements are negative, and there is no floor 0.
pub fn is_valid_floor(floor: i32) -> bool {
    floor != 0 && (-20..=200).contains(&floor)
}

pub fn is_valid_area(area: Decimal) -> bool {
    area > Decimal::ZERO && area < Decimal::from(MAX_AREA) && area.normalize().scale() <= AREA_SCALE
}
