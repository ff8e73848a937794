import type {
  Attachment,
  AttachmentPage,
  ChartAccount,
  ChartAccountPage,
  JournalEntry,
  JournalEntryPage,
  PickerPage,
  RateQuote,
} from '../../../src/api/generated/api.schemas';
import { matchesSearch } from '../../../src/utils/text';
import { ACCRUAL_ACCOUNT, DRAFT_ENTRY, FREIGHT_ACCOUNT, POSTED_ENTRY } from '../booksFixtures';
import { findRecord, type InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';

export interface BooksRecords {
  accounts?: ChartAccount[];
  entries?: JournalEntry[];
  /** Each answers the lookup of its pair on any date. */
  rates?: RateQuote[];
}

function registerJournalHandlers(server: InMemoryServer, initialEntries: JournalEntry[]): void {
  let entries = initialEntries;
  const saveEntry = (isPosted: boolean | undefined) => {
    entries = [isPosted ? POSTED_ENTRY : DRAFT_ENTRY];
    return entries[0];
  };
  server.on('GET /orgs/:orgId/journals', (request): JournalEntryPage => {
    const { status } = request.query;
    return getPage(
      entries.filter(entry => !status || entry.status === status),
      request,
    );
  });
  server.on('GET /orgs/:orgId/journals/:id', ({ params }) => findRecord(entries, ({ id }) => id === params.id));
  server.on<{ post?: boolean }>('POST /orgs/:orgId/journals', ({ body }) => saveEntry(body.post));
  server.on<{ post?: boolean }>('PATCH /orgs/:orgId/journals/:id', ({ body }) => saveEntry(body.post));
  server.on('POST /orgs/:orgId/journals/:id/post', () => saveEntry(true));
  server.on('POST /orgs/:orgId/journals/:id/void', ({ params }): JournalEntry => {
    const entry = findRecord(entries, ({ id }) => id === params.id);
    entries = [{ ...entry, status: 'void', allowedActions: [], reversal: { id: 'entry-2', name: 'JE-0043' } }];
    return entries[0];
  });
  server.on('DELETE /orgs/:orgId/journals/:id', ({ params }) => {
    entries = entries.filter(({ id }) => id !== params.id);
  });
}

export function registerAttachmentHandlers(server: InMemoryServer): void {
  const attachments: Attachment[] = [];
  server.on('GET /orgs/:orgId/attachments', (request): AttachmentPage => getPage(attachments, request));
  server.on('POST /orgs/:orgId/attachments', ({ query }) => {
    const attachment: Attachment = {
      id: `attachment-${attachments.length}`,
      recordType: query.recordType as Attachment['recordType'],
      recordId: query.recordId ?? '',
      fileName: query.fileName ?? '',
      contentType: 'application/pdf',
      byteCount: 1024,
      sha256: '',
      uploadedAt: new Date().toISOString(),
      allowedActions: ['delete'],
    };
    attachments.push(attachment);
    return attachment;
  });
}

/** Serves accounts, pickers, rates, attachments and journals. A saved entry becomes the draft or posted fixture. */
export function registerBooksHandlers(server: InMemoryServer, records: BooksRecords = {}): void {
  const { accounts = [ACCRUAL_ACCOUNT, FREIGHT_ACCOUNT], entries = [], rates = [] } = records;
  server.on('GET /orgs/:orgId/accounts', (request): ChartAccountPage => getPage(accounts, request));
  server.on('GET /orgs/:orgId/accounts/:id', ({ params }) => findRecord(accounts, ({ id }) => id === params.id));
  server.on<object>('POST /orgs/:orgId/accounts', ({ body }) => ({ ...FREIGHT_ACCOUNT, id: 'new-account', ...body }));
  server.on<object>('PATCH /orgs/:orgId/accounts/:id', ({ body }) => ({ ...FREIGHT_ACCOUNT, ...body }));
  server.on('GET /orgs/:orgId/pickers/:kind', (request): PickerPage => {
    const options = request.params.kind === 'accounts' ? accounts : [];
    return getPage(
      options.filter(({ code, name }) => matchesSearch(`${code} ${name}`, request.query.search ?? '')),
      request,
    );
  });
  server.on('GET /orgs/:orgId/fx', ({ query }) =>
    findRecord(rates, ({ base, quote }) => base === query.base && quote === query.quote),
  );
  registerJournalHandlers(server, entries);
  registerAttachmentHandlers(server);
}
