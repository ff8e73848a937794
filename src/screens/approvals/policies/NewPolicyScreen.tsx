import type { RouteProps } from '../../../navigation/types';
import { PolicyEditor } from './PolicyEditor';

export default function NewPolicyScreen({ navigation }: RouteProps<'NewApprovalPolicy'>) {
  return <PolicyEditor onSaved={() => navigation.goBack()} />;
}
