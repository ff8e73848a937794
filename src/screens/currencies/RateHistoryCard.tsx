import Big from 'big.js';
import { subYears } from 'date-fns';
import type { GetRateHistoryParams, RateQuote } from '../../api/generated/api.schemas';
import { useGetRateHistory } from '../../api/generated/currencies';
import { ChartCard, LineChart, QueryBoundary } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useOrganization } from '../../hooks/useOrganization';
import { formatDate, formatDateRange, toDate, toIsoDate, type DateRange } from '../../utils/dates';
import { formatNumber, formatRate } from '../../utils/money';
import { joinFacts } from '../../utils/text';
import { formatPair } from './rateDisplay';

const MAX_POINT_COUNT = 120;
const TICK_PRECISION = 6;

/** Evenly spaced rates that end with the latest. */
function sampleRates(rates: readonly RateQuote[]): RateQuote[] {
  const step = Math.ceil(rates.length / MAX_POINT_COUNT);
  return rates.filter((_, index) => (rates.length - 1 - index) % step === 0);
}

function describeRange(rates: readonly RateQuote[]): string | false {
  const values = rates.map(({ rate }) => Big(rate)).sort((first, second) => first.cmp(second));
  return values.length > 1 && `Low ${formatRate(values[0])} | High ${formatRate(values[values.length - 1])}`;
}

export function getYearEndingOn(date: string): DateRange {
  return { from: toIsoDate(subYears(toDate(date), 1)), to: date };
}

export function RateHistoryCard(params: GetRateHistoryParams) {
  const query = useGetRateHistory(useOrganization().orgId, params);
  const isWide = useIsWide();
  const rates = query.data?.items ?? [];
  const points = sampleRates(rates);
  return (
    <ChartCard
      title={`${params.quote} for 1 ${params.base}`}
      icon="chart-line"
      description={joinFacts([formatDateRange(params), describeRange(rates)])}
    >
      <QueryBoundary query={query} isCompact>
        {() => (
          <LineChart
            label={`${formatPair(params)} rate history`}
            height={isWide ? 200 : 150}
            startsAtZero={false}
            categories={points.map(({ date }) => formatDate(date))}
            series={[{ label: 'Rate', values: points.map(({ rate }) => rate) }]}
            formatValue={formatRate}
            formatTick={tick => formatNumber(Big(tick).prec(TICK_PRECISION))}
          />
        )}
      </QueryBoundary>
    </ChartCard>
  );
}
