import { useQueryClient } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';
import type { CommandCenter } from '../../api/generated/api.schemas';
import { useGetCommandCenter } from '../../api/generated/reports';
import { invalidateAllQueries } from '../../api/queryClient';
import { CardGrid, DetailScreen, Screen, Skeleton, SkeletonGroup, tw } from '../../components';
import { isMissingRateError, MissingRateState, ReportWarnings } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useDisplayFormats } from '../../utils/displayFormats';
import { useNotificationsAction } from '../notifications/NotificationBell';
import { useSearchAction } from '../search/SearchButton';
import { AttentionSection } from './AttentionSection';
import { ChangesSection } from './ChangesSection';
import { CloseHealthCard } from './CloseHealthCard';
import { KeyFigureTiles } from './KeyFigureTiles';
import { KpiSection } from './kpis/KpiSection';
import { ReportLinksSection } from './ReportLinksSection';
import { SetupChecklist } from './SetupChecklist';
import { TrendCharts } from './TrendCharts';

const TITLE = 'Command center';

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

function ActivitySections() {
  if (!useIsWide()) {
    return (
      <>
        <CloseHealthCard />
        <ChangesSection />
        <AttentionSection />
      </>
    );
  }
  return (
    <View style={tw`flex-row gap-4`}>
      <View style={tw`flex-3`}>
        <ChangesSection />
      </View>
      <View style={tw`flex-2 gap-4`}>
        <AttentionSection />
        <CloseHealthCard />
      </View>
    </View>
  );
}

/** A section that needs more than `figures` runs its own query, so that none delays the tiles. */
const Sections = memo(function CommandCenterSections({ figures }: { figures: CommandCenter }) {
  useDisplayFormats();
  return (
    <>
      <KeyFigureTiles figures={figures} />
      <SetupChecklist figures={figures} />
      {figures.hasEntries ? (
        <>
          <ActivitySections />
          <KpiSection />
          <TrendCharts figures={figures} />
        </>
      ) : (
        <AttentionSection isHiddenWhenClear />
      )}
      <ReportLinksSection />
      {/* Today's rate is often not stored yet, so this note stands below the figures instead of above them. */}
      <ReportWarnings notes={figures.notes.filter(note => note.kind === 'priorRate')} isInset />
    </>
  );
});

export default function CommandCenterScreen() {
  const { orgId, entityParam } = useEntityScope();
  const queryClient = useQueryClient();
  const query = useGetCommandCenter(orgId, { entity: entityParam });
  const actions = [useSearchAction(), useNotificationsAction()];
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
      {figures => <Sections figures={figures} />}
    </DetailScreen>
  );
}
