import type { ApprovalDelegation } from '../../../api/generated/api.schemas';

/** "Ben approves for you", as the member with `userId` reads it. */
export function describeDelegation({ delegator, delegate }: ApprovalDelegation, userId: string): string {
  const subject = delegate.userId === userId ? 'You approve' : `${delegate.name} approves`;
  return `${subject} for ${delegator.userId === userId ? 'you' : delegator.name}`;
}
