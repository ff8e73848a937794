import { acceptBankMatches } from '../../../api/generated/bank-lines';
import { Banner, ConfirmDialog, showToast } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatCount } from '../../../utils/text';

/** Accepts the account's unambiguous matches up to `to`, after a confirmation. Render `dialog` once. */
export function useAcceptAll(bankAccountId: string, matchCount: number, to?: string) {
  const { orgId } = useOrganization();
  const confirmation = useDisclosure();

  async function acceptMatches() {
    const { matchedCount, remainingCount, refusal } = await acceptBankMatches(orgId, bankAccountId, { to });
    const summary = `${formatCount(matchedCount, 'line')} matched.`;
    if (remainingCount > 0) {
      showToast(`${summary} ${remainingCount} left. ${refusal ?? 'Accept again to continue.'}`, 'warning');
    } else {
      showToast(summary);
    }
  }

  const dialog = (
    <ConfirmDialog
      {...confirmation.props}
      title={`Accept ${formatCount(matchCount, 'match', 'matches')}?`}
      message="Each line is matched as suggested. Where the suggestion is an invoice, a bill, a reimbursement or a rule, its entry is posted. Lines in any doubt stay for you to decide."
      confirmLabel="Accept matches"
      onConfirm={acceptMatches}
    />
  );
  return { matchCount, confirm: matchCount > 0 ? confirmation.open : undefined, dialog };
}

export function AcceptAllBanner({ acceptAll }: { acceptAll: ReturnType<typeof useAcceptAll> }) {
  return (
    acceptAll.confirm && (
      <Banner
        tone="success"
        icon="check-all"
        message={`${formatCount(acceptAll.matchCount, 'line has', 'lines have')} a clear match.`}
        action={{ label: 'Accept all', onPress: acceptAll.confirm }}
      />
    )
  );
}
