import type { AreaRoutes } from '../../navigation/types';

export type CollectionParams = {
  Collections: { open?: string } | undefined;
  Reminders: { partyId?: string } | undefined;
};

export const collectionRoutes: AreaRoutes<CollectionParams> = {
  Collections: {
    path: 'sales/collections',
    title: 'Collections',
    permissions: ['invoices.view'],
    load: () => import('./CollectionsScreen'),
  },
  Reminders: {
    path: 'sales/collections/reminders',
    title: 'Reminders',
    permissions: ['invoices.view'],
    parent: 'Collections',
    load: () => import('./RemindersScreen'),
  },
};
