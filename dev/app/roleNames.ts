import type { BuiltInRole } from '../demo/members';

export const ROLE_NAMES: Record<BuiltInRole, string> = {
  admin: 'Admin',
  accountant: 'Accountant',
  staff: 'Finance staff',
  approver: 'Approver',
  employee: 'Employee',
  viewer: 'Viewer',
};
