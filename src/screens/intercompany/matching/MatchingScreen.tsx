import { useState } from 'react';
import { useGetIntercompanyMatching } from '../../../api/generated/intercompany';
import { Banner, ContextDate, ContextStrip, QueryBoundary, Screen, ScrollBody } from '../../../components';
import { useReportPeriod } from '../../../components/report';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { formatDate } from '../../../utils/dates';
import type { PairedLine } from './candidates';
import { CorrectionSheet } from './CorrectionSheet';
import { PairCard } from './PairCard';

const EXPLANATION =
  'These lines have no other side, so the consolidation cannot eliminate them. Pair each with the other entity’s line, or post the side that is missing.';

export default function MatchingScreen({ route, navigation }: RouteProps<'IntercompanyMatching'>) {
  const entityId = route.params?.entityId;
  const { orgId, entityParam, name } = useEntityScope(entityId);
  const { to } = useReportPeriod(route.params);
  const query = useGetIntercompanyMatching(orgId, { entity: entityParam, to });
  // A line's other side can be an unassigned line of any entity, whichever one is selected.
  const groupQuery = useGetIntercompanyMatching(orgId, { entity: 'consolidated', to });
  const [subject, setSubject] = useState<PairedLine>();
  return (
    <Screen
      title="Intercompany matching"
      subtitle={entityId && name}
      dataUpdatedAt={query.dataUpdatedAt}
      header={
        <ContextStrip>
          <ContextDate value={to} onChange={date => navigation.setParams({ to: date })} />
        </ContextStrip>
      }
    >
      <QueryBoundary
        query={query}
        isEmpty={({ pairs }) => pairs.length === 0}
        empty={{
          icon: 'check-all',
          tone: 'success',
          title: 'Everything is matched',
          message: `Each intercompany balance agrees with the other entity's books as of ${formatDate(to)}.`,
        }}
      >
        {({ pairs, canCorrect }) => (
          <ScrollBody isNarrow onRefresh={query.refetch}>
            <Banner isInset message={EXPLANATION} />
            {pairs.map((pair, index) => (
              <PairCard key={index} pair={pair} onMatch={canCorrect ? line => setSubject({ pair, line }) : undefined} />
            ))}
          </ScrollBody>
        )}
      </QueryBoundary>
      {subject && (
        <CorrectionSheet
          subject={subject}
          pairs={(groupQuery.data ?? query.data)?.pairs ?? []}
          onClose={() => setSubject(undefined)}
        />
      )}
    </Screen>
  );
}
