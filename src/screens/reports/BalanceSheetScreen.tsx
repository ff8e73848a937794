import { useGetBalanceSheet } from '../../api/generated/reports';
import type { RouteProps } from '../../navigation/types';
import { StatementScreen } from './StatementScreen';

export default function BalanceSheetScreen({ route }: RouteProps<'BalanceSheet'>) {
  return (
    <StatementScreen
      title="Balance Sheet"
      name="balance-sheet"
      useReport={useGetBalanceSheet}
      params={route.params}
      isAsOfDate
    />
  );
}
