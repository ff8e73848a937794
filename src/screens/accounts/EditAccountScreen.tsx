import { useGetAccount } from '../../api/generated/accounts';
import { EditGate } from '../../components/records';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { AccountEditor } from './AccountEditor';

export default function EditAccountScreen({ route, navigation }: RouteProps<'EditAccount'>) {
  const query = useGetAccount(useOrganization().orgId, route.params.id);
  return (
    <EditGate title="Edit account" query={query} lockedMessage="Your role can't change accounts.">
      {(account, entity) => <AccountEditor entity={entity} account={account} onSaved={navigation.goBack} />}
    </EditGate>
  );
}
