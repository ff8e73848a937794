import type { RouteProps } from '../../navigation/types';
import { PartyDetail } from './PartyDetail';

export default function PartyScreen({ route }: RouteProps<'Party'>) {
  return <PartyDetail key={route.params.id} id={route.params.id} />;
}
