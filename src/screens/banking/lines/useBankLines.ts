import type { BankLineStatus, ListBankLinesParams } from '../../../api/generated/api.schemas';
import { getListBankLinesQueryKey, listBankLines } from '../../../api/generated/bank-lines';
import { useListQuery, type EmptyStateProps } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';

export const EMPTY_LINE_STATES: Record<BankLineStatus, EmptyStateProps> = {
  unmatched: { icon: 'check-all', tone: 'success', title: 'Nothing to match', message: 'No bank line is waiting.' },
  matched: {
    icon: 'link-variant',
    tone: 'neutral',
    title: 'No matched lines',
    message: 'Matched lines wait here until a reconciliation is finished.',
  },
  reconciled: {
    icon: 'lock-outline',
    tone: 'neutral',
    title: 'No reconciled lines',
    message: 'Finishing a reconciliation locks its lines and moves them here.',
  },
  excluded: {
    icon: 'eye-off-outline',
    tone: 'neutral',
    title: 'No excluded lines',
    message: 'Exclude a line that your books do not need, such as a duplicate.',
  },
};

export function useBankLines(bankAccountId: string, params: ListBankLinesParams, isEnabled = true) {
  const { orgId } = useOrganization();
  const query = useListQuery({
    queryKey: getListBankLinesQueryKey(orgId, bankAccountId, params),
    fetchPage: (cursor, signal) => listBankLines(orgId, bankAccountId, { ...params, cursor }, undefined, signal),
    enabled: isEnabled,
  });
  // Accepting all matches ignores a search, so it is not offered during one.
  return { query, unambiguousCount: params.search ? 0 : query.data?.pages[0]?.unambiguousCount ?? 0 };
}
