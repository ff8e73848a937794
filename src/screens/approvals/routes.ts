import type { AreaRoutes } from '../../navigation/types';

export type InboxFilters = {
  entityId?: string;
  type?: string;
  requesterId?: string;
  from?: string;
  to?: string;
  /** `true` for only the requests with a warning. */
  flagged?: string;
};

export type ApprovalParams = {
  Approvals: (InboxFilters & { tab?: string; open?: string }) | undefined;
  SpendRequest: { id: string };
  Delegations: undefined;
  ApprovalPolicies: undefined;
  NewApprovalPolicy: undefined;
  EditApprovalPolicy: { id: string };
};

const POLICY_EDITOR = {
  permissions: ['approval_policies.manage'],
  parent: 'ApprovalPolicies',
  hidesTabBar: true,
} as const;

export const approvalRoutes: AreaRoutes<ApprovalParams> = {
  Approvals: {
    path: 'approvals',
    title: 'Approvals',
    permissions: ['spend.approve'],
    load: () => import('./inbox/ApprovalsScreen'),
  },
  SpendRequest: {
    path: 'spend/:id',
    title: 'Request',
    permissions: ['spend.view', 'spend.create', 'spend.approve', 'spend.pay'],
    parent: 'Spend',
    hidesTabBar: true,
    load: () => import('./SpendRequestScreen'),
  },
  Delegations: {
    path: 'approvals/out-of-office',
    title: 'Out of office',
    permissions: ['spend.approve', 'approval_policies.manage'],
    parent: 'Approvals',
    load: () => import('./delegations/DelegationsScreen'),
  },
  ApprovalPolicies: {
    path: 'approval-policies',
    title: 'Approval policies',
    permissions: ['approval_policies.manage'],
    load: () => import('./policies/PoliciesScreen'),
  },
  NewApprovalPolicy: {
    ...POLICY_EDITOR,
    path: 'approval-policies/new',
    title: 'New policy',
    load: () => import('./policies/NewPolicyScreen'),
  },
  EditApprovalPolicy: {
    ...POLICY_EDITOR,
    path: 'approval-policies/:id',
    title: 'Edit policy',
    load: () => import('./policies/EditPolicyScreen'),
  },
};
