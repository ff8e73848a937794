//! Turns a formula's text into an `Expression`, by recursive descent.

use std::{iter::Peekable, vec};

use rust_decimal::Decimal;

use super::{Expression, FormulaError, Operator};

/// It also bounds the depth of the recursion.
const MAX_LENGTH: usize = 500;

/// `find_row` gives the index of the row with a name.
pub fn parse_formula(text: &str, find_row: impl Fn(&str) -> Option<usize>) -> Result<Expression, FormulaError> {
    if text.trim().is_empty() {
        return Err(FormulaError::Empty);
    }
    if text.chars().count() > MAX_LENGTH {
        return Err(FormulaError::TooLong(MAX_LENGTH));
    }
    let characters: Vec<(usize, char)> = (1..).zip(text.chars()).collect();
    let mut parser = Parser { characters: characters.into_iter().peekable(), find_row: &find_row };
    let expression = parser.parse_sum()?;
    match parser.peek_symbol() {
        None => Ok(expression),
        Some((position, ')')) => Err(FormulaError::Unopened(position)),
        Some((position, symbol)) => Err(describe_extra_symbol(position, symbol)),
    }
}

struct Parser<'a> {
    /// Each with its position.
    characters: Peekable<vec::IntoIter<(usize, char)>>,
    find_row: &'a dyn Fn(&str) -> Option<usize>,
}

impl Parser<'_> {
    fn parse_sum(&mut self) -> Result<Expression, FormulaError> {
        let mut expression = self.parse_product()?;
        while let Some(operator) = self.take_operator([Operator::Add, Operator::Subtract]) {
            expression = expression.combine(operator, self.parse_product()?);
        }
        Ok(expression)
    }

    fn parse_product(&mut self) -> Result<Expression, FormulaError> {
        let mut expression = self.parse_operand()?;
        while let Some(operator) = self.take_operator([Operator::Multiply, Operator::Divide]) {
            expression = expression.combine(operator, self.parse_operand()?);
        }
        Ok(expression)
    }

    fn parse_operand(&mut self) -> Result<Expression, FormulaError> {
        if let Some(sign) = self.take_operator([Operator::Add, Operator::Subtract]) {
            return Ok(Expression::Number(Decimal::ZERO).combine(sign, self.parse_operand()?));
        }
        let (position, symbol) = self.peek_symbol().ok_or(FormulaError::UnexpectedEnd)?;
        match symbol {
            '(' => self.parse_group(position),
            '[' => self.parse_reference(position),
            '0'..='9' | '.' => {
                let text = self.take_text(|character| character.is_ascii_digit() || ".,".contains(character));
                Decimal::from_str_exact(&text).map(Expression::Number).map_err(|_| FormulaError::InvalidNumber(text))
            }
            _ if symbol.is_alphabetic() => {
                let name = self.take_text(|character| character.is_alphanumeric() || character == ' ');
                Err(FormulaError::BareName(name.trim_end().to_owned()))
            }
            _ if symbol == ')' || find_operator(symbol).is_some() => {
                Err(FormulaError::MissingOperand { symbol, position })
            }
            _ => Err(FormulaError::UnknownSymbol { symbol, position }),
        }
    }

    fn parse_group(&mut self, position: usize) -> Result<Expression, FormulaError> {
        self.characters.next();
        let expression = self.parse_sum()?;
        match self.characters.next() {
            Some((_, ')')) => Ok(expression),
            Some((position, symbol)) => Err(describe_extra_symbol(position, symbol)),
            None => Err(FormulaError::Unclosed { symbol: '(', position }),
        }
    }

    fn parse_reference(&mut self, position: usize) -> Result<Expression, FormulaError> {
        self.characters.next();
        let text = self.take_text(|character| !"[]".contains(character));
        self.characters
            .next_if(|(_, symbol)| *symbol == ']')
            .ok_or(FormulaError::Unclosed { symbol: '[', position })?;
        let name = text.trim();
        (self.find_row)(name).map(Expression::Row).ok_or_else(|| FormulaError::UnknownRow(name.to_owned()))
    }

    /// Skips white space.
    fn peek_symbol(&mut self) -> Option<(usize, char)> {
        self.take_text(char::is_whitespace);
        self.characters.peek().copied()
    }

    fn take_operator(&mut self, accepted: [Operator; 2]) -> Option<Operator> {
        let operator = find_operator(self.peek_symbol()?.1).filter(|operator| accepted.contains(operator))?;
        self.characters.next();
        Some(operator)
    }

    fn take_text(&mut self, is_accepted: impl Fn(char) -> bool) -> String {
        let accepted = std::iter::from_fn(|| self.characters.next_if(|(_, character)| is_accepted(*character)));
        accepted.map(|(_, character)| character).collect()
    }
}

/// A phone's keyboard and pasted text have the typographic signs too.
fn find_operator(symbol: char) -> Option<Operator> {
    match symbol {
        '+' => Some(Operator::Add),
        '-' | '−' | '–' => Some(Operator::Subtract),
        '*' | '×' => Some(Operator::Multiply),
        '/' | '÷' => Some(Operator::Divide),
        _ => None,
    }
}

/// The fault of a symbol that follows a complete expression.
fn describe_extra_symbol(position: usize, symbol: char) -> FormulaError {
    if symbol.is_alphanumeric() || "([".contains(symbol) {
        FormulaError::MissingOperator(position)
    } else {
        FormulaError::UnknownSymbol { symbol, position }
    }
}
