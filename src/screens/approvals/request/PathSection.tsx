import type { SpendRequest } from '../../../api/generated/api.schemas';
import { Card, Divider, Section, Text } from '../../../components';
import { ApprovalPath } from '../../../components/spend';

export function PathSection({ request }: { request: SpendRequest }) {
  const { policyName, policyVersion } = request.approval ?? {};
  return (
    <Section title="Approval path" icon="source-branch">
      <Card>
        <ApprovalPath request={request} />
        <Divider />
        <Text variant="secondary">
          {policyName
            ? `Policy: ${policyName}, version ${policyVersion}`
            : 'No policy covers this, so the default rule applies.'}
        </Text>
      </Card>
    </Section>
  );
}
