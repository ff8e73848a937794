import { useGetParty } from '../../api/generated/parties';
import { EditGate } from '../../components/records';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { PartyEditor } from './PartyEditor';

export default function EditPartyScreen({ route, navigation }: RouteProps<'EditParty'>) {
  const query = useGetParty(useOrganization().orgId, route.params.id);
  return (
    <EditGate title="Edit contact" query={query} lockedMessage="Your role can't change customers or vendors.">
      {(party, entity) => (
        <PartyEditor entity={entity} kind={party.kind} party={party} onSaved={() => navigation.goBack()} />
      )}
    </EditGate>
  );
}
