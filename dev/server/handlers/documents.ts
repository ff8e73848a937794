import type {
  Document,
  DocumentPage,
  InvoiceMailings,
  NewInvoiceMailing,
  PickerPage,
} from '../../../src/api/generated/api.schemas';
import { sumAmounts } from '../../../src/utils/money';
import { DRAFT_BILL, DRAFT_INVOICE, EURO_CUSTOMER, OPEN_INVOICE } from '../documentFixtures';
import { findRecord, type InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';
import { registerAttachmentHandlers } from './books';

export interface DocumentRecords {
  documents?: Document[];
  /** The answer to every preview. It defaults to the side's draft fixture. */
  preview?: Document;
}

function registerSideHandlers(server: InMemoryServer, collection: string, draft: Document, records: DocumentRecords) {
  const path = `/orgs/:orgId/${collection}` as const;
  let documents = records.documents ?? [];
  const storeDocument = (document: Document) => {
    documents = [document];
    return document;
  };
  server.on(`GET ${path}`, (request): DocumentPage => {
    const [total, balance] = (['baseTotal', 'baseBalance'] as const).map(field =>
      sumAmounts(documents.map(document => document[field])),
    );
    return { ...getPage(documents, request), totals: [{ currency: 'USD', count: documents.length, total, balance }] };
  });
  server.on(`GET ${path}/:id`, ({ params }) => findRecord(documents, ({ id }) => id === params.id));
  server.on(`POST ${path}/preview`, () => records.preview ?? draft);
  server.on(`POST ${path}`, () => storeDocument(draft));
  server.on(`PATCH ${path}/:id`, () => documents[0]);
  server.on(`POST ${path}/:id/post`, () => storeDocument({ ...OPEN_INVOICE, id: draft.id, side: draft.side }));
  server.on(`POST ${path}/:id/void`, () => storeDocument({ ...documents[0], status: 'void', allowedActions: [] }));
}

function registerMailingHandlers(server: InMemoryServer): void {
  const mailings: InvoiceMailings = { customerEmail: 'payables@alder.example', items: [] };
  server.on('GET /orgs/:orgId/invoices/:id/mailings', () => mailings);
  server.on<NewInvoiceMailing>('POST /orgs/:orgId/invoices/:id/mailings', ({ body }) => {
    mailings.items.unshift({
      id: `mailing-${mailings.items.length}`,
      recipient: body.recipient,
      sentAt: new Date().toISOString(),
    });
    return mailings.items[0];
  });
}

/** Serves invoices and bills, with one customer and one vendor. A saved document becomes a fixture. */
export function registerDocumentHandlers(server: InMemoryServer, records: DocumentRecords = {}): void {
  const vendor = { ...EURO_CUSTOMER, ...DRAFT_BILL.party, kind: 'vendor', currency: 'USD' };
  const options: Record<string, PickerPage['items']> = { customers: [EURO_CUSTOMER], vendors: [vendor] };
  registerSideHandlers(server, 'invoices', DRAFT_INVOICE, records);
  registerSideHandlers(server, 'bills', DRAFT_BILL, records);
  registerMailingHandlers(server);
  registerAttachmentHandlers(server);
  server.on('GET /orgs/:orgId/billable-items', request => getPage([], request));
  server.on('GET /orgs/:orgId/tax-codes', request => getPage([], request));
  server.on('GET /orgs/:orgId/pickers/:kind', request => getPage(options[request.params.kind] ?? [], request));
  server.on('GET /orgs/:orgId/parties/:id', ({ params }) =>
    findRecord([EURO_CUSTOMER, vendor], ({ id }) => id === params.id),
  );
  server.on('GET /orgs/:orgId/fx', ({ query }) => ({ ...query, rate: '1.1', isPrior: false, source: 'manual' }));
}
