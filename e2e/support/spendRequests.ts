import type { ApiMember } from '../../dev/api/organizations';
import type { Entity, NewSpendRequest, SpendRequestDetail } from '../../src/api/generated/api.schemas';

/** Submits a reimbursement claim for "Client dinner", dated today, through the API. */
export async function submitClaim(member: ApiMember, entity: Entity, amount: string): Promise<SpendRequestDetail> {
  const { id } = await member.api.post<SpendRequestDetail, NewSpendRequest>('/spend', {
    entityId: entity.id,
    type: 'reimbursement',
    date: new Date().toLocaleDateString('en-CA', { timeZone: entity.timeZone }),
    description: 'Client dinner',
    currency: entity.baseCurrency,
    amount,
  });
  return member.api.post<SpendRequestDetail>(`/spend/${id}/submit`);
}
