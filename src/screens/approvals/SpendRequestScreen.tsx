import type { RouteProps } from '../../navigation/types';
import { SpendRequestDetail } from './SpendRequestDetail';

export default function SpendRequestScreen({ route, navigation }: RouteProps<'SpendRequest'>) {
  return <SpendRequestDetail key={route.params.id} id={route.params.id} onDeleted={() => navigation.goBack()} />;
}
