import type { AreaRoutes } from '../../navigation/types';

export type WorkspaceParams = {
  BooksHub: undefined;
  Entities: undefined;
  NewEntity: undefined;
  EditEntity: { entityId: string };
  Profile: undefined;
  NewOrganization: undefined;
  NotFound: undefined;
};

export const workspaceRoutes: AreaRoutes<WorkspaceParams> = {
  BooksHub: { path: 'books', title: 'Books', load: () => import('./BooksHubScreen') },
  Entities: {
    path: 'entities',
    title: 'Entities',
    permissions: ['organization.manage'],
    load: () => import('./EntitiesScreen'),
  },
  NewEntity: {
    path: 'entities/new',
    title: 'New entity',
    permissions: ['organization.manage'],
    parent: 'Entities',
    hidesTabBar: true,
    load: () => import('./NewEntityScreen'),
  },
  EditEntity: {
    path: 'entities/:entityId',
    title: 'Edit entity',
    permissions: ['organization.manage'],
    parent: 'Entities',
    hidesTabBar: true,
    load: () => import('./EditEntityScreen'),
  },
  Profile: { path: 'profile', title: 'Profile', load: () => import('./ProfileScreen') },
  NewOrganization: {
    path: 'profile/new-organization',
    title: 'New organization',
    parent: 'Profile',
    hidesTabBar: true,
    load: () => import('./NewOrganizationScreen'),
  },
  NotFound: { path: '*', title: 'Page not found', load: () => import('./NotFoundScreen') },
};
