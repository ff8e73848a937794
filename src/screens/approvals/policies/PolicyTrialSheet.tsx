import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import type { PolicyTrial, PolicyTrialResult, RouteChange } from '../../../api/generated/api.schemas';
import { previewApprovalPolicy } from '../../../api/generated/approval-policies';
import { NOT_PERSISTED } from '../../../api/queryClient';
import {
  ActionRow,
  Banner,
  Card,
  CardGrid,
  EmptyState,
  QueryBoundary,
  Sheet,
  StatTile,
  Text,
  tw,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney, formatNumber } from '../../../utils/money';
import { formatCount, joinFacts } from '../../../utils/text';

const SHEET_WIDTH = 640;

function RouteLine({ label, steps, isProposed }: { label: string; steps: string[]; isProposed?: boolean }) {
  return (
    <View style={tw`flex-row gap-2`}>
      <Text variant="secondary" style={tw`min-w-16`}>
        {label}
      </Text>
      <Text
        variant="secondary"
        weight={isProposed ? 'medium' : 'regular'}
        color={isProposed ? 'primary' : 'text'}
        style={tw`flex-1`}
      >
        {steps.join(' › ')}
      </Text>
    </View>
  );
}

function ChangeCard({ change }: { change: RouteChange }) {
  return (
    <Card style={tw`gap-1`}>
      <View style={tw`flex-row gap-3`}>
        <Text weight="medium" style={tw`flex-1`}>
          {change.description}
        </Text>
        <Text weight="medium">{formatMoney(change.amount, change.currency)}</Text>
      </View>
      <Text variant="secondary" style={tw`pb-1`}>
        {joinFacts([change.number, change.requester.name, formatShortDate(change.date)])}
      </Text>
      <RouteLine label="Today" steps={change.currentSteps} />
      <RouteLine label="With this" steps={change.proposedSteps} isProposed />
    </Card>
  );
}

function TrialResult({ result }: { result: PolicyTrialResult }) {
  const { requestCount, matchingCount, routedCount, changedCount, changes } = result;
  const preemptedCount = matchingCount - routedCount;
  return (
    <>
      <CardGrid minItemWidth={90}>
        <StatTile label="Replayed" value={formatNumber(requestCount)} />
        <StatTile label="Covered" value={formatNumber(routedCount)} />
        <StatTile label="Rerouted" value={formatNumber(changedCount)} />
      </CardGrid>
      {preemptedCount > 0 && (
        <Banner
          isInset
          tone="warning"
          message={`An earlier policy takes ${formatCount(
            preemptedCount,
            'request',
          )} that this one matches. Move this one up the list to change that.`}
        />
      )}
      {changedCount === 0 && (
        <EmptyState
          isCompact
          icon="source-branch"
          tone="neutral"
          title="No route would change"
          message={
            requestCount === 0
              ? 'No request was submitted in the last 90 days.'
              : "Every request would take the same route as under today's policies."
          }
        />
      )}
      {changes.map(change => (
        <ChangeCard key={change.requestId} change={change} />
      ))}
      {changes.length < changedCount && <Text variant="secondary">The latest {changes.length} are shown.</Text>}
    </>
  );
}

/** It is open while mounted. */
export function PolicyTrialSheet({ trial, onClose }: { trial: PolicyTrial; onClose: () => void }) {
  const { orgId } = useOrganization();
  const query = useQuery({
    ...NOT_PERSISTED,
    queryKey: ['policy-trial', orgId, trial],
    queryFn: ({ signal }) => previewApprovalPolicy(orgId, trial, undefined, signal),
  });
  return (
    <Sheet
      isOpen
      title="Test this policy"
      subtitle="On the last 90 days' requests. Nothing is saved."
      width={SHEET_WIDTH}
      onClose={onClose}
      footer={<ActionRow actions={[{ label: 'Back to the policy', variant: 'secondary', onPress: onClose }]} />}
    >
      <QueryBoundary query={query} isCompact>
        {result => <TrialResult result={result} />}
      </QueryBoundary>
    </Sheet>
  );
}
