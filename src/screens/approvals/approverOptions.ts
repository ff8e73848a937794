import type { ApproverOption } from '../../api/generated/api.schemas';
import type { Option } from '../../components';

export function toApproverOption({ userId, name, roleName }: ApproverOption): Option {
  return { value: userId, label: name, description: roleName };
}
