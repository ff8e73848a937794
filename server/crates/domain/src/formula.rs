//! The formulas of custom reports: arithmetic over other rows, as in `([Revenue] - [Costs]) / [Revenue]`.

mod parser;

use rust_decimal::Decimal;

pub use parser::parse_formula;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Operator {
    Add,
    Subtract,
    Multiply,
    Divide,
}

#[derive(Clone, Debug, PartialEq)]
pub enum Expression {
    Number(Decimal),
    /// The value of the row with this index.
    Row(usize),
    Binary(Operator, Box<Expression>, Box<Expression>),
}

/// Shown to the formula's author. A position counts characters from 1.
#[derive(Debug, PartialEq, thiserror::Error)]
pub enum FormulaError {
    #[error("Enter a formula, such as [Revenue] - [Costs].")]
    Empty,
    #[error("Use at most {0} characters.")]
    TooLong(usize),
    #[error("No row with figures is named “{0}”.")]
    UnknownRow(String),
    #[error("Put a row's name in square brackets: [{0}].")]
    BareName(String),
    #[error("The “{symbol}” at position {position} is never closed.")]
    Unclosed { symbol: char, position: usize },
    #[error("The “)” at position {0} closes nothing.")]
    Unopened(usize),
    #[error("“{symbol}” at position {position} can't be used. Use + - * / and parentheses.")]
    UnknownSymbol { symbol: char, position: usize },
    #[error("“{0}” is not a number. Write one like 1250.5.")]
    InvalidNumber(String),
    #[error("A row or a number is missing before “{symbol}” at position {position}.")]
    MissingOperand { symbol: char, position: usize },
    #[error("A row or a number is missing at the end.")]
    UnexpectedEnd,
    #[error("One of + - * / is missing at position {0}.")]
    MissingOperator(usize),
}

/// A larger result is left out, so that differences and percentages of results cannot overflow.
const MAX_RESULT: i64 = 1_000_000_000_000_000_000;

impl Expression {
    pub fn combine(self, operator: Operator, right: Self) -> Self {
        Self::Binary(operator, Box::new(self), Box::new(right))
    }

    /// `row_values` is by row index. Returns `None` after a row without a value, a division by zero or an overflow.
    pub fn evaluate(&self, row_values: &[Option<Decimal>]) -> Option<Decimal> {
        let result = match self {
            Self::Number(number) => *number,
            Self::Row(index) => row_values[*index]?,
            Self::Binary(operator, left, right) => {
                let (left, right) = (left.evaluate(row_values)?, right.evaluate(row_values)?);
                match operator {
                    Operator::Add => left.checked_add(right),
                    Operator::Subtract => left.checked_sub(right),
                    Operator::Multiply => left.checked_mul(right),
                    Operator::Divide => left.checked_div(right),
                }?
            }
        };
        (result.abs() <= Decimal::from(MAX_RESULT)).then_some(result)
    }

    fn list_row_indexes(&self) -> Vec<usize> {
        match self {
            Self::Number(_) => Vec::new(),
            Self::Row(index) => vec![*index],
            Self::Binary(_, left, right) => [left.list_row_indexes(), right.list_row_indexes()].concat(),
        }
    }
}

/// Row indexes, each of which uses the next. The last equals the first.
#[derive(Debug, PartialEq)]
pub struct Cycle(pub Vec<usize>);

/// Every row index, each after those that its expression uses. `expressions` is by row index.
pub fn sort_by_dependency(expressions: &[Option<&Expression>]) -> Result<Vec<usize>, Cycle> {
    let mut order = Vec::new();
    (0..expressions.len()).try_for_each(|index| visit_row(expressions, index, &mut Vec::new(), &mut order))?;
    Ok(order)
}

fn visit_row(
    expressions: &[Option<&Expression>],
    index: usize,
    path: &mut Vec<usize>,
    order: &mut Vec<usize>,
) -> Result<(), Cycle> {
    if order.contains(&index) {
        return Ok(());
    }
    if let Some(start) = path.iter().position(|visited| *visited == index) {
        return Err(Cycle([&path[start..], &[index]].concat()));
    }
    path.push(index);
    for dependency in expressions[index].map(Expression::list_row_indexes).unwrap_or_default() {
        visit_row(expressions, dependency, path, order)?;
    }
    path.pop();
    order.push(index);
    Ok(())
}

#[cfg(test)]
mod tests;
