//! The ways in which a table tells money in from money out.

use rust_decimal::Decimal;

use crate::parsing::text::{fold_typography, normalize_keyword};

const MONEY_IN_WORDS: &str = "c,cr,crdt,credit,credito,deposit,in,money in,paid in,income,h,haben,gutschrift,eingang,\
                              haber,abono,ingreso,b,bij";
const MONEY_OUT_WORDS: &str = "d,dr,db,dbit,debit,debito,debet,withdrawal,out,money out,paid out,expense,s,soll,\
                               lastschrift,belastung,ausgang,debe,cargo,gasto,af";

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Direction {
    In,
    Out,
}

/// Reads an indicator such as `CR`, `Soll` or `Af`, which is from the bank's side: a credit is money in.
pub fn parse_direction(text: &str) -> Option<Direction> {
    let keyword = normalize_keyword(text);
    let is_listed = |words: &str| words.split(',').any(|word| word == keyword);
    match fold_typography(text).trim() {
        "+" => Some(Direction::In),
        "-" => Some(Direction::Out),
        _ if is_listed(MONEY_IN_WORDS) => Some(Direction::In),
        _ if is_listed(MONEY_OUT_WORDS) => Some(Direction::Out),
        _ => None,
    }
}

/// The sign that a debit or credit column usually has: 1, or -1 when most of its amounts are negative. An amount with
/// the other sign is a reversal.
pub fn find_column_sign(amounts: impl Iterator<Item = Decimal>) -> Decimal {
    let signs = amounts.filter(|amount| !amount.is_zero()).map(|amount| if amount.is_sign_negative() { -1 } else { 1 });
    if signs.sum::<i64>() < 0 { Decimal::NEGATIVE_ONE } else { Decimal::ONE }
}
