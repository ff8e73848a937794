import type { RouteProps } from '../../../navigation/types';
import { BatchDetail } from './BatchDetail';

export default function ReimbursementBatchScreen({ route }: RouteProps<'ReimbursementBatch'>) {
  return <BatchDetail id={route.params.id} />;
}
