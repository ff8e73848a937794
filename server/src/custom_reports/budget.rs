//! Budget amounts by account, translated like actual income and expenses.

use ledgerspan_domain::{
    calendar::{DateRange, Month},
    fx::RateTable,
    translation::{Movement, Translator},
};

use super::facts::Fact;
use crate::{
    budgets::load_cells,
    error::ApiResult,
    fx,
    report::ReportScope,
    statements::{Line, index_accounts},
    transaction::ReadTransaction,
};

pub struct Budget<'a> {
    scope: &'a ReportScope,
    /// For each of `scope.entities`, its cells keyed by line index.
    movements: Vec<Vec<Movement<usize>>>,
    rate_table: RateTable,
}

/// A budget is by month, so a month that `range` touches counts in full.
pub fn widen_to_months(range: DateRange) -> DateRange {
    DateRange { from: Month::containing(range.from).first_day(), to: Month::containing(range.to).last_day() }
}

impl<'a> Budget<'a> {
    /// `range` is whole months.
    pub async fn load(
        tx: &mut ReadTransaction,
        scope: &'a ReportScope,
        lines: &[Line],
        range: DateRange,
    ) -> ApiResult<Self> {
        let line_indexes = index_accounts(lines);
        let mut movements = Vec::new();
        for entity in &scope.entities {
            let cells = load_cells(tx, entity.id, range).await?.into_iter();
            movements.push(Vec::from_iter(cells.filter_map(|((account_id, month), amount)| {
                let key = *line_indexes.get(&account_id)?;
                let account_type = lines[key].account_type;
                Some(Movement {
                    key,
                    account_type,
                    date: month.first_day(),
                    amount: account_type.to_normal_balance(amount),
                    is_intercompany: false,
                })
            })));
        }
        let currencies: Vec<_> =
            scope.entities.iter().map(|entity| entity.base_currency).chain([scope.currency]).collect();
        Ok(Self { scope, movements, rate_table: fx::load_rate_table(tx, &currencies, range).await? })
    }

    pub fn list_facts(&self, range: DateRange) -> ApiResult<Vec<Fact>> {
        let mut translator = Translator::new(&self.rate_table, self.scope.currency);
        let mut facts = Vec::new();
        for (entity, movements) in self.scope.entities.iter().zip(&self.movements) {
            let amounts = translator.translate_income(entity.base_currency, movements, range)?.into_iter();
            facts.extend(amounts.map(|(line_index, amount)| Fact::new(line_index, Some(entity.id), amount)));
        }
        Ok(facts)
    }
}
