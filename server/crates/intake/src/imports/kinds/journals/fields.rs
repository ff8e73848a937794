use ledgerspan_domain::account::Dimension;

use crate::imports::table::{Field, ValueType::*};

pub const ENTRY: Field = Field::new("entry", "Entry number", Code, "Rows with the same number form one entry.")
    .with_synonyms(
        "entry number, entry no, entry id, journal number, journal no, journal id, journal entry, je, je number, \
         transaction id, transaction number, transaction no, trans, voucher, voucher number, voucher no, belegnummer, \
         numero de piece, asiento, boekstuk, document number, reference, ref, number, num",
    );
pub const DATE: Field = Field::new("date", "Date", Date, "The accounting date, in an open month.").with_synonyms(
    "posting date, entry date, journal date, transaction date, accounting date, buchungsdatum, datum, fecha",
);
pub const ACCOUNT: Field = Field::new("account", "Account", Code, "The account's code, or its exact name.")
    .with_synonyms(
        "account code, account number, account no, gl code, nominal code, account, gl account, ledger account, konto, \
         compte, cuenta, rekening, account name",
    );
pub const DEBIT: Field = Field::new("debit", "Debit", Amount, "In the entity's currency.")
    .with_synonyms("debits, debit amount, dr, soll, debe, debet");
pub const CREDIT: Field = Field::new("credit", "Credit", Amount, "In the entity's currency.")
    .with_synonyms("credits, credit amount, cr, haben, haber");
pub const AMOUNT: Field = Field::new("amount", "Amount", Amount, "Instead of Debit and Credit: debits are positive.")
    .with_synonyms("net amount, betrag, montant, importe, bedrag");
pub const MEMO: Field = Field::new("memo", "Memo", Text, "What the line is for.").with_synonyms(
    "memo description, description, narration, details, particulars, buchungstext, libelle, concepto, omschrijving",
);
pub const CUSTOMER: Field = Field::new("customer", "Customer", Code, "A name or code. A new one is created.")
    .with_synonyms("customer name, customer code, client, kunde, cliente, klant");
pub const JOB: Field =
    Field::new("job", "Job", Code, "A name or code. A new one is created.").with_synonyms("job name, job code");
pub const PRODUCT: Field = Field::new("product", "Product", Code, "A name or SKU. A new one is created.")
    .with_synonyms("product name, product service, sku");
pub const CLASS: Field = Field::new("class", "Class", Code, "The business activity. A new one is created.")
    .with_synonyms("class name, business activity");
pub const QUANTITY: Field =
    Field::new("quantity", "Quantity", Number, "Units sold or used.").with_synonyms("qty, menge, quantite, cantidad");
pub const CURRENCY: Field = Field::new("currency", "Currency", Text, "Checked against the entity's currency.")
    .with_synonyms("currency code, ccy, wahrung, devise, moneda, valuta");

pub const DIMENSION_FIELDS: [(Dimension, Field); 4] =
    [(Dimension::Customer, CUSTOMER), (Dimension::Job, JOB), (Dimension::Product, PRODUCT), (Dimension::Class, CLASS)];
