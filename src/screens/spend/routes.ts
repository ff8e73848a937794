import type { AreaRoutes } from '../../navigation/types';
import type { InboxFilters } from '../approvals/routes';

export type SpendListParams = InboxFilters & {
  /** `mine` or `all`. */
  view?: string;
  status?: string;
  open?: string;
};

export type SpendParams = {
  EmployeeHome: undefined;
  Spend: SpendListParams | undefined;
  /** `type` is a request's type, `mileage`, `per_diem`, or `receipt` to start with the camera. */
  NewSpendRequest: { type?: string; purchaseRequestId?: string; entityId?: string } | undefined;
  EditSpendRequest: { id: string };
  EditUnsentSpendRequest: { draftId: string };
  Reimbursements: { tab?: string; open?: string } | undefined;
  ReimbursementBatch: { id: string };
  SpendSettings: { entityId?: string } | undefined;
};

const editorRoute = { permissions: ['spend.create'], parent: 'Spend', hidesTabBar: true } as const;

export const spendRoutes: AreaRoutes<SpendParams> = {
  EmployeeHome: {
    path: 'home',
    title: 'Home',
    permissions: ['spend.create'],
    load: () => import('./home/EmployeeHomeScreen'),
  },
  Spend: {
    path: 'spend',
    title: 'Spend',
    permissions: ['spend.create', 'spend.view', 'spend.approve', 'spend.pay'],
    load: () => import('./list/SpendScreen'),
  },
  NewSpendRequest: {
    ...editorRoute,
    path: 'spend/new',
    title: 'New request',
    load: () => import('./editor/NewSpendRequestScreen'),
  },
  EditSpendRequest: {
    ...editorRoute,
    path: 'spend/:id/edit',
    title: 'Edit request',
    load: () => import('./editor/EditSpendRequestScreen'),
  },
  EditUnsentSpendRequest: {
    ...editorRoute,
    path: 'spend/unsent/:draftId',
    title: 'Edit draft',
    load: () => import('./editor/EditUnsentSpendRequestScreen'),
  },
  Reimbursements: {
    path: 'reimbursements',
    title: 'Reimbursements',
    permissions: ['spend.pay'],
    load: () => import('./reimbursements/ReimbursementsScreen'),
  },
  ReimbursementBatch: {
    path: 'reimbursements/:id',
    title: 'Reimbursement payment',
    permissions: ['spend.pay', 'spend.view'],
    parent: 'Reimbursements',
    hidesTabBar: true,
    load: () => import('./reimbursements/ReimbursementBatchScreen'),
  },
  SpendSettings: {
    path: 'spend/settings',
    title: 'Rates and caps',
    permissions: ['spend.manage'],
    load: () => import('./settings/SpendSettingsScreen'),
  },
};
