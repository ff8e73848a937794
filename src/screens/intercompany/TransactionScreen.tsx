import type { RouteProps } from '../../navigation/types';
import { TransactionDetail } from './TransactionDetail';

export default function TransactionScreen({ route }: RouteProps<'IntercompanyTransaction'>) {
  return <TransactionDetail id={route.params.id} />;
}
