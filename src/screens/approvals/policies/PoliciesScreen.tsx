import { View } from 'react-native';
import { useListApprovalPolicies } from '../../../api/generated/approval-policies';
import { Avatar, Card, DetailScreen, EmptyState, Text, tw } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { PolicyCard } from './PolicyCard';

function DefaultRuleCard({ hasPolicies }: { hasPolicies: boolean }) {
  return (
    <Card style={tw`flex-row gap-3 border-primaryBorder bg-primaryTint`}>
      <Avatar icon="shield-check-outline" size={24} />
      <View style={tw`flex-1 gap-1`}>
        <Text variant="subtitle" weight="bold">
          {hasPolicies ? 'Otherwise, the default rule' : 'The default rule'}
        </Text>
        <Text color="textSecondary">
          Any approver of the entity whose limit covers the amount decides. If no limit does, an Admin decides.
        </Text>
        <Text color="textSecondary">
          Limits hold under every policy too: an approval above a member's limit counts as a sign-off, and the request
          goes on to an Admin.
        </Text>
      </View>
    </Card>
  );
}

export default function PoliciesScreen({ navigation }: RouteProps<'ApprovalPolicies'>) {
  const { orgId, organizationName } = useOrganization();
  const query = useListApprovalPolicies(orgId);
  const createAction = { needsConnection: true, onPress: () => navigation.navigate('NewApprovalPolicy') };
  return (
    <DetailScreen
      title="Approval policies"
      subtitle={organizationName}
      actions={[
        { ...createAction, label: 'New policy', icon: 'plus', isPrimary: true },
        { label: 'Out of office', icon: 'account-clock-outline', onPress: () => navigation.navigate('Delegations') },
      ]}
      query={query}
    >
      {({ items }) => (
        <>
          {items.length === 0 ? (
            <Card>
              <EmptyState
                isCompact
                icon="source-branch"
                title="No policies yet"
                message="A policy sends some requests through named approvers, such as purchases over an amount."
                action={{ ...createAction, label: 'Create first policy' }}
              />
            </Card>
          ) : (
            <Text color="textSecondary">A request follows the first policy that covers it.</Text>
          )}
          {items.map((policy, index) => (
            <PolicyCard key={policy.id} policy={policy} isLast={index === items.length - 1} />
          ))}
          <DefaultRuleCard hasPolicies={items.length > 0} />
        </>
      )}
    </DetailScreen>
  );
}
