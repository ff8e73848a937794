import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DRAFT_BILL, DRAFT_INVOICE, OPEN_INVOICE, SERVICE_LINE } from '../../../dev/server/documentFixtures';
import { US_ENTITY } from '../../../dev/server/fixtures';
import { registerDocumentHandlers } from '../../../dev/server/handlers/documents';
import { registerInventoryHandlers } from '../../../dev/server/handlers/inventory';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { BRACKET, MAIN_WAREHOUSE, PARTIAL_ORDER, RECEIPT } from '../../../dev/server/inventoryFixtures';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import { waitForRequestBody } from '../../../dev/testing/requests';
import type { Document } from '../../api/generated/api.schemas';

const RECEIPT_ROUTE = 'POST /orgs/:orgId/purchase-orders/:id/receipts';
const MATCHED_BILL: Document = { ...DRAFT_BILL, lines: [{ ...SERVICE_LINE, orderLineId: 'line-bracket' }] };

function createOptions(...documents: Document[]): RenderOptions {
  return {
    isWide: documents.length > 0,
    setUp: server => {
      registerDocumentHandlers(server, { documents });
      registerInventoryHandlers(server);
    },
  };
}

describe('the product list', () => {
  it('invites the first product', async () => {
    await renderScreen('Products', undefined, { setUp: server => registerInventoryHandlers(server, []) });
    expect(await screen.findByRole('button', { name: 'Create first product' })).toBeOnTheScreen();
  });
});

describe('a new order', () => {
  it('creates a stocked product from a line', async () => {
    const { server } = await renderScreen('NewPurchaseOrder', undefined, createOptions());
    server.on('POST /orgs/:orgId/products', () => BRACKET);
    fireEvent.press(await screen.findByText('Fill in this line'));
    pressButton('Product');
    fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'Pendant lamp');
    fireEvent.press(await screen.findByText('Create “Pendant lamp”'));
    expect(await waitForRequestBody(server, 'POST /orgs/:orgId/products')).toMatchObject({
      name: 'Pendant lamp',
      kind: 'stocked',
    });
  });
});

describe('a receipt', () => {
  async function renderReceiptForm() {
    const app = await renderScreen('ReceiveOrder', { id: PARTIAL_ORDER.id }, createOptions());
    await screen.findByLabelText('Quantity received, Bracket');
    return app;
  }

  it('starts with what is still on order', async () => {
    await renderReceiptForm();
    expect(screen.getByLabelText('Quantity received, Bracket')).toHaveDisplayValue('6');
  });

  it('counts the lines that have a quantity', async () => {
    await renderReceiptForm();
    enterText('Quantity received, Bracket', '0');
    expect(await screen.findByText('1 of 2 lines')).toBeOnTheScreen();
  });

  it('leaves out a cleared line', async () => {
    const { server } = await renderReceiptForm();
    enterText('Quantity received, Bracket', '');
    pressButton('Post receipt');
    expect(await waitForRequestBody(server, RECEIPT_ROUTE)).toMatchObject({
      lines: [{ orderLineId: 'line-hinge', qty: '10' }],
    });
  });

  it('shows why a quantity was refused', async () => {
    const { server } = await renderReceiptForm();
    server.on(RECEIPT_ROUTE, () => {
      throw new Refusal(422, {
        code: 'invalid',
        message: 'Check the lines.',
        fieldErrors: { 'lines.0.qty': 'Only 6 are on order.' },
      });
    });
    pressButton('Post receipt');
    expect(await screen.findByText('Only 6 are on order.')).toBeOnTheScreen();
  });

  it('is returned to the vendor by its lines', async () => {
    const { server } = await renderScreen('NewVendorReturn', { id: RECEIPT.id }, createOptions());
    fireEvent.changeText(await screen.findByLabelText('Quantity returned, Bracket'), '1');
    pressButton('Post return');
    expect(await waitForRequestBody(server, 'POST /orgs/:orgId/stock-operations/:id/returns')).toMatchObject({
      lines: [{ receiptLineId: 'receipt-line-1', qty: '1' }],
    });
  });
});

describe('a count', () => {
  async function renderCount(quantity: string) {
    const app = await renderScreen('NewStockCount', { entityId: US_ENTITY.id }, createOptions());
    await screen.findByText(/10 in the books/);
    enterText('Counted, Bracket', quantity);
    return app;
  }

  it('shows the difference from the books', async () => {
    await renderCount('7');
    expect(screen.getByText(/3 short/)).toBeOnTheScreen();
  });

  it('posts a quantity of zero as counted', async () => {
    const { server } = await renderCount('0');
    pressButton('Post count');
    expect(await waitForRequestBody(server, 'POST /orgs/:orgId/stock-operations')).toMatchObject({
      warehouseId: MAIN_WAREHOUSE.id,
      lines: [{ productId: BRACKET.id, qty: '0' }],
    });
  });
});

describe('a bill for an order', () => {
  it('flags a price above the tolerance', async () => {
    await renderScreen('Bill', { id: MATCHED_BILL.id }, createOptions(MATCHED_BILL));
    expect(await screen.findByText(/^Price 10(\.0)?% above the order/)).toBeOnTheScreen();
  });

  it('shows Goods received as the account of an order line in the editor', async () => {
    await renderScreen('EditBill', { id: MATCHED_BILL.id }, createOptions(MATCHED_BILL));
    expect(await screen.findByLabelText('Account, line 1: Goods received')).toBeDisabled();
  });

  it('keeps its link to the order when it is edited', async () => {
    const { server } = await renderScreen('EditBill', { id: MATCHED_BILL.id }, createOptions(MATCHED_BILL));
    fireEvent.changeText(await screen.findByLabelText('Price, line 1'), '11');
    pressButton('Save draft');
    expect(await waitForRequestBody(server, 'PATCH /orgs/:orgId/bills/:id')).toMatchObject({
      lines: [{ orderLineId: 'line-bracket' }],
    });
  });
});

describe('a sale of stock', () => {
  it("takes the product's price for an empty line", async () => {
    await renderScreen('NewInvoice', { entityId: US_ENTITY.id }, createOptions(DRAFT_INVOICE));
    fireEvent.press(await screen.findByText('Product'));
    pressButton('Product, line 1');
    fireEvent.press(await screen.findByRole('radio', { name: /Bracket/ }));
    await waitFor(() => expect(screen.getByLabelText('Price, line 1')).toHaveDisplayValue('20.00'));
  });

  it('is credited to the warehouse that it left', async () => {
    const invoice = { ...OPEN_INVOICE, warehouse: MAIN_WAREHOUSE, lines: [{ ...SERVICE_LINE, product: BRACKET }] };
    const { server } = await renderScreen('NewInvoice', { originalId: invoice.id }, createOptions(invoice));
    await screen.findByText('Return goods to', { exact: false });
    pressButton('Save draft');
    expect(await waitForRequestBody(server, 'POST /orgs/:orgId/invoices')).toMatchObject({
      warehouseId: MAIN_WAREHOUSE.id,
    });
  });
});
