import Big from 'big.js';
import { addMonths, subDays } from 'date-fns';
import type {
  Document,
  DocumentInput,
  DocumentLineInput,
  InvoiceDetails,
  InvoiceDetailsInput,
  NewPayment,
  NewRecurringSchedule,
  NewTaxCode,
  TaxCode,
  VoidReason,
} from '../../../src/api/generated/api.schemas';
import { ACCOUNT_CODES } from '../activity/plannedEntry';
import { formatApiDate } from '../calendar';
import { getContactDetails } from '../contactDetails';
import { forEachEntity, type DemoContext, type DemoEntity } from '../context';
import {
  BILL_SAMPLES,
  INVOICE_SAMPLES,
  TAX_CODE_SAMPLES,
  type BillSample,
  type DocumentSample,
  type InvoiceSample,
} from '../documentSamples';

const DAYS_TO_PAY = 26;
const DAYS_TO_CREDIT = 6;
const PARTIAL_PAYMENT_SHARE = 0.4;
const CREDITED_SHARE = 0.15;

interface EntityBooks extends DemoContext {
  entity: DemoEntity;
  taxCodeId: string;
}

function getPastDate({ today }: EntityBooks, ageDays: number): string {
  // An entity's date can be a day behind this machine's.
  return formatApiDate(subDays(today, Math.max(ageDays, 1)));
}

function getLatestJob({ profile: { jobs } }: DemoEntity) {
  return jobs[jobs.length - 1];
}

function buildInput(books: EntityBooks, sample: DocumentSample, partyId: string): DocumentInput {
  const { entity, taxCodeId } = books;
  const line: DocumentLineInput = {
    description: sample.description,
    qty: '1',
    unitPrice: String(Math.round(sample.amount * entity.profile.scale)),
    accountId: entity.accounts.get(ACCOUNT_CODES[sample.account]),
    classId: sample.classCode && entity.classes.get(sample.classCode),
    jobId: sample.isJobWork ? entity.jobs.get(getLatestJob(entity).code) : undefined,
    taxCodeId: sample.foreign ? undefined : taxCodeId,
  };
  return {
    entityId: entity.id,
    partyId,
    date: getPastDate(books, sample.ageDays),
    currency: sample.foreign?.currency,
    fxRate: sample.foreign?.bookedRate,
    lines: [line],
  };
}

async function payDocument(books: EntityBooks, sample: DocumentSample, document: Document, share: number) {
  const amount = Big(document.total).times(share).toFixed(2);
  await books.members.accountant.api.post<unknown, NewPayment>('/payments', {
    entityId: document.entityId,
    date: getPastDate(books, sample.ageDays - DAYS_TO_PAY),
    amount,
    currency: document.currency,
    fxRate: sample.foreign?.paidRate,
    bankAccountId: books.entity.bankAccounts.get(ACCOUNT_CODES.operatingAccount),
    reference: document.reference ?? document.number,
    allocations: [{ docId: document.id, amount }],
  });
}

async function loadDocument(books: EntityBooks, path: string, sample: DocumentSample, input: DocumentInput) {
  const { api } = books.members.staff;
  const createDraft = (body: DocumentInput) => api.post<Document, DocumentInput>(path, body);
  const postDraft = ({ id }: Document) => api.post<Document>(`${path}/${id}/post`, {});
  const draft = await createDraft(input);
  if (sample.outcome === 'draft') {
    return;
  }
  const document = await postDraft(draft);
  if (sample.isRecurring) {
    const startDate = formatApiDate(addMonths(subDays(books.today, sample.ageDays), 1));
    await api.post<unknown, NewRecurringSchedule>('/recurring-schedules', {
      templateId: document.id,
      frequency: 'monthly',
      startDate,
    });
  }
  switch (sample.outcome) {
    case 'paid':
      return payDocument(books, sample, document, 1);
    case 'partlyPaid':
      return payDocument(books, sample, document, PARTIAL_PAYMENT_SHARE);
    case 'void':
      return api.post<unknown, VoidReason>(`${path}/${document.id}/void`, { reason: 'Covered by the warranty' });
    case 'credited': {
      const [line] = input.lines;
      const unitPrice = Big(line.unitPrice).times(CREDITED_SHARE).toFixed(0);
      const credit = await createDraft({
        ...input,
        isCredit: true,
        originalId: document.id,
        reference: undefined,
        date: getPastDate(books, sample.ageDays - DAYS_TO_CREDIT),
        lines: [{ ...line, unitPrice, description: `Returned: ${line.description}` }],
      });
      return postDraft(credit);
    }
  }
}

function loadInvoice(books: EntityBooks, sample: InvoiceSample) {
  const { entity } = books;
  const customers = entity.profile.customers.filter(customer => customer.lastMonthIndex === undefined);
  const code = sample.isJobWork
    ? getLatestJob(entity).customerCode
    : customers[sample.customerIndex % customers.length].code;
  return loadDocument(books, '/invoices', sample, buildInput(books, sample, entity.customers.get(code)));
}

function loadBill(books: EntityBooks, sample: BillSample) {
  const input = buildInput(books, sample, books.entity.vendors.get(sample.vendorCode));
  return loadDocument(books, '/bills', sample, { ...input, reference: sample.reference });
}

export const loadInvoiceDetails = forEachEntity(async ({ members: { admin } }, entity) => {
  const path = `/entities/${entity.id}/invoice-details`;
  const { version } = await admin.api.get<InvoiceDetails>(path);
  await admin.api.patch<InvoiceDetails, InvoiceDetailsInput>(path, {
    version,
    address: getContactDetails(entity, entity.baseCurrency).address,
    email: 'billing@northgate.example',
    paymentInstructions: `Pay by transfer to ${entity.name} at ${entity.profile.bankName}, quoting the invoice number.`,
  });
});

export const loadInvoicing = forEachEntity(async (context, entity) => {
  const [standardCode] = await Promise.all(
    TAX_CODE_SAMPLES[entity.profile.baseCurrency].map(sample =>
      context.members.accountant.api.post<TaxCode, NewTaxCode>('/tax-codes', { ...sample, entityId: entity.id }),
    ),
  );
  const books = { ...context, entity, taxCodeId: standardCode.id };
  const isIncluded = (sample: DocumentSample) => sample.isInEveryEntity || entity === context.entities[0];
  for (const sample of INVOICE_SAMPLES.filter(isIncluded)) {
    await loadInvoice(books, sample);
  }
  for (const sample of BILL_SAMPLES.filter(isIncluded)) {
    await loadBill(books, sample);
  }
});
