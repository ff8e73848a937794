import { act, screen, userEvent } from '@testing-library/react-native';
import { GERMAN_ENTITY, US_ENTITY } from '../../../dev/server/fixtures';
import {
  createImportRefusal,
  IMPORT_ROUTE,
  JOURNAL_KIND,
  JOURNAL_PREVIEW,
  registerImportHandlers,
} from '../../../dev/server/handlers/imports';
import type { InMemoryServer } from '../../../dev/server/InMemoryServer';
import { createPickedFile } from '../../../dev/services/inMemoryServices';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderApp';
import { ROUTES } from '../../navigation/routes';
import { loadScreen } from '../../navigation/screenLoader';

const DATE_QUESTION = {
  parameter: 'dateOrder',
  prompt: 'Which comes first in these dates?',
  explanation: 'In the “Date” column, 03/04/2026 can be read in more than one way.',
  examples: ['03/04/2026'],
  options: [
    { value: 'dmy', label: 'Day first', readings: ['3 Apr 2026'] },
    { value: 'mdy', label: 'Month first', readings: ['4 Mar 2026'] },
  ],
};

async function pressByRole(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function confirmImport() {
  await pressByRole('Import 2 entries');
  await pressByRole('Import now');
}

async function openFlow(options: RenderOptions = {}) {
  return renderScreen('ImportFile', { kind: 'journals' }, { ...options, setUp: registerImportHandlers });
}

async function chooseFile(prepare?: (server: InMemoryServer) => void, size?: number) {
  const app = await openFlow();
  prepare?.(app.server);
  app.services.filesToPick.push(createPickedFile('March.csv', 'text/csv', size));
  await pressByRole('Choose file');
  return app;
}

function getLastQuery(server: InMemoryServer) {
  return server.getRequests(IMPORT_ROUTE).pop()?.query;
}

describe('the import flow', () => {
  it('sends only dry runs before the user confirms the preview', async () => {
    const { server } = await chooseFile();
    await pressByRole('Continue');
    expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
    expect(server.getRequests(IMPORT_ROUTE).map(request => request.query.dryRun)).toEqual(['true']);
  });

  it('reports the number of imported records', async () => {
    await chooseFile();
    await pressByRole('Continue');
    await confirmImport();
    expect(await screen.findByText('2 entries imported')).toBeOnTheScreen();
  });

  it('opens the imported records from the result', async () => {
    await chooseFile(server => server.on('GET /orgs/:orgId/journals', () => ({ items: [], nextCursor: null })));
    await loadScreen(ROUTES.Journals.load);
    await pressByRole('Continue');
    await confirmImport();
    await pressByRole('View journal entries');
    expect(await screen.findByRole('heading', { name: 'Journals' })).toBeOnTheScreen();
  });

  it('sends the mapping that the user changed', async () => {
    const { server } = await chooseFile();
    await pressByRole(/Import “Notes” as/);
    await pressByRole(/^Memo/, 'radio');
    await pressByRole('Continue');
    await screen.findByText('Ready to import');
    expect(getLastQuery(server)).toMatchObject({ mapping: 'date:0,memo:1', headerRow: '1' });
  });

  it('does not continue while a required column is missing', async () => {
    await chooseFile(server => server.refuse(IMPORT_ROUTE, createImportRefusal({ missingFields: ['entry'] })));
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('imports with the answer to a question', async () => {
    const { server } = await chooseFile(target =>
      target.refuse(IMPORT_ROUTE, createImportRefusal({ questions: [DATE_QUESTION] })),
    );
    await pressByRole('Continue');
    await pressByRole(/Month first/, 'radio');
    await pressByRole('Continue');
    await confirmImport();
    await screen.findByText('2 entries imported');
    expect(getLastQuery(server)).toMatchObject({ dateOrder: 'mdy', dryRun: 'false' });
  });

  it('lists the row, column and cause of a problem', async () => {
    const rowErrors = [{ row: 7, column: 'Debit', cause: '“ten” is not a number.' }];
    await chooseFile(server => server.refuse(IMPORT_ROUTE, createImportRefusal({ rowErrors, rowErrorCount: 1 })));
    await pressByRole('Continue');
    expect(await screen.findByText('Row 7')).toBeOnTheScreen();
    expect(screen.getByText('Debit')).toBeOnTheScreen();
    expect(screen.getByText('“ten” is not a number.')).toBeOnTheScreen();
  });

  it('offers no import when the books have every record', async () => {
    await chooseFile(server =>
      server.on(IMPORT_ROUTE, () => ({ importedCount: 0, skippedCount: 2, preview: JOURNAL_PREVIEW })),
    );
    await pressByRole('Continue');
    expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  it('keeps the preview after a failed import', async () => {
    const { server } = await chooseFile();
    await pressByRole('Continue');
    server.fail(IMPORT_ROUTE, 'timeout');
    await confirmImport();
    expect(await screen.findByText('The server took too long to answer. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeEnabled();
  });

  it("shows the server's progress during a slow import", async () => {
    const { server } = await chooseFile();
    await pressByRole('Continue');
    server.on('GET /progress/:requestId', () => ({ stage: 'Entries', completedCount: 2500, totalCount: 9000 }));
    const release = server.delay(IMPORT_ROUTE);
    await confirmImport();
    expect(await screen.findByText('Entries: 2,500 of 9,000', {}, { timeout: 5000 })).toBeOnTheScreen();
    await act(async () => release());
  });

  it('refuses a file above 50 MB without sending it', async () => {
    const { server } = await chooseFile(undefined, 60_000_000);
    expect(await screen.findByText('March.csv is larger than 50 MB. Split it into smaller files.')).toBeOnTheScreen();
    expect(server.getRequests(IMPORT_ROUTE)).toEqual([]);
  });

  it('needs an entity before a file under Consolidated', async () => {
    await openFlow({ membership: { entities: [US_ENTITY, GERMAN_ENTITY] }, entity: 'consolidated' });
    expect(await screen.findByRole('button', { name: 'Choose file' })).toBeDisabled();
  });
});

describe('the imports screen', () => {
  it('says so when nothing was imported yet', async () => {
    await renderScreen('Imports', undefined, { setUp: registerImportHandlers });
    expect(await screen.findByText('No imports yet')).toBeOnTheScreen();
  });

  it('opens for a member who may import only products', async () => {
    const membership = { permissions: ['products.create' as const] };
    await renderScreen('Imports', undefined, { membership, setUp: registerImportHandlers });
    expect(await screen.findByText('No imports yet')).toBeOnTheScreen();
  });

  it('opens the flow for the chosen kind', async () => {
    await renderScreen('Imports', undefined, { setUp: registerImportHandlers });
    await pressByRole(/Journal entries/);
    expect(await screen.findByText('Import journal entries')).toBeOnTheScreen();
  });
});

it('lists opening balances before the kinds that are imported later', async () => {
  const kinds = [
    JOURNAL_KIND,
    { ...JOURNAL_KIND, kind: 'open-invoices', title: 'Open invoices' },
    { ...JOURNAL_KIND, kind: 'opening-balances', title: 'Opening balances' },
  ];
  await renderScreen('Imports', undefined, {
    setUp: server => {
      registerImportHandlers(server);
      server.on('GET /orgs/:orgId/import-kinds', () => ({ items: kinds, nextCursor: null }));
    },
  });
  const titles = await screen.findAllByText(/^(Journal entries|Open invoices|Opening balances)$/);
  expect(titles.map(title => title.props.children)).toEqual(['Opening balances', 'Open invoices', 'Journal entries']);
});
