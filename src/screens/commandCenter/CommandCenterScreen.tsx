import { useQueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { CommandCenter } from '../../api/generated/api.schemas';
import { useGetCommandCenter } from '../../api/generated/reports';
import { invalidateAllQueries } from '../../api/queryClient';
import { CardGrid, DetailScreen, Screen, Skeleton, SkeletonGroup, tw } from '../../components';
import { isMissingRateError, MissingRateState, ReportWarnings } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { WaitingSection } from '../approvals/inbox/WaitingSection';
import { useNotificationsAction } from '../notifications/NotificationBell';
import { FINANCIAL_STATEMENTS } from '../reports/reportCatalog';
import { ReportGroupSection } from '../reports/ReportGroupSection';
import { FirstSteps } from './FirstSteps';
import { KeyFigureTiles } from './KeyFigureTiles';
import { TrendCharts } from './TrendCharts';

const TITLE = 'Command center';

/** Today's rate is often not stored yet, so this note stands below the figures instead of above them. */
function RateWarnings({ figures }: { figures: CommandCenter }) {
  return <ReportWarnings notes={figures.notes.filter(note => note.kind === 'priorRate')} isInset />;
}

function StatementLinks() {
  return <ReportGroupSection group={FINANCIAL_STATEMENTS} />;
}

/** In order. A section may run its own query, and renders nothing when it has nothing for this member. */
const SECTIONS: Record<string, ComponentType<{ figures: CommandCenter }>> = {
  KeyFigureTiles,
  WaitingSection,
  FirstSteps,
  TrendCharts,
  StatementLinks,
  RateWarnings,
};

function CommandCenterSkeleton() {
  const renderBlocks = (count: number, height: number) =>
    Array.from({ length: count }, (_, index) => <Skeleton key={index} height={height} />);
  return (
    <SkeletonGroup>
      <View style={tw`gap-3`}>
        <CardGrid minItemWidth={140}>{renderBlocks(2, 104)}</CardGrid>
        <CardGrid minItemWidth={100}>{renderBlocks(3, 76)}</CardGrid>
        <CardGrid minItemWidth={400}>{renderBlocks(2, 260)}</CardGrid>
      </View>
    </SkeletonGroup>
  );
}

export default function CommandCenterScreen() {
  const { orgId, entityParam } = useEntityScope();
  const queryClient = useQueryClient();
  const query = useGetCommandCenter(orgId, { entity: entityParam });
  const actions = [useNotificationsAction()];
  if (isMissingRateError(query.error)) {
    return (
      <Screen title={TITLE} actions={actions}>
        <MissingRateState error={query.error} />
      </Screen>
    );
  }
  return (
    <DetailScreen
      title={TITLE}
      actions={actions}
      query={{ ...query, refetch: () => invalidateAllQueries(queryClient) }}
      header={<ReportWarnings notes={query.data?.notes.filter(note => note.kind === 'partialScope') ?? []} />}
      skeleton={<CommandCenterSkeleton />}
      isFullWidth
    >
      {figures => Object.entries(SECTIONS).map(([name, Section]) => <Section key={name} figures={figures} />)}
    </DetailScreen>
  );
}
