import { useGetTrialBalance } from '../../api/generated/reports';
import type { RouteProps } from '../../navigation/types';
import { StatementScreen } from './StatementScreen';

export default function TrialBalanceScreen({ route }: RouteProps<'TrialBalance'>) {
  return (
    <StatementScreen title="Trial Balance" name="trial-balance" useReport={useGetTrialBalance} params={route.params} />
  );
}
