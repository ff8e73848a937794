import { useGetApprovalPolicy } from '../../../api/generated/approval-policies';
import { useFreshRecord } from '../../../hooks/useFreshRecord';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { PendingForm } from '../../access/PendingForm';
import { PolicyEditor } from './PolicyEditor';

export default function EditPolicyScreen({ route, navigation }: RouteProps<'EditApprovalPolicy'>) {
  const query = useGetApprovalPolicy(useOrganization().orgId, route.params.id);
  const policy = useFreshRecord(query);
  return policy ? (
    <PolicyEditor policy={policy} onSaved={() => navigation.goBack()} />
  ) : (
    <PendingForm title="Edit policy" queries={[{ ...query, data: undefined }]} />
  );
}
