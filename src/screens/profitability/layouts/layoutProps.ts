import type { ProfitabilityReport } from '../../../api/generated/api.schemas';
import type { Search } from '../../../hooks/useSearch';
import type { SettingsProps } from '../settings';

export interface LayoutProps extends SettingsProps {
  report: ProfitabilityReport;
  /** Narrows the ranking. */
  search: Search;
  onRefresh: () => Promise<unknown>;
  onOpenAllocation: () => void;
}
