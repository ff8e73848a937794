import { View } from 'react-native';
import { useListInsights } from '../../api/generated/insights';
import { ListSkeleton, QueryBoundary, SectionHeading, tw } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { InsightRow } from '../insights/InsightRow';
import { RowsCard } from './RowsCard';

const PHONE_COUNT = 3;
const WIDE_COUNT = 4;

/** The largest insights of the month to date. */
export function ChangesSection() {
  const navigation = useAppNavigation();
  const { orgId, entityParam } = useEntityScope();
  const limit = useIsWide() ? WIDE_COUNT : PHONE_COUNT;
  const query = useListInsights(orgId, { entity: entityParam, limit });
  const totalCount = query.data ? query.data.favorable.count + query.data.unfavorable.count : 0;
  return (
    <View style={tw`grow gap-2`}>
      <SectionHeading
        title="What changed"
        icon="lightbulb-on-outline"
        action={{
          label: totalCount > limit ? `See all ${totalCount}` : 'See insights',
          onPress: () => navigation.push('Insights'),
        }}
      />
      <RowsCard>
        <QueryBoundary
          query={query}
          skeleton={<ListSkeleton rowCount={limit} />}
          isCompact
          isEmpty={page => page.items.length === 0}
          empty={{
            icon: 'lightbulb-on-outline',
            title: 'Nothing stands out',
            message: 'Income and expenses are in line with the same days of last month.',
          }}
        >
          {({ items, currency, period }) =>
            items.map(insight => (
              <InsightRow
                key={insight.line}
                insight={insight}
                currency={currency}
                onPress={() => navigation.push('Insight', { line: insight.line, month: period.month })}
              />
            ))
          }
        </QueryBoundary>
      </RowsCard>
    </View>
  );
}
