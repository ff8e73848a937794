import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DRAFT_INVOICE, OPEN_INVOICE } from '../../../../dev/server/documentFixtures';
import { registerDocumentHandlers } from '../../../../dev/server/handlers/documents';
import { FileResponse } from '../../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../../dev/testing/actions';
import { renderScreen } from '../../../../dev/testing/renderApp';
import type { Document } from '../../../api/generated/api.schemas';

const DETAILS_ROUTE = 'PATCH /orgs/:orgId/entities/:id/invoice-details';

async function renderInvoice(invoice: Document) {
  const app = await renderScreen(
    'Invoice',
    { id: invoice.id },
    { setUp: server => registerDocumentHandlers(server, { documents: [invoice] }) },
  );
  await screen.findByText('Lines (1)');
  return app;
}

describe('Send PDF', () => {
  it("shows that the invoice went to the customer's address", async () => {
    await renderInvoice(OPEN_INVOICE);
    pressButton('Send PDF');
    fireEvent.press(await screen.findByRole('button', { name: 'Send e-mail' }));
    expect(await screen.findByText('payables@alder.example')).toBeOnTheScreen();
  });

  it('hands the file to the share sheet', async () => {
    const { server, services } = await renderInvoice(OPEN_INVOICE);
    server.on('GET /orgs/:orgId/invoices/:id/pdf', () => new FileResponse('Invoice-INV-0042.pdf', new Blob(['%PDF-'])));
    pressButton('Send PDF');
    fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));
    await waitFor(() => expect(services.exportedFiles).toHaveLength(1));
  });

  it('is absent on a draft', async () => {
    await renderInvoice(DRAFT_INVOICE);
    expect(screen.queryByRole('button', { name: 'Send PDF' })).not.toBeOnTheScreen();
  });
});

describe('the invoice details', () => {
  it('are saved against the version that was read', async () => {
    const { server } = await renderScreen('InvoiceDetails', undefined, {
      setUp: backend => {
        backend.on('GET /orgs/:orgId/entities/:id/invoice-details', () => ({ address: '1 Dock Road', version: 4 }));
        backend.on(DETAILS_ROUTE, ({ body }) => body);
      },
    });
    await screen.findByLabelText('Tax number');
    enterText('Tax number', 'GB123');
    pressButton('Save');
    await waitFor(() => expect(server.getRequests(DETAILS_ROUTE)).toHaveLength(1));
    expect(server.getRequests(DETAILS_ROUTE)[0].body).toMatchObject({
      address: '1 Dock Road',
      taxNumber: 'GB123',
      version: 4,
    });
  });
});
