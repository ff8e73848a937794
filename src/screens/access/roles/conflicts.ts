import type { Duty, DutyConflict, Permission } from '../../../api/generated/api.schemas';

export function listHeldConflicts(conflicts: DutyConflict[], permissions: readonly Permission[]): DutyConflict[] {
  const isHeld = (duty: Duty) => duty.permissions.some(permission => permissions.includes(permission));
  return conflicts.filter(({ first, second }) => isHeld(first) && isHeld(second));
}
