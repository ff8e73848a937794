import type { RouteProps } from '../../navigation/types';
import { AdjustmentDetail } from './AdjustmentDetail';

export default function AdjustmentScreen({ route }: RouteProps<'ConsolidationAdjustment'>) {
  return <AdjustmentDetail id={route.params.id} />;
}
