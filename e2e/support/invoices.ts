import type { ApiMember } from '../../dev/api/organizations';
import type { Account, Document, DocumentInput, Entity, Party } from '../../src/api/generated/api.schemas';
import { getToday } from '../../src/utils/dates';

/** Posts a one-line invoice to a new customer, Alder Clinics, through the API. */
export async function postInvoice(
  { api }: ApiMember,
  entity: Entity,
  amount: string,
  overrides?: Partial<Pick<DocumentInput, 'currency' | 'fxRate' | 'date'>>,
): Promise<Document> {
  const [account] = await api.listAll<Account>('/pickers/accounts', { entity: entity.id, search: '4020' });
  const customer = await api.post<Party>('/parties', { entityId: entity.id, kind: 'customer', name: 'Alder Clinics' });
  const draft = await api.post<Document, DocumentInput>('/invoices', {
    entityId: entity.id,
    partyId: customer.id,
    date: getToday(),
    ...overrides,
    lines: [{ description: 'Installation', qty: '1', unitPrice: amount, accountId: account.id }],
  });
  return api.post<Document>(`/invoices/${draft.id}/post`, {});
}
