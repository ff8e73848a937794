const HEADER_ROW_COUNT = 8;
const MIN_LETTER_RATIO = 0.6;

const LEGAL_FORM_PATTERN =
  /(?:^|\s)(?:ltd|limited|plc|llp|llc|inc|corp|gmbh(?: & co\.? kg)?|sarl|sas|s\.[al]|s\.?r\.?l|s\.p\.a|b\.?v|sdn\.? bhd|s\/b)\b\.?/i;
const GREETING_PATTERN = /^(?:welcome to|thank you for (?:shopping|dining) at|willkommen bei|bienvenue chez)\s+/i;
const BOILERPLATE_PATTERN =
  /\b(?:receipt|invoice|welcome|thank|copy|duplicate|order|table|tel|phone|date|total|rechnung|quittung|kassenbon|facture|factura|ticket|documento)\b|www\.|@|\d[.,]\d{2}\b/i;
const ADDRESS_PATTERN = /^(?:no\.? ?|lot )\d|^\d.*\b(?:st|street|rd|road|ave|avenue|blvd|lane|rue)\b|\b\d{5}\b/i;
const LETTER_PATTERN = /[a-zÀ-ÿ]/gi;

/** Removes the marks that a paper's edge leaves, the greeting, and a store or registration number. */
function cleanName(row: string): string {
  return row
    .replace(/^[^\wÀ-ÿ]+/, '')
    .replace(/\bS[DO]N B[HI]D\b/, 'SDN BHD')
    .replace(GREETING_PATTERN, '')
    .replace(/\s*(?:[({#]\s*\d|\d{5,}-\w\b).*$/, '')
    .replace(/[^\wÀ-ÿ.)]+$/, '');
}

function isPlausibleName(name: string): boolean {
  const letterCount = name.match(LETTER_PATTERN)?.length ?? 0;
  // Logos and handwriting come out as short lowercase fragments.
  const hasWord = /[A-ZÀ-Þ][A-Za-zÀ-ÿ'&]{3}|^[A-Z&]{3}\b|^[a-z]{5}/.test(name) || /\b[A-Z]{3}\b/.test(name);
  return (
    hasWord &&
    letterCount / name.replace(/\s/g, '').length >= MIN_LETTER_RATIO &&
    !BOILERPLATE_PATTERN.test(name) &&
    !ADDRESS_PATTERN.test(name)
  );
}

/** Returns the header row that has a legal form, else the first that reads as a name, else null. */
export function findVendor(rows: readonly string[]): string | null {
  const names = rows.slice(0, HEADER_ROW_COUNT).map(cleanName);
  for (const [index, name] of names.entries()) {
    const legalForm = LEGAL_FORM_PATTERN.exec(name);
    if (legalForm) {
      const legalName = name.slice(0, legalForm.index + legalForm[0].length);
      const isWrapped = legalForm.index === 0 && index > 0;
      return isWrapped ? `${names[index - 1]} ${legalName}` : legalName;
    }
  }
  return names.find(isPlausibleName) ?? null;
}
