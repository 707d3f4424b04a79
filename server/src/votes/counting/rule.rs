//! Majorities required by the Act on Ownership and Management of Condominium Buildings
//! (집합건물법), in the text in force from 2023-09-29.

use num_traits::{One, Zero};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::exact::{Fraction, build_fraction};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "resolution_rule", rename_all = "camelCase")]
pub enum ResolutionRule {
    Ordinary,
    CommonAreaChange,
    Bylaws,
    WithoutMeeting,
    Reconstruction,
}

/// The share of all owners, and of all area, that must vote For.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequiredMajority {
    pub numerator: i32,
    pub denominator: i32,
    /// True for "more than", false for "at least".
    pub is_strict: bool,
}

impl ResolutionRule {
    pub fn get_required_majority(self) -> RequiredMajority {
        let (numerator, denominator, is_strict) = match self {
            Self::Ordinary => (1, 2, true),
            Self::CommonAreaChange => (2, 3, false),
            Self::Bylaws | Self::WithoutMeeting => (3, 4, false),
            Self::Reconstruction => (4, 5, false),
        };
        RequiredMajority { numerator, denominator, is_strict }
    }
}

impl RequiredMajority {
    pub fn to_fraction(self) -> Fraction {
        build_fraction(self.numerator, self.denominator)
    }

    /// Returns the smallest multiple of `step` that, added to `achieved`, reaches this majority
    /// of `total`. It is zero exactly when the majority is reached.
    pub fn compute_shortfall(
        self,
        achieved: &Fraction,
        total: &Fraction,
        step: &Fraction,
    ) -> Fraction {
        let missing_steps = (total * self.to_fraction() - achieved) / step;
        let step_count = if self.is_strict {
            missing_steps.floor() + Fraction::one()
        } else {
            missing_steps.ceil()
        };
        step_count.max(Fraction::zero()) * step
    }
}
