import type { RouteProps } from '../../../navigation/types';
import { MemberDetail } from './MemberDetail';

export default function MemberScreen({ route, navigation }: RouteProps<'Member'>) {
  return <MemberDetail userId={route.params.userId} onRevoked={navigation.goBack} />;
}
