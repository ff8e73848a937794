import { useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import { View } from 'react-native';
import type { Report, ReportRow } from '../../../api/generated/api.schemas';
import {
  Amount,
  CardGrid,
  ChartCard,
  ListRow,
  ListSkeleton,
  QueryBoundary,
  ScrollBody,
  Text,
  tw,
} from '../../../components';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatMoney, isZero } from '../../../utils/money';
import { getLayoutQueryOptions } from '../queries';
import { findLargestMagnitude, getMarginLabel } from '../rows';
import type { Settings } from '../settings';
import { useOpenStatement } from '../useOpenStatement';
import { DIMENSIONS, OVERHEAD_KEY_PREFIX, TOTAL_KEY } from '../vocabulary';
import { BarRow } from './BarRow';
import { BridgeChart } from './charts';
import { Headline } from './Headline';
import type { LayoutProps } from './layoutProps';
import { RowsCard } from './RowsCard';

const MAX_MOVER_COUNT = 8;

const CAUSE_DESCRIPTIONS: Partial<Record<string, string>> = {
  volume: 'Change in units, at the earlier average price',
  price: "Change in each product's average price",
  mix: 'Shift between cheaper and dearer products',
  new: 'Sold only in this period',
  lost: 'Sold only in the earlier period',
  otherRevenue: 'Lines with no product or no quantity',
  costOfSales: 'Goods, materials and direct labor',
  otherCosts: 'Operating and other expenses',
  overhead: 'Pooled costs, and who carries them',
  currency: 'Exchange rates, gains and losses',
};

function Causes({ bridge, settings }: { bridge: Report; settings: Settings }) {
  const openStatement = useOpenStatement(settings);
  const { compare } = settings;
  const openRow = (key: string) =>
    key.startsWith(OVERHEAD_KEY_PREFIX)
      ? openStatement(key.slice(OVERHEAD_KEY_PREFIX.length), { compare })
      : openStatement(key, { compare, dimension: 'product', allocate: undefined });
  const renderRow = ({ key, label, kind, level, values }: ReportRow) => {
    const isChange = kind === 'detail';
    const isRecord = level > 0 && !key.endsWith(':others');
    return (
      <ListRow
        key={key}
        title={level > 0 ? <Text color={isRecord ? 'primary' : 'text'}>{label}</Text> : label}
        facts={[CAUSE_DESCRIPTIONS[key]]}
        isHighlighted={!isChange}
        style={level > 0 && tw`pl-4`}
        amount={
          <Amount
            value={values.amount}
            currency={bridge.currency}
            showsSymbol
            showsPlus={isChange}
            colorsPositive={isChange}
            weight={level > 0 ? 'regular' : 'medium'}
          />
        }
        onPress={() => openRow(isRecord ? key : TOTAL_KEY)}
      />
    );
  };
  return (
    <RowsCard title="Step by step" icon="format-list-bulleted" description="The steps add up to the change exactly.">
      {bridge.rows.filter(row => row.kind === 'total' || !isZero(row.values.amount)).map(renderRow)}
    </RowsCard>
  );
}

function Movers({ settings }: { settings: Settings }) {
  const query = useQuery(getLayoutQueryOptions('ranking', settings));
  const openStatement = useOpenStatement(settings);
  const { plural, icon } = DIMENSIONS[settings.dimension];
  const listMovers = (ranking: Report) =>
    ranking.rows
      .filter(row => row.key !== TOTAL_KEY && !isZero(row.values.change))
      .sort((first, second) => Big(second.values.change).abs().cmp(Big(first.values.change).abs()))
      .slice(0, MAX_MOVER_COUNT);
  const renderMovers = (movers: ReportRow[], currency: string) =>
    movers.map(({ key, label, values }) => (
      <BarRow
        key={key}
        {...{ label, currency }}
        isChange
        amount={values.change}
        fullScale={findLargestMagnitude(movers, 'change')}
        onPress={() => openStatement(key, { compare: settings.compare })}
      >
        <Text variant="secondary">
          {`From ${formatMoney(values.priorMargin, currency)} to ${formatMoney(values.margin, currency)}`}
        </Text>
      </BarRow>
    ));
  return (
    <RowsCard title={`The ${plural} that moved most`} icon={icon} description="Change in margin.">
      <QueryBoundary
        isCompact
        query={query}
        skeleton={<ListSkeleton rowCount={4} />}
        isEmpty={ranking => listMovers(ranking).length === 0}
        empty={{ icon: 'check', tone: 'neutral', title: 'Nothing moved' }}
      >
        {ranking => renderMovers(listMovers(ranking), ranking.currency)}
      </QueryBoundary>
    </RowsCard>
  );
}

export function ChangeLayout({ report, settings, onRefresh }: LayoutProps) {
  const comparedSettings = { ...settings, compare: settings.compare ?? 'prior_year' };
  const isWide = useIsWide();
  return (
    <ScrollBody onRefresh={onRefresh}>
      <ChartCard title={`Why ${getMarginLabel(report).toLowerCase()} changed`} icon="chart-waterfall">
        <Headline text={report.headline} />
        <BridgeChart bridge={report} height={isWide ? 200 : undefined} />
      </ChartCard>
      <CardGrid minItemWidth={400}>
        <View>
          <Causes bridge={report} settings={comparedSettings} />
        </View>
        <View>
          <Movers settings={comparedSettings} />
        </View>
      </CardGrid>
    </ScrollBody>
  );
}
