//! Exact fractions and their rounding for display. No floating point decides a result.

use num_bigint::BigInt;
use num_rational::BigRational;
use num_traits::{One, ToPrimitive, Zero};
use rust_decimal::Decimal;

pub type Fraction = BigRational;

const AREA_SCALE: u32 = 4;
const PERCENT_SCALE: u32 = 1;

pub fn build_fraction(numerator: i32, denominator: i32) -> Fraction {
    Fraction::new(numerator.into(), denominator.into())
}

pub fn convert_decimal(value: Decimal) -> Fraction {
    Fraction::new(value.mantissa().into(), BigInt::from(10).pow(value.scale()))
}

/// Adds `terms` over a running common denominator and reduces once.
///
/// `Iterator::sum` reduces after every term, which takes seconds for thousands of distinct
/// share denominators.
pub fn sum_fractions<'a>(terms: impl IntoIterator<Item = &'a Fraction>) -> Fraction {
    let mut numerator = BigInt::zero();
    let mut denominator = BigInt::one();
    for term in terms {
        let remainder = &denominator % term.denom();
        if !remainder.is_zero() {
            let (_, missing_factor) = Fraction::new(remainder, term.denom().clone()).into_raw();
            numerator *= &missing_factor;
            denominator *= &missing_factor;
        }
        numerator += term.numer() * (&denominator / term.denom());
    }
    Fraction::new(numerator, denominator)
}

/// Returns `part / whole` in percent, rounded half up to one decimal; 0 when `whole` is 0.
pub fn round_percent(part: &Fraction, whole: &Fraction) -> Decimal {
    if whole.is_zero() {
        return Decimal::ZERO;
    }
    round_half_up(&(part / whole * BigInt::from(100)), PERCENT_SCALE)
}

/// Rounds `area` half up to the register's four decimals.
pub fn round_area(area: &Fraction) -> Decimal {
    round_half_up(area, AREA_SCALE)
}

/// Returns the smallest area that the register can express, 0.0001 m².
pub fn get_area_step() -> Fraction {
    convert_decimal(Decimal::new(1, AREA_SCALE))
}

fn round_half_up(value: &Fraction, scale: u32) -> Decimal {
    let mantissa = (value * BigInt::from(10).pow(scale))
        .round()
        .to_integer()
        .to_i128()
        .expect("a sum of numeric(12,4) areas fits in i128");
    Decimal::from_i128_with_scale(mantissa, scale).normalize()
}
