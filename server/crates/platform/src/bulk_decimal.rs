//! Decoding `numeric` values in queries that return thousands of them.

use rust_decimal::Decimal;
use sqlx::{
    Decode, Postgres, Type,
    error::BoxDynError,
    postgres::{PgHasArrayType, PgTypeInfo, PgValueFormat, PgValueRef},
};

const DIGIT_BASE: i128 = 10_000;
const POSITIVE_SIGN: i16 = 0;
const NEGATIVE_SIGN: i16 = 0x4000;

/// Decodes to the same value as `Decimal`, with integer arithmetic. SQLx computes a `Decimal` power for each digit.
#[derive(Clone, Copy, Debug)]
pub struct BulkDecimal(pub Decimal);

impl Type<Postgres> for BulkDecimal {
    fn type_info() -> PgTypeInfo {
        <Decimal as Type<Postgres>>::type_info()
    }
}

impl PgHasArrayType for BulkDecimal {
    fn array_type_info() -> PgTypeInfo {
        Decimal::array_type_info()
    }
}

impl Decode<'_, Postgres> for BulkDecimal {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        if value.format() == PgValueFormat::Binary
            && let Some(decimal) = parse_numeric(value.as_bytes()?)
        {
            return Ok(Self(decimal));
        }
        <Decimal as Decode<Postgres>>::decode(value).map(Self)
    }
}

/// PostgreSQL sends 16-bit words: the digit count, the power of the first digit, the sign, the decimal count, and the
/// digits in base 10,000. Returns `None` for NaN, infinity and a value that `Decimal` cannot hold exactly.
fn parse_numeric(bytes: &[u8]) -> Option<Decimal> {
    let mut words = bytes.as_chunks::<2>().0.iter().map(|word| i16::from_be_bytes(*word));
    let (digit_count, weight, sign, scale) = (words.next()?, words.next()?, words.next()?, words.next()?);
    let sign_factor = match sign {
        POSITIVE_SIGN => 1,
        NEGATIVE_SIGN => -1,
        _ => return None,
    };
    if digit_count == 0 {
        return Some(Decimal::ZERO);
    }
    let digits = words.try_fold(0i128, |total, digit| total.checked_mul(DIGIT_BASE)?.checked_add(digit.into()))?;
    let exponent = 4 * (i32::from(weight) + 1 - i32::from(digit_count)) + i32::from(scale);
    let factor = 10i128.checked_pow(exponent.unsigned_abs())?;
    let mantissa = if exponent < 0 { digits / factor } else { digits.checked_mul(factor)? };
    Decimal::try_from_i128_with_scale(sign_factor * mantissa, scale.try_into().ok()?).ok()
}
