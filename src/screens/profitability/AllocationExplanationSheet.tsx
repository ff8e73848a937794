import type { AllocationExplanation } from '../../api/generated/api.schemas';
import { FactList, ProgressBar, Sheet, Text } from '../../components';
import { localizeText } from '../../utils/localizeText';
import { formatMoney, formatPercent } from '../../utils/money';
import { DRIVERS } from './vocabulary';

interface AllocationExplanationSheetProps {
  allocation: AllocationExplanation;
  currency: string;
  onClose: () => void;
}

export function AllocationExplanationSheet({ allocation, currency, onClose }: AllocationExplanationSheetProps) {
  return (
    <Sheet isOpen title={allocation.poolName} subtitle="How this amount was allocated" onClose={onClose}>
      <FactList
        facts={[
          { label: 'Overhead in the pool', value: formatMoney(allocation.poolAmount, currency) },
          { label: 'Spread by', value: DRIVERS[allocation.driver].label },
          { label: 'Share', value: formatPercent(allocation.percent) },
          { label: 'Allocated', value: formatMoney(allocation.amount, currency) },
        ]}
      />
      <ProgressBar label="Share of the pool" percent={Number(allocation.percent)} />
      <Text color="textSecondary">{localizeText(allocation.text)}</Text>
    </Sheet>
  );
}
