import { useGetProfitAndLoss } from '../../api/generated/reports';
import type { RouteProps } from '../../navigation/types';
import { StatementScreen } from './StatementScreen';

export default function ProfitAndLossScreen({ route }: RouteProps<'ProfitAndLoss'>) {
  return (
    <StatementScreen
      title="Profit & Loss"
      name="profit-and-loss"
      useReport={useGetProfitAndLoss}
      params={route.params}
    />
  );
}
