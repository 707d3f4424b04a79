//! Exact ownership shares.

use num_rational::BigRational;
use num_traits::{One, ToPrimitive, Zero};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A fraction of a unit, greater than 0 and at most 1.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
pub struct Share {
    pub numerator: i32,
    pub denominator: i32,
}

impl Share {
    pub const WHOLE: Self = Self { numerator: 1, denominator: 1 };

    /// Returns `None` if `ratio` is outside (0, 1] or its lowest terms do not fit in `i32`.
    pub fn from_ratio(ratio: &BigRational) -> Option<Self> {
        if *ratio <= BigRational::zero() || *ratio > BigRational::one() {
            return None;
        }
        Some(Self { numerator: ratio.numer().to_i32()?, denominator: ratio.denom().to_i32()? })
    }

    /// Validates a share from a client and returns it in lowest terms.
    pub fn reduce(self) -> Option<Self> {
        if self.denominator <= 0 {
            return None;
        }
        Self::from_ratio(&self.to_ratio())
    }

    fn to_ratio(self) -> BigRational {
        BigRational::new(self.numerator.into(), self.denominator.into())
    }
}

/// Whether reduced `shares` add up to more than one unit.
pub fn exceeds_whole(shares: impl IntoIterator<Item = Share>) -> bool {
    shares.into_iter().map(Share::to_ratio).sum::<BigRational>() > BigRational::one()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_share(numerator: i32, denominator: i32) -> Share {
        Share { numerator, denominator }
    }

    #[test]
    fn share_is_reduced_to_lowest_terms() {
        assert_eq!(create_share(50, 100).reduce(), Some(create_share(1, 2)));
    }

    #[test]
    fn share_outside_the_unit_interval_is_invalid() {
        for (numerator, denominator) in [(0, 1), (3, 2), (1, 0), (-1, 2), (-1, -2)] {
            assert_eq!(create_share(numerator, denominator).reduce(), None);
        }
    }

    #[test]
    fn three_thirds_do_not_exceed_the_whole() {
        assert!(!exceeds_whole([create_share(1, 3); 3]));
    }

    #[test]
    fn smallest_excess_is_detected() {
        assert!(exceeds_whole([Share::WHOLE, create_share(1, i32::MAX)]));
    }
}
