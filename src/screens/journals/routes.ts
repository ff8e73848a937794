import type { AreaRoutes } from '../../navigation/types';

export type JournalParams = {
  Journals: { status?: string; source?: string; from?: string; to?: string; open?: string } | undefined;
  RecurringJournals: undefined;
  NewJournalEntry: { entityId?: string } | undefined;
  JournalEntry: { id: string };
  EditJournalEntry: { id: string };
};

export const journalRoutes: AreaRoutes<JournalParams> = {
  Journals: {
    path: 'books/journals',
    title: 'Journals',
    permissions: ['journals.view'],
    load: () => import('./JournalsScreen'),
  },
  RecurringJournals: {
    path: 'books/recurring-journals',
    title: 'Recurring journals',
    permissions: ['journals.view'],
    load: () => import('./RecurringJournalsScreen'),
  },
  NewJournalEntry: {
    path: 'books/journals/new',
    title: 'New journal entry',
    permissions: ['journals.create'],
    parent: 'Journals',
    hidesTabBar: true,
    load: () => import('./NewJournalEntryScreen'),
  },
  JournalEntry: {
    path: 'books/journals/:id',
    title: 'Journal entry',
    permissions: ['journals.view'],
    parent: 'Journals',
    hidesTabBar: true,
    load: () => import('./JournalEntryScreen'),
  },
  EditJournalEntry: {
    path: 'books/journals/:id/edit',
    title: 'Edit draft',
    permissions: ['journals.edit'],
    parent: 'Journals',
    hidesTabBar: true,
    load: () => import('./EditJournalEntryScreen'),
  },
};
