import type { DocumentTotals } from '../../../api/generated/api.schemas';
import { TotalBar } from '../../../components';
import { formatMoney, formatNumber } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';

interface DocumentTotalBarProps {
  /** One per base currency. */
  totals: readonly DocumentTotals[];
  status: string | undefined;
}

export function DocumentTotalBar({ totals, status }: DocumentTotalBarProps) {
  if (status === 'void') {
    return null;
  }
  const formatSums = (field: 'total' | 'balance') =>
    joinFacts(totals.map(sums => formatMoney(sums[field], sums.currency)));
  const totalRow = { label: status ? 'Total' : 'Total with drafts', value: formatSums('total') };
  const countRow = { label: 'Documents', value: formatNumber(totals.reduce((sum, { count }) => sum + count, 0)) };
  // Drafts and paid documents have no balance.
  return status === 'draft' || status === 'paid' ? (
    <TotalBar {...totalRow} breakdown={[countRow]} />
  ) : (
    <TotalBar label="Balance" value={formatSums('balance')} breakdown={[countRow, totalRow]} />
  );
}
