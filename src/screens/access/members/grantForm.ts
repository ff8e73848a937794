import { z } from 'zod';
import type { Grant, Role } from '../../../api/generated/api.schemas';
import { createAmountSchema, createDateSchema } from '../../../components';

export const grantSchema = z
  .object({
    role: z.string().min(1, 'Choose a role.'),
    hasAllEntities: z.boolean(),
    entityIds: z.array(z.string()),
    approvalLimit: createAmountSchema({ isOptional: true, sign: 'nonNegative' }),
    endDate: createDateSchema({ isOptional: true }),
  })
  .refine(({ role, hasAllEntities, entityIds }) => role === 'admin' || hasAllEntities || entityIds.length > 0, {
    path: ['entityIds'],
    message: 'Choose at least one entity.',
  });

export type GrantValues = z.output<typeof grantSchema>;

/** An Admin needs no limit, and a role that approves nothing has no use for one. */
export function needsApprovalLimit(role: Role | undefined): boolean {
  return role !== undefined && role.id !== 'admin' && role.permissions.includes('spend.approve');
}

export function getGrantValues({ role, hasAllEntities, entityIds, approvalLimit, endDate }: Grant): GrantValues {
  return { role, hasAllEntities, entityIds, approvalLimit: approvalLimit ?? '', endDate: endDate ?? '' };
}

export function buildGrant(
  { role, hasAllEntities, entityIds, approvalLimit, endDate }: GrantValues,
  roles: Role[],
): Grant {
  const hasLimit = approvalLimit !== '' && needsApprovalLimit(roles.find(({ id }) => id === role));
  return { role, hasAllEntities, entityIds, approvalLimit: hasLimit ? approvalLimit : null, endDate: endDate || null };
}
