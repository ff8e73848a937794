import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getRouteSide } from '../documentSides';
import { DocumentDetail } from './DocumentDetail';

export default function DocumentScreen({ route }: Pick<RouteProps<'Invoice' | 'Bill'>, 'route'>) {
  const navigation = useAppNavigation();
  const { id } = route.params;
  return <DocumentDetail key={id} side={getRouteSide(route.name)} id={id} onDeleted={() => navigation.goBack()} />;
}
