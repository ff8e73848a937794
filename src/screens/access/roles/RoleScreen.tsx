import type { RouteProps } from '../../../navigation/types';
import { RoleDetail } from './RoleDetail';

export default function RoleScreen({ route, navigation }: RouteProps<'Role'>) {
  return <RoleDetail id={route.params.id} onDeleted={navigation.goBack} />;
}
