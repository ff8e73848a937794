import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BOARD_REPORT, registerCustomReportHandlers } from '../../../dev/server/handlers/customReports';
import { Refusal, type InMemoryServer } from '../../../dev/server/InMemoryServer';
import { enterText, pressButton } from '../../../dev/testing/actions';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import { toRow, toRowValues } from './editor/rowForm';

const PREVIEW_ROUTE = 'POST /orgs/:orgId/custom-reports/preview';
const { id } = BOARD_REPORT;

function createOptions(reports = [BOARD_REPORT]): RenderOptions {
  return { setUp: server => registerCustomReportHandlers(server, reports) };
}

async function openEditor() {
  const app = await renderScreen('EditCustomReport', { id }, createOptions());
  await screen.findByLabelText('Report name');
  await waitFor(() => expect(app.server.getRequests(PREVIEW_ROUTE)).toHaveLength(1));
  return app;
}

async function expectSavedRows(server: InMemoryServer, rows: object[]) {
  pressButton('Save report');
  await waitFor(() =>
    expect(server.getRequests('PATCH /orgs/:orgId/custom-reports/:id')[0]?.body).toMatchObject({
      definition: { rows },
    }),
  );
}

it('the list invites the first report', async () => {
  await renderScreen('CustomReports', undefined, createOptions([]));
  expect(await screen.findByText('Create first report')).toBeOnTheScreen();
});

describe('a saved report', () => {
  it('shows a percentage row as one in an amount column', async () => {
    await renderScreen('CustomReport', { id }, createOptions());
    expect(await screen.findByText('40.0%')).toBeOnTheScreen();
  });

  it('can be pinned by a member who cannot change it', async () => {
    const { server } = await renderScreen(
      'CustomReport',
      { id },
      createOptions([{ ...BOARD_REPORT, allowedActions: [] }]),
    );
    await screen.findByText('40.0%');
    pressButton('More actions');
    fireEvent.press(await screen.findByText('Pin'));
    await waitFor(() =>
      expect(server.getRequests('POST /orgs/:orgId/custom-reports/:id/pin')[0]?.body).toEqual({ isPinned: true }),
    );
  });
});

describe('the builder', () => {
  it('carries a new row name into the formulas', async () => {
    const { server } = await openEditor();
    fireEvent.press(screen.getAllByText('Revenue')[0]);
    fireEvent.changeText(await screen.findByLabelText('Row name'), 'Sales');
    pressButton('Apply');
    await screen.findByText('Sales');
    await expectSavedRows(server, [{ label: 'Sales' }, { formula: '400 / [Sales]' }]);
  });

  it('saves the rows in their new order', async () => {
    const { server } = await openEditor();
    pressButton('Move Margin up');
    await expectSavedRows(server, [{ key: 'margin' }, { key: 'revenue' }]);
  });

  it("keeps a row's sheet open on the fault that the server names", async () => {
    const { server } = await openEditor();
    fireEvent.press(screen.getAllByText('Revenue')[0]);
    await screen.findByLabelText('Row name');
    enterText('Row name', 'Margin');
    const fieldErrors = { 'definition.rows.0.label': 'Another row has this name.' };
    server.refuse(PREVIEW_ROUTE, new Refusal(422, { code: 'validation_failed', message: 'Not valid.', fieldErrors }));
    pressButton('Apply');
    expect(await screen.findByText('Another row has this name.')).toBeOnTheScreen();
  });

  it('keeps a range whose codes have hyphens', () => {
    const ranges = [
      { from: '40-10', to: '40-90' },
      { from: '5000', to: '5999' },
    ];
    expect(toRow(toRowValues({ key: 'sales', kind: 'accounts', label: 'Sales', ranges })).ranges).toEqual(ranges);
  });
});
