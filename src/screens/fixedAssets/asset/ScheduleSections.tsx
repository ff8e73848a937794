import { format } from 'date-fns';
import { useState } from 'react';
import type { FixedAsset, FixedAssetSchedule, FixedAssetScheduleMonth } from '../../../api/generated/api.schemas';
import {
  Amount,
  Badge,
  ChartCard,
  DataTable,
  LineChart,
  Section,
  SegmentedTabs,
  type ColumnList,
} from '../../../components';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatMonth, toDate } from '../../../utils/dates';
import { formatAmount, formatMoney, sumAmounts } from '../../../utils/money';

interface ScheduleProps {
  asset: FixedAsset;
  schedule: FixedAssetSchedule;
}

export function BookValueChart({ asset, schedule: { months } }: ScheduleProps) {
  const postedCount = months.filter(month => month.entryId).length;
  const values = [sumAmounts([months[0].bookValue, months[0].charge]), ...months.map(month => month.bookValue)];
  const posted = values.map((value, index) => (index <= postedCount ? value : null));
  const planned = values.map((value, index) => (index >= postedCount ? value : null));
  return (
    <ChartCard title="Book value" icon="chart-line">
      <LineChart
        label="Book value by month"
        categories={['Start', ...months.map(({ month }) => format(toDate(month), "MMM ''yy"))]}
        series={[
          ...(postedCount > 0 ? [{ label: 'Posted', values: posted, color: 'primary' } as const] : []),
          ...(postedCount < months.length
            ? [{ label: 'Planned', values: planned, color: 'primaryMuted', isDashed: true } as const]
            : []),
        ]}
        formatValue={value => formatMoney(value, asset.currency)}
      />
    </ChartCard>
  );
}

function getYear({ month }: FixedAssetScheduleMonth): string {
  return month.slice(0, 4);
}

/** One calendar year at a time, starting with that of the next charge. */
export function ScheduleTable({ asset: { currency }, schedule: { months } }: ScheduleProps) {
  const navigation = useAppNavigation();
  const canOpenEntries = useCanOpenRoute()('JournalEntry');
  const [chosenYear, setChosenYear] = useState<string>();
  const years = [...new Set(months.map(getYear))];
  const nextMonth = months.find(month => !month.entryId) ?? months[months.length - 1];
  const year = years.find(value => value === chosenYear) ?? getYear(nextMonth);
  const shownMonths = months.filter(month => getYear(month) === year);
  const renderAmount = (value: string) => <Amount value={value} currency={currency} />;
  const columns: ColumnList<FixedAssetScheduleMonth> = [
    { key: 'month', title: 'Month', slot: 'title', flex: 2, render: ({ month }) => formatMonth(month) },
    {
      key: 'status',
      title: 'Status',
      slot: 'badge',
      width: 100,
      render: ({ entryId }) =>
        entryId ? <Badge label="Posted" tone="success" /> : <Badge label="Planned" tone="neutral" />,
    },
    { key: 'charge', title: 'Charge', slot: 'amount', render: ({ charge }) => renderAmount(charge) },
    {
      key: 'accumulated',
      title: 'Accumulated',
      slot: 'hidden',
      align: 'right',
      width: 140,
      render: ({ accumulated }) => renderAmount(accumulated),
    },
    {
      key: 'bookValue',
      title: 'Book value',
      slot: 'hidden',
      align: 'right',
      width: 140,
      render: ({ bookValue }) => renderAmount(bookValue),
    },
    {
      key: 'remaining',
      title: 'Book value',
      isPhoneOnly: true,
      render: ({ bookValue }) => `Book value ${formatAmount(bookValue, currency)}`,
    },
  ];
  return (
    <Section title="Schedule" icon="calendar-month-outline">
      {years.length > 1 && (
        <SegmentedTabs
          isInset
          tabs={years.map(value => ({ value, label: value }))}
          value={year}
          onChange={setChosenYear}
        />
      )}
      <DataTable
        items={shownMonths}
        columns={columns}
        getKey={({ month }) => month}
        onPressItem={({ entryId }) => entryId && navigation.push('JournalEntry', { id: entryId })}
        isPressable={({ entryId }) => canOpenEntries && Boolean(entryId)}
        totals={{
          month: `Total ${year}`,
          charge: formatMoney(sumAmounts(shownMonths.map(({ charge }) => charge)), currency),
        }}
      />
    </Section>
  );
}
