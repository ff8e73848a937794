import { eachDayOfInterval, isWeekend, subDays } from 'date-fns';
import type { NewFxRate } from '../../../src/api/generated/api.schemas';
import { formatApiDate, listDemoMonths } from '../calendar';
import type { DemoContext } from '../context';
import { Random } from '../random';

/** US dollars per unit. A rate wanders around a trend from `firstRate` to `lastRate`. */
const RATE_TRENDS = [
  { base: 'EUR', firstRate: 1.085, lastRate: 1.16, seed: 978_001 },
  { base: 'GBP', firstRate: 1.28, lastRate: 1.335, seed: 826_001 },
];
const DAILY_VOLATILITY = 0.006;
const DEVIATION_RETENTION = 0.97;
/** The first entries may fall on a weekend, and need a prior rate. */
const LEAD_DAY_COUNT = 4;

function planRates(today: Date): NewFxRate[] {
  const start = subDays(listDemoMonths(today)[0].start, LEAD_DAY_COUNT);
  const businessDays = eachDayOfInterval({ start, end: today }).filter(day => !isWeekend(day));
  return RATE_TRENDS.flatMap(({ base, firstRate, lastRate, seed }) => {
    const random = new Random(seed);
    let deviation = 0;
    return businessDays.map((day, index) => {
      deviation = deviation * DEVIATION_RETENTION + random.nextNumber(-DAILY_VOLATILITY, DAILY_VOLATILITY);
      const trendRate = firstRate + ((lastRate - firstRate) * index) / businessDays.length;
      return { date: formatApiDate(day), base, quote: 'USD', rate: (trendRate * (1 + deviation)).toFixed(4) };
    });
  });
}

/** Imports the rates as one file, which stores them as fetched. */
export async function loadRates({ members, entities, today }: DemoContext): Promise<void> {
  const rows = planRates(today).map(({ date, base, quote, rate }) => [date, base, quote, rate].join(','));
  await members.accountant.api.sendRequest({
    method: 'POST',
    url: '/imports/fx-rates',
    params: { entity: entities[0].id, fileName: 'daily-rates.csv', decimalSeparator: 'point' },
    headers: { 'Content-Type': 'text/csv' },
    data: ['date,base,quote,rate', ...rows].join('\n'),
  });
}
