import type {
  ImportKindDescription,
  ImportPreview,
  ImportRefusalDetails,
  ImportResult,
} from '../../../src/api/generated/api.schemas';
import { Refusal, type InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';

export const IMPORT_ROUTE = 'POST /orgs/:orgId/imports/:kind';

export const JOURNAL_KIND: ImportKindDescription = {
  kind: 'journals',
  title: 'Journal entries',
  description: 'Post history from another system, one row for each line.',
  recordName: 'entry',
  pluralRecordName: 'entries',
  isOrganizationWide: false,
  fields: [
    { key: 'date', label: 'Date', description: 'The accounting date.', isRequired: true },
    { key: 'memo', label: 'Memo', description: 'What the line is for.', isRequired: false },
  ],
};

export const JOURNAL_PREVIEW: ImportPreview = {
  layout: {
    headerRow: 1,
    leadingRows: [{ row: 1, text: 'Date | Notes' }],
    rowCount: 4,
    hasFixedColumns: false,
    flipsSigns: false,
    columns: [
      { index: 0, name: 'Date', field: 'date', isImported: true, isNumeric: false, examples: ['2026-03-02'] },
      { index: 1, name: 'Notes', isImported: false, isNumeric: false, examples: ['March rent'] },
    ],
  },
  sampleRows: [{ row: 2, values: ['2 Mar 2026', 'March rent'] }],
  totals: [{ label: 'Debits', value: 'USD 3,350.00' }],
  sections: [],
};

export function createImportRefusal(details: Partial<ImportRefusalDetails>): Refusal {
  const defaults = {
    layout: JOURNAL_PREVIEW.layout,
    missingFields: [],
    questions: [],
    rowErrors: [],
    rowErrorCount: 0,
  };
  return new Refusal(422, {
    code: 'import_rows_invalid',
    message: 'Check the file.',
    details: { ...defaults, ...details },
  });
}

/** Every file holds two journal entries. */
export function registerImportHandlers(server: InMemoryServer): void {
  server.on('GET /orgs/:orgId/import-kinds', request => getPage([JOURNAL_KIND], request));
  server.on('GET /orgs/:orgId/imports', request => getPage([], request));
  server.on(IMPORT_ROUTE, ({ query }): ImportResult => {
    return { importedCount: 2, skippedCount: 0, preview: query.dryRun === 'true' ? JOURNAL_PREVIEW : undefined };
  });
}
