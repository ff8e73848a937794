//! Finds amounts that add up to another.

use rust_decimal::Decimal;

/// Past this many items, only the whole pool is tried.
const MAX_POOL_SIZE: usize = 12;
/// The more items a search may combine, the more often they add up by chance.
const MAX_SUBSET_SIZE: usize = 4;
/// No currency has more decimals.
const SCALE: u32 = 4;

/// Two or more of `pool` whose amounts add up to `target`: all of them, or else the fewest. All have `target`'s sign.
pub fn find_subset(pool: &[usize], get_amount: impl Fn(usize) -> Decimal, target: Decimal) -> Option<Vec<usize>> {
    if pool.len() < 2 {
        return None;
    }
    let target = to_integer(target);
    let items = pool.iter().map(|index| (*index, to_integer(get_amount(*index))));
    let mut items: Vec<(usize, i128)> = items.filter(|(_, amount)| *amount < target).collect();
    if items.iter().map(|(_, amount)| amount).sum::<i128>() == target {
        return Some(items.into_iter().map(|(index, _)| index).collect());
    }
    items.truncate(MAX_POOL_SIZE);
    (2..=MAX_SUBSET_SIZE).find_map(|size| find_combination(&items, size, target))
}

fn find_combination(items: &[(usize, i128)], size: usize, target: i128) -> Option<Vec<usize>> {
    if size == 0 {
        return (target == 0).then(Vec::new);
    }
    items.iter().enumerate().filter(|(_, (_, amount))| *amount <= target).find_map(|(position, (index, amount))| {
        let mut indexes = find_combination(&items[position + 1..], size - 1, target - amount)?;
        indexes.insert(0, *index);
        Some(indexes)
    })
}

fn to_integer(mut amount: Decimal) -> i128 {
    amount.rescale(SCALE);
    amount.mantissa().abs()
}
