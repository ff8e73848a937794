import type { BuiltInRole } from '../api/generated/api.schemas';

export const ROLE_NAMES: Record<BuiltInRole, string> = {
  admin: 'Admin',
  accountant: 'Accountant',
  staff: 'Finance staff',
  approver: 'Approver',
  employee: 'Employee',
  viewer: 'Viewer',
};
