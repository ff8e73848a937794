use crate::imports::table::{Field, ValueType::*};

pub const DATE: Field = Field::new("date", "Date", Date, "The day that the bank booked the line.").with_synonyms(
    "booking date, posting date, posted date, post date, date posted, completed date, date completed, buchungstag, \
     buchungsdatum, buchung, date de comptabilisation, date comptable, fecha contable, boekdatum, boekingsdatum, date, \
     transaction date, trans date, txn date, datum, date operation, date d operation, date de l operation, dateop, \
     fecha, fecha operacion, fecha de operacion, fecha de la operacion, f operacion, transactiedatum, value date, \
     effective date, wertstellung, valuta datum, date de valeur, date valeur, fecha valor, f valor, rentedatum",
);
pub const AMOUNT: Field = Field::new("amount", "Amount", Amount, "Money in is positive, and money out negative.")
    .with_synonyms(
        "net, net amount, amount, transaction amount, value, betrag, betrag in, umsatz, umsatz in, montant, \
         montant en, montant euros, importe, monto, cantidad, bedrag, transactiebedrag",
    );
pub const DEBIT: Field = Field::new("debit", "Money out", Amount, "With Money in, instead of Amount.").with_synonyms(
    "debits, debit amount, amount debit, dr, withdrawal, withdrawals, withdrawal amount, withdrawal amt, money out, \
     paid out, out, outflow, soll, belastung, ausgang, debit euros, cargo, cargos, debe, debito, retiros, debet, af",
);
pub const CREDIT: Field = Field::new("credit", "Money in", Amount, "With Money out, instead of Amount.").with_synonyms(
    "credits, credit amount, amount credit, cr, deposit, deposits, deposit amount, deposit amt, money in, paid in, in, \
     inflow, haben, gutschrift, eingang, credit euros, abono, abonos, haber, credito, ingresos, depositos, bij",
);
pub const INDICATOR: Field =
    Field::new("indicator", "Debit or credit mark", Text, "For amounts without a sign, such as DR and CR.")
        .with_synonyms(
            "debit credit, credit debit, credit debit indicator, debit credit indicator, dr cr, cr dr, d c, c d, \
         soll haben, s h, soll haben kennzeichen, sens, debe haber, d h, af bij, bij af, debet credit",
        );
pub const DESCRIPTION: Field = Field::new("description", "Description", Text, "What the bank says about the line.")
    .with_synonyms(
        "transaction description, transaction details, narrative, narration, details, particulars, memo, \
         payment reference, verwendungszweck, vorgang verwendungszweck, buchungstext, beschreibung, libelle, \
         libelle operation, libelle de l operation, intitule, concepto, descripcion, detalle, omschrijving, \
         omschrijving 1, mededelingen, mededeling, text, remarks, transaction",
    );
pub const PAYEE: Field = Field::new("payee", "Payee or payer", Text, "It is put before the description.")
    .with_synonyms(
        "payee name, counterparty name, name, counterparty, merchant, beneficiary, beguenstigter zahlungspflichtiger, \
     begunstigter zahlungspflichtiger, auftraggeber empfanger, auftraggeber begunstigter, name zahlungsbeteiligter, \
     empfanger, beneficiaire, tiers, beneficiario, naam omschrijving, naam tegenpartij, naam",
    );
pub const REFERENCE: Field = Field::new("reference", "Reference", Code, "A check or payment number.").with_synonyms(
    "ref, reference number, check number, check no, check, check or slip, cheque number, cheque no, referenz, \
     referencia, referentie, betalingskenmerk",
);
pub const CURRENCY: Field = Field::new("currency", "Currency", Text, "It must be the account's.")
    .with_synonyms("ccy, wahrung, waehrung, devise, moneda, divisa, munt, muntsoort");
pub const BALANCE: Field = Field::new("balance", "Balance", Amount, "The running balance, to check the lines against.")
    .with_synonyms(
        "running balance, running bal, closing balance, saldo, saldo nach buchung, kontostand, solde, saldo na mutatie, \
         saldo na trn",
    );
pub const STATUS: Field = Field::new("status", "Status", Text, "Pending and failed lines are left out.")
    .with_synonyms("state, info, statut, etat, estado");
pub const BANK_ID: Field = Field::new("bank_id", "Bank's ID", Code, "The bank's identifier of the transaction.")
    .with_synonyms("bank id, fitid, transaction id");
