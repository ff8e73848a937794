import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createJournalLine, DRAFT_ENTRY, POSTED_ENTRY } from '../../../dev/server/booksFixtures';
import { GERMAN_ENTITY, US_ENTITY } from '../../../dev/server/fixtures';
import { registerBooksHandlers, type BooksRecords } from '../../../dev/server/handlers/books';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { createPickedFile } from '../../../dev/services/inMemoryServices';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import type { JournalEntry } from '../../api/generated/api.schemas';

const UPDATE_ROUTE = 'PATCH /orgs/:orgId/journals/:id';
const UPLOAD_ROUTE = 'POST /orgs/:orgId/attachments';

function createOptions(records: BooksRecords, options: RenderOptions = {}): RenderOptions {
  return { ...options, setUp: server => registerBooksHandlers(server, records) };
}

async function renderDraftEditor(records: BooksRecords = {}, options: RenderOptions = {}) {
  const renderOptions = createOptions({ entries: [DRAFT_ENTRY], ...records }, { isWide: true, ...options });
  const app = await renderScreen('EditJournalEntry', { id: DRAFT_ENTRY.id }, renderOptions);
  await screen.findByLabelText('Debit, line 1');
  return app;
}

async function renderEntry(entry: JournalEntry, options?: RenderOptions) {
  const app = await renderScreen('JournalEntry', { id: entry.id }, createOptions({ entries: [entry] }, options));
  await screen.findByText('Lines (2)');
  return app;
}

async function attachFile({ services }: Awaited<ReturnType<typeof renderScreen>>, size?: number) {
  services.filesToPick.push(createPickedFile('Invoice.pdf', 'application/pdf', size));
  pressButton('Add file');
  await screen.findByText(/Invoice\.pdf/);
}

describe('the journal editor', () => {
  it('disables Post while the entry is out of balance', async () => {
    await renderDraftEditor();
    enterText('Credit, line 2', '90');
    expect(await screen.findByText('Out of balance by 10.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });

  it("clears a line's debit when a credit is typed", async () => {
    await renderDraftEditor();
    enterText('Credit, line 1', '5');
    await waitFor(() => expect(screen.getByLabelText('Debit, line 1')).toHaveDisplayValue(''));
  });

  it('leaves blank lines out of the saved entry', async () => {
    const { server } = await renderDraftEditor();
    pressButton('Add line');
    pressButton('Save draft');
    await waitFor(() => expect(server.getRequests(UPDATE_ROUTE)).toHaveLength(1));
    expect(server.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
      version: 3,
      lines: [{ debit: '100.00' }, { credit: '100.00' }],
    });
  });

  it('keeps the form when the month is closed', async () => {
    const { server } = await renderDraftEditor();
    server.refuse(UPDATE_ROUTE, new Refusal(409, { code: 'period_closed', message: 'March 2026 is closed.' }));
    pressButton('Post');
    expect(await screen.findByText('March 2026 is closed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('March accrual');
  });

  it('has no Post for a member who may only prepare entries', async () => {
    await renderDraftEditor({}, { membership: { permissions: ['journals.view', 'journals.edit'] } });
    expect(screen.queryByRole('button', { name: 'Post' })).not.toBeOnTheScreen();
  });

  it("flags a prior date's rate", async () => {
    const euro = { currency: 'EUR', fxRate: '1.1', fxRateDate: '2026-03-13' };
    const lines = [createJournalLine('debit', '100', euro), createJournalLine('credit', '100', euro)];
    await renderDraftEditor({
      entries: [{ ...DRAFT_ENTRY, lines }],
      rates: [{ base: 'EUR', quote: 'USD', date: '2026-03-13', rate: '1.1', isPrior: true, source: 'manual' }],
    });
    expect(await screen.findByText('Prior rate, from 13 Mar 2026.')).toBeOnTheScreen();
  });

  it('uploads an added file after the entry is saved', async () => {
    const app = await renderDraftEditor();
    await attachFile(app);
    expect(app.server.getRequests(UPLOAD_ROUTE)).toHaveLength(0);
    pressButton('Save draft');
    await waitFor(() => expect(app.server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
    expect(app.server.getRequests(UPLOAD_ROUTE)[0].query).toMatchObject({
      recordId: 'entry-1',
      fileName: 'Invoice.pdf',
    });
  });

  it('names a file that the server refused after the save', async () => {
    const app = await renderDraftEditor();
    await attachFile(app);
    app.server.refuse(UPLOAD_ROUTE, new Refusal(422, { code: 'invalid', message: 'This file is empty.' }));
    pressButton('Save draft');
    expect(await screen.findByText("Invoice.pdf wasn't attached. This file is empty.")).toBeOnTheScreen();
  });

  it('refuses a file above 15 MB', async () => {
    await attachFile(await renderDraftEditor(), 16 * 1024 * 1024);
    expect(screen.getByText('Invoice.pdf is larger than 15 MB. Choose a smaller file.')).toBeOnTheScreen();
  });

  it('asks for the entity under Consolidated', async () => {
    const membership = { entities: [US_ENTITY, GERMAN_ENTITY] };
    await renderScreen('NewJournalEntry', undefined, createOptions({}, { membership, entity: 'consolidated' }));
    pressButton(/Northgate GmbH/);
    expect(await screen.findByRole('button', { name: 'Currency: EUR' })).toBeOnTheScreen();
  });

  it('refuses to open a posted entry', async () => {
    await renderScreen('EditJournalEntry', { id: POSTED_ENTRY.id }, createOptions({ entries: [POSTED_ENTRY] }));
    expect(await screen.findByText("This can't be edited")).toBeOnTheScreen();
  });
});

describe("an entry's screen", () => {
  it('posts the version that was reviewed', async () => {
    const { server } = await renderEntry(DRAFT_ENTRY);
    pressButton('Post');
    pressButton('Post entry');
    await screen.findByRole('button', { name: 'Void' });
    expect(server.getRequests('POST /orgs/:orgId/journals/:id/post')[0].body).toEqual({ version: 3 });
  });

  it('dates the reversal of a closed month on the first open day', async () => {
    const membership = { entities: [{ ...US_ENTITY, closedThrough: '2098-12-31' }] };
    await renderEntry(POSTED_ENTRY, { membership });
    pressButton('Void');
    expect(screen.getByText(/posts a reversal of \$100\.00 on 1 Jan 2099/)).toBeOnTheScreen();
  });

  it('links a voided entry to its reversal', async () => {
    await renderEntry(POSTED_ENTRY);
    pressButton('Void');
    pressButton('Void entry');
    expect(await screen.findByRole('button', { name: 'JE-0043' })).toBeOnTheScreen();
  });

  it('has no controls that the server does not allow', async () => {
    await renderEntry({ ...POSTED_ENTRY, allowedActions: [] });
    expect(screen.queryByRole('button', { name: /^(Void|Duplicate|Add file)$/ })).not.toBeOnTheScreen();
  });
});

describe('the journal list', () => {
  it('offers the first entry when it is empty', async () => {
    await renderScreen('Journals', undefined, createOptions({}));
    expect(await screen.findByRole('button', { name: 'Create first entry' })).toBeOnTheScreen();
  });

  it('filters by the status tab', async () => {
    await renderScreen('Journals', undefined, createOptions({ entries: [POSTED_ENTRY] }));
    await screen.findByText('March accrual');
    fireEvent.press(screen.getByRole('tab', { name: 'Drafts' }));
    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});
