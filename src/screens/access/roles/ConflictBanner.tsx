import type { Duty, DutyConflict, Permission } from '../../../api/generated/api.schemas';
import { Banner } from '../../../components';

interface ConflictBannerProps {
  conflicts: DutyConflict[];
  permissions: readonly Permission[];
  isInset?: boolean;
}

/** Names the conflicts of which `permissions` hold both duties. */
export function ConflictBanner({ conflicts, permissions, isInset }: ConflictBannerProps) {
  const isHeld = (duty: Duty) => duty.permissions.some(permission => permissions.includes(permission));
  const names = conflicts.filter(({ first, second }) => isHeld(first) && isHeld(second)).map(({ name }) => name);
  return (
    names.length > 0 && <Banner isInset={isInset} tone="warning" message={`Conflicting duties: ${names.join('; ')}.`} />
  );
}
