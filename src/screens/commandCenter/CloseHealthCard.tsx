import { format } from 'date-fns';
import { View } from 'react-native';
import type { CloseHealth } from '../../api/generated/api.schemas';
import { useGetCloseHealth } from '../../api/generated/command-center';
import { Card, Icon, ProgressRing, QueryBoundary, Skeleton, SkeletonGroup, Text, tw } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { toDate } from '../../utils/dates';

const CARD_HEIGHT = 82;

function describeHealth({ passedCount, failedCount, isReady, isClosed }: CloseHealth): string {
  const status = isClosed ? 'The month is closed.' : isReady ? 'Ready to close.' : 'Not ready to close yet.';
  return `${passedCount} of ${passedCount + failedCount} checks pass. ${status}`;
}

function HealthCard({ health }: { health: CloseHealth }) {
  const navigation = useAppNavigation();
  const canOpen = useCanOpenRoute()('CloseCenter');
  const { entity } = useEntityScope();
  const { month, percent, failedCount } = health;
  const openClose = () =>
    entity
      ? navigation.push('CloseChecklist', { entityId: entity.id, month })
      : navigation.push('CloseCenter', { month });
  return (
    <Card onPress={canOpen ? openClose : undefined} style={tw`flex-row items-center gap-3`}>
      <ProgressRing label="Close health" percent={percent ?? 0} color={failedCount === 0 ? 'success' : 'primary'} />
      <View style={tw`flex-1`}>
        <Text variant="subtitle">{`${format(toDate(month), 'MMMM')} close`}</Text>
        <Text variant="secondary">{describeHealth(health)}</Text>
      </View>
      {canOpen && <Icon name="chevron-right" color="textSecondary" />}
    </Card>
  );
}

export function CloseHealthCard() {
  const { orgId, entityParam } = useEntityScope();
  const query = useGetCloseHealth(orgId, { entity: entityParam });
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={CARD_HEIGHT} />
    </SkeletonGroup>
  );
  return (
    <QueryBoundary query={query} skeleton={skeleton} isCompact>
      {health => health.percent != null && <HealthCard health={health} />}
    </QueryBoundary>
  );
}
