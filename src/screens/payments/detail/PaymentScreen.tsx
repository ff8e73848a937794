import type { RouteProps } from '../../../navigation/types';
import { PaymentDetail } from './PaymentDetail';

export default function PaymentScreen({ route }: RouteProps<'Payment'>) {
  return <PaymentDetail id={route.params.id} />;
}
