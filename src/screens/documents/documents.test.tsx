import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DRAFT_BILL, DRAFT_INVOICE, EURO_CUSTOMER, OPEN_INVOICE } from '../../../dev/server/documentFixtures';
import { registerDocumentHandlers, type DocumentRecords } from '../../../dev/server/handlers/documents';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { createPickedFile } from '../../../dev/services/inMemoryServices';
import { pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import { waitForRequestBody } from '../../../dev/testing/requests';
import type { Document } from '../../api/generated/api.schemas';

const CREATE_ROUTE = 'POST /orgs/:orgId/invoices';
const UPDATE_ROUTE = 'PATCH /orgs/:orgId/invoices/:id';
const POST_ROUTE = 'POST /orgs/:orgId/invoices/:id/post';

function createOptions(records: DocumentRecords, options: RenderOptions = {}): RenderOptions {
  return { isWide: true, ...options, setUp: server => registerDocumentHandlers(server, records) };
}

async function renderEditor(document: Document, preview?: Document, options?: RenderOptions) {
  const route = document.side === 'sales' ? 'EditInvoice' : 'EditBill';
  const app = await renderScreen(
    route,
    { id: document.id },
    createOptions({ documents: [document], preview }, options),
  );
  await screen.findByLabelText('Description, line 1');
  return app;
}

async function renderCreditNote() {
  const options = createOptions({ documents: [OPEN_INVOICE] });
  const app = await renderScreen('NewInvoice', { originalId: OPEN_INVOICE.id }, options);
  await screen.findByLabelText('Description, line 1');
  return app;
}

async function renderInvoice(invoice: Document) {
  const app = await renderScreen(
    'Invoice',
    { id: invoice.id },
    createOptions({ documents: [invoice] }, { isWide: false }),
  );
  await screen.findByText('Lines (1)');
  return app;
}

describe('the invoice list', () => {
  it('invites the first invoice', async () => {
    await renderScreen('Invoices', undefined, createOptions({}));
    expect(await screen.findByRole('button', { name: 'Create first invoice' })).toBeOnTheScreen();
  });

  it('offers the import of open invoices', async () => {
    await renderScreen('Invoices', undefined, createOptions({}));
    expect(await screen.findByRole('button', { name: 'Import open invoices' })).toBeOnTheScreen();
  });

  it('marks a bill that waits for approval', async () => {
    await renderScreen(
      'Bills',
      undefined,
      createOptions({ documents: [{ ...DRAFT_BILL, approvalStatus: 'submitted' }] }),
    );
    expect(await screen.findByText('In approval')).toBeOnTheScreen();
  });

  it('shows a credit note as negative', async () => {
    await renderScreen('Invoices', undefined, createOptions({ documents: [{ ...DRAFT_INVOICE, kind: 'credit' }] }));
    expect(await screen.findByText('−1,000.00')).toBeOnTheScreen();
  });

  it('says how long an invoice is overdue', async () => {
    await renderScreen('Invoices', undefined, createOptions({ documents: [{ ...OPEN_INVOICE, daysOverdue: 12 }] }));
    expect(await screen.findByText('12 days overdue')).toBeOnTheScreen();
  });
});

describe('the document editor', () => {
  it("takes the chosen customer's terms", async () => {
    await renderScreen('NewInvoice', undefined, createOptions({}));
    fireEvent.press(await screen.findByRole('button', { name: 'Customer' }));
    fireEvent.press(await screen.findByRole('radio', { name: EURO_CUSTOMER.name }));
    expect(await screen.findByText('Net 14')).toBeOnTheScreen();
  });

  it("opens in the linked customer's currency", async () => {
    await renderScreen('NewInvoice', { partyId: EURO_CUSTOMER.id }, createOptions({}));
    expect(await screen.findByText('1 EUR =')).toBeOnTheScreen();
  });

  it('moves the due date with the terms', async () => {
    const { server } = await renderEditor(DRAFT_INVOICE);
    pressButton(/^Terms/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Net 60' }));
    pressButton('Save draft');
    expect(await waitForRequestBody(server, UPDATE_ROUTE)).toMatchObject({ dueDate: '2026-04-30' });
  });

  it('leaves a spare line out', async () => {
    const { server } = await renderEditor(DRAFT_INVOICE);
    pressButton('Add line');
    pressButton('Save draft');
    expect(await waitForRequestBody(server, UPDATE_ROUTE)).toMatchObject({ version: 2, lines: [{ qty: '8' }] });
  });

  it("shows the server's total with tax", async () => {
    await renderEditor(DRAFT_INVOICE, {
      ...DRAFT_INVOICE,
      total: '1200.00',
      taxes: [{ name: 'VAT', amount: '200.00' }],
    });
    expect(await screen.findByText('$1,200.00')).toBeOnTheScreen();
  });

  it("warns of a vendor's number that is already on a bill", async () => {
    await renderEditor(DRAFT_BILL, {
      ...DRAFT_BILL,
      possibleDuplicate: { id: 'bill-2', code: 'H 77', name: 'BILL-0007' },
    });
    expect(await screen.findByText(/BILL-0007 from this vendor also has the number H 77/)).toBeOnTheScreen();
  });

  it('says why amounts are locked', async () => {
    await renderEditor({ ...OPEN_INVOICE, amountsLockedReason: 'It has payments or credits.' });
    expect(screen.getByText('The amounts are locked. It has payments or credits.')).toBeOnTheScreen();
  });

  it('adds no line while amounts are locked', async () => {
    await renderEditor({ ...OPEN_INVOICE, amountsLockedReason: 'It has payments or credits.' });
    expect(screen.queryByRole('button', { name: 'Add line' })).not.toBeOnTheScreen();
  });

  it('has no Post for a member who may only prepare invoices', async () => {
    await renderEditor(DRAFT_INVOICE, undefined, { membership: { permissions: ['invoices.view', 'invoices.edit'] } });
    expect(screen.queryByRole('button', { name: 'Post' })).not.toBeOnTheScreen();
  });

  it("gives a credit note the original's lines and dimensions", async () => {
    const { server } = await renderCreditNote();
    pressButton('Save draft');
    expect(await waitForRequestBody(server, CREATE_ROUTE)).toMatchObject({
      isCredit: true,
      originalId: OPEN_INVOICE.id,
      lines: [{ qty: '8', unitPrice: '125.00', jobId: 'job-1' }],
    });
  });

  it('keeps the time that a line bills', async () => {
    const { server } = await renderEditor(DRAFT_INVOICE);
    pressButton('Save draft');
    expect(await waitForRequestBody(server, UPDATE_ROUTE)).toMatchObject({ lines: [{ billableItemIds: ['time-1'] }] });
  });

  it('offers Submit for a bill that needs approval', async () => {
    await renderEditor(DRAFT_BILL, { ...DRAFT_BILL, approval: { reason: 'The policy “Bills” covers it.' } });
    expect(await screen.findByRole('button', { name: 'Submit' })).toBeOnTheScreen();
  });

  it("takes a bill's total from its picture", async () => {
    const { services } = await renderScreen('NewBill', undefined, createOptions({}));
    services.filesToPick.push(createPickedFile('Bill.jpg', 'image/jpeg'));
    fireEvent.press(await screen.findByRole('button', { name: 'Choose picture' }));
    expect(await screen.findByText('$300.00')).toBeOnTheScreen();
  });

  it('creates no second draft after a refused posting', async () => {
    const { server } = await renderCreditNote();
    server.refuse(POST_ROUTE, new Refusal(409, { code: 'period_closed', message: 'March 2026 is closed.' }));
    pressButton('Post');
    await screen.findByText('March 2026 is closed.');
    pressButton('Post');
    await waitFor(() => expect(server.getRequests(POST_ROUTE)).toHaveLength(2));
    expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1);
  });
});

describe("an invoice's screen", () => {
  it('states the effect of a void before it runs', async () => {
    await renderInvoice(OPEN_INVOICE);
    pressButton(/^More/);
    fireEvent.press(await screen.findByText('Void'));
    expect(await screen.findByText(/takes \$1,000.00 off the account of Alder Clinics/)).toBeOnTheScreen();
  });

  it('posts a draft once it is confirmed', async () => {
    await renderInvoice(DRAFT_INVOICE);
    pressButton('Post');
    pressButton('Post invoice');
    expect(await screen.findByText('Balance due')).toBeOnTheScreen();
  });

  it('has no Edit unless the server allows it', async () => {
    await renderInvoice({ ...OPEN_INVOICE, allowedActions: [] });
    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });
});

it("asks for an invoice line's product first on a phone", async () => {
  await renderScreen('NewInvoice', undefined, createOptions({}, { isWide: false }));
  fireEvent.press(await screen.findByText('Fill in this line'));
  const labels = screen.getAllByText(/^(Product|Description)$/);
  expect(labels[0]).toHaveTextContent('Product');
});
