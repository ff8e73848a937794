import { useMutation, useQuery } from '@tanstack/react-query';
import { subMonths } from 'date-fns';
import { getErrorMessage } from '../../../api/ApiError';
import type {
  DepreciationPreview,
  DepreciationPreviewAsset,
  DepreciationPreviewEntry,
  Entity,
} from '../../../api/generated/api.schemas';
import { createDepreciationRun, previewDepreciationRun } from '../../../api/generated/fixed-assets';
import { NOT_PERSISTED } from '../../../api/queryClient';
import {
  Amount,
  Banner,
  ContextSelect,
  ContextStrip,
  DataTable,
  DetailScreen,
  EmptyState,
  Section,
  showSuccess,
  TotalBar,
  type ColumnList,
} from '../../../components';
import { EntityGate } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import type { RouteProps } from '../../../navigation/types';
import { formatDate, formatMonth, toDate, toIsoDate } from '../../../utils/dates';
import { formatAmount, formatMoney } from '../../../utils/money';
import { isDateClosed } from '../../../utils/periods';
import { formatCount } from '../../../utils/text';

const TITLE = 'Run depreciation';
const OFFERED_MONTH_COUNT = 36;

/** The current month and the open ones before it, latest first, as `YYYY-MM`. */
function listOpenMonths(today: string, entity: Entity): string[] {
  const dates = Array.from({ length: OFFERED_MONTH_COUNT }, (_, index) => toIsoDate(subMonths(toDate(today), index)));
  return dates.filter((date, index) => index === 0 || !isDateClosed(date, entity)).map(date => date.slice(0, 7));
}

function formatMonths({ firstMonth, lastMonth }: DepreciationPreviewAsset): string {
  return [...new Set([firstMonth, lastMonth])].map(month => formatMonth(month)).join(' – ');
}

function PreviewTables({ preview: { assets, entries, currency } }: { preview: DepreciationPreview }) {
  const renderAmount = ({ amount }: { amount: string }) => <Amount value={amount} currency={currency} />;
  const entryColumns: ColumnList<DepreciationPreviewEntry> = [
    { key: 'date', title: 'Date', slot: 'title', render: entry => formatDate(entry.date) },
    {
      key: 'months',
      title: 'Covers',
      flex: 2,
      render: entry => formatMonth(entry.date) + (entry.includesEarlierMonths ? ' and earlier months' : ''),
    },
    { key: 'amount', title: 'Amount', slot: 'amount', render: renderAmount },
  ];
  const assetColumns: ColumnList<DepreciationPreviewAsset> = [
    { key: 'name', title: 'Asset', slot: 'title', flex: 2, render: asset => asset.name },
    { key: 'number', title: 'Number', width: 80, render: asset => asset.number },
    { key: 'months', title: 'Months', flex: 2, render: formatMonths },
    {
      key: 'bookValue',
      title: 'New book value',
      slot: 'hidden',
      align: 'right',
      width: 120,
      render: asset => formatAmount(asset.bookValue, currency),
    },
    { key: 'amount', title: 'Charge', slot: 'amount', render: renderAmount },
  ];
  return (
    <>
      {entries.length > 1 && <Banner isInset message="Missed months are caught up, each in an entry of its own." />}
      <Section title={formatCount(entries.length, 'journal entry', 'journal entries')} icon="notebook-outline">
        <DataTable items={entries} columns={entryColumns} getKey={entry => entry.date} />
      </Section>
      <Section title={formatCount(assets.length, 'asset')} icon="truck-outline">
        <DataTable items={assets} columns={assetColumns} getKey={asset => asset.id} />
      </Section>
    </>
  );
}

function EntityRun({ entity, route, navigation }: RouteProps<'RunDepreciation'> & { entity: Entity }) {
  const { orgId, today } = useEntityScope(entity.id);
  const months = listOpenMonths(today, entity);
  const lastEndedMonth = months[1] ?? months[0];
  const month = months.find(value => value === route.params?.month) ?? lastEndedMonth;
  const input = { entityId: entity.id, month };
  const query = useQuery({
    ...NOT_PERSISTED,
    queryKey: [orgId, 'depreciationPreview', input],
    queryFn: ({ signal }) => previewDepreciationRun(orgId, input, undefined, signal),
  });
  const run = useMutation({
    mutationFn: () => createDepreciationRun(orgId, input),
    onSuccess: () => {
      showSuccess('Depreciation posted');
      navigation.goBack();
    },
  });
  const preview = query.data?.assets.length ? query.data : undefined;
  const selectMonth = (value: string) => navigation.setParams({ month: value });
  return (
    <DetailScreen
      title={TITLE}
      subtitle={entity.name}
      leading="close"
      query={query}
      header={
        <ContextStrip>
          <ContextSelect
            icon="calendar-blank-outline"
            title="Month"
            label={`Through ${formatMonth(month)}`}
            options={months.map(value => ({ value, label: formatMonth(value) }))}
            value={month}
            onChange={selectMonth}
          />
        </ContextStrip>
      }
      footer={
        <>
          {run.error && <Banner tone="danger" message={getErrorMessage(run.error)} />}
          {preview && <TotalBar label="Depreciation" value={formatMoney(preview.total, preview.currency)} />}
        </>
      }
      getPinnedActions={() => [
        preview && {
          label: 'Post depreciation',
          needsConnection: true,
          isBusy: run.isPending,
          onPress: () => run.mutate(),
        },
      ]}
    >
      {() =>
        preview ? (
          <PreviewTables preview={preview} />
        ) : (
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title="Nothing is due"
            message={`No asset has depreciation left to post through ${formatMonth(month)}.`}
            action={
              month !== months[0] && {
                label: `Preview ${formatMonth(months[0])}`,
                variant: 'secondary',
                onPress: () => selectMonth(months[0]),
              }
            }
          />
        )
      }
    </DetailScreen>
  );
}

export default function RunDepreciationScreen(props: RouteProps<'RunDepreciation'>) {
  return (
    <EntityGate title={TITLE} entityId={props.route.params?.entityId}>
      {entity => <EntityRun {...props} entity={entity} />}
    </EntityGate>
  );
}
