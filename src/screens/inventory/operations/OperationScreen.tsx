import type { RouteProps } from '../../../navigation/types';
import { OperationDetail } from './OperationDetail';

export default function OperationScreen({ route }: RouteProps<'StockOperation'>) {
  return <OperationDetail key={route.params.id} id={route.params.id} />;
}
