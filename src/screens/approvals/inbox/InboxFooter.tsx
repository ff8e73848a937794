import type { SpendRequest, SpendSummary, Verdict } from '../../../api/generated/api.schemas';
import { BulkBar, TotalBar, type Action } from '../../../components';
import type { Selection } from '../../../hooks/useSelection';
import { formatMoney, sumAmounts } from '../../../utils/money';
import { useGroupCurrency } from '../useGroupCurrency';

const MAX_BULK_COUNT = 100;

interface InboxFooterProps {
  requests: readonly SpendRequest[];
  selection: Selection;
  summary: SpendSummary | undefined;
  /** Whether a search or a filter hides requests that `summary` counts. */
  isNarrowed: boolean;
  createDecisionAction: (verdict: Verdict, requests: readonly SpendRequest[]) => Action;
}

/** The total that waits, or the actions on the checked requests. */
export function InboxFooter({ requests, selection, summary, isNarrowed, createDecisionAction }: InboxFooterProps) {
  const currency = useGroupCurrency();
  const selected = requests.filter(request => selection.keys.has(request.id));
  if (selected.length === 0) {
    const label = isNarrowed ? 'All waiting for you' : 'Waiting for you';
    return summary && <TotalBar label={label} value={formatMoney(summary.inboxAmount, currency)} />;
  }
  const disabledReason = selected.length > MAX_BULK_COUNT ? `Select at most ${MAX_BULK_COUNT} at a time` : undefined;
  return (
    <BulkBar
      selectedCount={selected.length}
      summary={formatMoney(sumAmounts(selected.map(request => request.groupAmount)), currency)}
      onClear={selection.clear}
      actions={[
        selected.length < requests.length && {
          label: 'Select all',
          variant: 'secondary',
          onPress: () => selection.setKeys(requests.map(request => request.id)),
        },
        { ...createDecisionAction('reject', selected), disabledReason },
        { ...createDecisionAction('approve', selected), disabledReason },
      ]}
    />
  );
}
