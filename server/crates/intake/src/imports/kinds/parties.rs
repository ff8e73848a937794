//! Imports customers, and vendors with contractors.

use ledgerspan_books::parties::{NewParty, PartyKind, create_party};
use ledgerspan_domain::{currency::Currency, parsing::text::normalize_name};
use ledgerspan_platform::{access::Permission, http, transaction::WriteTransaction};
use ledgerspan_trade::invoicing::DocumentSide;
use uuid::Uuid;

use crate::imports::{
    importer::{Definition, ImportContext, Importer, Outcome, check_record_count},
    lookup::{Match, RecordLookup},
    preview::ImportSection,
    refusal::{Refusal, RowError, RowErrors},
    table::{Field, Row, Schema, Table, ValueType::*, quote},
};

const NAME: Field = Field::new("name", "Name", Text, "As it appears on documents.").with_synonyms(
    "display name, customer name, vendor name, supplier name, contact name, customer, vendor, supplier, company name, \
     company, firma, nom, nombre, naam",
);
const CODE: Field = Field::new("code", "Code", Code, "Your own number for them.").with_synonyms(
    "customer code, customer number, customer id, vendor code, vendor number, vendor id, account number",
);
const EMAIL: Field = Field::new("email", "E-mail", Text, "One address.")
    .with_synonyms("e mail, email address, emailaddress, main email");
const PHONE: Field = Field::new("phone", "Phone", Code, "A phone number.")
    .with_synonyms("phone number, phonenumber, main phone, telephone, telefon");
const ADDRESS: Field = Field::new("address", "Address", Text, "The whole address, or its street.")
    .with_synonyms("billing address, street address, street, address line 1, adresse");
const CITY: Field = Field::new("city", "City", Text, "Added to the address.").with_synonyms("billing city, town");
const REGION: Field =
    Field::new("state", "State", Text, "Added to the address.").with_synonyms("billing state, region, province");
const POSTAL_CODE: Field = Field::new("zip", "Postal code", Code, "Added to the address.")
    .with_synonyms("zip code, postal code, postcode, billing zip");
const COUNTRY: Field = Field::new("country", "Country", Text, "Added to the address.").with_synonyms("billing country");
const CURRENCY: Field = Field::new("currency", "Currency", Text, "The default for new documents, such as EUR.")
    .with_synonyms("currency code, ccy");
const TERMS: Field = Field::new("terms", "Terms", Code, "Days until payment is due, as in 30 or Net 30.")
    .with_synonyms("payment terms, term days");
const TAX_ID: Field = Field::new("tax_id", "Tax ID", Code, "Stored encrypted.")
    .with_synonyms("tax id, tin, ein, tax number, taxnumber, vat number, vat id");
const KIND: Field = Field::new("kind", "Kind", Text, "Vendor, which is the default, or Contractor.");
const IS_1099: Field = Field::new("1099", "1099", Text, "Yes or No. The default is Yes for a contractor.")
    .with_synonyms("is 1099, track 1099, 1099 tracking, eligible for 1099");

const MAX_PARTY_COUNT: usize = 5_000;
const MAX_TERM_DAYS: i32 = 365;

pub struct FileParty {
    row_number: u32,
    /// Its `entity_id` is set when it is stored.
    input: NewParty,
}

pub struct CustomerImporter;
pub struct VendorImporter;

impl Importer for CustomerImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Customers",
        description: "Names, contact details and terms, one customer a row.",
        record_names: ("customer", "customers"),
        permission: Permission::PartiesCreate,
        is_organization_wide: false,
        schema: Schema {
            fields: &[NAME, CODE, EMAIL, PHONE, ADDRESS, CITY, REGION, POSTAL_CODE, COUNTRY, CURRENCY, TERMS, TAX_ID],
            required_sets: &[&[NAME]],
            matrix_layout: None,
        },
        template: "name,code,email,phone,address,currency,terms,tax_id\r\n\
                   Brightwell Foods,C-100,accounts@brightwell.example,503 555 0142,\"12 Elm St, Portland, OR 97205\",USD,30,\r\n",
    };
    type Record = FileParty;

    fn parse_records(table: &Table, _: Currency) -> Result<Vec<FileParty>, Refusal> {
        check_record_count(table, MAX_PARTY_COUNT)?;
        table.parse_rows(|row| parse_party(row, PartyKind::Customer))
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        parties: Vec<FileParty>,
    ) -> Result<Outcome, Refusal> {
        store_parties(tx, context, DocumentSide::Sales, parties).await
    }
}

impl Importer for VendorImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Vendors and contractors",
        description: "Names, contact details, terms and tax IDs, one payee a row.",
        record_names: ("vendor", "vendors"),
        schema: Schema {
            fields: &[
                NAME,
                CODE,
                KIND,
                EMAIL,
                PHONE,
                ADDRESS,
                CITY,
                REGION,
                POSTAL_CODE,
                COUNTRY,
                CURRENCY,
                TERMS,
                TAX_ID,
                IS_1099,
            ],
            required_sets: &[&[NAME]],
            matrix_layout: None,
        },
        template: "name,code,kind,email,address,currency,terms,tax_id,1099\r\n\
                   Kestrel Properties,V-100,Vendor,rent@kestrel.example,,USD,15,,No\r\n\
                   Dana Ortiz,V-200,Contractor,,\"8 Pine Rd, Salem, OR 97301\",USD,7,000-12-3456,Yes\r\n",
        permission: Permission::PartiesCreate,
        is_organization_wide: false,
    };
    type Record = FileParty;

    fn parse_records(table: &Table, _: Currency) -> Result<Vec<FileParty>, Refusal> {
        check_record_count(table, MAX_PARTY_COUNT)?;
        table.parse_rows(parse_vendor)
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        parties: Vec<FileParty>,
    ) -> Result<Outcome, Refusal> {
        store_parties(tx, context, DocumentSide::Purchases, parties).await
    }
}

/// The entity's customers, or its vendors and contractors.
pub async fn load_party_lookup(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    side: DocumentSide,
) -> sqlx::Result<RecordLookup> {
    let query = sqlx::query!(
        "SELECT id, code, name FROM parties WHERE entity_id = $1 AND kind <> 'employee' AND (kind = 'customer') = $2",
        entity_id,
        side == DocumentSide::Sales,
    );
    let mut lookup = RecordLookup::default();
    for party in query.fetch_all(tx.db()).await? {
        lookup.insert(party.id, party.code.as_deref(), &party.name);
    }
    Ok(lookup)
}

fn parse_party(row: Row, kind: PartyKind) -> Result<FileParty, RowError> {
    let input = NewParty {
        code: row.get_input(&CODE)?,
        email: row.get_input(&EMAIL)?,
        phone: row.get_input(&PHONE)?,
        address: parse_address(row)?,
        currency: row.get_currency(&CURRENCY)?,
        payment_term_days: parse_terms(row)?,
        tax_id: row.get_input(&TAX_ID)?,
        ..NewParty::new(Uuid::nil(), kind, row.require_input(&NAME)?)
    };
    Ok(FileParty { row_number: row.number(), input })
}

fn parse_vendor(row: Row) -> Result<FileParty, RowError> {
    let kind = match row.get_text(&KIND).map(normalize_name).as_deref() {
        None | Some("vendor" | "supplier") => PartyKind::Vendor,
        Some("contractor") => PartyKind::Contractor,
        Some(other) => return Err(row.build_error(&KIND, format!("{} is not Vendor or Contractor.", quote(other)))),
    };
    let mut party = parse_party(row, kind)?;
    party.input.is_1099 = Some(match row.get_text(&IS_1099).map(normalize_name).as_deref() {
        None => kind == PartyKind::Contractor,
        Some("yes" | "y" | "true" | "1" | "x") => true,
        Some("no" | "n" | "false" | "0") => false,
        Some(other) => return Err(row.build_error(&IS_1099, format!("{} is not Yes or No.", quote(other)))),
    });
    Ok(party)
}

fn parse_address(row: Row) -> Result<Option<http::Memo>, RowError> {
    let join_cells = |fields: &[Field], separator: &str| {
        let texts: Vec<&str> = fields.iter().filter_map(|field| row.get_text(field)).collect();
        (!texts.is_empty()).then(|| texts.join(separator))
    };
    let lines = [join_cells(&[ADDRESS], ""), join_cells(&[CITY, REGION, POSTAL_CODE], " "), join_cells(&[COUNTRY], "")];
    let address = lines.into_iter().flatten().collect::<Vec<_>>().join("\n");
    (!address.is_empty()).then(|| address.parse()).transpose().map_err(|cause: String| row.build_error(&ADDRESS, cause))
}

fn parse_terms(row: Row) -> Result<Option<i32>, RowError> {
    let Some(text) = row.get_text(&TERMS) else { return Ok(None) };
    let day_count = match normalize_name(text).as_str() {
        "due on receipt" => Some(0),
        terms => terms.trim_start_matches("net").trim_end_matches("days").trim().parse().ok(),
    };
    let cause = || format!("{} is not a term of 0 to 365 days. Write it as in 30 or Net 30.", quote(text));
    day_count
        .filter(|count| (0..=MAX_TERM_DAYS).contains(count))
        .map(Some)
        .ok_or_else(|| row.build_error(&TERMS, cause()))
}

async fn store_parties(
    tx: &mut WriteTransaction,
    context: &ImportContext<'_>,
    side: DocumentSide,
    parties: Vec<FileParty>,
) -> Result<Outcome, Refusal> {
    let entity_id = context.get_entity(tx)?.id;
    let mut lookup = load_party_lookup(tx, entity_id, side).await?;
    let mut skipped = ImportSection::new("Already in the books", "Their stored details stay as they are.");
    let (mut errors, row_count) = (RowErrors::default(), parties.len());
    for (index, FileParty { row_number, input }) in parties.into_iter().enumerate() {
        context.progress.report("Rows", index, row_count);
        let code_match = input.code.as_ref().and_then(|code| lookup.find_by_code(code));
        match (code_match, lookup.find(&input.name)) {
            (None, None) => {
                let party = create_party(tx, &NewParty { entity_id, ..input }).await?;
                lookup.insert(party.id, party.code.as_deref(), &party.name);
            }
            (Some(_), name_match) if name_match != code_match && name_match != Some(Match::Several) => {
                let cause =
                    format!("Another {} has this code. Correct the code or the name.", side.get_rules().party_name);
                errors.push(context.table.build_error(row_number, &CODE, cause));
            }
            _ => skipped.push(input.name.as_str(), format!("Row {row_number}")),
        }
    }
    errors.into_result()?;
    let skipped_count = skipped.item_count;
    Ok(Outcome {
        imported_count: row_count - skipped_count,
        skipped_count,
        sections: vec![skipped],
        ..Outcome::default()
    })
}
