import { EntityGate } from '../../components/records';
import type { RouteProps } from '../../navigation/types';
import { AccountEditor } from './AccountEditor';

export default function NewAccountScreen({ route, navigation }: RouteProps<'NewAccount'>) {
  return (
    <EntityGate title="New account" entityId={route.params?.entityId}>
      {entity => <AccountEditor entity={entity} onSaved={navigation.goBack} />}
    </EntityGate>
  );
}
