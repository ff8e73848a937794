import { View } from 'react-native';
import type { FxRate } from '../../api/generated/api.schemas';
import { getListRatesQueryKey, listRates } from '../../api/generated/currencies';
import {
  ContextPeriod,
  ContextStrip,
  getListItems,
  ListScreen,
  Text,
  tw,
  useListQuery,
  type Column,
} from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import type { RouteProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { formatRate } from '../../utils/money';
import { parseDateRange } from '../../utils/routeParams';
import { joinFacts } from '../../utils/text';
import { formatPair, formatPairNames, RATE_SOURCE_LABELS } from './rateDisplay';
import { getYearEndingOn, RateHistoryCard } from './RateHistoryCard';
import { useRateActions } from './useRateActions';
import { useRateRowActions } from './useRateRowActions';

const COLUMNS: Column<FxRate>[] = [
  { key: 'date', title: 'Date', slot: 'title', flex: 1, render: rate => formatDate(rate.date) },
  { key: 'source', title: 'Source', render: rate => RATE_SOURCE_LABELS[rate.source] },
  {
    key: 'notes',
    title: 'Notes',
    flex: 2,
    render: rate => joinFacts([rate.isOverridden && 'Replaced by a manual rate', rate.isFrozen && 'Frozen by a close']),
  },
  {
    key: 'rate',
    title: 'Rate',
    slot: 'amount',
    render: rate => <Text style={rate.isOverridden && tw`line-through`}>{formatRate(rate.rate)}</Text>,
  },
];

export default function CurrencyPairScreen({ route, navigation }: RouteProps<'CurrencyPair'>) {
  const { orgId, fiscalStartMonth } = useEntityScope();
  const isWide = useIsWide();
  const pair = { base: route.params.base, quote: route.params.quote };
  const period = parseDateRange(route.params);
  const params = { ...pair, ...period };
  const query = useListQuery({
    queryKey: getListRatesQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listRates(orgId, { ...params, cursor }, undefined, signal),
  });
  const { addAction, lookupAction, sheets } = useRateActions(pair);
  const { getRateActions, dialogs } = useRateRowActions();
  const latestDate = getListItems(query.data)[0]?.date;
  const chartPeriod = period ?? (latestDate && getYearEndingOn(latestDate));
  return (
    <ListScreen
      title={formatPair(pair)}
      subtitle={formatPairNames(pair)}
      actions={[addAction, lookupAction]}
      header={
        <ContextStrip>
          <ContextPeriod
            value={period}
            fiscalStartMonth={fiscalStartMonth}
            onChange={range => navigation.setParams(range)}
            onClear={() => navigation.setParams({ from: undefined, to: undefined })}
          />
        </ContextStrip>
      }
      listHeader={
        chartPeriod && (
          <View style={isWide ? tw`px-6 pt-4` : tw`border-b border-border px-4 py-3`}>
            <RateHistoryCard {...pair} {...chartPeriod} />
          </View>
        )
      }
      query={query}
      columns={COLUMNS}
      getKey={rate => rate.id}
      getItemActions={getRateActions}
      empty={{ icon: 'swap-horizontal', title: period ? 'No rates in this period' : 'No rates yet', action: addAction }}
    >
      {sheets}
      {dialogs}
    </ListScreen>
  );
}
