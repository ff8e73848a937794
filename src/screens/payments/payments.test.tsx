import { fireEvent, screen } from '@testing-library/react-native';
import { DRAFT_BILL, EURO_CUSTOMER, OPEN_INVOICE } from '../../../dev/server/documentFixtures';
import { PAYMENT, registerPaymentHandlers } from '../../../dev/server/handlers/payments';
import { Refusal } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import { waitForRequestBody } from '../../../dev/testing/requests';
import type { Document, Payment } from '../../api/generated/api.schemas';

const CREATE_ROUTE = 'POST /orgs/:orgId/payments';
const LATER_INVOICE: Document = { ...OPEN_INVOICE, id: 'invoice-2', number: 'INV-0043', balance: '400.00' };
const CREDIT_NOTE: Document = {
  ...OPEN_INVOICE,
  id: 'credit-1',
  kind: 'credit',
  number: 'CN-0001',
  balance: '150.00',
  allowedActions: ['apply', 'refund'],
};

function createOptions(documents: Document[], payments?: Payment[]): RenderOptions {
  return { setUp: server => registerPaymentHandlers(server, documents, payments) };
}

async function waitForBankAccount() {
  await screen.findByRole('button', { name: 'Bank account: Checking' });
}

async function renderEditor(params: { partyId?: string; docId?: string }, documents: Document[]) {
  const app = await renderScreen('NewPayment', { side: 'sales', ...params }, createOptions(documents));
  await screen.findByLabelText(`Amount for ${documents[0].number}`);
  await waitForBankAccount();
  return app;
}

function renderCustomerEditor() {
  return renderEditor({ partyId: EURO_CUSTOMER.id }, [OPEN_INVOICE, LATER_INVOICE]);
}

async function openMenuAction(label: string) {
  fireEvent.press(await screen.findByRole('button', { name: /^More/ }));
  fireEvent.press(await screen.findByText(label));
}

describe('recording a payment', () => {
  it("uses the entity's only bank account", async () => {
    const { server } = await renderCustomerEditor();
    enterText('Amount', '100');
    pressButton('Record payment');
    expect(await waitForRequestBody(server, CREATE_ROUTE)).toMatchObject({ bankAccountId: 'bank-1' });
  });

  it('allocates the amount to the oldest invoice first', async () => {
    const { server } = await renderCustomerEditor();
    enterText('Amount', '1100');
    pressButton('Record payment');
    expect(await waitForRequestBody(server, CREATE_ROUTE)).toMatchObject({
      allocations: [
        { docId: 'invoice-1', amount: '1000.00' },
        { docId: 'invoice-2', amount: '100.00' },
      ],
    });
  });

  it('says so when more invoices are open than it lists', async () => {
    const invoices = Array.from({ length: 1001 }, (_, index) => ({ ...OPEN_INVOICE, id: `invoice-${index}` }));
    await renderScreen('NewPayment', { side: 'sales', partyId: EURO_CUSTOMER.id }, createOptions(invoices));
    expect(await screen.findByText(/^Only the oldest 1,000 documents are listed/)).toBeOnTheScreen();
  });

  it('settles the invoice that it was opened from before older ones', async () => {
    const { server } = await renderEditor({ docId: LATER_INVOICE.id }, [OPEN_INVOICE, LATER_INVOICE]);
    pressButton('Record payment');
    expect(await waitForRequestBody(server, CREATE_ROUTE)).toMatchObject({
      amount: '400.00',
      allocations: [{ docId: 'invoice-2', amount: '400.00' }],
    });
  });

  it('takes the amount from the selected invoices when none was entered', async () => {
    const { server } = await renderCustomerEditor();
    fireEvent.press(screen.getByLabelText('Select INV-0043'));
    pressButton('Record payment');
    expect(await waitForRequestBody(server, CREATE_ROUTE)).toMatchObject({
      amount: expect.stringMatching(/^400(\.00)?$/),
    });
  });

  it("states an overpayment as the customer's credit", async () => {
    await renderCustomerEditor();
    enterText('Amount', '1500');
    expect(await screen.findByText(/^\$100\.00 stays as a credit/)).toBeOnTheScreen();
  });

  it('marks an allocation above the open balance', async () => {
    await renderCustomerEditor();
    enterText('Amount for INV-0043', '450');
    expect(await screen.findByText('Only $400.00 is open.')).toBeOnTheScreen();
  });

  it('shows the realized gain before saving', async () => {
    await renderEditor({ docId: OPEN_INVOICE.id }, [{ ...OPEN_INVOICE, currency: 'EUR' }]);
    expect(await screen.findByText('Realized exchange gain: $20.00')).toBeOnTheScreen();
  });

  it('disables a refund above the open credits', async () => {
    await renderEditor({ docId: CREDIT_NOTE.id }, [CREDIT_NOTE]);
    enterText('Amount', '200');
    expect(await screen.findByText('$50.00 of the refund has no credit to come from.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record refund' })).toBeDisabled();
  });

  it("shows the server's refusal", async () => {
    const { server } = await renderEditor({ docId: OPEN_INVOICE.id }, [OPEN_INVOICE]);
    server.refuse(CREATE_ROUTE, new Refusal(409, { code: 'period_closed', message: 'March 2026 is closed.' }));
    pressButton('Record payment');
    expect(await screen.findByText('March 2026 is closed.')).toBeOnTheScreen();
  });
});

describe("a document's settlement actions", () => {
  it('applies the smaller of the credit and the balance', async () => {
    const { server } = await renderScreen(
      'Invoice',
      { id: CREDIT_NOTE.id },
      createOptions([OPEN_INVOICE, CREDIT_NOTE]),
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Apply credit' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Apply' }));
    expect(await waitForRequestBody(server, 'POST /orgs/:orgId/credit-applications')).toMatchObject({
      creditId: 'credit-1',
      allocations: [{ docId: 'invoice-1', amount: '150.00' }],
    });
  });

  it('writes off the open balance by default', async () => {
    const { server } = await renderScreen('Invoice', { id: OPEN_INVOICE.id }, createOptions([OPEN_INVOICE]));
    await screen.findByRole('button', { name: 'Record payment' });
    await openMenuAction('Write off');
    await screen.findByText('Write off INV-0042');
    pressButton('Write off');
    expect(await waitForRequestBody(server, 'POST /orgs/:orgId/write-offs')).toMatchObject({
      docId: 'invoice-1',
      amount: '1000.00',
    });
  });
});

describe('a payment', () => {
  it('states the effect of voiding it', async () => {
    await renderScreen('Payment', { id: PAYMENT.id }, createOptions([]));
    await screen.findByText('Realized exchange gain');
    await openMenuAction('Void');
    expect(await screen.findByText(/INV-0042 becomes open again\. \$1,120\.00 comes off Checking/)).toBeOnTheScreen();
  });
});

describe('the payment list', () => {
  it('opens a payment', async () => {
    await renderScreen('CustomerPayments', undefined, createOptions([]));
    fireEvent.press(await screen.findByText('Alder Clinics'));
    expect(await screen.findByText('Payment RCP-0007')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderScreen('VendorPayments', undefined, createOptions([], []));
    expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
  });
});

describe('a payment run', () => {
  const createBill = (id: string, partyId: string, currency: string): Document => ({
    ...DRAFT_BILL,
    ...{ id, partyId, currency },
    number: id,
    status: 'open',
    balance: '100.25',
  });

  it('makes one payment per vendor and currency', async () => {
    const bills = [
      createBill('bill-1', 'vendor-1', 'USD'),
      createBill('bill-2', 'vendor-2', 'USD'),
      createBill('bill-3', 'vendor-1', 'EUR'),
      createBill('bill-4', 'vendor-1', 'USD'),
    ];
    const { server } = await renderScreen('PayBills', undefined, createOptions(bills));
    await waitForBankAccount();
    fireEvent.press(screen.getByText('All 4'));
    pressButton('Record payments');
    expect(await waitForRequestBody(server, 'POST /orgs/:orgId/payment-runs')).toMatchObject({
      payments: [
        { currency: 'USD', amount: '200.5', allocations: [{ docId: 'bill-1' }, { docId: 'bill-4' }] },
        { currency: 'USD', amount: '100.25', allocations: [{ docId: 'bill-2' }] },
        { currency: 'EUR', amount: '100.25', allocations: [{ docId: 'bill-3' }] },
      ],
    });
  });

  it('says so when no bill is open', async () => {
    await renderScreen('PayBills', undefined, createOptions([]));
    expect(await screen.findByText('No bills to pay')).toBeOnTheScreen();
  });
});
