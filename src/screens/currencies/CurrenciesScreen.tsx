import Big from 'big.js';
import { View } from 'react-native';
import type { CurrencyPair } from '../../api/generated/api.schemas';
import { useListCurrencyPairs } from '../../api/generated/currencies';
import { ContextItem, ContextStrip, getListItems, ListScreen, tw, type Column } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { calculatePercent, formatPercent, formatRate } from '../../utils/money';
import { matchesSearch } from '../../utils/text';
import { useImportAction } from '../imports/useImportAction';
import { formatPair, formatPairNames, RATE_SOURCE_LABELS } from './rateDisplay';
import { getYearEndingOn, RateHistoryCard } from './RateHistoryCard';
import { useRateActions } from './useRateActions';

const MAX_CHART_COUNT = 2;

function formatChange({ rate, previousRate }: CurrencyPair): string {
  const percent = previousRate ? calculatePercent(Big(rate).minus(previousRate), previousRate) : null;
  return formatPercent(percent, { decimals: 2, showsPlus: true });
}

const COLUMNS: Column<CurrencyPair>[] = [
  { key: 'pair', title: 'Pair', slot: 'title', flex: 1, render: formatPair, getSortValue: formatPair },
  { key: 'names', title: 'Currencies', slot: 'hidden', flex: 2, render: formatPairNames },
  { key: 'date', title: 'Latest date', render: pair => formatDate(pair.date), getSortValue: pair => pair.date },
  { key: 'source', title: 'Source', render: pair => RATE_SOURCE_LABELS[pair.source] },
  { key: 'rate', title: 'Rate', slot: 'amount', render: pair => formatRate(pair.rate) },
  { key: 'change', title: 'Change', slot: 'secondaryAmount', render: formatChange },
];

/** The history of the first pairs between the entities' own currencies, which consolidation depends on. */
function EntityPairCharts({ pairs }: { pairs: readonly CurrencyPair[] }) {
  const currencies = useOrganization().entities.map(entity => entity.baseCurrency);
  const entityPairs = pairs.filter(({ base, quote }) => currencies.includes(base) && currencies.includes(quote));
  return (
    <View style={tw`flex-row gap-4 px-6`}>
      {entityPairs.slice(0, MAX_CHART_COUNT).map(({ base, quote, date }) => (
        <View key={base + quote} style={tw`flex-1 pt-4`}>
          <RateHistoryCard base={base} quote={quote} {...getYearEndingOn(date)} />
        </View>
      ))}
    </View>
  );
}

export default function CurrenciesScreen({ navigation }: RouteProps<'Currencies'>) {
  const { orgId, organizationName } = useOrganization();
  const query = useListCurrencyPairs(orgId);
  const search = useSearch();
  const isWide = useIsWide();
  const importAction = useImportAction('fx-rates', 'Import rates');
  const { addAction, lookupAction, sheets } = useRateActions();
  const canRevalue = useHasPermission('revaluations.post');
  const pairs = getListItems(query.data);
  return (
    <ListScreen
      title="Currencies"
      subtitle={organizationName}
      actions={[
        addAction,
        canRevalue && { label: 'Revalue', icon: 'sync', onPress: () => navigation.push('Revaluation') },
      ]}
      menuActions={[importAction]}
      header={
        pairs.length > 0 && (
          <ContextStrip>
            <ContextItem {...lookupAction} title="Rates" />
          </ContextStrip>
        )
      }
      listHeader={isWide && !search.text && <EntityPairCharts pairs={pairs} />}
      query={query}
      items={pairs.filter(pair => matchesSearch(`${formatPair(pair)} ${formatPairNames(pair)}`, search.text))}
      columns={COLUMNS}
      getKey={formatPair}
      search={search}
      searchPlaceholder="Search currencies"
      onPressItem={({ base, quote }) => navigation.navigate('CurrencyPair', { base, quote })}
      empty={{
        icon: 'swap-horizontal',
        title: 'No exchange rates yet',
        message: 'Rates convert foreign amounts, and translate entities for consolidation.',
        action: addAction && { ...addAction, label: 'Add first rate', icon: undefined },
        secondaryAction: importAction,
      }}
    >
      {sheets}
    </ListScreen>
  );
}
