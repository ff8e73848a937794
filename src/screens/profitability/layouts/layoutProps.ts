import type { ProfitabilityReport } from '../../../api/generated/api.schemas';
import type { SettingsProps } from '../settings';

export interface LayoutProps extends SettingsProps {
  report: ProfitabilityReport;
  onRefresh: () => Promise<unknown>;
  onOpenAllocation: () => void;
}
