import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerSpendHandlers, type SpendRecords } from '../../../../dev/server/handlers/spend';
import { Refusal } from '../../../../dev/server/InMemoryServer';
import { createSpendRequestFixture, EMPLOYEE_PERMISSIONS, MEALS_ACCOUNT } from '../../../../dev/server/spendFixtures';
import { createPickedFile, type InMemoryServices } from '../../../../dev/services/inMemoryServices';
import { enterText, pressButton } from '../../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../../dev/testing/renderApp';
import type { NewSpendRequest } from '../../../api/generated/api.schemas';
import { loadDrafts, useDraftStore } from '../../../store/drafts/draftStore';
import { useSessionStore } from '../../../store/sessionStore';
import { BLANK_RECEIPT_FIELDS } from '../../../utils/receipts/parseReceiptText';

const CREATE = 'POST /orgs/:orgId/spend';
const UPDATE = 'PATCH /orgs/:orgId/spend/:id';
const UPLOAD = 'POST /orgs/:orgId/attachments';
const SUBMIT = 'POST /orgs/:orgId/spend/:id/submit';

function createEmployeeOptions(
  records?: SpendRecords,
  setUpDevice?: (services: InMemoryServices) => void,
): RenderOptions {
  return {
    membership: { permissions: EMPLOYEE_PERMISSIONS },
    setUp: (server, { services }) => {
      registerSpendHandlers(server, records);
      setUpDevice?.(services);
    },
  };
}

async function scanReceipt(options = createEmployeeOptions()) {
  const app = await renderScreen('NewSpendRequest', { type: 'receipt' }, options);
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo' }));
  await screen.findByText(/Read from the receipt|We couldn't read/);
  return app;
}

async function submitForm() {
  pressButton('Submit');
  await screen.findByText('Submitted for approval');
}

describe('receipt capture', () => {
  it('submits a scanned receipt with one tap', async () => {
    const { server } = await scanReceipt();
    await submitForm();
    expect(server.getRequests(CREATE)[0].body).toMatchObject({
      type: 'expense',
      date: '2026-03-14',
      description: 'Harbor Office Supply',
      paymentAccountId: 'account-card',
      lines: [{ amount: '300.00' }],
      ocrData: { total: '300.00' },
    });
  });

  it('attaches the picture to the request', async () => {
    const { server } = await scanReceipt();
    await submitForm();
    expect(server.getRequests(UPLOAD)[0].query).toMatchObject({ recordId: 'request-1', fileName: 'Receipt.jpg' });
  });

  it('falls back to the gallery when the camera is denied', async () => {
    const options = createEmployeeOptions({}, services => {
      services.receiptCamera.access = 'denied';
      services.filesToPick.push(createPickedFile('Lunch.jpg', 'image/jpeg'));
    });
    await renderScreen('NewSpendRequest', { type: 'receipt' }, options);
    expect(await screen.findByDisplayValue('Harbor Office Supply')).toBeOnTheScreen();
  });

  it("opens the device's settings when the camera is blocked", async () => {
    const openSettings = jest.fn();
    const options = createEmployeeOptions({}, services =>
      Object.assign(services.receiptCamera, { access: 'blocked', openSettings }),
    );
    await renderScreen('NewSpendRequest', { type: 'receipt' }, options);
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalled();
  });

  it('refuses a picture above the attachment limit', async () => {
    const picture = createPickedFile('Panorama.png', 'image/png', 16 * 1024 * 1024);
    const options = createEmployeeOptions({}, services => services.filesToPick.push(picture));
    await renderScreen('NewSpendRequest', { type: 'expense' }, options);
    pressButton('Choose picture');
    expect(await screen.findByText(/Panorama.png is larger than 15 MB/)).toBeOnTheScreen();
  });

  it('leaves the fields blank after a failed read', async () => {
    const options = createEmployeeOptions({}, services => (services.receiptReader.fields = BLANK_RECEIPT_FIELDS));
    await scanReceipt(options);
    expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Date')).toHaveTextContent(/^Choose/);
  });

  it('keeps a total that the user typed before the read', async () => {
    const options = createEmployeeOptions({}, services =>
      services.filesToPick.push(createPickedFile('Lunch.jpg', 'image/jpeg')),
    );
    await renderScreen('NewSpendRequest', { type: 'expense' }, options);
    enterText('Total', '280.00');
    pressButton('Choose picture');
    await screen.findByDisplayValue('Harbor Office Supply');
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('280.00');
  });

  it("suggests the vendor's last account", async () => {
    const requests = [createSpendRequestFixture({ vendorName: 'Harbor Office Supply' })];
    const { server } = await scanReceipt(createEmployeeOptions({ requests }));
    await screen.findByText('Last used for this vendor');
    await submitForm();
    expect(server.getRequests<NewSpendRequest>(CREATE)[0].body.lines?.[0].accountId).toBe(MEALS_ACCOUNT.id);
  });

  it('starts the next receipt with the last type', async () => {
    const { restartApp } = await scanReceipt();
    fireEvent.press(screen.getByRole('tab', { name: 'Reimbursement' }));
    await submitForm();
    await restartApp('/spend/new');
    expect(await screen.findByRole('heading', { name: 'New reimbursement' })).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('names the approver before submitting', async () => {
    await scanReceipt();
    expect(await screen.findByText('Goes to Priya Raman')).toBeOnTheScreen();
  });

  it('flags a total that differs from the receipt', async () => {
    await scanReceipt();
    enterText('Total', '330');
    expect(await screen.findAllByText('Receipt reads $300.00')).not.toHaveLength(0);
  });
});

describe('mileage', () => {
  async function openMileageClaim(date: string) {
    const allowance = { kind: 'mileage', quantity: '10', unit: 'mile', rate: '0.7' } as const;
    const lines = [{ account: MEALS_ACCOUNT, allowance, amount: '7.00' }];
    const requests = [createSpendRequestFixture({ type: 'reimbursement', date, lines })];
    await renderScreen('EditSpendRequest', { id: 'request-1' }, createEmployeeOptions({ requests }));
  }

  it("prices the distance at the rate of the claim's date", async () => {
    await openMileageClaim('2025-12-31');
    fireEvent.changeText(await screen.findByLabelText('Miles'), '42');
    expect(await screen.findAllByText('$29.40')).not.toHaveLength(0);
  });

  it('says when the date has no rate', async () => {
    await openMileageClaim('2024-12-31');
    expect(await screen.findByText(/There is no mileage rate for 31 Dec 2024/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('saves a draft without submitting it', async () => {
    const { server } = await scanReceipt();
    pressButton('Save draft');
    await screen.findByText('The draft was saved.');
    expect(server.getRequests(SUBMIT)).toHaveLength(0);
  });

  it('marks the field that the server refuses', async () => {
    const { server } = await scanReceipt();
    const fieldErrors = { 'lines.0.jobId': 'This category needs a job.' };
    server.refuse(CREATE, new Refusal(422, { code: 'invalid', message: 'Check the form.', fieldErrors }));
    pressButton('Submit');
    expect(await screen.findByText('This category needs a job.')).toBeOnTheScreen();
  });

  it('keeps a refused draft when a loss of access closes the form', async () => {
    const { server } = await scanReceipt();
    server.refuse(CREATE, new Refusal(422, { code: 'invalid', message: 'This category needs a job.' }));
    pressButton('Submit');
    await screen.findByText('This category needs a job.');
    await act(async () => useSessionStore.setState(({ cacheVersion }) => ({ cacheVersion: cacheVersion + 1 })));
    await act(loadDrafts);
    expect(useDraftStore.getState().drafts).toHaveLength(1);
  });

  it('continues with the same request after a refused submission', async () => {
    const { server } = await scanReceipt();
    server.refuse(SUBMIT, new Refusal(422, { code: 'rate_missing', message: 'There is no rate.' }));
    pressButton('Submit');
    await screen.findByText('There is no rate.');
    await submitForm();
    expect(([CREATE, UPDATE, UPLOAD] as const).map(route => server.getRequests(route).length)).toEqual([1, 1, 1]);
  });

  it('links an expense to the purchase request that it starts from', async () => {
    const requests = [createSpendRequestFixture({ type: 'purchase', status: 'approved' })];
    const { server } = await renderScreen(
      'NewSpendRequest',
      { purchaseRequestId: 'request-1' },
      createEmployeeOptions({ requests }),
    );
    await screen.findByDisplayValue('Osteria Nove');
    await submitForm();
    expect(server.getRequests(CREATE)[0].body).toMatchObject({ type: 'expense', purchaseRequestId: 'request-1' });
  });
});

describe('editing a submitted request', () => {
  const openEditor = () =>
    renderScreen(
      'EditSpendRequest',
      { id: 'request-1' },
      createEmployeeOptions({ requests: [createSpendRequestFixture()] }),
    );

  it('warns that approval restarts', async () => {
    await openEditor();
    expect(await screen.findByText(/restarts approval/)).toBeOnTheScreen();
  });

  it('saves against the version that it loaded', async () => {
    const { server } = await openEditor();
    await screen.findByLabelText('Total');
    enterText('Total', '320.25');
    pressButton('Save changes');
    await waitFor(() => expect(server.getRequests(UPDATE)).toHaveLength(1));
    expect(server.getRequests(UPDATE)[0].body).toMatchObject({ version: 2, lines: [{ amount: '320.25' }] });
  });
});
