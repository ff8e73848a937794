import { PartyKind } from '../../api/generated/api.schemas';
import { EntityGate } from '../../components/records';
import type { RouteProps } from '../../navigation/types';
import { parseEnumValue } from '../../utils/routeParams';
import { PartyEditor } from './PartyEditor';

export default function NewPartyScreen({ route, navigation }: RouteProps<'NewParty'>) {
  const kind = parseEnumValue(PartyKind, route.params?.kind) ?? 'customer';
  return (
    <EntityGate title={`New ${kind}`} entityId={route.params?.entityId}>
      {entity => <PartyEditor entity={entity} kind={kind} onSaved={({ id }) => navigation.replace('Party', { id })} />}
    </EntityGate>
  );
}
