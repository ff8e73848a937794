import type { RouteProps } from '../../../navigation/types';
import { OrderDetail } from './OrderDetail';

export default function OrderScreen({ route, navigation }: RouteProps<'PurchaseOrder'>) {
  return <OrderDetail key={route.params.id} id={route.params.id} onDeleted={() => navigation.goBack()} />;
}
