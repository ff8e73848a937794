import type { AreaRoutes } from '../../navigation/types';

export type DraftParams = {
  UnsentDrafts: undefined;
};

export const draftRoutes: AreaRoutes<DraftParams> = {
  UnsentDrafts: {
    path: 'unsent-drafts',
    title: 'Unsent drafts',
    permissions: ['spend.create', 'time.create', 'time.manage'],
    load: () => import('./UnsentDraftsScreen'),
  },
};
