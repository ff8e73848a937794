//! Budget amounts by account, translated like actual income and expenses.

use ledgerspan_books::fx;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    fx::RateTable,
    translation::{Movement, Translator},
};
use ledgerspan_financials::statements::{Line, index_accounts};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;

use super::facts::Fact;

pub struct Budget<'a> {
    scope: &'a ReportScope,
    /// For each of `scope.entities`, its cells keyed by line index and by whether the consolidation eliminates them.
    movements: Vec<Vec<Movement<(usize, bool)>>>,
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
        let cells = sqlx::query!(
            r#"SELECT cell.entity_id, cell.account_id, cell.month, cell.amount, account.is_intercompany
               FROM budget_cells cell JOIN accounts account ON account.id = cell.account_id
               WHERE cell.entity_id = ANY($1) AND cell.month BETWEEN $2 AND $3"#,
            &scope.list_entity_ids(),
            range.from,
            range.to,
        )
        .fetch_all(tx.db())
        .await?;
        let mut movements = Vec::new();
        for entity in &scope.entities {
            let entity_cells = cells.iter().filter(|cell| cell.entity_id == entity.id);
            movements.push(Vec::from_iter(entity_cells.filter_map(|cell| {
                let line_index = *line_indexes.get(&cell.account_id)?;
                let account_type = lines[line_index].account_type;
                let is_intercompany = cell.is_intercompany && scope.entities.len() > 1;
                Some(Movement {
                    key: (line_index, is_intercompany),
                    account_type,
                    date: cell.month,
                    amount: account_type.to_normal_balance(cell.amount),
                    is_intercompany,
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
            let amounts = translator.translate_income(entity.base_currency, movements, range)?;
            for ((line_index, is_eliminated), amount) in amounts {
                facts.push(Fact::new(line_index, Some(entity.id), amount));
                facts.extend(is_eliminated.then(|| Fact::new(line_index, None, -amount)));
            }
        }
        Ok(facts)
    }
}
