export type AmountRole =
  | 'total'
  | 'subtotal'
  | 'tax'
  | 'charge'
  | 'tip'
  | 'discount'
  | 'rounding'
  | 'cash'
  | 'card'
  | 'change'
  | 'ignored'
  | 'other';

export interface LabeledAmount {
  role: AmountRole;
  /** Hundredths of the currency unit, negative when printed with a minus sign. */
  cents: number;
}

const TAX = '(?:tax(?:es)?|vat|gst|hst|pst|sst|mwst|ust|tva|iva|btw|moms|mva)';
const TOTAL = '(?:t[o0][t1l][a4][l1i]|totaal|totale|totalt|summe|gesamt\\w*|suma|importe|montant|betrag)';

function compileWords(alternatives: string): RegExp {
  return new RegExp(`(?:^|[^a-z])(?:${alternatives})(?![a-z])`);
}

// The first match wins, so a qualifier such as "savings" or "excl" precedes the word "total" that it qualifies.
const ROLE_PATTERNS: readonly (readonly [AmountRole, RegExp])[] = [
  ['ignored', compileWords('sav(?:ed|ings?)|points?|qty|quantity|remaining|(?:card|new|previous) balance')],
  ['change', compileWords('change|cash ?back|ruckgeld|zuruck|wechselgeld|rendu|monnaie|cambio|resto|troco|wisselgeld')],
  ['subtotal', compileWords(`ex[ce]l?(?:uding|usive)?|(?:before|ex|pre|sin|ohne)\\W*${TAX}|ht|netto|imponib[il]l?e`)],
  ['subtotal', compileWords(`(?:sub|sous)\\W*${TOTAL}|zwischensumme`)],
  ['tax', compileWords(`${TOTAL} included \\w{3} ?@|${TAX} included in`)],
  ['total', compileWords(`${TOTAL}.*[^a-z](?:[il1]nc\\w*|inkl\\w*|ttc|with|after|rounded)|rounded ${TOTAL}`)],
  ['rounding', compileWords('round\\w*|rundung|arrondi|redondeo|arrotondamento|afronding')],
  ['discount', compileWords('disc|discounts?|coupons?|rabatt|remise|descuento|sconto|korting')],
  ['tip', compileWords('tip|gratuity|trinkgeld|pourboire|propina|mancia|fooi')],
  ['tax', compileWords(TAX)],
  ['charge', compileWords('service|svc|delivery|shipping|surcharge|coperto')],
  ['card', compileWords('visa|master ?card|amex|discover|maestro|debit|credit|card|contactless|cb|carte|\\w*karte')],
  ['card', compileWords('girocard|kartenzahlung|tarjeta|carta|bancomat|pin|pinnen')],
  ['cash', compileWords('cash|tend(?:er|ered)?|gegeben|^\\W*bar\\W*(?:eur|chf)?\\W*$|especes|efectivo|contant[ei]?')],
  // A total at one tax rate covers only some of the items.
  ['other', compileWords(`${TOTAL}.*%`)],
  ['total', compileWords(`${TOTAL}|due|payable|to pay|zu zahlen|a payer|a pagar|da pagare|te betalen|att betala`)],
  ['total', /^\W*(?:nett?|balance|amount)\W*(?:amount|amt)?\W*(?:rm|eur|usd|gbp)?\W*$/],
  ['cash', compileWords('paid|pay|payment|received')],
];

// Two decimals after a point or comma. Digits that continue as a date, time or percentage are not an amount.
const AMOUNT_PATTERN =
  /(-\s?(?:[$€£]|rm)?)?(\d{1,3}(?:[.,']\d{3})+|\d{1,7}|)[.,] ?(\d{2})(?!\d|[.,/:]\d| ?%)(-(?![\d-]))?/g;
const TIP_SUGGESTION_PATTERN = /%.*\d[.,]\d{2}.*total|suggested (?:tip|gratuity)/;
const TAX_TABLE_HEADING = compileWords(`${TAX} ?(?:su\\w{2}ary|analysis|breakdown)`);

/** Lowercases `text` and removes its accents, which an English recognizer drops unpredictably. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function repairAmounts(row: string): string {
  return row
    .replace(/\b[\dol]+[.,][\dol]{2}\b/g, token =>
      /\d/.test(token) ? token.replace(/o/g, '0').replace(/l/g, '1') : token,
    )
    .replace(/(\d) ([.,]\d{2})\b/g, '$1$2')
    .replace(/^(\W*change\W+(?:rm ?)?\d+)(\d{2})$/, '$1.$2')
    .replace(/(\d),-+/g, '$1,00')
    .replace(/(\d)€(\d{2})\b/g, '$1,$2')
    .replace(/(^|[^\d.,])(\d{1,3}) (\d{3},\d{2})\b/g, '$1$2$3');
}

function classifyLabel(label: string): AmountRole {
  const repairedLabel = label.replace(/\b[g6][s5][t7]\b/g, 'gst');
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(repairedLabel))?.[0] ?? 'other';
}

function parseRow(row: string, previousLabel: string): LabeledAmount[] {
  const amounts: LabeledAmount[] = [];
  let labelStart = 0;
  for (const match of row.matchAll(AMOUNT_PATTERN)) {
    const [token, leadingMinus, units, decimals, trailingMinus] = match;
    const label = row.slice(labelStart, match.index);
    labelStart = match.index + token.length;
    // An abbreviation's period, as in "no.41", is not a decimal point; nor is the second period of a date.
    if ((units === '' && !/\s$/.test(label)) || /\d[.,/:]$/.test(label)) {
      continue;
    }
    const hasLabel = /[a-z]{2}/.test(label.replace(/\b(?:eur|usd|gbp|chf|rm)\b/g, ''));
    const isNegative = Boolean(trailingMinus) || (Boolean(leadingMinus) && !label.endsWith('-'));
    const cents = Number(units.replace(/\D/g, '') + decimals) * (isNegative ? -1 : 1);
    if (!hasLabel && amounts.length > 0) {
      // Adjacent amounts are table columns (net and tax, or price and extension), which the label does not describe.
      amounts[amounts.length - 1] = { role: 'other', cents };
    } else {
      amounts.push({ role: classifyLabel(hasLabel ? label : previousLabel), cents });
    }
  }
  return amounts;
}

/** Returns the amounts in reading order, each with the role that its label gives it. */
export function parseLabeledAmounts(rows: readonly string[]): LabeledAmount[] {
  const amounts: LabeledAmount[] = [];
  let previousLabel = '';
  for (const row of rows.map(normalizeText)) {
    if (TAX_TABLE_HEADING.test(row) && amounts.some(amount => amount.role === 'total')) {
      break;
    }
    const rowAmounts = TIP_SUGGESTION_PATTERN.test(row) ? [] : parseRow(repairAmounts(row), previousLabel);
    amounts.push(...rowAmounts);
    previousLabel = /\d/.test(row) ? '' : row;
  }
  return amounts;
}
