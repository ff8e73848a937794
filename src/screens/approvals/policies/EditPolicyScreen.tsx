import { useGetApprovalPolicy } from '../../../api/generated/approval-policies';
import { FreshRecordGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { PolicyEditor } from './PolicyEditor';

export default function EditPolicyScreen({ route, navigation }: RouteProps<'EditApprovalPolicy'>) {
  const query = useGetApprovalPolicy(useOrganization().orgId, route.params.id);
  return (
    <FreshRecordGate title="Edit policy" query={query}>
      {policy => <PolicyEditor policy={policy} onSaved={() => navigation.goBack()} />}
    </FreshRecordGate>
  );
}
