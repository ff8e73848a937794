import { useGetCashFlow } from '../../api/generated/reports';
import type { RouteProps } from '../../navigation/types';
import { StatementScreen } from './StatementScreen';

export default function CashFlowScreen({ route }: RouteProps<'CashFlow'>) {
  return <StatementScreen title="Cash Flow" name="cash-flow" useReport={useGetCashFlow} params={route.params} />;
}
